package lint

import (
	"fmt"
	"strings"

	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// reportPartName marks text for adults, which may use the catalog's vocabulary.
const reportPartName = "report"

func checkTheme(theme library.Theme) []library.Problem {
	checker := newChecker(library.ThemeDirectory, theme.ID)
	if _, found := sel.FindTheme(theme.ID); !found {
		checker.Report(0, "file name", "the SEL catalog has no theme %q", theme.ID)
	}
	for _, band := range library.AgeBands {
		scenario := theme.GetScenario(band)
		checker.useScenarioSlots(scenario)
		checker.checkWording("titles", scenario.Titles...)
		checker.checkRecap(band, scenario.Recap)
		checker.checkParts(scenario.Parts(), band)
		checker.checkSequence(fmt.Sprintf("%s short story", band), library.FilterParts(scenario.Parts(), writing.Short), band)
		checker.checkSequence(fmt.Sprintf("%s long story", band), scenario.Parts(), band)
	}
	checker.checkWording(reportPartName, theme.Report.Templates()...)
	checker.checkLifeQuestions(theme.Report)
	return checker.Problems
}

func (checker *checker) useScenarioSlots(scenario library.Scenario) {
	clear(checker.sentences)
	for slotName, template := range scenario.Slots {
		checker.checkWording("slots."+slotName, template)
		checker.slots[slotName] = template.RenderPhrase(checker.resolveSlot)
	}
}

func checkSkill(skill library.Skill) []library.Problem {
	checker := newChecker(library.SkillDirectory, skill.ID)
	checker.checkParts(skill.Parts(), library.AnyAge)
	checker.checkSequence("pages", skill.Parts(), library.AnyAge)
	checker.checkWording(reportPartName, skill.Report.Templates()...)

	catalogSkill, found := sel.FindSkill(skill.ID)
	if !found {
		checker.Report(0, "file name", "the SEL catalog has no skill %q", skill.ID)
	}
	for _, selection := range listSelections(library.FilterParts(skill.Parts(), writing.Short), library.AnyAge) {
		var text strings.Builder
		for _, line := range selection.lines {
			text.WriteString(line.LiteralText() + " ")
		}
		if missing := catalogSkill.FindMissingKeywords(text.String()); len(missing) > 0 {
			checker.reportOnce(skill.Pages.Steps.GetBlock(selection.level).LineNumber, fmt.Sprintf("steps (%s)", levelNames[selection.level]),
				selection.conditions, "uses no word of the step keyword lists %v", missing)
		}
	}
	return checker.Problems
}

func checkSessionFrame(frame library.SessionFrame) []library.Problem {
	checker := newChecker(library.SessionFrameDirectory, frame.ID)
	checker.checkParts(frame.Parts(), frame.Ages)
	checker.checkSequence("pages", frame.Parts(), frame.Ages)
	return checker.Problems
}
