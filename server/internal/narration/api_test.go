package narration_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/narration"
	"fablelamp/server/test/testserver"
)

func TestStoryHasNoAudioBeforeTheFirstPlay(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)

	assert.Equal(t, api.Narration{Voice: "standard", Status: api.AudioStatusNone, Timings: []api.SentenceTiming{}}, fixture.getNarration("standard"))
	fixture.Send("GET", fixture.storyPath+"/audio", nil).RequireError(http.StatusNotFound, "not_found")
}

func TestPlayWithoutABodyStoresTheStandardVoiceOnTheStory(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)

	fixture.Send("POST", fixture.storyPath+"/audio", nil).RequireStatus(http.StatusOK)
	fixture.waitUntilEnded("standard")

	story := fixture.GetStory(fixture.story.ID)
	assert.Equal(t, api.AudioStatusReady, story.AudioStatus)
	assert.Equal(t, "standard", story.Voice)
	assert.Equal(t, []string{*story.AudioKey}, fixture.listKeys())
}

func TestTimingsCoverTheTitleAndEveryPageInOrder(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)

	ready := fixture.playUntilEnded("standard")

	texts, previousEndMs := make([]string, len(fixture.story.Pages)+1), 0
	for _, timing := range ready.Timings {
		texts[timing.PageIndex+1] = strings.TrimSpace(texts[timing.PageIndex+1] + " " + timing.Text)
		assert.True(t, previousEndMs <= timing.StartMs && timing.StartMs < timing.EndMs && timing.EndMs <= ready.DurationMs, timing)
		previousEndMs = timing.EndMs
	}
	assert.Equal(t, append([]string{fixture.story.Title}, fixture.story.Pages...), texts)
}

func TestAudioSupportsRange(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playUntilEnded("standard")
	whole := fixture.Send("GET", fixture.storyPath+"/audio", nil).RequireStatus(http.StatusOK)

	part := fixture.Send("GET", fixture.storyPath+"/audio", nil, "Range", "bytes=1-200", "If-Range", whole.Header.Get("ETag"))

	assert.Equal(t, whole.Body[1:201], part.RequireStatus(http.StatusPartialContent).Body)
	assert.Equal(t, "audio/mpeg", part.Header.Get("Content-Type"))
}

func TestParallelAndLaterPlaysShareOneJob(t *testing.T) {
	var recordingCount atomic.Int32
	fixture := startFixture(t, account.Free, hookedNarrator(func([]narration.Utterance) error { recordingCount.Add(1); return nil }))

	var plays sync.WaitGroup
	for range 5 {
		plays.Go(func() { assert.Equal(t, http.StatusOK, fixture.play("standard").Status) })
	}
	plays.Wait()
	fixture.waitUntilEnded("standard")

	assert.Equal(t, api.AudioStatusReady, testserver.Decode[api.Narration](fixture.play("standard")).Status)
	assert.EqualValues(t, len(fixture.story.Pages), recordingCount.Load())
}

func TestPlayRetriesAFailedNarration(t *testing.T) {
	var recordingCount atomic.Int32
	fixture := startFixture(t, account.Free, hookedNarrator(func([]narration.Utterance) error {
		if recordingCount.Add(1) == 1 {
			return errors.New("engine crashed")
		}
		return nil
	}))
	require.Equal(t, api.AudioStatusFailed, fixture.playUntilEnded("standard").Status)
	require.Equal(t, api.AudioStatusFailed, fixture.GetStory(fixture.story.ID).AudioStatus)

	assert.Equal(t, api.AudioStatusReady, fixture.playUntilEnded("standard").Status)
}

func TestPlayRemakesALostFile(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playUntilEnded("standard")
	require.NoError(t, fixture.server.Store.DeleteObjects(t.Context(), fixture.listKeys()[0]))
	fixture.Send("GET", fixture.storyPath+"/audio", nil).RequireError(http.StatusNotFound, "not_found")

	fixture.playUntilEnded("standard")

	fixture.Send("GET", fixture.storyPath+"/audio", nil).RequireStatus(http.StatusOK)
}

