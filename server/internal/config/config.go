// Package config reads and validates the environment variables described in docs/configuration.md.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"time"
)

// Config is the configuration of the API and the worker.
type Config struct {
	ListenHost  string     `env:"LISTEN_HOST"`
	Port        int        `env:"PORT" envDefault:"8080"`
	MetricsPort int        `env:"METRICS_PORT" envDefault:"9090"`
	PublicURL   string     `env:"PUBLIC_URL,notEmpty"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	AuthSecret  string     `env:"AUTH_SECRET,notEmpty"`

	TrustedProxies    []string      `env:"TRUSTED_PROXIES"`
	WorkerConcurrency int           `env:"WORKER_CONCURRENCY" envDefault:"16"`
	StoryTimeout      time.Duration `env:"STORY_TIMEOUT" envDefault:"120s"`

	Database Database
	Redis    Redis
	Storage  Storage
	Mail     Mail
	LLM      LLM
	Speech   Speech
	Billing  Billing
	Limits   Limits
}

// Database configures PostgreSQL.
type Database struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Redis configures the queue, the rate limits and the status events.
type Redis struct {
	URL       string `env:"REDIS_URL,notEmpty"`
	KeyPrefix string `env:"REDIS_KEY_PREFIX" envDefault:"fablelamp"`
}

// Storage configures the S3-compatible object store.
type Storage struct {
	Endpoint        string        `env:"S3_ENDPOINT,notEmpty"`
	Region          string        `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string        `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string        `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string        `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	RequestTimeout  time.Duration `env:"S3_TIMEOUT" envDefault:"10s"`
}

// Mail configures SMTP.
type Mail struct {
	URL         string        `env:"SMTP_URL,notEmpty"`
	From        string        `env:"MAIL_FROM,notEmpty"`
	SendTimeout time.Duration `env:"SMTP_TIMEOUT" envDefault:"10s"`
}

// LLM configures the chat completions server. Without BaseURL the template writer writes the stories.
type LLM struct {
	BaseURL string `env:"LLM_BASE_URL"`
	Model   string `env:"LLM_MODEL"`
	APIKey  string `env:"LLM_API_KEY"`
}

// Speech configures the speech server. Without BaseURL the local flite program narrates.
// The default names are those of the Kokoro model.
type Speech struct {
	BaseURL          string `env:"SPEECH_BASE_URL"`
	Model            string `env:"SPEECH_MODEL" envDefault:"kokoro"`
	APIKey           string `env:"SPEECH_API_KEY"`
	StandardVoice    string `env:"SPEECH_VOICE_STANDARD" envDefault:"af_heart"`
	DeepVoice        string `env:"SPEECH_VOICE_DEEP" envDefault:"am_michael"`
	StorytellerVoice string `env:"SPEECH_VOICE_STORYTELLER" envDefault:"bm_george"`
	Concurrency      int    `env:"SPEECH_CONCURRENCY" envDefault:"4"`
}

// Billing configures the hosted checkout and the prices.
type Billing struct {
	CheckoutURL              string `env:"BILLING_CHECKOUT_URL"`
	ManagementURL            string `env:"BILLING_MANAGEMENT_URL"`
	CallbackSecret           string `env:"BILLING_CALLBACK_SECRET"`
	Currency                 string `env:"BILLING_CURRENCY" envDefault:"USD"`
	ProMonthlyCents          int    `env:"PRICE_PRO_MONTHLY_CENTS" envDefault:"499"`
	ProYearlyCents           int    `env:"PRICE_PRO_YEARLY_CENTS" envDefault:"3999"`
	CounselorProMonthlyCents int    `env:"PRICE_COUNSELOR_PRO_MONTHLY_CENTS" envDefault:"999"`
	CounselorProYearlyCents  int    `env:"PRICE_COUNSELOR_PRO_YEARLY_CENTS" envDefault:"7999"`
}

// Limits configures the rate limits.
type Limits struct {
	SignInEmailsPerHour       int            `env:"LIMIT_SIGN_IN_EMAILS_PER_HOUR" envDefault:"10"`
	IPSignInRequestsPerHour   int            `env:"LIMIT_IP_SIGN_IN_REQUESTS_PER_HOUR" envDefault:"1000"`
	IPPublicRequestsPerMinute int            `env:"LIMIT_IP_PUBLIC_REQUESTS_PER_MINUTE" envDefault:"3000"`
	UserRequestsPerMinute     int            `env:"LIMIT_USER_REQUESTS_PER_MINUTE" envDefault:"3000"`
	StoriesPerDay             int            `env:"LIMIT_STORIES_PER_DAY" envDefault:"1000"`
	ExemptNetworks            []netip.Prefix `env:"LIMIT_EXEMPT_NETWORKS"`
}

// Load parses and validates variables. Its error names each variable that is missing or invalid.
func Load(variables map[string]string) (Config, error) {
	loaded, err := parseVariables[Config](variables)
	if err == nil {
		err = errors.Join(loaded.findProblems()...)
	}
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return loaded, nil
}

// LoadDatabase parses only the variables that the operator subcommands need.
func LoadDatabase(variables map[string]string) (Database, error) {
	return parseVariables[Database](variables)
}
