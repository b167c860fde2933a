package templatewriter_test

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/writing"
)

func newSessionRequest(themeID, skillID string) writing.Request {
	request := newRequest()
	request.Setting, request.Session = "", &writing.Session{ThemeID: themeID, SkillID: skillID}
	return request
}

// forEachPair visits every theme with every skill. Each of both meets every age band, level and length.
// A pair is visited twice: for a first story, and for a follow-up.
func forEachPair(visit func(request writing.Request, skill sel.Skill)) {
	for themeIndex, theme := range sel.Themes() {
		for skillIndex, skill := range sel.Skills() {
			index := themeIndex + skillIndex
			request := newSessionRequest(theme.ID, skill.ID)
			request.ReadingLevel, request.Length = writing.ReadingLevels[index%4], writing.Lengths[index%3]
			request.Age, request.History.StoryCount = []int{5, 13}[index/12%2], themeIndex
			visit(request, skill)
			request.History.PlotIDs, request.History.PendingCount = []string{theme.ID}, index%9
			visit(request, skill)
		}
	}
}

func writeReport(t *testing.T, request writing.Request, revision int) writing.ReportText {
	report, err := getWriter(t).WriteReport(context.Background(), writing.ReportRequest{
		Hero: request.Heroes[0], Age: request.Age, ThemeID: request.Session.ThemeID, SkillID: request.Session.SkillID,
		PlotID: writeStory(t, request).PlotID, Revision: revision,
	})
	require.NoError(t, err)
	return report
}

func TestEveryThemeAndSkillPairIsAValidDraft(t *testing.T) {
	forEachPair(func(request writing.Request, _ sel.Skill) {
		require.NoError(t, writing.ValidateDraft(request, writeStory(t, request)), request.Session)
	})
}

func TestEveryThemeAndSkillPairShowsTheSteps(t *testing.T) {
	forEachPair(func(request writing.Request, skill sel.Skill) {
		require.Empty(t, skill.FindMissingKeywords(joinText(writeStory(t, request))), request.Session)
	})
}

func TestEveryThemeAndSkillPairAvoidsJargon(t *testing.T) {
	forEachPair(func(request writing.Request, _ sel.Skill) {
		text := strings.ToLower(joinText(writeStory(t, request)))
		for _, term := range []string{"casel", "coping skill", "self-management"} {
			require.NotContains(t, text, term)
		}
	})
}

func TestSessionStoryOmitsTheNoteAndFriends(t *testing.T) {
	request := newSessionRequest("big-worries", "belly-breathing")
	request.Length, request.Friends, request.Session.Note = writing.Long, []string{"Yusuf"}, "Xavier takes her lunch"

	assert.Empty(t, findMatches(joinText(writeStory(t, request)), "Yusuf|Xavier"))
}

func TestSessionStoryRenamesACharacterWithARealStudentsName(t *testing.T) {
	theme, found := getContent(t).FindTheme("big-worries")
	require.True(t, found)
	adultNameParts := strings.Fields(theme.Young.Slots["adult"].Source)
	surname := adultNameParts[len(adultNameParts)-1]
	request := newSessionRequest("big-worries", "belly-breathing")
	require.Contains(t, joinText(writeStory(t, request)), surname)

	request.PrivateTerms = []string{surname}

	assert.NotContains(t, joinText(writeStory(t, request)), surname)
}

func TestSessionStoryKeepsWordsThatAreAlsoSurnames(t *testing.T) {
	request := newSessionRequest("big-worries", "belly-breathing")
	request.Length, request.ReadingLevel = writing.Long, writing.Fluent
	expected := writeStory(t, request)

	request.PrivateTerms = []string{"He", "Her", "So", "My", "The", "Then", "I"}

	assert.Equal(t, expected, writeStory(t, request))
}

func TestLongSessionStoryMentionsTheInterest(t *testing.T) {
	request := newSessionRequest("big-worries", "belly-breathing")
	request.Length, request.Interests = writing.Long, []string{"origami"}
	for _, draft := range writeSeries(t, request, 6) {
		assert.Contains(t, joinText(draft), "origami")
	}
}

func TestUnknownThemeOrSkillIsAnError(t *testing.T) {
	for _, request := range []writing.Request{newSessionRequest("unknown", "belly-breathing"), newSessionRequest("big-worries", "unknown")} {
		_, err := getWriter(t).WriteStory(context.Background(), request)

		assert.ErrorIs(t, err, templatewriter.ErrNoContent)
	}
}

func TestReportSummaryNamesTheHeroAndTheSkill(t *testing.T) {
	forEachPair(func(request writing.Request, skill sel.Skill) {
		summary := writeReport(t, request, request.History.StoryCount).Summary

		require.Contains(t, summary, "Mila")
		require.Contains(t, strings.ToLower(summary), strings.ToLower(skill.Title))
	})
}

func TestConsecutiveReportRevisionsDiffer(t *testing.T) {
	forEachPair(func(request writing.Request, _ sel.Skill) {
		revision := request.History.StoryCount
		report, next := writeReport(t, request, revision), writeReport(t, request, revision+1)

		require.NotEqual(t, report.Summary, next.Summary)
		require.NotEqual(t, report.Questions, next.Questions)
		require.NotEqual(t, report.HomeTip, next.HomeTip)
	})
}
