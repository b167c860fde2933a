package api_test

import (
	"context"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/writing"
	"fablelamp/server/test/testserver"
)

func requireFailure(t *testing.T, ended api.Story, expectedReason api.FailureReason) {
	t.Helper()
	require.Equal(t, api.StoryStatusFailed, ended.Status)
	require.Equal(t, &expectedReason, ended.FailureReason)
	require.Empty(t, ended.Pages)
}

func TestShortBedtimeStoryHasFiveIllustratedPagesAboutMilaAndDinosaurs(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Options{}).SignUp(account.Free)
	mila := client.CreateChild(object{"interests": []string{"dinosaurs"}})

	ready := client.CreateReadyStory(object{"childId": mila.ID, "setting": "Bedtime", "length": "short", "tone": "calm"})

	assert.Len(t, ready.Pages, 5)
	assert.Len(t, ready.Scenes, 5)
	assert.Contains(t, strings.Join(ready.Pages, " "), "Mila")
	assert.Contains(t, strings.ToLower(strings.Join(ready.Pages, " ")), "dinosaur")
}

func TestFailedStoryIsNotCounted(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	for mode, expectedReason := range map[fake.WriterMode]api.FailureReason{
		fake.FailingMode: api.FailureReasonWriterError,
		fake.FlaggedMode: api.FailureReasonModeration,
	} {
		server.Writer.SetMode(client.User.ID, mode)

		requireFailure(t, client.WaitForStory(client.StartStory(request).ID), expectedReason)
		assert.Equal(t, 3, getRemainingCount(client))
	}
}

func TestRegeneration(t *testing.T) {
	t.Parallel()
	buildTruncatedDraft := func(request writing.Request) writing.Draft {
		draft := fake.BuildFixedDraft(request)
		draft.Pages = draft.Pages[1:]
		return draft
	}
	buildDraftWithUnknownHero := func(request writing.Request) writing.Draft {
		draft := fake.BuildFixedDraft(request)
		draft.Scenes[0].Heroes[0].HeroIndex = 1
		return draft
	}
	type draftBuilders = []func(writing.Request) writing.Draft
	for name, testCase := range map[string]struct {
		drafts          draftBuilders
		expectedMessage *string
	}{
		"replaces a flagged draft":   {draftBuilders{fake.BuildFlaggedDraft, fake.BuildFixedDraft}, nil},
		"replaces a missing page":    {draftBuilders{buildTruncatedDraft, fake.BuildFixedDraft}, nil},
		"replaces an invalid scene":  {draftBuilders{buildDraftWithUnknownHero, fake.BuildFixedDraft}, nil},
		"stops after a second flag":  {draftBuilders{fake.BuildFlaggedDraft, fake.BuildFlaggedDraft}, new("Let's try a different idea")},
		"stops after a second fault": {draftBuilders{buildTruncatedDraft, buildTruncatedDraft}, new("We couldn't write this story. Please try again.")},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			writer := &testserver.RecordingWriter{Write: func(_ context.Context, request writing.Request, attemptIndex int) (writing.Draft, error) {
				return testCase.drafts[attemptIndex](request), nil
			}}
			client := startWithWriter(t, writer).SignUp(account.Free)

			ended := client.WaitForStory(client.StartStory(createChildRequest(client)).ID)

			assert.Equal(t, testCase.expectedMessage, ended.FailureMessage)
			requests := writer.GetRequests()
			require.Len(t, requests, 2)
			assert.NotEqual(t, requests[0].Seed, requests[1].Seed)
		})
	}
}

func TestCancelStopsWriter(t *testing.T) {
	t.Parallel()
	var isWriterStopped atomic.Bool
	writer := &testserver.RecordingWriter{Write: func(ctx context.Context, _ writing.Request, _ int) (writing.Draft, error) {
		<-ctx.Done()
		isWriterStopped.Store(true)
		return writing.Draft{}, ctx.Err()
	}}
	client := startWithWriter(t, writer).SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	writer.WaitForRequest(t)

	cancelled := testserver.Decode[api.Story](client.Send("POST", getStoryPath(started.ID)+"/cancel", nil))

	requireFailure(t, cancelled, api.FailureReasonCancelled)
	testserver.WaitUntil(t, "the writer's context ends", isWriterStopped.Load)
}

func TestCancelLeavesReadyStoryUnchanged(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	ready := client.CreateReadyStory(request)

	assert.Equal(t, ready, testserver.Decode[api.Story](client.Send("POST", getStoryPath(ready.ID)+"/cancel", nil)))
}

