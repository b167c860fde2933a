package narration

import (
	"slices"

	"fablelamp/server/internal/apperror"
)

// The voice ids. Each Narrator maps them to its own voices.
const (
	StandardVoiceID    = "standard"
	DeepVoiceID        = "deep"
	StorytellerVoiceID = "storyteller"
)

// Voice is a narration voice as the picker shows it.
type Voice struct {
	ID          string
	Name        string
	Description string
	RequiresPro bool
}

// Voices lists the voices in the order of the picker.
var Voices = []Voice{
	{ID: StandardVoiceID, Name: "Willow", Description: "Clear and gentle"},
	{ID: DeepVoiceID, Name: "Rowan", Description: "Deep and steady", RequiresPro: true},
	{ID: StorytellerVoiceID, Name: "Fergus", Description: "A warm storyteller", RequiresPro: true},
}

var errUnknownVoice = apperror.NewInvalidField("voice", "That voice isn't available. Choose another one.")

func findVoice(voiceID string) (Voice, error) {
	index := slices.IndexFunc(Voices, func(voice Voice) bool { return voice.ID == voiceID })
	if index < 0 {
		return Voice{}, errUnknownVoice
	}
	return Voices[index], nil
}
