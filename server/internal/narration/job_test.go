package narration_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/narration"
	"fablelamp/server/test/testserver"
)

var deletionPaths = map[string]func(fixture) string{
	"story":   func(fixture fixture) string { return fixture.storyPath },
	"child":   func(fixture fixture) string { return "/children/" + fixture.child.ID.String() + "?stories=delete" },
	"account": func(fixture) string { return "/me" },
}

func TestLostJobReadsAsFailedAfterItsDeadline(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.createUnqueuedJob()

	fixture.server.AdvanceTime(narration.JobTimeout)

	assert.Equal(t, api.AudioStatusFailed, fixture.getNarration("standard").Status)
}

func TestFailOverdueJobsUpdatesTheStory(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.createUnqueuedJob()
	fixture.server.AdvanceTime(narration.JobTimeout)

	require.NoError(t, fixture.server.API.Narrations.FailOverdueJobs(t.Context()))

	assert.Equal(t, api.AudioStatusFailed, fixture.GetStory(fixture.story.ID).AudioStatus)
}

func TestLateTaskDoesNotReplaceARetry(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	lateJobID := fixture.createUnqueuedJob()
	fixture.server.AdvanceTime(narration.JobTimeout)
	require.Equal(t, api.AudioStatusReady, fixture.playUntilEnded("standard").Status)
	expectedKeys := fixture.listKeys()

	require.NoError(t, fixture.server.API.Narrations.RunJob(t.Context(), lateJobID))

	assert.Equal(t, expectedKeys, fixture.listKeys())
}

func TestRequeuedJobCompletesOverItsEarlierPages(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	jobID := fixture.createUnqueuedJob()
	require.NoError(t, fixture.server.DB.Exec("INSERT INTO narration_pages SELECT job_id, 0, story_id, '', 0, '[]', deadline_at FROM narrations").Error)

	require.NoError(t, fixture.server.API.Narrations.RunJob(t.Context(), jobID))

	assert.Equal(t, api.AudioStatusReady, fixture.getNarration("standard").Status)
}

func TestDeletionRemovesTheAudio(t *testing.T) {
	for name, getPath := range deletionPaths {
		t.Run(name, func(t *testing.T) {
			fixture := startFixture(t, account.Free, nil)
			fixture.playUntilEnded("standard")

			fixture.Send("DELETE", getPath(fixture), nil).RequireStatus(http.StatusNoContent)

			testserver.WaitUntil(t, "the bucket is empty", func() bool { return len(fixture.listKeys()) == 0 })
			assert.Zero(t, fixture.server.CountRows("narrations"))
			assert.Zero(t, fixture.server.CountRows("narration_pages"))
		})
	}
}

func TestJobStopsAndStoresNothingAfterADeletionWhileItRuns(t *testing.T) {
	for name, getPath := range deletionPaths {
		t.Run(name, func(t *testing.T) {
			var running fixture
			running = startFixture(t, account.Free, hookedNarrator(func([]narration.Utterance) error {
				running.Send("DELETE", getPath(running), nil).RequireStatus(http.StatusNoContent)
				return nil
			}))

			require.NoError(t, running.server.API.Narrations.RunJob(t.Context(), running.createUnqueuedJob()))

			assert.Empty(t, running.listKeys())
			assert.Zero(t, running.server.CountRows("narration_pages"))
		})
	}
}

func TestJobRemovesItsFileWhenItWasFailedWhileItRan(t *testing.T) {
	var running fixture
	running = startFixture(t, account.Free, hookedNarrator(func([]narration.Utterance) error {
		return running.server.DB.Exec("UPDATE narrations SET status = 'failed'").Error
	}))

	require.NoError(t, running.server.API.Narrations.RunJob(t.Context(), running.createUnqueuedJob()))

	assert.Empty(t, running.listKeys())
}

func TestExportHoldsTheAudioAndItsTimings(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	ready := fixture.playUntilEnded("standard")

	body := fixture.Send("GET", "/me/export", nil).RequireStatus(http.StatusOK).Body

	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	audioPaths, err := fs.Glob(archive, "stories/*/*.mp3")
	require.NoError(t, err)
	assert.Len(t, audioPaths, 1)
	accountJSON, err := fs.ReadFile(archive, "account.json")
	require.NoError(t, err)
	var exported struct{ Narrations []api.Narration }
	require.NoError(t, json.Unmarshal(accountJSON, &exported))
	assert.Equal(t, ready.Timings, exported.Narrations[0].Timings)
}
