package app

import (
	"time"

	"fablelamp/server/internal/config"
	"fablelamp/server/internal/llmwriter"
	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/narration"
	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/writing"
)

// Adapters holds the dependencies that an entry point chooses.
type Adapters struct {
	StoryWriter writing.StoryWriter
	Moderator   *moderation.Moderator
	// TemplateWriter matches settings, whichever writer writes the stories.
	TemplateWriter *templatewriter.Writer
	Narrator       narration.Narrator
	Now            func() time.Time
}

// NewAdapters returns the system clock, and the LLM as writer and classifier when settings name one.
func NewAdapters(settings config.LLM, narrator narration.Narrator) (Adapters, error) {
	templateWriter, err := templatewriter.New()
	if err != nil {
		return Adapters{}, err
	}
	adapters := Adapters{
		StoryWriter: templateWriter, Moderator: moderation.New(nil), TemplateWriter: templateWriter, Narrator: narrator,
		// PostgreSQL stores microseconds, so a saved time equals the time that was returned.
		Now: func() time.Time { return time.Now().Truncate(time.Microsecond) },
	}
	if settings.BaseURL != "" {
		llmWriter := llmwriter.New(llmwriter.Config{BaseURL: settings.BaseURL, Model: settings.Model, APIKey: settings.APIKey})
		adapters.StoryWriter, adapters.Moderator = llmWriter, moderation.New(llmWriter)
	}
	return adapters, nil
}
