package faults_test

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/exec"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/app"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/writing"
	"fablelamp/server/test/testserver"
)

const (
	// workerVariable makes the test binary a worker, so that a test can kill a real process.
	workerVariable = "FABLELAMP_TEST_WORKER"
	writingMessage = "writing\n"
)

func TestMain(m *testing.M) {
	if os.Getenv(workerVariable) == "" {
		os.Exit(m.Run())
	}
	// The test's end of standard input closes even when the test process crashes.
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		os.Exit(1)
	}()
	fmt.Println(runStalledWorker(context.Background()))
}

// stalledWriter announces each story on standard output and never finishes it.
type stalledWriter struct {
	writing.StoryWriter
}

func (stalledWriter) WriteStory(ctx context.Context, _ writing.Request) (writing.Draft, error) {
	fmt.Print(writingMessage)
	<-ctx.Done()
	return writing.Draft{}, ctx.Err()
}

func runStalledWorker(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	adapters, err := app.NewAdapters(settings.LLM, fake.SilentNarrator{})
	if err != nil {
		return err
	}
	adapters.StoryWriter = stalledWriter{}
	replica, err := app.New(ctx, settings, adapters, slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	return replica.RunWorker(ctx)
}

// killWorkerMidStory starts a story and a worker process, and kills the process while it writes that story.
func killWorkerMidStory(t *testing.T, server *testserver.Server, client *testserver.Client) api.Story {
	t.Helper()
	started := client.StartStory(object{"childId": client.CreateChild(nil).ID})
	worker := exec.CommandContext(t.Context(), os.Args[0])
	worker.Env = append(server.ListEnvironment(), workerVariable+"=1")
	_, err := worker.StdinPipe()
	require.NoError(t, err)
	output, err := worker.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, worker.Start())

	line, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	require.Equal(t, writingMessage, line)
	require.NoError(t, worker.Process.Kill())
	require.Error(t, worker.Wait())
	return started
}

func TestAnotherWorkerFinishesTheStoryOfAKilledWorker(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	client := server.SignUp(account.Free)
	started := killWorkerMidStory(t, server, client)

	server.AdvanceTime(reenqueueDelay)
	server.StartWorker()

	assert.Equal(t, api.StoryStatusReady, client.WaitForStory(started.ID).Status)
	requireCountedStories(t, server, 1)
}

func TestStoryOfAKilledWorkerFailsAtItsDeadlineWithoutAnotherWorker(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	client := server.SignUp(account.Free)
	started := killWorkerMidStory(t, server, client)

	server.AdvanceTime(storyTimeout)

	requireFailure(t, client.GetStory(started.ID), api.FailureReasonTimeout)
	requireCountedStories(t, server, 0)
}
