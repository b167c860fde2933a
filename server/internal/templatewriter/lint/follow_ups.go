package lint

import (
	"fmt"
	"regexp"
	"slices"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

var storyReferencePattern = regexp.MustCompile(`(?i)\b(in the story|the hero)\b`)

func checkFollowUp(followUp library.FollowUp) []library.Problem {
	checker := newChecker(library.FollowUpDirectory, followUp.ID)
	checker.checkWording("title", followUp.Title)
	checker.checkParts(followUp.Parts(), followUp.Ages)
	for _, length := range writing.Lengths {
		checker.checkSequence(fmt.Sprintf("%s story", length), library.FilterParts(followUp.Parts(), length), followUp.Ages)
	}
	checker.checkSlotUse(library.FilterParts(followUp.Parts(), writing.Short), followUp.Ages,
		library.PremiseSlot, library.AdultWithRoleSlot, library.OutcomeSlot)
	checker.checkSlotUse(followUp.Parts(), followUp.Ages, library.InterestSlot)
	checker.checkWording(reportPartName, slices.Concat(followUp.Report.Summaries, followUp.Report.Questions)...)
	return checker.Problems
}

// checkRecap checks the text that every follow-up takes from a scenario.
func (checker *checker) checkRecap(band library.AgeBand, recap library.Recap) {
	partName := fmt.Sprintf("%s recap", band)
	checker.checkLine(partName, textblock.Line{Template: recap.Premise})
	checker.checkLine(partName, textblock.Line{Template: recap.Outcome})
	for _, template := range recap.Slots {
		checker.checkWording(partName, template)
	}
}

func (checker *checker) checkLifeQuestions(report library.Report) {
	for _, question := range report.GetLifeQuestions() {
		if storyReferencePattern.MatchString(question.Source) {
			checker.Report(question.LineNumber, reportPartName, "the last two questions also serve follow-ups, and must not refer to the scenario")
		}
	}
}
