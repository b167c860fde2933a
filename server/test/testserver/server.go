// Package testserver runs the production wiring for one test: real PostgreSQL, Redis at REDIS_URL or miniredis,
// and the SMTP and S3 stand-ins. It validates every response against openapi.yaml.
package testserver

import (
	"context"
	"crypto/rand"
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/dev/standin"
	"fablelamp/server/internal/app"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/logging"
	"fablelamp/server/internal/narration"
	"fablelamp/server/internal/writing"
)

// Options changes a test server. Its zero value runs the template writer, the silent narrator and a worker.
type Options struct {
	// Variables overrides environment variables. Passing another server's Variables starts a replica of it.
	Variables map[string]string
	// WriteStory replaces the writer's method of that name.
	WriteStory func(ctx context.Context, request writing.Request) (writing.Draft, error)
	Narrator   narration.Narrator
	// IsWorkerStopped leaves tasks queued until StartWorker.
	IsWorkerStopped bool
}

// Server is a running API.
type Server struct {
	*app.App
	URL       string
	Variables map[string]string
	Mailbox   *standin.Mailbox
	Bucket    *standin.Bucket
	// Writer switches one account to a fake mode.
	Writer *fake.Writer
	Logs   *LogBuffer

	t           testing.TB
	clockOffset atomic.Int64
}

// loadDefaultAdapters parses the story content once for all tests.
var loadDefaultAdapters = sync.OnceValues(func() (app.Adapters, error) { return app.NewAdapters(config.LLM{}, fake.SilentNarrator{}) })

// Start starts a Server that stops when the test ends.
func Start(t testing.TB, options Options) *Server {
	t.Helper()
	server := &Server{t: t, Logs: &LogBuffer{}}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server logs:\n" + server.Logs.String())
		}
	})
	server.startDependencies(options.Variables)
	settings, err := config.Load(server.Variables)
	require.NoError(t, err)

	logger := logging.NewLogger(slog.NewTextHandler(server.Logs, nil))
	server.App, err = app.New(t.Context(), settings, server.buildAdapters(settings, options), logger)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	router, err := server.API.NewRouter(server.checkResponse)
	require.NoError(t, err)
	httpServer := httptest.NewServer(router)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	if !options.IsWorkerStopped {
		server.StartWorker()
	}
	return server
}

func (server *Server) startDependencies(overrides map[string]string) {
	t := server.t
	var err error
	server.Mailbox, err = standin.StartMailbox(func(string, standin.SignInEmail) {})
	require.NoError(t, err)
	t.Cleanup(server.Mailbox.Close)
	server.Bucket, err = standin.StartBucket(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(server.Bucket.Close)

	server.Variables = map[string]string{
		"PUBLIC_URL": "https://api.fablelamp.test", "AUTH_SECRET": rand.Text() + rand.Text(),
		"SMTP_URL": server.Mailbox.URL, "MAIL_FROM": "Fablelamp <hello@fablelamp.test>",
		"REDIS_URL": os.Getenv("REDIS_URL"), "REDIS_KEY_PREFIX": "fablelamp-test-" + rand.Text(), "DATABASE_MAX_CONNECTIONS": "6",
	}
	maps.Copy(server.Variables, server.Bucket.GetVariables())
	maps.Copy(server.Variables, overrides)
	if server.Variables["DATABASE_URL"] == "" {
		server.Variables["DATABASE_URL"] = CreateDatabase(t)
	}
	if server.Variables["REDIS_URL"] == "" {
		server.Variables["REDIS_URL"] = "redis://" + miniredis.RunT(t).Addr()
	}
}

func (server *Server) buildAdapters(settings config.Config, options Options) app.Adapters {
	adapters, err := loadDefaultAdapters()
	if settings.LLM.BaseURL != "" {
		adapters, err = app.NewAdapters(settings.LLM, fake.SilentNarrator{})
	}
	require.NoError(server.t, err)
	if options.WriteStory != nil {
		adapters.StoryWriter = storyWriterOverride{StoryWriter: adapters.StoryWriter, writeStory: options.WriteStory}
	}
	if options.Narrator != nil {
		adapters.Narrator = options.Narrator
	}
	server.Writer = fake.NewWriter(adapters.StoryWriter, fake.RealMode)
	adapters.StoryWriter, adapters.Now = server.Writer, server.Now
	return adapters
}

// StartWorker runs the worker until the test ends. Call it at most once.
func (server *Server) StartWorker() {
	workerErrors := make(chan error, 1)
	go func() { workerErrors <- server.RunWorker(server.t.Context()) }()
	server.t.Cleanup(func() { assert.NoError(server.t, <-workerErrors) })
}

// ListEnvironment returns the environment of a child process that is a replica of the server.
func (server *Server) ListEnvironment() []string {
	environment := os.Environ()
	for name, value := range server.Variables {
		environment = append(environment, name+"="+value)
	}
	return environment
}

// Now returns the server's time, which runs at the normal rate from the last SetTime or AdvanceTime.
func (server *Server) Now() time.Time {
	return time.Now().Add(time.Duration(server.clockOffset.Load())).Truncate(time.Microsecond)
}

// SetTime moves the server's clock to instant.
func (server *Server) SetTime(instant time.Time) {
	server.clockOffset.Store(int64(time.Until(instant)))
}

// AdvanceTime moves the server's clock forward.
func (server *Server) AdvanceTime(duration time.Duration) {
	server.clockOffset.Add(int64(duration))
}

type storyWriterOverride struct {
	writing.StoryWriter
	writeStory func(ctx context.Context, request writing.Request) (writing.Draft, error)
}

func (override storyWriterOverride) WriteStory(ctx context.Context, request writing.Request) (writing.Draft, error) {
	return override.writeStory(ctx, request)
}
