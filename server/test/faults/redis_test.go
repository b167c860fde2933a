package faults_test

import (
	"net/http"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/narration"
	"fablelamp/server/test/testserver"
)

// startRedisFixture ignores REDIS_URL, so that flushRedis reaches only the test's own instance.
func startRedisFixture(t *testing.T, options testserver.Options) (started fixture, flushRedis func()) {
	t.Helper()
	address := miniredis.RunT(t).Addr()
	options.Variables = map[string]string{"REDIS_URL": "redis://" + address}
	return startFixture(t, "REDIS_URL", options), func() {
		client := redis.NewClient(&redis.Options{Addr: address})
		defer client.Close()
		require.NoError(t, client.FlushAll(t.Context()).Err())
		require.NoError(t, client.ScriptFlush(t.Context()).Err())
	}
}

func TestRunningStoryIsCountedOnceAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	fixture, flushRedis := startRedisFixture(t, testserver.Options{WriteStory: writer.WriteStory})
	started := fixture.faultyClient.StartStory(fixture.storyInput)
	writer.WaitForRequest(t)

	flushRedis()
	release()

	assert.Equal(t, api.StoryStatusReady, fixture.faultyClient.WaitForStory(started.ID).Status)
	requireCountedStories(t, fixture.healthy, 1)
}

func TestFreeAllowanceSurvivesARedisFlush(t *testing.T) {
	t.Parallel()
	fixture, flushRedis := startRedisFixture(t, testserver.Options{})
	fixture.faultyClient.CreateReadyStory(fixture.storyInput)

	flushRedis()

	fixture.faultyClient.CreateReadyStory(fixture.storyInput)
	assert.Equal(t, new(1), fixture.faultyClient.GetEntitlement().RemainingFreeStoryCount)
}

func TestNarrationThatRedisLostFailsAtItsDeadlineAndPlaysOnRetry(t *testing.T) {
	t.Parallel()
	fixture, flushRedis := startRedisFixture(t, testserver.Options{IsWorkerStopped: true})
	client := fixture.faultyClient
	storyID := client.StartStory(fixture.storyInput).ID
	require.NoError(t, fixture.faulty.API.Stories.RunJob(t.Context(), storyID.String()))
	client.Send("POST", "/stories/"+storyID.String()+"/audio", nil).RequireStatus(http.StatusOK)

	flushRedis()
	fixture.faulty.AdvanceTime(narration.JobTimeout)
	fixture.faulty.StartWorker()

	assert.Equal(t, api.AudioStatusFailed, client.WaitForNarration(storyID).Status)
	assert.Equal(t, api.AudioStatusReady, client.CreateNarration(storyID).Status)
}

func TestLibraryIsReadableWithoutRedis(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture, _ := startRedisFixture(t, testserver.Options{})
		ready := fixture.faultyClient.CreateReadyStory(fixture.storyInput)

		startOutage(fixture.proxy)
		defer fixture.proxy.restoreTraffic()

		assert.Equal(t, []api.Story{ready}, testserver.Decode[api.StoryList](fixture.faultyClient.Send("GET", "/stories", nil)).Items)
	})
}

func TestStoryRequestedWithoutRedisIsWrittenAfterRedisRestarts(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture, flushRedis := startRedisFixture(t, testserver.Options{})
		startOutage(fixture.proxy)
		started := fixture.faultyClient.StartStory(fixture.storyInput)

		flushRedis()
		fixture.proxy.restoreTraffic()
		waitForSuccess(t, fixture.faultyClient, "GET", "/ready", nil)
		fixture.faulty.AdvanceTime(reenqueueDelay)

		assert.Equal(t, api.StoryStatusReady, fixture.faultyClient.WaitForStory(started.ID).Status)
		requireCountedStories(t, fixture.healthy, 1)
	})
}

func TestStoryFailsAtItsDeadlineWhileRedisStaysDown(t *testing.T) {
	t.Parallel()
	fixture, _ := startRedisFixture(t, testserver.Options{})
	fixture.proxy.closeConnections()
	defer fixture.proxy.restoreTraffic()
	started := fixture.faultyClient.StartStory(fixture.storyInput)

	fixture.faulty.AdvanceTime(storyTimeout)

	// The healthy replica's clock has not moved, so only the worker's sweeper can end the story.
	requireFailure(t, fixture.healthyClient.WaitForStory(started.ID), api.FailureReasonTimeout)
	requireCountedStories(t, fixture.healthy, 0)
}

func TestSocketReportsTheOutcomeWithoutRedis(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	fixture, _ := startRedisFixture(t, testserver.Options{WriteStory: writer.WriteStory})
	started := fixture.faultyClient.StartStory(fixture.storyInput)
	writer.WaitForRequest(t)
	fixture.proxy.closeConnections()
	defer fixture.proxy.restoreTraffic()
	socket := fixture.faultyClient.OpenStorySocket(started.ID)
	require.Equal(t, api.StoryStatusGenerating, socket.ReadStory().Status)

	release()

	assert.Equal(t, api.StoryStatusReady, socket.ReadOutcome().Status)
}
