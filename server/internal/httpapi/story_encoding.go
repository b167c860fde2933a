package httpapi

import (
	"github.com/oapi-codegen/runtime/types"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/writing"
)

func decodeStoryInput(body api.StoryInput) story.Input {
	input := story.Input{
		ChildID:       body.ChildID,
		ChildIDs:      getValue(body.ChildIds),
		GroupID:       body.GroupID,
		RepeatStoryID: body.RepeatStoryID,
		Setting:       getValue(body.Setting),
		Length:        writing.Length(getValue(body.Length)),
		Tone:          writing.Tone(getValue(body.Tone)),
		ThemeID:       getValue(body.ThemeID),
		SkillID:       getValue(body.SkillID),
		Note:          getValue(body.Note),
		ReadingLevel:  writing.ReadingLevel(getValue(body.ReadingLevel)),
	}
	if quickGroup := body.QuickGroup; quickGroup != nil {
		input.QuickGroup = &story.QuickGroup{
			Age: quickGroup.Age, ReadingLevel: writing.ReadingLevel(quickGroup.ReadingLevel), Names: getValue(quickGroup.Names),
		}
	}
	return input
}

func encodeStory(source story.Story) api.Story {
	encoded := api.Story{
		ID:             source.ID,
		OwnerID:        source.OwnerID,
		ChildID:        source.ChildID,
		GroupID:        source.GroupID,
		Mode:           api.StoryMode(source.Mode),
		ThemeID:        omitZero(source.ThemeID),
		SkillID:        omitZero(source.SkillID),
		Setting:        source.Setting,
		Length:         api.StoryLength(source.Length),
		Tone:           api.Tone(source.Tone),
		ReadingLevel:   api.ReadingLevel(source.ReadingLevel),
		Title:          source.Title,
		Pages:          source.Pages,
		Scenes:         source.Scenes,
		Heroes:         mapItems(source.Heroes, encodeHero),
		JoinInCue:      omitZero(source.JoinInCue),
		Status:         api.StoryStatus(source.Status),
		Step:           omitZero(api.StoryStep(source.Step)),
		FailureReason:  omitZero(api.FailureReason(source.FailureReason)),
		FailureMessage: omitZero(source.FailureReason.GetMessage()),
		AudioStatus:    api.AudioStatus(source.AudioStatus),
		AudioKey:       omitZero(source.AudioKey),
		Voice:          source.Voice,
		Favorite:       source.Favorite,
		ReportID:       source.ReportID,
		CreatedAt:      source.CreatedAt.UTC(),
	}
	if source.SessionDate != nil {
		encoded.SessionDate = &types.Date{Time: *source.SessionDate}
	}
	return encoded
}

func encodeHero(hero story.Hero) api.StoryHero {
	return api.StoryHero{ChildID: hero.ChildID, Name: hero.Name, Age: hero.Age, Appearance: hero.Appearance}
}
