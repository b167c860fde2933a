package sel_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/sel"
)

func TestEachOfSixDomainsHasTenThemes(t *testing.T) {
	themeCounts := map[string]int{}
	for _, theme := range sel.Themes() {
		themeCounts[theme.Domain]++
	}

	assert.Equal(t, map[string]int{
		"self_awareness": 10, "self_management": 10, "social_awareness": 10,
		"relationship_skills": 10, "responsible_decision_making": 10, "resilience": 10,
	}, themeCounts)
}

func TestCatalogHas42Skills(t *testing.T) {
	assert.Len(t, sel.Skills(), 42)
}

func TestEachThemeIsFoundByItsID(t *testing.T) {
	for _, theme := range sel.Themes() {
		found, _ := sel.FindTheme(theme.ID)
		assert.Equal(t, theme, found)
	}
}

func TestEachSkillIsFoundByItsID(t *testing.T) {
	for _, skill := range sel.Skills() {
		found, _ := sel.FindSkill(skill.ID)
		assert.Equal(t, skill, found)
	}
}

func TestUnknownIDIsNotFound(t *testing.T) {
	_, isThemeFound := sel.FindTheme("unknown")
	_, isSkillFound := sel.FindSkill("unknown")

	assert.False(t, isThemeFound)
	assert.False(t, isSkillFound)
}

func TestEachThemeSuggestsAKnownSkill(t *testing.T) {
	for _, theme := range sel.Themes() {
		_, isFound := sel.FindSkill(theme.SuggestedSkillID)
		assert.True(t, isFound, theme.ID)
	}
}

func TestThreeFreeThemesSuggestTheThreeFreeSkills(t *testing.T) {
	var suggestedIDs, freeSkillIDs []string
	for _, theme := range sel.Themes() {
		if theme.FreeTier {
			suggestedIDs = append(suggestedIDs, theme.SuggestedSkillID)
		}
	}
	for _, skill := range sel.Skills() {
		if skill.FreeTier {
			freeSkillIDs = append(freeSkillIDs, skill.ID)
		}
	}

	assert.Len(t, freeSkillIDs, 3)
	assert.ElementsMatch(t, freeSkillIDs, suggestedIDs)
}

func TestEachSkillHasThreeOrFourSteps(t *testing.T) {
	for _, skill := range sel.Skills() {
		assert.Contains(t, []int{3, 4}, len(skill.Steps), skill.ID)
	}
}

func TestSkillDescriptionUsesItsOwnKeywords(t *testing.T) {
	for _, skill := range sel.Skills() {
		require.NotEmpty(t, skill.StepKeywords, skill.ID)
		assert.Empty(t, skill.FindMissingKeywords(skill.Title+" "+strings.Join(skill.Steps, " ")), skill.ID)
	}
}

func TestFindMissingKeywordsAcceptsInflections(t *testing.T) {
	skill := sel.Skill{StepKeywords: [][]string{{"belly", "tummy"}, {"breathe"}, {"slow"}}}

	assert.Equal(t, [][]string{{"slow"}}, skill.FindMissingKeywords("Breathing filled their bellies."))
}
