package narrator

import (
	"context"

	"fablelamp/server/internal/config"
	"fablelamp/server/internal/modelserver"
	"fablelamp/server/internal/narration"
)

const (
	maxWAVBytes = 16 << 20
	speechSpeed = 0.9
)

// NewSpeechServer returns a Narrator on a /v1/audio/speech server. Its error wraps exec.ErrNotFound without lame.
func NewSpeechServer(settings config.Speech) (*Narrator, error) {
	if err := checkPrograms(lameProgram); err != nil {
		return nil, err
	}
	client := modelserver.New(settings.BaseURL, settings.APIKey, maxWAVBytes)
	synthesize := func(ctx context.Context, engineVoice, text string) ([]byte, error) {
		return client.Post(ctx, "/audio/speech", map[string]any{
			"model": settings.Model, "voice": engineVoice, "input": text, "speed": speechSpeed, "response_format": "wav",
		})
	}
	engineVoices := map[string]string{
		narration.StandardVoiceID:    settings.StandardVoice,
		narration.DeepVoiceID:        settings.DeepVoice,
		narration.StorytellerVoiceID: settings.StorytellerVoice,
	}
	return newNarrator(synthesize, engineVoices, settings.Concurrency), nil
}

// New returns the speech server's Narrator when settings has a BaseURL, and flite's otherwise.
func New(settings config.Speech) (*Narrator, error) {
	if settings.BaseURL != "" {
		return NewSpeechServer(settings)
	}
	return NewFlite()
}