func TestFreeAccountCannotStartAProVoice(t *testing.T) {
	startFixture(t, account.Free, nil).play("deep").RequireError(http.StatusForbidden, "plan_required")
}

func TestProVoiceAudioSurvivesALapse(t *testing.T) {
	fixture := startFixture(t, account.Pro, nil)
	fixture.playUntilEnded("deep")

	fixture.SetSubscription(account.Subscription{Plan: account.Free})

	fixture.Send("GET", fixture.storyPath+"/audio?voice=deep", nil).RequireStatus(http.StatusOK)
}

func TestEachVoiceHasItsOwnFile(t *testing.T) {
	fixture := startFixture(t, account.Pro, nil)

	fixture.playUntilEnded("deep")
	fixture.playUntilEnded("storyteller")

	assert.Len(t, fixture.listKeys(), 2)
	assert.Equal(t, "storyteller", fixture.GetStory(fixture.story.ID).Voice)
}

func TestUnknownVoiceIsRefused(t *testing.T) {
	fields := startFixture(t, account.Pro, nil).play("slt").RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Contains(t, fields, "voice")
}

func TestFreeAccountCanPreviewEveryListedVoice(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)

	voices := testserver.Decode[api.VoiceList](fixture.Send("GET", "/voices", nil)).Items

	require.Len(t, voices, 3)
	for _, voice := range voices {
		assert.NotEmpty(t, fixture.Send("GET", "/voices/"+voice.ID+"/preview", nil).RequireStatus(http.StatusOK).Body)
	}
}

func TestUnfinishedStoryCannotBeNarrated(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.server.Writer.SetMode(fixture.User.ID, fake.FailingMode)
	failed := fixture.WaitForStory(fixture.StartStory(object{"childId": fixture.child.ID}).ID)

	fixture.Send("POST", "/stories/"+failed.ID.String()+"/audio", nil).RequireError(http.StatusConflict, "conflict")
}

func TestAnotherAccountGetsNotFound(t *testing.T) {
	fixture := startFixture(t, account.Free, nil)
	fixture.playUntilEnded("standard")
	other := fixture.server.SignUp(account.Pro)

	other.Send("POST", fixture.storyPath+"/audio", nil).RequireError(http.StatusNotFound, "not_found")
	other.Send("GET", fixture.storyPath+"/audio", nil).RequireError(http.StatusNotFound, "not_found")
	other.Send("GET", fixture.storyPath+"/narration", nil).RequireError(http.StatusNotFound, "not_found")
}

// startRecordingFixture also returns a function that gives all the text that has reached the narrator.
func startRecordingFixture(t *testing.T) (fixture, func() string) {
	var mutex sync.Mutex
	var spokenText string
	started := startFixture(t, account.Free, hookedNarrator(func(script []narration.Utterance) error {
		mutex.Lock()
		defer mutex.Unlock()
		spokenText += fmt.Sprint(script)
		return nil
	}))
	return started, func() string {
		mutex.Lock()
		defer mutex.Unlock()
		return spokenText
	}
}

func TestNarratorGetsAPronunciationAddedAfterTheStory(t *testing.T) {
	fixture, getSpokenText := startRecordingFixture(t)
	edit := testserver.BuildChild(object{"name": "Siobhán Murphy", "pronunciation": "shiv-AWN"})
	fixture.Send("PUT", "/children/"+fixture.child.ID.String(), edit).RequireStatus(http.StatusOK)

	fixture.playUntilEnded("standard")

	script := getSpokenText()
	assert.Contains(t, script, "shiv-awn")
	assert.NotContains(t, script, "Siobhán")
}

func TestNarratorNeverGetsARenamedTitle(t *testing.T) {
	fixture, getSpokenText := startRecordingFixture(t)
	fixture.Send("PATCH", fixture.storyPath, object{"title": "Murphy s-1042"}).RequireStatus(http.StatusOK)

	fixture.playUntilEnded("standard")

	assert.NotRegexp(t, "Murphy|1042", getSpokenText())
}
