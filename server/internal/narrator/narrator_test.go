package narrator

import (
	"bytes"
	"context"
	"encoding/binary"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/config"
	"fablelamp/server/internal/narration"
)

const testSampleRate = 24000

// requirePrograms never skips in CI, which installs the programs.
func requirePrograms(t testing.TB, programs ...string) {
	err := checkPrograms(programs...)
	if err != nil && os.Getenv("CI") == "" {
		t.Skip(err)
	}
	require.NoError(t, err)
}

func newFlite(t testing.TB) *Narrator {
	requirePrograms(t, listFlitePrograms()...)
	flite, err := NewFlite()
	require.NoError(t, err)
	return flite
}

// buildStreamedWAV returns silence with the length fields of a WAV that is still being written.
func buildStreamedWAV(duration time.Duration, channelCount uint16) []byte {
	var wav bytes.Buffer
	for _, field := range []any{
		[]byte("RIFF"), uint32(math.MaxUint32), []byte("WAVEfmt "), uint32(formatChunkSize),
		uint16(1), channelCount, uint32(testSampleRate), uint32(testSampleRate * bytesPerSample), uint16(bytesPerSample), uint16(16),
		[]byte("LIST"), uint32(3), []byte("abc\x00"),
		[]byte("data"), uint32(math.MaxUint32), buildSilence(duration, testSampleRate).samples,
	} {
		_ = binary.Write(&wav, binary.LittleEndian, field)
	}
	return wav.Bytes()
}

func decodeMP3(t *testing.T, mp3 []byte) clip {
	command := exec.CommandContext(t.Context(), lameProgram, "--quiet", "--mp3input", "--decode", "-", "-")
	command.Stdin = bytes.NewReader(mp3)
	wav, err := command.Output()
	require.NoError(t, err)
	decoded, err := parseWAV(wav)
	require.NoError(t, err)
	return decoded
}

func measurePeak(audio clip, span narration.Span) float64 {
	peak := 0.0
	for index := int(span.Start.Seconds() * float64(audio.sampleRate)); index < int(span.End.Seconds()*float64(audio.sampleRate)); index++ {
		sample := int16(binary.LittleEndian.Uint16(audio.samples[index*bytesPerSample:]))
		peak = max(peak, math.Abs(float64(sample))/math.MaxInt16)
	}
	return peak
}

func narrateSentence(t *testing.T, narrator *Narrator, voiceID, text string) narration.Recording {
	recording, err := narrator.Narrate(t.Context(), voiceID, []narration.Utterance{{Text: text}})
	require.NoError(t, err)
	return recording
}

func TestFliteSpeaksInsideEachSpanAndIsSilentBetween(t *testing.T) {
	script := []narration.Utterance{{Text: "Mila was almost asleep.", Pause: time.Second}, {Text: "“Thump!”", Pause: time.Second}}

	recording, err := newFlite(t).Narrate(t.Context(), narration.StandardVoiceID, script)

	require.NoError(t, err)
	audio := decodeMP3(t, recording.MP3)
	first, second := recording.Spans[0], recording.Spans[1]
	assert.InDelta(t, recording.Duration.Seconds(), audio.getDuration().Seconds(), 0.2)
	assert.Greater(t, measurePeak(audio, first), 0.1)
	assert.Greater(t, measurePeak(audio, second), 0.1)
	assert.Less(t, measurePeak(audio, narration.Span{Start: first.End + 200*time.Millisecond, End: second.Start}), 0.01)
}

func TestConcatenatedRecordingsLastTheSumOfTheirDurations(t *testing.T) {
	const recordingCount = 20
	requirePrograms(t, lameProgram)
	for _, sampleRate := range []int{16000, 22050, 24000, 44100} {
		mp3, err := encodeMP3(t.Context(), buildSilence(1234*time.Millisecond, sampleRate))
		require.NoError(t, err)

		decoded := decodeMP3(t, bytes.Repeat(mp3, recordingCount))

		assert.InDelta(t, recordingCount*getMP3Duration(mp3).Seconds(), decoded.getDuration().Seconds(), 0.1, "sampleRate %d", sampleRate)
	}
}

func TestEachFliteVoiceSoundsDifferent(t *testing.T) {
	recordings := map[string]bool{}
	for _, voice := range narration.Voices {
		recordings[narrateSentence(t, newFlite(t), voice.ID, "Good night, toes and tail.").Spans[0].End.String()] = true
	}

	assert.Len(t, recordings, len(narration.Voices))
}

