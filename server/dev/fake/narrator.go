package fake

import (
	"bytes"
	"context"
	"time"

	"fablelamp/server/internal/narration"
)

const (
	// An MPEG-1 Layer III frame at 32 kbit/s and 32 kHz has 144 bytes and lasts 36 ms.
	frameSize          = 144
	frameDuration      = 36 * time.Millisecond
	framesPerUtterance = 25
)

// silentFrame is a mono frame header followed by zeroed side information, which decodes to silence.
var silentFrame = append([]byte{0xFF, 0xFB, 0x18, 0xC0}, make([]byte, frameSize-4)...)

// SilentNarrator is a narration.Narrator that returns a short silence for each utterance.
type SilentNarrator struct{}

// Narrate implements narration.Narrator.
func (SilentNarrator) Narrate(_ context.Context, _ string, script []narration.Utterance) (narration.Recording, error) {
	recording := narration.Recording{MP3: bytes.Repeat(silentFrame, len(script)*framesPerUtterance)}
	for range script {
		start := recording.Duration
		recording.Duration += framesPerUtterance * frameDuration
		recording.Spans = append(recording.Spans, narration.Span{Start: start, End: recording.Duration})
	}
	return recording, nil
}
