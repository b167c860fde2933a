package templatewriter_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// newFollowUpRequest returns a request whose history holds every plot of the theme but followUpID.
func newFollowUpRequest(t *testing.T, themeID, followUpID string) writing.Request {
	request := newSessionRequest(themeID, "belly-breathing")
	request.History.PlotIDs = []string{themeID}
	for _, followUp := range getContent(t).FollowUps {
		if followUp.ID != followUpID {
			request.History.PlotIDs = append(request.History.PlotIDs, themeID+"/"+followUp.ID)
		} else if followUp.Ages == library.Older {
			request.Age = 12
		}
	}
	return request
}

// forEachSessionSeries visits ten equal requests for every theme, age band and length. Skills and levels rotate.
func forEachSessionSeries(t *testing.T, visit func(writing.Request, []writing.Draft)) {
	skills, seriesCount := sel.Skills(), 0
	for themeIndex, theme := range sel.Themes() {
		for _, age := range []int{5, 13} {
			for lengthIndex, length := range writing.Lengths {
				request := newSessionRequest(theme.ID, skills[seriesCount%len(skills)].ID)
				request.Age, request.Length, request.ReadingLevel = age, length, writing.ReadingLevels[(themeIndex+lengthIndex)%4]
				visit(request, writeSeries(t, request, 10))
				seriesCount++
			}
		}
	}
}

// removeStepsPage drops the skill's steps, which are the last page that all follow-ups of a series share.
func removeStepsPage(t *testing.T, drafts []writing.Draft) []writing.Draft {
	skillPages := drafts[1].Pages
	for _, draft := range drafts[1:] {
		skillPages = slices.DeleteFunc(slices.Clone(skillPages), func(page string) bool { return !slices.Contains(draft.Pages, page) })
	}
	require.NotEmpty(t, skillPages)
	stepsPage := skillPages[len(skillPages)-1]
	trimmed := slices.Clone(drafts)
	for index, draft := range trimmed {
		trimmed[index].Pages = slices.DeleteFunc(slices.Clone(draft.Pages), func(page string) bool { return page == stepsPage })
	}
	return trimmed
}

func TestTenEqualSessionRequestsGiveTenPlotsAndTitles(t *testing.T) {
	forEachSessionSeries(t, func(request writing.Request, drafts []writing.Draft) {
		require.Equal(t, 10, countDistinct(drafts, getPlotID), request.Session)
		require.Equal(t, 10, countDistinct(drafts, func(draft writing.Draft) string { return draft.Title }), request.Session)
	})
}

func TestNoTwoOfTenSessionStoriesShareOverAFifthOfTheirSentences(t *testing.T) {
	forEachSessionSeries(t, func(request writing.Request, drafts []writing.Draft) {
		requireFewSharedSentences(t, request, removeStepsPage(t, drafts))
	})
}

func TestEverySessionStoryOfASeriesIsAValidDraft(t *testing.T) {
	forEachSessionSeries(t, func(request writing.Request, drafts []writing.Draft) {
		for _, draft := range drafts {
			require.NoError(t, writing.ValidateDraft(request, draft), joinText(draft))
		}
	})
}

func TestEveryRecapPassesModeration(t *testing.T) {
	for _, theme := range sel.Themes() {
		for _, age := range []int{5, 13} {
			request := newSessionRequest(theme.ID, "belly-breathing")
			request.Age, request.History.PlotIDs = age, []string{theme.ID}

			assert.NoError(t, moderation.New(nil).CheckDraft(t.Context(), request, writeStory(t, request)), theme.ID)
		}
	}
}

func TestFirstStoryOnAThemeIsItsScenario(t *testing.T) {
	request := newSessionRequest("big-worries", "belly-breathing")
	request.History = writing.History{StoryCount: 3, PendingCount: 1, PlotIDs: []string{"cooling-anger/tagalong", "cooling-anger"}}

	assert.Equal(t, "big-worries", writeStory(t, request).PlotID)
}

func TestScenarioReturnsAfterEveryFollowUp(t *testing.T) {
	drafts := writeSeries(t, newSessionRequest("big-worries", "belly-breathing"), 11)

	assert.Equal(t, "big-worries", drafts[10].PlotID)
}

func TestPendingSessionRequestsGiveDifferentFollowUps(t *testing.T) {
	request := newSessionRequest("big-worries", "belly-breathing")
	request.History.PlotIDs = []string{"big-worries"}
	drafts := make([]writing.Draft, 9)
	for pendingCount := range drafts {
		request.History.PendingCount = pendingCount
		drafts[pendingCount] = writeStory(t, request)
	}

	assert.Equal(t, 9, countDistinct(drafts, getPlotID))
}

func TestFollowUpFromAnotherThemeComesLast(t *testing.T) {
	request := newSessionRequest("big-worries", "belly-breathing")
	request.History.PlotIDs = []string{"cooling-anger/tagalong", "cooling-anger"}

	assert.Equal(t, "big-worries/tagalong", writeSeries(t, request, 10)[9].PlotID)
}

func TestFollowUpWithAnExcludedTopicIsSkipped(t *testing.T) {
	request := newFollowUpRequest(t, "big-worries", "tagalong")
	request.ExcludedTopics = []string{"sheep"}

	assert.NotContains(t, joinText(writeStory(t, request)), "sheep")
}

func TestCompanionFollowUpIsDrawnInTheLocationOfTheInterest(t *testing.T) {
	request := newFollowUpRequest(t, "big-worries", "companion-visit")
	request.Interests = []string{"sharks"}

	assert.Equal(t, "ocean", writeStory(t, request).Scenes[1].Location)
}

func TestFollowUpRenamesCharactersWithRealStudentsNames(t *testing.T) {
	request := newFollowUpRequest(t, "being-bullied", "companion-visit")
	request.Interests = []string{"dinosaurs"}
	require.Regexp(t, "Brock.*Fern", joinText(writeStory(t, request)))

	request.PrivateTerms = []string{"Brock", "Fern"}

	assert.Empty(t, findMatches(joinText(writeStory(t, request)), "Brock|Fern"))
}

func TestPremiseKeepsANameInLowerCase(t *testing.T) {
	request := newFollowUpRequest(t, "grief-and-loss", "tagalong")
	request.Heroes[0].FirstName = "eli"

	assert.True(t, strings.HasPrefix(writeStory(t, request).Pages[0], "eli "))
}

func TestReportDescribesTheFollowUpThatWasTold(t *testing.T) {
	request := newFollowUpRequest(t, "being-bullied", "tagalong")
	for revision := range 4 {
		report := writeReport(t, request, revision)

		assert.Contains(t, report.Summary, "sheep")
		assert.NotContains(t, strings.Join(report.Questions[:], " "), "hard for Mila to tell")
	}
}
