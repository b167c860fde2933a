package library

import (
	"fmt"
	"slices"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

const minScenarioTitleCount = 3

var allAgeBands = []AgeBand{Young, Older, AnyAge}

func validatePlot(reporter *Reporter, plot Plot) {
	validateAnyPlot(reporter, plot, passageRules{slotNames: plotSlots, scene: placeScene, allowsEcho: true})
	validateParts(reporter, "", []Part{plot.BedtimePart()}, passageRules{slotNames: situationSlots, scene: roomScene})
}

func validateGroupPlot(reporter *Reporter, plot Plot) {
	validateAnyPlot(reporter, plot, passageRules{slotNames: groupPlotSlots, scene: placeScene})
	validateTemplate(reporter, "join_in", plot.JoinIn, append(slices.Clone(titleSlots), RefrainSlot))
}

func validateAnyPlot(reporter *Reporter, plot Plot, rules passageRules) {
	validateEnum(reporter, 0, "ages", allAgeBands, plot.Ages)
	if ages := plot.BestAges; ages.Min <= 0 || ages.Min > ages.Max {
		reporter.Report(0, "best_ages", "min is %d and max is %d, expected 0 < min <= max", ages.Min, ages.Max)
	}
	validateEnum(reporter, 0, "tones", writing.Tones, plot.Tones...)
	validateEnum(reporter, 0, "needs", Needs, plot.Needs...)
	validatePresence(reporter, "refrain", plot.Refrain)
	validatePresence(reporter, "feat", plot.Feat)
	validateTemplate(reporter, "title", plot.Title, titleSlots)
	for _, page := range plot.Pages {
		validateEnum(reporter, page.Simple.LineNumber, "length", writing.Lengths, page.Length)
	}
	for _, length := range writing.Lengths {
		if count := len(FilterParts(plot.Parts(), length)); count != length.PageCount() {
			reporter.Report(0, "pages", "a %s story has %d pages, expected %d: a plot has 3 short, 3 medium and 4 long pages",
				length, count, length.PageCount())
		}
	}
	validateParts(reporter, "", plot.Parts(), rules)
}

func validateLocation(reporter *Reporter, location Location) {
	validateEnum(reporter, 0, "file name", scene.LocationIDs, location.ID)
	validatePresence(reporter, "label", location.Label)
	validatePresence(reporter, "interest", location.Interest)
	validateCount(reporter, "keywords", len(location.Keywords), 1)
	validateCount(reporter, "alternate_names", len(location.AlternateNames), 1)
	validateEnum(reporter, 0, "slots", listKeys(locationExamples), listKeys(location.Slots)...)
	for _, slotName := range listKeys(locationExamples) {
		validatePresence(reporter, "slots."+slotName, location.Slots[slotName])
	}
}

func validateSituation(reporter *Reporter, situation Situation) {
	validatePresence(reporter, "label", situation.Label)
	validateEnum(reporter, 0, "need", Needs, situation.Need)
	for _, variant := range slices.Concat(situation.Openings, situation.Echoes, situation.Endings) {
		validateEnum(reporter, variant.Simple.LineNumber, "ages", allAgeBands, variant.Ages)
	}
	validateParts(reporter, "", situation.Parts(AnyAge), passageRules{slotNames: situationSlots, scene: roomScene})
}

func validateTheme(reporter *Reporter, theme Theme) {
	for _, band := range AgeBands {
		scenario, prefix := theme.GetScenario(band), fmt.Sprintf("%s ", band)
		validateCount(reporter, prefix+"titles", len(scenario.Titles), minScenarioTitleCount)
		for _, title := range scenario.Titles {
			validateTemplate(reporter, prefix+"titles", title, reportSlots)
		}
		validateEnum(reporter, 0, prefix+"slots", listKeys(scenarioExamples), listKeys(scenario.Slots)...)
		for _, slotName := range listKeys(scenarioExamples) {
			validateTemplate(reporter, prefix+"slots."+slotName, scenario.Slots[slotName], listKeys(heroExamples))
		}
		validateRecap(reporter, prefix, scenario.Recap)
		validateParts(reporter, prefix, scenario.Parts(), passageRules{slotNames: sessionSlots, scene: roomScene})
	}
	validateReport(reporter, theme.Report, 4)
}

func validateSkill(reporter *Reporter, skill Skill) {
	validateParts(reporter, "", skill.Parts(), passageRules{slotNames: sessionSlots, scene: optionalRoomScene})
	validateReport(reporter, skill.Report, 2)
}

func validateSessionFrame(reporter *Reporter, frame SessionFrame) {
	validateEnum(reporter, 0, "ages", allAgeBands, frame.Ages)
	validateParts(reporter, "", frame.Parts(), passageRules{slotNames: sessionSlots, scene: optionalRoomScene})
}

func validateReport(reporter *Reporter, report Report, minQuestionCount int) {
	validateCount(reporter, "report summaries", len(report.Summaries), 2)
	validateCount(reporter, "report questions", len(report.Questions), minQuestionCount)
	validateCount(reporter, "report tips", len(report.Tips), 2)
	for _, template := range report.Templates() {
		validateTemplate(reporter, "report", template, reportSlots)
	}
}

func validateEnum[Value comparable](reporter *Reporter, lineNumber int, field string, allowedValues []Value, values ...Value) {
	for _, value := range values {
		if !slices.Contains(allowedValues, value) {
			reporter.Report(lineNumber, field, "value “%v” is not one of %v", value, allowedValues)
		}
	}
}

func validatePresence(reporter *Reporter, field, value string) {
	if value == "" {
		reporter.Report(0, field, "value is missing")
	}
}

func validateCount(reporter *Reporter, field string, count, minCount int) {
	if count < minCount {
		reporter.Report(0, field, "has %d entries, expected at least %d", count, minCount)
	}
}
