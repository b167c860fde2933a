package faults_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

// waitForReadyNarration repeats Play until the story has audio.
func waitForReadyNarration(t *testing.T, client *testserver.Client, story api.Story) {
	t.Helper()
	testserver.WaitUntil(t, "a narration is ready", func() bool { return client.CreateNarration(story.ID).Status == api.AudioStatusReady })
}

func TestNarrationFailsWithoutS3AndPlaysOnRetry(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "S3_ENDPOINT", testserver.Options{})
		startOutage(fixture.proxy)
		story := fixture.faultyClient.CreateReadyStory(fixture.storyInput)

		assert.Equal(t, api.AudioStatusFailed, fixture.faultyClient.CreateNarration(story.ID).Status)

		fixture.proxy.restoreTraffic()
		waitForReadyNarration(t, fixture.faultyClient, story)
	})
}

func TestStoredAudioOutlastsAnS3Outage(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "S3_ENDPOINT", testserver.Options{})
		story := fixture.faultyClient.CreateReadyStory(fixture.storyInput)
		waitForReadyNarration(t, fixture.faultyClient, story)
		audioPath := "/stories/" + story.ID.String() + "/audio"
		expected := fixture.healthyClient.Send("GET", audioPath, nil).RequireStatus(http.StatusOK)

		startOutage(fixture.proxy)
		fixture.faultyClient.Send("GET", audioPath, nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		fixture.proxy.restoreTraffic()

		assert.Equal(t, expected.Body, waitForSuccess(t, fixture.faultyClient, "GET", audioPath, nil).Body)
	})
}

func TestFailedPDFUploadKeepsTheStoredPDF(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "S3_ENDPOINT", testserver.Options{})
		client := fixture.healthyClient
		client.SetSubscription(account.Subscription{Plan: account.CounselorPro})
		story := client.CreateReadyStory(object{"childId": fixture.storyInput["childId"], "themeId": "big-worries", "skillId": "belly-breathing"})
		report := testserver.Decode[api.ParentReport](client.Send("POST", "/stories/"+story.ID.String()+"/report", nil))
		pdfPath := "/reports/" + report.ID.String() + "/pdf"
		client.Send("PUT", pdfPath, []byte("%PDF-first"), "Content-Type", "application/pdf").RequireStatus(http.StatusNoContent)

		startOutage(fixture.proxy)
		response := fixture.faultyClient.Send("PUT", pdfPath, []byte("%PDF-second"), "Content-Type", "application/pdf")

		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		assert.Equal(t, "%PDF-first", string(client.Send("GET", pdfPath, nil).Body))
	})
}

func TestExportIsRefusedWithoutS3(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "S3_ENDPOINT", testserver.Options{IsWorkerStopped: true})

		startOutage(fixture.proxy)

		fixture.faultyClient.Send("GET", "/me/export", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	})
}

func TestFilesOfAnAccountDeletedWithoutS3AreDeletedAfterward(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "S3_ENDPOINT", testserver.Options{})
		waitForReadyNarration(t, fixture.faultyClient, fixture.faultyClient.CreateReadyStory(fixture.storyInput))
		startOutage(fixture.proxy)

		fixture.faultyClient.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
		fixture.faulty.WaitForLog(`task="delete files"`)
		fixture.proxy.restoreTraffic()

		testserver.WaitUntil(t, "the bucket is empty", func() bool {
			fixture.faulty.AdvanceTime(time.Minute)
			keys, err := fixture.healthy.Store.ListKeys(t.Context(), "")
			require.NoError(t, err)
			return len(keys) == 0
		})
	})
}
