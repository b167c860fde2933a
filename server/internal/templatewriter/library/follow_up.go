package library

import (
	"fmt"
	"slices"

	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// FollowUp is a plot for a later session on a theme. It reaches the theme's scenario only through slots.
type FollowUp struct {
	ID          string             `yaml:"-"`
	Ages        AgeBand            `yaml:"ages"`
	Title       textblock.Template `yaml:"title"`
	BeforeSkill []PlotPage         `yaml:"before_skill"`
	AfterSkill  []PlotPage         `yaml:"after_skill"`
	Report      struct {
		Summaries []textblock.Template `yaml:"summaries"`
		Questions []textblock.Template `yaml:"questions"`
	} `yaml:"report"`
}

// Recap states a scenario in two sentences, so that a follow-up stands alone.
type Recap struct {
	Premise textblock.Template `yaml:"premise"`
	Outcome textblock.Template `yaml:"outcome"`
	// Role precedes the adult's name at its first mention. It is empty for a name such as "Uncle Ray".
	Role textblock.Template `yaml:"role"`
	// Slots replaces the scenario's slots that make no sense without its pages.
	Slots map[string]textblock.Template `yaml:"slots"`
}

// ApplyRecap returns the scenario with the slots that a follow-up uses.
func (scenario Scenario) ApplyRecap() Scenario {
	scenario.Slots = mergeMaps(scenario.Slots, scenario.Recap.Slots)
	return scenario
}

// Parts returns the follow-up's own pages.
func (followUp FollowUp) Parts() []Part { return followUp.surroundParts(nil) }

// MergeSkillParts returns the pages of the follow-up and of skill, in story order. Only a long story includes
// the skill's recall page and none includes its again page, so that two follow-ups share few sentences.
func (followUp FollowUp) MergeSkillParts(skill Skill) []Part {
	return followUp.surroundParts([]Part{
		{Passage: skill.Pages.Recall, Name: "recall", MinLength: writing.Long},
		{Passage: skill.Pages.Steps, Name: "steps"},
	})
}

// MergeReport replaces the text of themeReport that retells the scenario. Each pair of questions
// is one about the follow-up and one about the child's own life.
func (followUp FollowUp) MergeReport(themeReport Report) Report {
	merged := Report{Summaries: followUp.Report.Summaries, Tips: themeReport.Tips}
	for index, question := range themeReport.GetLifeQuestions() {
		merged.Questions = append(merged.Questions, followUp.Report.Questions[index], question)
	}
	return merged
}

// GetLifeQuestions returns the last two questions of a theme's report, which do not refer to its scenario.
func (report Report) GetLifeQuestions() []textblock.Template {
	return report.Questions[len(report.Questions)-2:]
}

// UsesLocation reports whether a page is set in one of a location's places.
func (followUp FollowUp) UsesLocation() bool {
	return slices.ContainsFunc(followUp.Parts(), func(part Part) bool { return part.Scene.Place != 0 })
}

func (followUp FollowUp) surroundParts(skillParts []Part) []Part {
	return slices.Concat(convertPages("before_skill", followUp.BeforeSkill), skillParts, convertPages("after_skill", followUp.AfterSkill))
}

func convertPages(field string, pages []PlotPage) []Part {
	parts := make([]Part, len(pages))
	for index, page := range pages {
		parts[index] = Part{Passage: page.Passage, Name: fmt.Sprintf("%s page %d", field, index+1), MinLength: page.Length}
	}
	return parts
}

func validateFollowUp(reporter *Reporter, followUp FollowUp) {
	validateEnum(reporter, 0, "ages", allAgeBands, followUp.Ages)
	locationSlots := []string{}
	if followUp.UsesLocation() {
		locationSlots = listKeys(locationExamples)
	}
	validateTemplate(reporter, "title", followUp.Title, slices.Concat(reportSlots, locationSlots))
	for _, page := range slices.Concat(followUp.BeforeSkill, followUp.AfterSkill) {
		validateEnum(reporter, page.Simple.LineNumber, "length", writing.Lengths, page.Length)
	}
	for _, length := range writing.Lengths {
		if count := len(FilterParts(followUp.MergeSkillParts(Skill{}), length)); count != length.PageCount() {
			reporter.Report(0, "pages", "a %s story has %d pages, expected %d: a follow-up has 4 short, 3 medium and 3 long pages",
				length, count, length.PageCount())
		}
	}
	validateParts(reporter, "", followUp.Parts(), passageRules{slotNames: slices.Concat(followUpSlots, locationSlots), scene: placeOrRoomScene})
	validateCount(reporter, "report summaries", len(followUp.Report.Summaries), 2)
	validateCount(reporter, "report questions", len(followUp.Report.Questions), 2)
	for _, template := range slices.Concat(followUp.Report.Summaries, followUp.Report.Questions) {
		validateTemplate(reporter, "report", template, reportSlots)
	}
}

func validateRecap(reporter *Reporter, prefix string, recap Recap) {
	validateTemplate(reporter, prefix+"recap.premise", recap.Premise, reportSlots)
	validateTemplate(reporter, prefix+"recap.outcome", recap.Outcome, reportSlots)
	if recap.Role.Source != "" {
		validateTemplate(reporter, prefix+"recap.role", recap.Role, listKeys(heroExamples))
	}
	validateEnum(reporter, 0, prefix+"recap.slots", listKeys(scenarioExamples), listKeys(recap.Slots)...)
	for _, slotName := range listKeys(recap.Slots) {
		validateTemplate(reporter, prefix+"recap.slots."+slotName, recap.Slots[slotName], listKeys(heroExamples))
	}
}