func TestFliteSpeaksANameOutsideASCIIAsItsTransliteration(t *testing.T) {
	flite := newFlite(t)
	for name, transliteration := range map[string]string{"Zoë": "Zoe", "Σοφία": "Sophia", "李明": "Li Ming"} {
		expected := narrateSentence(t, flite, narration.StandardVoiceID, transliteration+" waved.")

		assert.Equal(t, expected.Spans, narrateSentence(t, flite, narration.StandardVoiceID, name+" waved.").Spans, name)
	}
}

func TestUnknownVoiceNeverReachesTheEngine(t *testing.T) {
	narrator := newNarrator(nil, fliteVoices, 1)

	_, err := narrator.Narrate(t.Context(), "kal", []narration.Utterance{{Text: "Hello."}})

	assert.ErrorContains(t, err, "no engine voice")
}

func TestSpansKeepScriptOrderWhenALaterUtteranceFinishesFirst(t *testing.T) {
	requirePrograms(t, lameProgram)
	secondFinished := make(chan struct{})
	narrator := newNarrator(func(_ context.Context, _, text string) ([]byte, error) {
		if text == "first" {
			<-secondFinished
			return buildStreamedWAV(2*time.Second, 1), nil
		}
		defer close(secondFinished)
		return buildStreamedWAV(time.Second, 1), nil
	}, fliteVoices, 2)

	recording, err := narrator.Narrate(t.Context(), narration.StandardVoiceID, []narration.Utterance{{Text: "first", Pause: time.Second}, {Text: "second"}})

	require.NoError(t, err)
	assert.Equal(t, []narration.Span{{End: 2 * time.Second}, {Start: 3 * time.Second, End: 4 * time.Second}}, recording.Spans)
}

func TestOneFailedUtteranceFailsTheRecording(t *testing.T) {
	requirePrograms(t, lameProgram)
	failure := errors.New("engine crashed")
	narrator := newNarrator(func(_ context.Context, _, text string) ([]byte, error) {
		if text == "second" {
			return nil, failure
		}
		return buildStreamedWAV(time.Second, 1), nil
	}, fliteVoices, 1)

	_, err := narrator.Narrate(t.Context(), narration.StandardVoiceID, []narration.Utterance{{Text: "first"}, {Text: "second"}, {Text: "third"}})

	assert.ErrorIs(t, err, failure)
}

func TestSpeechServerGetsOneWAVRequestForASentence(t *testing.T) {
	requirePrograms(t, lameProgram)
	var path string
	var body map[string]any
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		path = request.URL.Path
		_ = json.NewDecoder(request.Body).Decode(&body)
		_, _ = writer.Write(buildStreamedWAV(time.Second, 1))
	}))
	defer server.Close()
	narrator, err := New(config.Speech{BaseURL: server.URL + "/v1", Model: "model", DeepVoice: "bass", Concurrency: 1})
	require.NoError(t, err)

	recording := narrateSentence(t, narrator, narration.DeepVoiceID, "Zoë waved.")

	assert.Equal(t, "/v1/audio/speech", path)
	assert.Equal(t, map[string]any{"model": "model", "voice": "bass", "input": "Zoë waved.", "speed": 0.9, "response_format": "wav"}, body)
	assert.InDelta(t, 1, decodeMP3(t, recording.MP3).getDuration().Seconds(), 0.2)
}

func TestParseWAVRejectsOtherAudio(t *testing.T) {
	for message, audio := range map[string][]byte{
		"not a WAV file": []byte(`{"error": "no such voice"}`),
		"2 channels":     buildStreamedWAV(time.Second, 2),
		"no samples":     buildStreamedWAV(0, 1),
	} {
		_, err := parseWAV(audio)
		assert.ErrorContains(t, err, message)
	}
}

func BenchmarkFlite(b *testing.B) {
	const fluentSentence = "He found the square window in the classroom door and followed its edge."
	for _, story := range []struct {
		name          string
		sentence      string
		sentenceCount int
	}{
		{"short_pre_reader", "Mila lifted her lantern up high.", 15},
		{"short_fluent", fluentSentence, 35},
		{"long_fluent", fluentSentence, 96},
	} {
		b.Run(story.name, func(b *testing.B) {
			flite := newFlite(b)
			script := slices.Repeat([]narration.Utterance{{Text: story.sentence, Pause: 400 * time.Millisecond}}, story.sentenceCount)
			for b.Loop() {
				_, err := flite.Narrate(b.Context(), narration.StandardVoiceID, script)
				require.NoError(b, err)
			}
			b.ReportMetric(float64(story.sentenceCount*len(strings.Fields(story.sentence))), "words")
		})
	}
}
