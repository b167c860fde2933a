// Package sel holds the catalog of social-emotional learning themes and coping skills.
// The app's copies are generated from its JSON files.
package sel

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
)

// Theme is the problem of a counselor story.
type Theme struct {
	ID               string `json:"id"`
	Domain           string `json:"domain"`
	Title            string `json:"title"`
	Description      string `json:"description"`
	FreeTier         bool   `json:"freeTier"`
	SuggestedSkillID string `json:"suggestedSkillId"`
}

// Skill is the coping skill that a counselor story models.
type Skill struct {
	ID               string   `json:"id"`
	Title            string   `json:"title"`
	Category         string   `json:"category"`
	ChildExplanation string   `json:"childExplanation"`
	Steps            []string `json:"steps"`
	// StepKeywords holds lists of alternatives. Text that shows the steps uses one word of each list.
	StepKeywords [][]string `json:"stepKeywords"`
	FreeTier     bool       `json:"freeTier"`
}

var (
	//go:embed themes.json
	themesJSON []byte
	//go:embed coping-skills.json
	skillsJSON []byte

	themes = mustParseRecords[Theme]("themes.json", themesJSON)
	skills = mustParseRecords[Skill]("coping-skills.json", skillsJSON)
)

// Themes returns every theme, grouped by domain.
func Themes() []Theme { return slices.Clone(themes) }

// Skills returns every skill, grouped by category.
func Skills() []Skill { return slices.Clone(skills) }

// FindTheme returns the theme with the given id.
func FindTheme(id string) (Theme, bool) {
	index := slices.IndexFunc(themes, func(theme Theme) bool { return theme.ID == id })
	if index < 0 {
		return Theme{}, false
	}
	return themes[index], true
}

// FindSkill returns the skill with the given id.
func FindSkill(id string) (Skill, bool) {
	index := slices.IndexFunc(skills, func(skill Skill) bool { return skill.ID == id })
	if index < 0 {
		return Skill{}, false
	}
	return skills[index], true
}

func mustParseRecords[Record any](fileName string, source []byte) []Record {
	var records []Record
	if err := json.Unmarshal(source, &records); err != nil {
		panic(fmt.Errorf("parse %s: %w", fileName, err))
	}
	return records
}