func TestCancelRacingCompletionCountsExactlyTheReadyStories(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Pro)
	server.Writer.SetMode(client.User.ID, fake.FixedMode)
	request := createChildRequest(client)
	readyCount := 0
	for delay := range 30 {
		storyID := client.StartStory(request).ID
		var job sync.WaitGroup
		job.Go(func() { assert.NoError(t, server.API.Stories.RunJob(t.Context(), storyID.String())) })
		// The growing delay moves the cancellation across the job's steps.
		time.Sleep(time.Duration(delay) * time.Millisecond)
		afterCancel := testserver.Decode[api.Story](client.Send("POST", getStoryPath(storyID)+"/cancel", nil))
		job.Wait()

		require.Equal(t, afterCancel, client.GetStory(storyID))
		if afterCancel.Status == api.StoryStatusReady {
			readyCount++
		}
	}

	var countedStories int
	require.NoError(t, server.DB.Raw("SELECT sum(stories_created) FROM usage_counters").Scan(&countedStories).Error)
	assert.Equal(t, readyCount, countedStories)
}

func TestPollFailsOverdueStoryWithoutWorker(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))

	server.AdvanceTime(120 * time.Second)

	requireFailure(t, client.GetStory(started.ID), api.FailureReasonTimeout)
}

func TestSweeperFailsOnlyOverdueStories(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	request := createChildRequest(client)
	client.StartStory(request)
	server.AdvanceTime(120 * time.Second)
	recent := client.StartStory(request)

	require.NoError(t, server.API.Stories.SweepJobs(t.Context()))

	assert.Equal(t, 1, server.CountRows("story_jobs"))
	assert.Equal(t, api.StoryStatusGenerating, client.GetStory(recent.ID).Status)
}

func TestDraftThatArrivesAfterDeadlineIsNotCounted(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	server := startWithWriter(t, writer)
	client := server.SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	writer.WaitForRequest(t)

	server.AdvanceTime(120 * time.Second)
	release()

	testserver.WaitUntil(t, "the job ends", func() bool { return server.CountRows("story_jobs") == 0 })
	requireFailure(t, client.GetStory(started.ID), api.FailureReasonTimeout)
	assert.Equal(t, 3, getRemainingCount(client))
}

func TestSweeperEnqueuesStoryThatRedisLost(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	server := startWithVariables(t, map[string]string{"REDIS_URL": "redis://" + redisServer.Addr()})
	client := server.SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	redisServer.FlushAll()

	server.AdvanceTime(10 * time.Second)
	server.StartWorker()

	assert.Equal(t, api.StoryStatusReady, client.WaitForStory(started.ID).Status)
}

func TestDuplicateTaskDoesNotWriteStoryTwice(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	server := startWithWriter(t, writer)
	client := server.SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	writer.WaitForRequest(t)

	require.NoError(t, server.API.Stories.RunJob(t.Context(), started.ID.String()))
	release()

	client.WaitForStory(started.ID)
	assert.Len(t, writer.GetRequests(), 1)
}

func TestOldFailedStoriesAreDeleted(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	ready := client.CreateReadyStory(request)
	server.Writer.SetMode(client.User.ID, fake.FailingMode)
	failed := client.WaitForStory(client.StartStory(request).ID)
	server.AdvanceTime(8 * 24 * time.Hour)

	require.NoError(t, server.API.Stories.DeleteOldFailedStories(t.Context()))

	client.Send("GET", getStoryPath(failed.ID), nil).RequireError(404, api.ErrorCodeNotFound)
	assert.Equal(t, ready, client.GetStory(ready.ID))
}

func TestTenParallelSessionRequestsGiveTenDifferentTitles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{})
	client := server.SignUp(account.CounselorPro)
	request := mergeObjects(freeSession, object{"childId": client.CreateChild(nil).ID})

	titles := map[string]bool{}
	for _, response := range testserver.SendInParallel(10, func(int) testserver.Response { return client.Send("POST", "/stories", request) }) {
		story := client.WaitForStory(testserver.Decode[api.Story](response).ID)
		require.Equal(t, api.StoryStatusReady, story.Status)
		titles[story.Title] = true
	}

	assert.Len(t, titles, 10)
}

func TestTenParallelRequestsGiveTenDifferentPlots(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{})
	client := server.SignUp(account.Pro)
	request := createChildRequest(client)

	for _, response := range testserver.SendInParallel(10, func(int) testserver.Response { return client.Send("POST", "/stories", request) }) {
		require.Equal(t, api.StoryStatusReady, client.WaitForStory(testserver.Decode[api.Story](response).ID).Status)
	}

	var plotCount int
	require.NoError(t, server.DB.Raw("SELECT count(DISTINCT plot) FROM story_histories, jsonb_array_elements(plot_ids) plot").Scan(&plotCount).Error)
	assert.Equal(t, 10, plotCount)
}
