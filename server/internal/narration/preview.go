package narration

import (
	"context"
	"time"

	"fablelamp/server/internal/apperror"
)

const previewTimeout = 20 * time.Second

// GetPreview returns a short MP3 of a voice.
func (service *Service) GetPreview(ctx context.Context, voiceID string) ([]byte, error) {
	voice, err := findVoice(voiceID)
	if err != nil {
		return nil, err
	}
	if mp3, isCached := service.previews.Load(voiceID); isCached {
		return mp3.([]byte), nil
	}
	ctx, cancel := context.WithTimeout(ctx, previewTimeout)
	defer cancel()
	recording, err := service.Narrator.Narrate(ctx, voiceID, buildPreviewScript(voice))
	if err != nil {
		return nil, apperror.NewUnavailable("We couldn't play that voice. Please try again.", err)
	}
	service.previews.Store(voiceID, recording.MP3)
	return recording.MP3, nil
}

func buildPreviewScript(voice Voice) []Utterance {
	return []Utterance{
		{Text: "Hello, I'm " + voice.Name + ".", Pause: sentencePause},
		{Text: "Get cozy, and I'll read you a story.", Pause: sentencePause},
	}
}
