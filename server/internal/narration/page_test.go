package narration_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/narration"
	"fablelamp/server/test/testserver"
)

func (fixture fixture) playFromPage(pageIndex int) testserver.Response {
	return fixture.Send("POST", fixture.storyPath+"/audio", object{"startPageIndex": pageIndex})
}

func (fixture fixture) getPageNarration(pageIndex int) api.Narration {
	return testserver.Decode[api.Narration](fixture.Send("GET", fmt.Sprintf("%s/narration/pages/%d", fixture.storyPath, pageIndex), nil))
}

func (fixture fixture) getPageAudio(pageIndex int) testserver.Response {
	return fixture.Send("GET", fmt.Sprintf("%s/audio/pages/%d", fixture.storyPath, pageIndex), nil)
}

// startBlockedFixture has a narrator that records one page, and the others after unblockNarrator.
func startBlockedFixture(t *testing.T) (started fixture, unblockNarrator func()) {
	var recordingCount atomic.Int32
	unblocked := make(chan struct{})
	started = startFixture(t, account.Free, hookedNarrator(func([]narration.Utterance) error {
		if recordingCount.Add(1) > 1 {
			<-unblocked
		}
		return nil
	}))
	unblockNarrator = sync.OnceFunc(func() { close(unblocked) })
	t.Cleanup(unblockNarrator)
	return started, unblockNarrator
}

func TestStartPagePlaysWhileTheOthersAreRecorded(t *testing.T) {
	fixture, _ := startBlockedFixture(t)
	fixture.playFromPage(2).RequireStatus(http.StatusOK)

	page := fixture.getPageNarration(2)

	require.Equal(t, api.AudioStatusReady, page.Status)
	assert.Equal(t, 2, page.Timings[0].PageIndex)
	assert.NotEmpty(t, fixture.getPageAudio(2).RequireStatus(http.StatusOK).Body)
	assert.Equal(t, api.AudioStatusGenerating, fixture.getNarration("standard").Status)
}

func TestStartPageAfterTheLastRecordsPageZeroFirst(t *testing.T) {
	fixture, _ := startBlockedFixture(t)
	fixture.playFromPage(len(fixture.story.Pages)).RequireStatus(http.StatusOK)

	assert.Equal(t, api.AudioStatusReady, fixture.getPageNarration(0).Status)
}

func TestNegativeStartPageIsRefused(t *testing.T) {
	fields := startFixture(t, account.Free, nil).playFromPage(-1).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Contains(t, fields, "startPageIndex")
}

func TestNarrationIsItsPagesInStoryOrder(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playFromPage(3).RequireStatus(http.StatusOK)
	whole := fixture.waitUntilEnded("standard")

	expected := api.Narration{Voice: "standard", Status: api.AudioStatusReady}
	var expectedMP3 []byte
	for pageIndex := range fixture.story.Pages {
		page := fixture.getPageNarration(pageIndex)
		for _, timing := range page.Timings {
			timing.StartMs, timing.EndMs = timing.StartMs+expected.DurationMs, timing.EndMs+expected.DurationMs
			expected.Timings = append(expected.Timings, timing)
		}
		expected.DurationMs += page.DurationMs
		expectedMP3 = append(expectedMP3, fixture.getPageAudio(pageIndex).Body...)
	}

	assert.Equal(t, expected, whole)
	assert.Equal(t, expectedMP3, fixture.Send("GET", fixture.storyPath+"/audio", nil).Body)
}

func TestPageDoesNotExistBeforeTheFirstPlay(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)

	assert.Equal(t, api.AudioStatusNone, fixture.getPageNarration(0).Status)
	fixture.getPageAudio(0).RequireError(http.StatusNotFound, "not_found")
}

func TestWaitForAPageEndsWhenItsJobFails(t *testing.T) {
	fixture := startFixture(t, account.Free, hookedNarrator(func([]narration.Utterance) error { return errors.New("engine crashed") }))
	fixture.play("standard").RequireStatus(http.StatusOK)

	assert.Equal(t, api.AudioStatusNone, fixture.getPageNarration(0).Status)
}

func TestRetryDoesNotServeThePagesOfTheFailedJob(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playUntilEnded("standard")

	require.NoError(t, fixture.server.DB.Exec("UPDATE narrations SET job_id = gen_random_uuid()").Error)

	fixture.getPageAudio(0).RequireError(http.StatusNotFound, "not_found")
}

func TestPagesAreKeptUntilTheJobsDeadline(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playUntilEnded("standard")

	require.NoError(t, fixture.server.API.Narrations.DeleteExpiredPages(t.Context()))

	assert.Equal(t, len(fixture.story.Pages), fixture.server.CountRows("narration_pages"))
}

func TestPagesAreDeletedAfterTheJobsDeadline(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playUntilEnded("standard")
	fixture.server.AdvanceTime(narration.JobTimeout)

	require.NoError(t, fixture.server.API.Narrations.DeleteExpiredPages(t.Context()))

	assert.Zero(t, fixture.server.CountRows("narration_pages"))
}

func TestWaitingRequestReturnsTheNarrationOnceItIsReady(t *testing.T) {
	fixture, unblockNarrator := startBlockedFixture(t)
	fixture.play("standard").RequireStatus(http.StatusOK)
	time.AfterFunc(100*time.Millisecond, unblockNarrator)

	response := fixture.Send("GET", fixture.storyPath+"/narration?wait=true", nil)

	assert.Equal(t, api.AudioStatusReady, testserver.Decode[api.Narration](response).Status)
}

// A waiting request also polls the database, so the tests above would pass without notifications.
func TestJobPublishesEachPageAndItsEnd(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	notifications, err := fixture.server.API.Narrations.Broker.Subscribe(t.Context(), "narration:"+fixture.story.ID.String())
	require.NoError(t, err)

	fixture.playUntilEnded("standard")

	testserver.WaitUntil(t, "every notification has arrived", func() bool { return len(notifications) == len(fixture.story.Pages)+1 })
}

func TestWaitThatTimesOutReturnsTheGeneratingNarration(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.createUnqueuedJob()
	ctx, cancel := context.WithTimeout(t.Context(), time.Second)
	defer cancel()

	waited, err := fixture.server.API.Narrations.WaitForNarration(ctx, fixture.User.ID, fixture.story.ID, "standard")

	require.NoError(t, err)
	assert.Equal(t, narration.Generating, waited.Status)
}
