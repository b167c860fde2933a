package library

import (
	"slices"

	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// Theme holds the stories and report text of a theme in the SEL catalog.
type Theme struct {
	ID     string   `yaml:"-"`
	Young  Scenario `yaml:"young"`
	Older  Scenario `yaml:"older"`
	Report Report   `yaml:"report"`
}

// GetScenario returns the scenario for a child in band.
func (theme Theme) GetScenario(band AgeBand) Scenario {
	if band == Older {
		return theme.Older
	}
	return theme.Young
}

// Scenario is a theme's problem and resolution for one age band.
type Scenario struct {
	Titles     []textblock.Template          `yaml:"titles"`
	Slots      map[string]textblock.Template `yaml:"slots"`
	Recap      Recap                         `yaml:"recap"`
	Problem    Passage                       `yaml:"problem"`
	Setback    Passage                       `yaml:"setback"`
	LowPoint   Passage                       `yaml:"low_point"`
	Attempt    Passage                       `yaml:"attempt"`
	Resolution Passage                       `yaml:"resolution"`
}

// Parts returns the pages of the scenario.
func (scenario Scenario) Parts() []Part {
	return []Part{
		{Passage: scenario.Problem, Name: "problem"},
		{Passage: scenario.Setback, Name: "setback"},
		{Passage: scenario.LowPoint, Name: "low_point", MinLength: writing.Long},
		{Passage: scenario.Attempt, Name: "attempt"},
		{Passage: scenario.Resolution, Name: "resolution"},
	}
}

// Skill holds the pages and report text of a skill in the SEL catalog.
type Skill struct {
	ID    string `yaml:"-"`
	Pages struct {
		Recall Passage `yaml:"recall"`
		Steps  Passage `yaml:"steps"`
		Again  Passage `yaml:"again"`
	} `yaml:"pages"`
	Report Report `yaml:"report"`
}

// Parts returns the pages of the skill.
func (skill Skill) Parts() []Part {
	return []Part{
		{Passage: skill.Pages.Recall, Name: "recall", MinLength: writing.Medium},
		{Passage: skill.Pages.Steps, Name: "steps"},
		{Passage: skill.Pages.Again, Name: "again", MinLength: writing.Long},
	}
}

// SessionFrame brings the child's interest and a trusted adult into a counselor story.
type SessionFrame struct {
	ID    string  `yaml:"-"`
	Ages  AgeBand `yaml:"ages"`
	Pages struct {
		Before Passage `yaml:"before"`
		Talk   Passage `yaml:"talk"`
		After  Passage `yaml:"after"`
		Close  Passage `yaml:"close"`
	} `yaml:"pages"`
}

// Parts returns the pages of the frame.
func (frame SessionFrame) Parts() []Part {
	return []Part{
		{Passage: frame.Pages.Before, Name: "before", MinLength: writing.Medium},
		{Passage: frame.Pages.Talk, Name: "talk", MinLength: writing.Long},
		{Passage: frame.Pages.After, Name: "after", MinLength: writing.Long},
		{Passage: frame.Pages.Close, Name: "close", MinLength: writing.Medium},
	}
}

var sessionPageOrder = []string{
	"before", "problem", "setback", "low_point", "talk", "recall", "steps", "attempt", "resolution", "after", "again", "close",
}

// MergeSessionParts returns the parts of a scenario, a skill and a frame in story order.
func MergeSessionParts(partLists ...[]Part) []Part {
	return slices.SortedFunc(slices.Values(slices.Concat(partLists...)), func(a, b Part) int {
		return slices.Index(sessionPageOrder, a.Name) - slices.Index(sessionPageOrder, b.Name)
	})
}

// Report holds the alternatives for a parent report.
type Report struct {
	Summaries []textblock.Template `yaml:"summaries"`
	Questions []textblock.Template `yaml:"questions"`
	Tips      []textblock.Template `yaml:"tips"`
}

// Templates returns all text of the report.
func (report Report) Templates() []textblock.Template {
	return slices.Concat(report.Summaries, report.Questions, report.Tips)
}
