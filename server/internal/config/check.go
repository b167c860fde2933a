package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"slices"
	"strings"
	"time"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
	maxStoryTimeout             = 120 * time.Second
)

// findProblems returns one entry for each check, nil where the check passes.
func (config Config) findProblems() []error {
	problems := []error{
		checkSecret("AUTH_SECRET", config.AuthSecret),
		checkURL("PUBLIC_URL", config.PublicURL, "http", "https"),
		checkURL("REDIS_URL", config.Redis.URL, "redis", "rediss"),
		checkURL("S3_ENDPOINT", config.Storage.Endpoint, "http", "https"),
		checkURL("SMTP_URL", config.Mail.URL, "smtp", "smtp+starttls", "smtps"),
		checkURL("LLM_BASE_URL", config.LLM.BaseURL, "http", "https"),
		checkURL("SPEECH_BASE_URL", config.Speech.BaseURL, "http", "https"),
		checkURL("BILLING_CHECKOUT_URL", config.Billing.CheckoutURL, "http", "https"),
		checkURL("BILLING_MANAGEMENT_URL", config.Billing.ManagementURL, "http", "https"),
		checkPositive("DATABASE_MAX_CONNECTIONS", config.Database.MaxConnectionCount),
		checkPositive("S3_TIMEOUT", config.Storage.RequestTimeout),
		checkPositive("SMTP_TIMEOUT", config.Mail.SendTimeout),
		checkPositive("WORKER_CONCURRENCY", config.WorkerConcurrency),
		checkPositive("SPEECH_CONCURRENCY", config.Speech.Concurrency),
		checkPositive("PRICE_PRO_MONTHLY_CENTS", config.Billing.ProMonthlyCents),
		checkPositive("PRICE_PRO_YEARLY_CENTS", config.Billing.ProYearlyCents),
		checkPositive("PRICE_COUNSELOR_PRO_MONTHLY_CENTS", config.Billing.CounselorProMonthlyCents),
		checkPositive("PRICE_COUNSELOR_PRO_YEARLY_CENTS", config.Billing.CounselorProYearlyCents),
		checkPositive("LIMIT_SIGN_IN_EMAILS_PER_HOUR", config.Limits.SignInEmailsPerHour),
		checkPositive("LIMIT_IP_SIGN_IN_REQUESTS_PER_HOUR", config.Limits.IPSignInRequestsPerHour),
		checkPositive("LIMIT_IP_PUBLIC_REQUESTS_PER_MINUTE", config.Limits.IPPublicRequestsPerMinute),
		checkPositive("LIMIT_USER_REQUESTS_PER_MINUTE", config.Limits.UserRequestsPerMinute),
		checkPositive("LIMIT_STORIES_PER_DAY", config.Limits.StoriesPerDay),
	}
	if _, err := mail.ParseAddress(config.Mail.From); err != nil {
		problems = append(problems, fmt.Errorf("MAIL_FROM is not an email address: %w", err))
	}
	if config.StoryTimeout <= 0 || config.StoryTimeout > maxStoryTimeout {
		problems = append(problems, fmt.Errorf("STORY_TIMEOUT is %s, expected above 0s and up to %s", config.StoryTimeout, maxStoryTimeout))
	}
	if (config.LLM.BaseURL == "") != (config.LLM.Model == "") {
		problems = append(problems, errors.New("LLM_BASE_URL and LLM_MODEL must be set together"))
	}
	if config.Billing.CheckoutURL != "" || config.Billing.CallbackSecret != "" {
		problems = append(problems, checkSecret("BILLING_CALLBACK_SECRET", config.Billing.CallbackSecret))
	}
	return problems
}

func checkSecret(name, secret string) error {
	distinctCharacters := slices.Compact(slices.Sorted(slices.Values([]rune(secret))))
	if len(secret) < minSecretLength || len(distinctCharacters) < minSecretDistinctCharacters {
		return fmt.Errorf("%s must have at least %d random characters; generate it with `openssl rand -hex 32`", name, minSecretLength)
	}
	return nil
}

// checkURL accepts an empty value. Its error omits the value, which can contain a password.
func checkURL(name, value string, schemes ...string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with a host and the scheme %s", name, strings.Join(schemes, " or "))
	}
	return nil
}

func checkPositive[T int | time.Duration](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v, expected a positive value", name, value)
	}
	return nil
}
