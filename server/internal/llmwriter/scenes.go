package llmwriter

import (
	"fmt"
	"slices"
	"strings"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

// noneID stands for no prop and no companion, since a strict schema has no optional property.
const noneID = "none"

var (
	propIDs              = slices.Concat([]string{noneID}, scene.Props)
	companionExpressions = slices.Concat([]string{noneID}, scene.CompanionExpressions)
)

// backdrop is one background that the model can pick, labelled as "forest: the clearing" or "bedroom".
type backdrop struct {
	label       string
	locationID  string
	number      int
	companionID string
}

// listBackdrops returns only rooms for a counselor story, which stays in real life.
func listBackdrops(request writing.Request) []backdrop {
	var backdrops []backdrop
	for _, roomID := range scene.RoomIDs {
		backdrops = append(backdrops, backdrop{label: roomID, locationID: roomID, number: 1})
	}
	if request.Session != nil {
		return backdrops
	}
	for _, locationID := range scene.LocationIDs {
		location, _ := scene.FindLocation(locationID)
		for index, phrase := range location.Backdrops {
			backdrops = append(backdrops, backdrop{locationID + ": " + phrase, locationID, index + 1, location.CompanionID})
		}
	}
	return backdrops
}

// describeBackdrops lists the labels for the prompt, since the model does not see the schema.
func describeBackdrops(backdrops []backdrop) (labels, companions []string) {
	for _, backdrop := range backdrops {
		labels = append(labels, backdrop.label)
		if backdrop.companionID != "" && backdrop.number == 1 {
			companions = append(companions, backdrop.locationID+" has a "+backdrop.companionID)
		}
	}
	return labels, companions
}

type pageReply struct {
	Text      string `json:"text"`
	Backdrop  string `json:"backdrop"`
	TimeOfDay string `json:"timeOfDay"`
	Framing   string `json:"framing"`
	Pose      string `json:"pose"`
	Mood      string `json:"mood"`
	Companion string `json:"companion"`
	Prop      string `json:"prop"`
}

func buildPageSchema(backdropLabels []string) schema {
	return buildObjectSchema(
		property{"text", buildStringSchema(maxPageLength)},
		property{"backdrop", buildEnumSchema(backdropLabels)},
		property{"timeOfDay", buildEnumSchema(scene.TimesOfDay)},
		property{"framing", buildEnumSchema(scene.Framings)},
		property{"pose", buildEnumSchema(scene.Poses)},
		property{"mood", buildEnumSchema(scene.Moods)},
		property{"companion", buildEnumSchema(companionExpressions)},
		property{"prop", buildEnumSchema(propIDs)},
	)
}

// buildScene checks the ids itself, because a server may ignore the schema.
func buildScene(page pageReply, backdrops []backdrop, heroNames []string) (scene.Scene, error) {
	backdropIndex := slices.IndexFunc(backdrops, func(candidate backdrop) bool { return candidate.label == page.Backdrop })
	if backdropIndex < 0 ||
		!slices.Contains(scene.TimesOfDay, page.TimeOfDay) || !slices.Contains(scene.Framings, page.Framing) ||
		!slices.Contains(scene.Poses, page.Pose) || !slices.Contains(scene.Moods, page.Mood) ||
		!slices.Contains(companionExpressions, page.Companion) || !slices.Contains(propIDs, page.Prop) {
		return scene.Scene{}, fmt.Errorf("%w: a scene id is not in the vocabulary", writing.ErrInvalidDraft)
	}
	chosen := backdrops[backdropIndex]
	built := scene.Scene{Location: chosen.locationID, Backdrop: chosen.number, TimeOfDay: page.TimeOfDay, Framing: page.Framing}
	for _, heroIndex := range selectHeroIndexes(page.Text, heroNames) {
		built.Heroes = append(built.Heroes, scene.Hero{HeroIndex: heroIndex, Pose: page.Pose, Mood: page.Mood})
	}
	if len(built.Heroes) > 2 {
		built.Framing = scene.Wide
	}
	if page.Companion != noneID && chosen.companionID != "" {
		built.Companion = &scene.Companion{ID: chosen.companionID, Expression: page.Companion}
	}
	if page.Prop != noneID {
		built.Prop = page.Prop
	}
	built.Description = scene.Describe(built, heroNames)
	return built, nil
}

// selectHeroIndexes returns the children whom the page names, or else the first ones.
func selectHeroIndexes(text string, heroNames []string) []int {
	var indexes []int
	for index, name := range heroNames {
		if writing.ContainsTerm(strings.ToLower(text), strings.ToLower(name)) {
			indexes = append(indexes, index)
		}
	}
	if len(indexes) == 0 {
		figureCount := len(heroNames)
		if figureCount == 0 {
			figureCount = scene.UnnamedFigureCount
		}
		for index := range figureCount {
			indexes = append(indexes, index)
		}
	}
	return indexes[:min(len(indexes), scene.MaxHeroCount)]
}
