// Package narration turns a ready story into an MP3 with sentence timings, once for each voice.
package narration

import (
	"context"
	"time"
)

// Narrator speaks a script in one of Voices.
type Narrator interface {
	Narrate(ctx context.Context, voiceID string, script []Utterance) (Recording, error)
}

// Utterance is one sentence as it is spoken, and the silence after it.
type Utterance struct {
	Text  string
	Pause time.Duration
}

// Span is the position of an utterance in a recording, without its pause.
type Span struct {
	Start, End time.Duration
}

// Recording is a spoken script.
type Recording struct {
	// MP3 holds only audio frames, so that the recordings of one voice concatenate to one MP3.
	MP3 []byte
	// Spans runs parallel to the script.
	Spans []Span
	// Duration is that of MP3, with the encoder's padding.
	Duration time.Duration
}
