// Package narrator implements narration.Narrator on a speech server or on the flite program.
// Both synthesize sentence by sentence and encode with the lame program.
package narrator

import (
	"context"
	"errors"
	"fmt"
	"io"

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

// Narrate synthesizes the utterances in parallel and streams them, in order, into one encoder.
func (narrator *Narrator) Narrate(ctx context.Context, voiceID string, script []narration.Utterance) (narration.Recording, error) {
	engineVoice, isKnown := narrator.engineVoices[voiceID]
	if !isKnown {
		return narration.Recording{}, fmt.Errorf("voiceID %q has no engine voice", voiceID)
	}
	if len(script) == 0 {
		return narration.Recording{}, errors.New("script is empty")
	}
	clips := make([]chan clip, len(script))
	for index := range clips {
		clips[index] = make(chan clip, 1)
	}
	var recording narration.Recording
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(narrator.concurrency + 1)
	group.Go(func() (err error) {
		recording, err = record(ctx, script, clips)
		return err
	})
	for index, utterance := range script {
		group.Go(func() error {
			spoken, err := narrator.speak(ctx, engineVoice, utterance.Text)
			if err != nil {
				return fmt.Errorf("synthesize utterance %d: %w", index, err)
			}
			clips[index] <- spoken
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return narration.Recording{}, err
	}
	return recording, nil
}

func (narrator *Narrator) speak(ctx context.Context, engineVoice, text string) (clip, error) {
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

func record(ctx context.Context, script []narration.Utterance, clips []chan clip) (narration.Recording, error) {
	// The first clip gives the encoder its sample rate.
	firstClip, err := receiveClip(ctx, clips[0])
	if err != nil {
		return narration.Recording{}, err
	}
	clips[0] <- firstClip
	var recording narration.Recording
	recording.MP3, err = encodeMP3(ctx, firstClip.sampleRate, func(encoder io.Writer) error {
		for index, utterance := range script {
			spoken, err := receiveClip(ctx, clips[index])
			if err != nil {
				return err
			}
			if spoken.sampleRate != firstClip.sampleRate {
				return fmt.Errorf("utterance %d has the sample rate %d, expected %d", index, spoken.sampleRate, firstClip.sampleRate)
			}
			pause := buildSilence(utterance.Pause, spoken.sampleRate)
			if _, err := encoder.Write(append(spoken.samples, pause.samples...)); err != nil {
				return fmt.Errorf("write to lame: %w", err)
			}
			span := narration.Span{Start: recording.Duration, End: recording.Duration + spoken.getDuration()}
			recording.Spans = append(recording.Spans, span)
			recording.Duration = span.End + pause.getDuration()
		}
		return nil
	})
	return recording, err
}

func receiveClip(ctx context.Context, source <-chan clip) (clip, error) {
	select {
	case received := <-source:
		return received, nil
	case <-ctx.Done():
		return clip{}, ctx.Err()
	}
}
