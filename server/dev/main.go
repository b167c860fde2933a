// Command dev runs the API and the worker in one process, with a stand-in for each service that is not configured.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/app"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/logging"
	"fablelamp/server/internal/narration"
	"fablelamp/server/internal/narrator"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx, env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context, variables map[string]string) error {
	environment, err := startEnvironment(variables)
	if err != nil {
		return err
	}
	defer environment.close()
	settings, err := config.Load(environment.variables)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.Database); err != nil {
		return err
	}
	adapters, writer, err := buildAdapters(settings, variables["STORY_WRITER"])
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	replica, err := app.New(ctx, settings, adapters, logger)
	if err != nil {
		return err
	}
	defer replica.Close()

	router, err := replica.API.NewRouter(newCORSMiddleware())
	if err != nil {
		return err
	}
	devRoutes{api: replica.API, mailbox: environment.mailbox, writer: writer, chromiumPath: variables["CHROMIUM_PATH"]}.register(router)
	if err := seedTestLogins(ctx, replica); err != nil {
		return err
	}
	listener, err := app.ListenOnPort(ctx, settings.ListenHost, settings.Port)
	if err != nil {
		return fmt.Errorf("%w; set PORT to use another", err)
	}
	fmt.Printf("Fablelamp API: %s\n", settings.PublicURL)
	printTestLogins()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.ServeHTTP(ctx, listener, router) })
	group.Go(func() error { return replica.RunWorker(ctx) })
	return group.Wait()
}

func buildAdapters(settings config.Config, storyWriter string) (app.Adapters, *fake.Writer, error) {
	defaultMode, ok := map[string]fake.WriterMode{"": fake.RealMode, "fake": fake.FixedMode}[storyWriter]
	if !ok {
		return app.Adapters{}, nil, fmt.Errorf("STORY_WRITER is %q, expected fake or no value", storyWriter)
	}
	selectedNarrator, err := selectNarrator(settings.Speech)
	if err != nil {
		return app.Adapters{}, nil, err
	}
	adapters, err := app.NewAdapters(settings.LLM, selectedNarrator)
	if err != nil {
		return app.Adapters{}, nil, err
	}
	writer := fake.NewWriter(adapters.StoryWriter, defaultMode)
	adapters.StoryWriter = writer
	return adapters, writer, nil
}

func selectNarrator(settings config.Speech) (narration.Narrator, error) {
	speechNarrator, err := narrator.New(settings)
	if errors.Is(err, exec.ErrNotFound) {
		fmt.Println("Narration is silent: install flite and lame to hear it.")
		return fake.SilentNarrator{}, nil
	}
	return speechNarrator, err
}
