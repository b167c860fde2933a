package templatewriter_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

func countDistinct(drafts []writing.Draft, getKey func(writing.Draft) string) int {
	keys := map[string]bool{}
	for _, draft := range drafts {
		keys[getKey(draft)] = true
	}
	return len(keys)
}

func getPlotID(draft writing.Draft) string { return draft.PlotID }

func checkTenStories(t *testing.T, check func(*rapid.T, writing.Request, []writing.Draft)) {
	rapid.Check(t, func(t *rapid.T) {
		request := drawRequest(t)
		request.Session, request.History = nil, writing.History{}
		earlierCount := rapid.IntRange(0, 8).Draw(t, "earlierCount")
		check(t, request, writeSeries(t, request, earlierCount+10)[earlierCount:])
	})
}

// requireFewSharedSentences fails if any two drafts share over a fifth of their sentences.
func requireFewSharedSentences(t require.TestingT, request writing.Request, drafts []writing.Draft) {
	var earlierStories [][]string
	for _, draft := range drafts {
		sentences := splitStory(request, draft)
		for _, earlier := range earlierStories {
			shared := slices.DeleteFunc(slices.Clone(sentences), func(sentence string) bool { return !slices.Contains(earlier, sentence) })
			require.LessOrEqual(t, 5*len(shared), min(len(sentences), len(earlier)), shared)
		}
		earlierStories = append(earlierStories, sentences)
	}
}

func TestTenEqualRequestsGiveTenPlotsAndTitles(t *testing.T) {
	checkTenStories(t, func(t *rapid.T, _ writing.Request, drafts []writing.Draft) {
		require.Equal(t, 10, countDistinct(drafts, getPlotID))
		require.Equal(t, 10, countDistinct(drafts, func(draft writing.Draft) string { return draft.Title }))
	})
}

func TestNoTwoOfTenStoriesShareOverAFifthOfTheirSentences(t *testing.T) {
	checkTenStories(t, func(t *rapid.T, request writing.Request, drafts []writing.Draft) {
		requireFewSharedSentences(t, request, drafts)
	})
}

func TestOverlappingRequestsGiveDifferentPlotsInAnyOrderOfCompletion(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		request := newRequest()
		for _, draft := range writeSeries(t, request, rapid.IntRange(0, 14).Draw(t, "earlierCount")) {
			request.History.StoryCount++
			request.History.PlotIDs = append([]string{draft.PlotID}, request.History.PlotIDs...)
		}
		var drafts, pending []writing.Draft
		for range 10 {
			if len(pending) > 0 && rapid.Bool().Draw(t, "completesOne") {
				index := rapid.IntRange(0, len(pending)-1).Draw(t, "completedIndex")
				request.History.PlotIDs = append([]string{pending[index].PlotID}, request.History.PlotIDs...)
				pending = slices.Delete(pending, index, index+1)
			}
			request.History.PendingCount = len(pending)
			draft := writeStory(t, request)
			drafts, pending = append(drafts, draft), append(pending, draft)
			request.History.StoryCount++
		}
		require.Equal(t, 10, countDistinct(drafts, getPlotID))
	})
}

func TestFirstPlotFitsTheNeedOfTheSituation(t *testing.T) {
	content := getContent(t)

	draft := writeStory(t, newRequest())

	index := slices.IndexFunc(content.Plots, func(plot library.Plot) bool { return plot.ID == draft.PlotID })
	assert.Contains(t, content.Plots[index].Needs, "settle")
}

func TestInterestsFriendsAndFavoritesTakeTurns(t *testing.T) {
	request := newRequest()
	request.Interests, request.Friends, request.Favorites = []string{"origami", "Pokémon"}, []string{"Yusuf", "Zelda"}, []string{"Bluey", "waffles"}

	drafts := writeSeries(t, request, 2)

	for index, draft := range drafts {
		for _, values := range [][]string{request.Interests, request.Friends, request.Favorites} {
			assert.Contains(t, joinText(draft), values[index])
			assert.NotContains(t, joinText(draft), values[1-index])
		}
	}
}

func TestLocationRotatesWithoutSettingOrInterest(t *testing.T) {
	drafts := writeSeries(t, newRequest(), 12)

	assert.Equal(t, 12, countDistinct(drafts, func(draft writing.Draft) string { return draft.Scenes[1].Location }))
}

func TestToneChangesTheWordingOfEveryPlot(t *testing.T) {
	content := getContent(t)
	for _, plot := range content.Plots {
		request := newPlotRequest(content, plot)
		var drafts []writing.Draft
		for _, request.Tone = range writing.Tones {
			drafts = append(drafts, writeStory(t, request))
		}
		assert.Greater(t, countDistinct(drafts, func(draft writing.Draft) string { return strings.Join(draft.Pages, "") }), 1, plot.ID)
	}
}
