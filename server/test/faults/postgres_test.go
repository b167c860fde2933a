package faults_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func TestReadinessFollowsPostgreSQL(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "DATABASE_URL", testserver.Options{IsWorkerStopped: true})

		startOutage(fixture.proxy)
		fixture.faultyClient.Send("GET", "/ready", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

		fixture.proxy.restoreTraffic()
		waitForSuccess(t, fixture.faultyClient, "GET", "/ready", nil)
	})
}

// The app signs out on 401, and retries a queued edit after 500.
func TestSessionIsNotRefusedWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, "DATABASE_URL", testserver.Options{IsWorkerStopped: true})

	fixture.proxy.closeConnections()

	fixture.faultyClient.Send("GET", "/me", nil).RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestStoryWhoseDraftCouldNotBeSavedIsWrittenAgain(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	fixture := startFixture(t, "DATABASE_URL", testserver.Options{WriteStory: writer.WriteStory})
	started := fixture.faultyClient.StartStory(fixture.storyInput)
	writer.WaitForRequest(t)

	fixture.proxy.closeConnections()
	release()
	fixture.faulty.WaitForLog("task failed")
	fixture.proxy.restoreTraffic()
	fixture.faulty.AdvanceTime(reenqueueDelay)

	assert.Equal(t, api.StoryStatusReady, fixture.healthyClient.WaitForStory(started.ID).Status)
	requireCountedStories(t, fixture.healthy, 1)
}

func TestEachStoryIsCountedOnceWhileConnectionsKeepDropping(t *testing.T) {
	t.Parallel()
	const storyCount = 12
	fixture := startFixture(t, "DATABASE_URL", testserver.Options{})
	fixture.healthyClient.SetSubscription(account.Subscription{Plan: account.Pro})

	// Each drop meets the worker at some point of the stories before it.
	for range storyCount {
		waitForSuccess(t, fixture.faultyClient, "POST", "/stories", fixture.storyInput, "Idempotency-Key", uuid.NewString())
		fixture.proxy.closeConnections()
		fixture.proxy.restoreTraffic()
	}
	fixture.faulty.AdvanceTime(reenqueueDelay)

	testserver.WaitUntil(t, "all jobs end", func() bool { return fixture.healthy.CountRows("story_jobs") == 0 })
	require.Len(t, testserver.Decode[api.StoryList](fixture.healthyClient.Send("GET", "/stories", nil)).Items, storyCount)
	requireCountedStories(t, fixture.healthy, storyCount)
}
