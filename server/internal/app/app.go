// Package app connects the services to each other and to PostgreSQL, Redis, S3 and SMTP.
// The production entry, the dev entry and the API tests all build the server here.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/auth"
	"fablelamp/server/internal/billing"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/export"
	"fablelamp/server/internal/filecleanup"
	"fablelamp/server/internal/httpapi"
	"fablelamp/server/internal/mailer"
	"fablelamp/server/internal/metrics"
	"fablelamp/server/internal/narration"
	"fablelamp/server/internal/objectstore"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/pubsub"
	"fablelamp/server/internal/queue"
	"fablelamp/server/internal/ratelimit"
	"fablelamp/server/internal/report"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/waitlist"
)

const readinessTimeout = 2 * time.Second

// App is one replica. It can serve the API, run the worker, or both.
type App struct {
	API         *httpapi.Server
	DB          *gorm.DB
	Store       *objectstore.Store
	FileCleanup *filecleanup.Service

	settings    config.Config
	logger      *slog.Logger
	pool        *sql.DB
	redisClient *redis.Client
	queue       *queue.Queue
	// narrationQueue is separate, so that slow narrations cannot hold stories past their deadline.
	narrationQueue *queue.Queue
}

// New connects to PostgreSQL, which must be migrated, and builds the services. The caller closes the App.
func New(ctx context.Context, settings config.Config, adapters Adapters, logger *slog.Logger) (*App, error) {
	sender, err := mailer.New(settings.Mail)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.Redis.URL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	db, pool, err := database.Open(ctx, settings.Database)
	if err != nil {
		return nil, err
	}
	app := &App{
		DB: db, Store: objectstore.New(settings.Storage),
		settings: settings, logger: logger, pool: pool, redisClient: redis.NewClient(redisOptions),
	}
	app.queue = queue.New(app.redisClient, settings.Redis.KeyPrefix, logger)
	app.narrationQueue = queue.New(app.redisClient, settings.Redis.KeyPrefix+"-narration", logger)
	app.buildServices(adapters, sender)
	return app, nil
}

func (app *App) buildServices(adapters Adapters, sender *mailer.Mailer) {
	db, now, settings := app.DB, adapters.Now, app.settings
	limiter := ratelimit.New(app.redisClient, settings.Redis.KeyPrefix, app.logger)
	broker := pubsub.New(app.redisClient, settings.Redis.KeyPrefix, app.logger)
	collectors := metrics.New()

	stories := &story.Service{
		DB: db, Queue: app.queue, Broker: broker, Limiter: limiter,
		Writer: adapters.StoryWriter, Moderator: adapters.Moderator, Metrics: collectors, Logger: app.logger, Now: now,
		Timeout: settings.StoryTimeout, StoriesPerDay: settings.Limits.StoriesPerDay,
	}
	app.FileCleanup = &filecleanup.Service{DB: db, Store: app.Store, Now: now}
	app.API = &httpapi.Server{
		Config: settings, Limiter: limiter, Metrics: collectors, Logger: app.logger, Now: now, CheckReadiness: app.checkReadiness,
		Services: httpapi.Services{
			Accounts: &account.Service{DB: db, Now: now},
			Auth: &auth.Service{
				DB: db, Mailer: sender, Limiter: limiter, Now: now, Secret: []byte(settings.AuthSecret),
				PublicURL: settings.PublicURL, EmailsPerHour: settings.Limits.SignInEmailsPerHour,
			},
			Profiles:       &profile.Service{DB: db, Now: now},
			Stories:        stories,
			Narrations:     &narration.Service{DB: db, Store: app.Store, Queue: app.narrationQueue, Broker: broker, Stories: stories, Narrator: adapters.Narrator, Now: now},
			Reports:        &report.Service{DB: db, Store: app.Store, Stories: stories, Writer: adapters.StoryWriter, Moderator: adapters.Moderator, Now: now},
			Billing:        &billing.Service{DB: db, Now: now, Settings: settings.Billing},
			Waitlist:       &waitlist.Service{DB: db, Now: now},
			Export:         &export.Service{DB: db, Store: app.Store, Now: now},
			TemplateWriter: adapters.TemplateWriter,
		},
	}
}

// Close closes the connections to PostgreSQL and Redis.
func (app *App) Close() error {
	return errors.Join(app.redisClient.Close(), app.pool.Close())
}

func (app *App) checkReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return errors.Join(app.pool.PingContext(ctx), app.redisClient.Ping(ctx).Err())
}
