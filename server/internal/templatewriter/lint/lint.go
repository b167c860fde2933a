// Package lint checks story content against the editorial rules of docs/story-content.md,
// for every combination of conditions that a request can produce.
package lint

import (
	"fmt"
	"slices"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
)

const minVariantCount = 4

// CheckFiles returns the problems of each file in content.
func CheckFiles(content library.Library) []library.Problem {
	return slices.Concat(
		checkEach(content.Plots, checkPlot),
		checkEach(content.GroupPlots, checkGroupPlot),
		checkEach(content.Locations, checkLocation),
		checkEach(content.Situations, checkSituation),
		checkEach(content.Themes, checkTheme),
		checkEach(content.Skills, checkSkill),
		checkEach(content.SessionFrames, checkSessionFrame),
		checkEach(content.FollowUps, checkFollowUp),
	)
}

func checkEach[Item any](items []Item, check func(Item) []library.Problem) []library.Problem {
	var problems []library.Problem
	for _, item := range items {
		problems = append(problems, check(item)...)
	}
	return problems
}

// CheckCompleteness returns a problem for each file that the art or the SEL catalog requires and content lacks.
func CheckCompleteness(content library.Library) []library.Problem {
	var problems []library.Problem
	requireFile := func(directory, id string, isLoaded bool) {
		if !isLoaded {
			problems = append(problems, library.Problem{File: library.GetFilePath(directory, id), Part: "file", Message: "is missing or invalid"})
		}
	}
	_, isLoaded := content.FindSituation(library.DefaultSituationID)
	requireFile(library.SituationDirectory, library.DefaultSituationID, isLoaded)
	for _, id := range scene.LocationIDs {
		_, isLoaded := content.FindLocation(id)
		requireFile(library.LocationDirectory, id, isLoaded)
	}
	for _, theme := range sel.Themes() {
		_, isLoaded := content.FindTheme(theme.ID)
		requireFile(library.ThemeDirectory, theme.ID, isLoaded)
	}
	for _, skill := range sel.Skills() {
		_, isLoaded := content.FindSkill(skill.ID)
		requireFile(library.SkillDirectory, skill.ID, isLoaded)
	}
	return problems
}

func checkLocation(location library.Location) []library.Problem {
	checker := newChecker(library.LocationDirectory, location.ID)
	art, _ := scene.FindLocation(location.ID)
	for index, backdrop := range art.Backdrops {
		if slotName := fmt.Sprintf("place%d", index+1); location.Slots[slotName] != backdrop {
			checker.Report(0, "slots."+slotName, "expected %q, the name of its backdrop", backdrop)
		}
	}
	return checker.Problems
}

// checkRefrainUse keeps the refrain, which reads as a slogan outside its plot, out of daytime situations.
func (checker *checker) checkRefrainUse(situation library.Situation, parts []library.Part) {
	for _, part := range parts {
		if !situation.IsNight && textblock.CountSlot(part.Lines(), library.RefrainSlot) > 0 {
			checker.reportOnce(part.Simple.LineNumber, part.Name, nil, "{refrain} is allowed only at night; use {feat} or {companion}")
		}
	}
}

func checkSituation(situation library.Situation) []library.Problem {
	checker := newChecker(library.SituationDirectory, situation.ID)
	for _, band := range library.AgeBands {
		parts := situation.Parts(band)
		variants := library.GroupByKind(parts)
		openingCount, echoCount, endingCount := len(variants[library.OpeningPart]), len(variants[library.EchoPart]), len(variants[library.EndingPart])
		if min(openingCount, echoCount, endingCount) < minVariantCount {
			checker.Report(0, string(band), "has %d openings, %d echoes and %d endings, expected %d of each",
				openingCount, echoCount, endingCount, minVariantCount)
		}
		checker.checkParts(parts, band)
		checker.checkRefrainUse(situation, parts)
		checker.checkSequence(fmt.Sprintf("%s variants", band), parts, band)
	}
	return checker.Problems
}
