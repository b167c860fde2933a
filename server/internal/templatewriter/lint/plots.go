package lint

import (
	"fmt"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

const (
	minRefrainWordCount  = 2
	maxRefrainWordCount  = 5
	minTeamSlotCount     = 6
	minGroupRefrainCount = 2
)

func checkPlot(plot library.Plot) []library.Problem {
	checker := newChecker(library.PlotDirectory, plot.ID)
	checker.checkAnyPlot(plot)
	shortParts := library.FilterParts(plot.Parts(), writing.Short)
	checker.checkSlotUse(shortParts, plot.Ages,
		library.InterestSlot, library.FriendSlot, library.FavoriteSlot, library.PartnersSlot)
	checker.checkParts([]library.Part{plot.BedtimePart()}, plot.Ages)
	checker.checkSequence("short night story", append(slices.Clone(shortParts), plot.BedtimePart()), plot.Ages)
	checker.checkEcho(shortParts, plot.Ages)
	checker.checkEcho(plot.Parts(), plot.Ages)
	checker.checkPartnerPages(plot)
	return checker.Problems
}

func checkGroupPlot(plot library.Plot) []library.Problem {
	checker := newChecker(library.GroupPlotDirectory, plot.ID)
	checker.checkAnyPlot(plot)
	checker.checkWording("join_in", plot.JoinIn)
	shortParts := library.FilterParts(plot.Parts(), writing.Short)
	checker.checkSlotUse(shortParts, plot.Ages, library.InterestSlot)
	for _, selection := range listSelections(shortParts, plot.Ages) {
		name := nameShortStory(selection.level)
		if count := textblock.CountSlot(selection.lines, library.TeamSlot); count < minTeamSlotCount {
			checker.reportOnce(0, name, selection.conditions, "%d sentences contain {team}, expected %d", count, minTeamSlotCount)
		}
		if count := textblock.CountSlot(selection.lines, library.RefrainSlot); count < minGroupRefrainCount {
			checker.reportOnce(0, name, selection.conditions, "%d sentences contain {refrain}, expected %d", count, minGroupRefrainCount)
		}
	}
	return checker.Problems
}

func (checker *checker) checkAnyPlot(plot library.Plot) {
	checker.slots[library.RefrainSlot] = plot.Refrain
	checker.slots[library.FeatSlot] = plot.Feat
	wordCount := len(strings.Fields(plot.Refrain))
	if wordCount < minRefrainWordCount || wordCount > maxRefrainWordCount ||
		strings.ContainsAny(plot.Refrain, `.!?"'{}`) || strings.HasSuffix(plot.Refrain, ",") {
		checker.Report(0, "refrain", "expected %d to %d words without slots, straight apostrophes or terminal punctuation",
			minRefrainWordCount, maxRefrainWordCount)
	}
	checker.checkWording("title", plot.Title)
	checker.checkParts(plot.Parts(), plot.Ages)
	for _, length := range writing.Lengths {
		checker.checkSequence(fmt.Sprintf("%s story", length), library.FilterParts(plot.Parts(), length), plot.Ages)
	}
	checker.checkToneVariation(library.FilterParts(plot.Parts(), writing.Short), plot.Ages)
}

// checkSlotUse requires each slot whenever the request has a value for it.
func (checker *checker) checkSlotUse(parts []library.Part, band library.AgeBand, slotNames ...string) {
	mentioned := collectConditions(parts)
	for _, selection := range listSelections(parts, band) {
		for _, slotName := range slotNames {
			guard := library.SlotGuards[slotName]
			hasValue := !slices.Contains(mentioned, guard) || slices.Contains(selection.conditions, guard)
			if hasValue && countSlotUses(selection.lines, slotName) == 0 {
				checker.reportOnce(0, nameShortStory(selection.level)+" {"+slotName+"}", selection.conditions, "no line contains the slot")
			}
		}
	}
}

// countSlotUses also counts the slots that include the friend or the partners.
func countSlotUses(lines []textblock.Line, slotName string) int {
	count := textblock.CountSlot(lines, slotName)
	if slotName == library.FriendSlot || slotName == library.PartnersSlot {
		count += textblock.CountSlot(lines, library.PartySlot) + textblock.CountSlot(lines, library.HelperSlot)
	}
	return count
}

func (checker *checker) checkToneVariation(parts []library.Part, band library.AgeBand) {
	variesByTone := map[writing.ReadingLevel]bool{}
	for _, selection := range listSelections(parts, band) {
		variesByTone[selection.level] = variesByTone[selection.level] || slices.ContainsFunc(selection.lines, hasToneCondition)
	}
	for _, level := range []writing.ReadingLevel{writing.PreReader, writing.Developing} {
		if !variesByTone[level] {
			checker.Report(0, nameShortStory(level), "no sentence varies by tone")
		}
	}
}

func hasToneCondition(line textblock.Line) bool {
	return slices.ContainsFunc(writing.Tones, func(tone writing.Tone) bool { return slices.Contains(line.Conditions, string(tone)) })
}

func (checker *checker) checkEcho(parts []library.Part, band library.AgeBand) {
	for _, selection := range listSelections(parts, band) {
		count := 0
		for _, line := range selection.lines {
			if line.IsEcho() {
				count++
			}
		}
		isRich := selection.level == writing.Developing || selection.level == writing.Fluent
		if count > 1 || (count == 0 && isRich) {
			checker.reportOnce(0, levelNames[selection.level], selection.conditions, "has %d @echo lines, expected 1, on a short page", count)
		}
	}
}

func (checker *checker) checkPartnerPages(plot library.Plot) {
	conditions := []string{library.TeamCondition, listAgeConditions(plot.Ages)[0]}
	for _, level := range []writing.ReadingLevel{writing.PreReader, writing.Developing} {
		count := 0
		for _, page := range plot.Pages {
			count += min(countSlotUses(page.SelectLines(level, conditions), library.PartnersSlot), 1)
		}
		if minCount := len(plot.Pages) / 2; count < minCount {
			checker.Report(0, levelNames[level], "%d pages contain {partners}, expected at least %d", count, minCount)
		}
	}
}

func nameShortStory(level writing.ReadingLevel) string {
	return fmt.Sprintf("short story (%s)", levelNames[level])
}
