package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"fablelamp/server/internal/app"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/logging"
	"fablelamp/server/internal/narrator"
)

// runReplica runs the metrics server and runRole until ctx ends or either fails.
func runReplica(ctx context.Context, variables map[string]string, logOutput io.Writer, runRole func(context.Context, *app.App) error) error {
	settings, err := config.Load(variables)
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	speechNarrator, err := narrator.New(settings.Speech)
	if err != nil {
		return err
	}
	adapters, err := app.NewAdapters(settings.LLM, speechNarrator)
	if err != nil {
		return err
	}
	replica, err := app.New(ctx, settings, adapters, logger)
	if err != nil {
		return err
	}
	defer replica.Close()
	metricsListener, err := app.ListenOnPort(ctx, settings.ListenHost, settings.MetricsPort)
	if err != nil {
		return err
	}

	logger.InfoContext(ctx, "starting", "metrics_port", settings.MetricsPort)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.ServeHTTP(ctx, metricsListener, replica.API.Metrics.Handler) })
	group.Go(func() error { return runRole(ctx, replica) })
	return group.Wait()
}

func serveAPI(ctx context.Context, replica *app.App) error {
	router, err := replica.API.NewRouter()
	if err != nil {
		return err
	}
	listener, err := app.ListenOnPort(ctx, replica.API.Config.ListenHost, replica.API.Config.Port)
	if err != nil {
		return err
	}
	return app.ServeHTTP(ctx, listener, router)
}

func runWorker(ctx context.Context, replica *app.App) error {
	return replica.RunWorker(ctx)
}

// redisLogger keeps the Redis client's messages in the structured log.
type redisLogger struct {
	logger *slog.Logger
}

func (adapter redisLogger) Printf(ctx context.Context, format string, values ...any) {
	adapter.logger.WarnContext(ctx, fmt.Sprintf(format, values...), "component", "redis")
}
