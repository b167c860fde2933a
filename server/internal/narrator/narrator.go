// Package narrator implements narration.Narrator on a speech server or on the flite program.
// Both synthesize sentence by sentence and encode with the lame program.
package narrator

import (
	"context"
	"errors"
	"fmt"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"fablelamp/server/internal/narration"
)

// synthesizeFunc returns text as a WAV file, in a voice of the engine.
type synthesizeFunc func(ctx context.Context, engineVoice, text string) ([]byte, error)

// Narrator speaks scripts with one speech engine.
type Narrator struct {
	synthesize synthesizeFunc
	// engineVoices is also an allowlist: a flite voice is the name of a program.
	engineVoices map[string]string
	concurrency  int
	// slots applies concurrency across all scripts, which take turns sentence by sentence.
	slots *semaphore.Weighted
}

func newNarrator(synthesize synthesizeFunc, engineVoices map[string]string, concurrency int) *Narrator {
	return &Narrator{synthesize, engineVoices, concurrency, semaphore.NewWeighted(int64(concurrency))}
}

// Narrate synthesizes the utterances in parallel and encodes them as one MP3.
func (narrator *Narrator) Narrate(ctx context.Context, voiceID string, script []narration.Utterance) (narration.Recording, error) {
	engineVoice, isKnown := narrator.engineVoices[voiceID]
	if !isKnown {
		return narration.Recording{}, fmt.Errorf("voiceID %q has no engine voice", voiceID)
	}
	if len(script) == 0 {
		return narration.Recording{}, errors.New("script is empty")
	}
	clips, err := narrator.synthesizeClips(ctx, engineVoice, script)
	if err != nil {
		return narration.Recording{}, err
	}
	joined, spans, err := joinClips(clips, script)
	if err != nil {
		return narration.Recording{}, err
	}
	mp3, err := encodeMP3(ctx, joined)
	if err != nil {
		return narration.Recording{}, err
	}
	return narration.Recording{MP3: mp3, Spans: spans, Duration: getMP3Duration(mp3)}, nil
}

func (narrator *Narrator) synthesizeClips(ctx context.Context, engineVoice string, script []narration.Utterance) ([]clip, error) {
	clips := make([]clip, len(script))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(narrator.concurrency)
	for index, utterance := range script {
		group.Go(func() (err error) {
			if clips[index], err = narrator.synthesizeClip(ctx, engineVoice, utterance.Text); err != nil {
				return fmt.Errorf("synthesize utterance %d: %w", index, err)
			}
			return nil
		})
	}
	return clips, group.Wait()
}

func (narrator *Narrator) synthesizeClip(ctx context.Context, engineVoice, text string) (clip, error) {
	if err := narrator.slots.Acquire(ctx, 1); err != nil {
		return clip{}, err
	}
	defer narrator.slots.Release(1)
	wav, err := narrator.synthesize(ctx, engineVoice, text)
	if err != nil {
		return clip{}, err
	}
	return parseWAV(wav)
}

// joinClips appends each utterance's pause to its clip, and returns the position of each clip.
func joinClips(clips []clip, script []narration.Utterance) (clip, []narration.Span, error) {
	joined := clip{sampleRate: clips[0].sampleRate}
	spans := make([]narration.Span, len(clips))
	for index, spoken := range clips {
		if spoken.sampleRate != joined.sampleRate {
			return clip{}, nil, fmt.Errorf("utterance %d has the sample rate %d, expected %d", index, spoken.sampleRate, joined.sampleRate)
		}
		spans[index].Start = joined.getDuration()
		joined.samples = append(joined.samples, spoken.samples...)
		spans[index].End = joined.getDuration()
		joined.samples = append(joined.samples, buildSilence(script[index].Pause, joined.sampleRate).samples...)
	}
	return joined, spans, nil
}
