package api_test

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func useFreeStories(client *testserver.Client, request object) {
	for range 3 {
		client.CreateReadyStory(request)
	}
}

// signUpAt returns a free account in timeZone, on a server whose clock starts at now.
func signUpAt(t *testing.T, now time.Time, timeZone string) (*testserver.Server, *testserver.Client, object) {
	t.Helper()
	server := startWithWriter(t, &testserver.RecordingWriter{})
	server.SetTime(now)
	client := server.SignUp(account.Free)
	setTimeZone(client, timeZone)
	return server, client, createChildRequest(client)
}

func setTimeZone(client *testserver.Client, timeZone string) {
	client.Send("PATCH", "/me", object{"timeZone": timeZone}).RequireStatus(http.StatusOK)
}

func TestTwentyParallelRequestsGiveExactlyThreeStories(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)

	responses := testserver.SendInParallel(20, func(int) testserver.Response { return client.Send("POST", "/stories", request) })

	assert.Equal(t, map[int]int{202: 3, 402: 17}, testserver.CountByStatus(responses))
	assert.Equal(t, 3, server.CountRows("stories"))
}

func TestGeneratingStoryHoldsSlotUntilCancelled(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	assert.Equal(t, 2, getRemainingCount(client))

	client.Send("POST", getStoryPath(started.ID)+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, 3, getRemainingCount(client))
}

func TestDeletingStoryRefundsNothing(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)

	client.Send("DELETE", getStoryPath(client.CreateReadyStory(request).ID), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 2, getRemainingCount(client))
}

func TestParallelRequestsWithOneIdempotencyKeyMakeOneStory(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)

	responses := testserver.SendInParallel(8, func(int) testserver.Response {
		return client.Send("POST", "/stories", request, "Idempotency-Key", "tap")
	})

	assert.Equal(t, map[int]int{202: 8}, testserver.CountByStatus(responses))
	assert.Equal(t, 1, server.CountRows("stories"))
}

func TestRetryOfLastFreeStoryReturnsIt(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	request := createChildRequest(client)
	client.StartStory(request)
	client.StartStory(request)
	last := testserver.Decode[api.Story](client.Send("POST", "/stories", request, "Idempotency-Key", "tap"))

	assert.Equal(t, last, testserver.Decode[api.Story](client.Send("POST", "/stories", request, "Idempotency-Key", "tap")))
}

func TestIdempotencyKeyWithAnotherBodyConflicts(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	client.Send("POST", "/stories", createChildRequest(client), "Idempotency-Key", "tap").RequireStatus(http.StatusAccepted)

	client.Send("POST", "/stories", createChildRequest(client), "Idempotency-Key", "tap").RequireError(409, api.ErrorCodeConflict)
}

func TestFreeStoriesRenewAtLocalMidnight(t *testing.T) {
	t.Parallel()
	for timeZone, expectedRenewal := range map[string]time.Time{
		"Pacific/Auckland":    time.Date(2027, time.March, 31, 11, 0, 0, 0, time.UTC),
		"Asia/Kolkata":        time.Date(2027, time.March, 31, 18, 30, 0, 0, time.UTC),
		"America/Los_Angeles": time.Date(2027, time.April, 1, 7, 0, 0, 0, time.UTC),
	} {
		t.Run(timeZone, func(t *testing.T) {
			t.Parallel()
			server, client, request := signUpAt(t, expectedRenewal.Add(-time.Hour), timeZone)
			useFreeStories(client, request)
			client.Send("POST", "/stories", request).RequireError(402, api.ErrorCodeQuotaExceeded)
			assert.Equal(t, expectedRenewal, client.GetEntitlement().FreeStoriesRenewAt)

			server.SetTime(expectedRenewal)

			assert.Equal(t, 3, getRemainingCount(client))
		})
	}
}

func TestMovingTimeZoneIntoNextMonthGrantsNothing(t *testing.T) {
	t.Parallel()
	_, client, request := signUpAt(t, time.Date(2027, time.March, 31, 20, 0, 0, 0, time.UTC), "America/Los_Angeles")
	useFreeStories(client, request)

	setTimeZone(client, "Pacific/Auckland")

	client.Send("POST", "/stories", request).RequireError(402, api.ErrorCodeQuotaExceeded)
}

func TestMovingTimeZoneIntoPreviousMonthGrantsNothing(t *testing.T) {
	t.Parallel()
	_, client, request := signUpAt(t, time.Date(2027, time.March, 31, 20, 0, 0, 0, time.UTC), "Pacific/Auckland")
	useFreeStories(client, request)

	setTimeZone(client, "America/Los_Angeles")

	client.Send("POST", "/stories", request).RequireError(402, api.ErrorCodeQuotaExceeded)
}

func TestStoryCountsTowardMonthOfItsRequest(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	request := createChildRequest(client)
	renewsAt := client.GetEntitlement().FreeStoriesRenewAt
	server.SetTime(renewsAt.Add(-40 * time.Second))
	started := client.StartStory(request)

	server.SetTime(renewsAt)
	server.StartWorker()

	require.Equal(t, api.StoryStatusReady, client.WaitForStory(started.ID).Status)
	assert.Equal(t, 3, getRemainingCount(client))
}

func TestRemainingCountFollowsModelForAnySequenceOfOutcomes(t *testing.T) {
	t.Parallel()
	server := startWithVariables(t, map[string]string{"LIMIT_USER_REQUESTS_PER_MINUTE": "100000"})
	random := rand.New(rand.NewPCG(1, 2))
	for range 10 {
		client := server.SignUp(account.Free)
		request, readyCount := createChildRequest(client), 0
		var pendingIDs []uuid.UUID
		for range 16 {
			action := []string{"create", "create", "complete", "fail", "cancel", "delete"}[random.IntN(6)]
			switch {
			case action == "create" && readyCount+len(pendingIDs) == 3:
				client.Send("POST", "/stories", request).RequireError(402, api.ErrorCodeQuotaExceeded)
			case action == "create":
				pendingIDs = append(pendingIDs, client.StartStory(request).ID)
			case len(pendingIDs) > 0:
				endStory(t, server, client, pendingIDs[0], action)
				pendingIDs = pendingIDs[1:]
				if action == "complete" {
					readyCount++
				}
			}
			require.Equal(t, 3-readyCount-len(pendingIDs), getRemainingCount(client), "after %s", action)
		}
	}
}

// endStory applies action and then runs the story's task, which is still queued whatever happened to the story.
func endStory(t *testing.T, server *testserver.Server, client *testserver.Client, storyID uuid.UUID, action string) {
	t.Helper()
	server.Writer.SetMode(client.User.ID, fake.FixedMode)
	switch action {
	case "fail":
		server.Writer.SetMode(client.User.ID, fake.FailingMode)
	case "cancel":
		client.Send("POST", getStoryPath(storyID)+"/cancel", nil).RequireStatus(http.StatusOK)
	case "delete":
		client.Send("DELETE", getStoryPath(storyID), nil).RequireStatus(http.StatusNoContent)
	}
	require.NoError(t, server.API.Stories.RunJob(t.Context(), storyID.String()))
}
