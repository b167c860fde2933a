package templatewriter_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

func findPlot(t *testing.T, id string) library.Plot {
	content := getContent(t)
	plots := slices.Concat(content.Plots, content.GroupPlots)
	index := slices.IndexFunc(plots, func(plot library.Plot) bool { return plot.ID == id })
	require.GreaterOrEqual(t, index, 0, id)
	return plots[index]
}

func TestSadSituationGetsGentlePlotsFirst(t *testing.T) {
	request := newRequest()
	request.Setting, request.Tone = "Missing a pet", writing.Funny
	for _, request.Age = range []int{3, 6, 10, 13} {
		for _, draft := range writeSeries(t, request, 4) {
			assert.True(t, findPlot(t, draft.PlotID).IsGentle, "%s, age %d", draft.PlotID, request.Age)
		}
	}
}

func TestTwoYearOldGetsPlotsForThatAgeFirst(t *testing.T) {
	request := newRequest()
	request.Age, request.Setting = 2, "Tidy up"
	for _, draft := range writeSeries(t, request, 7) {
		assert.Equal(t, 2, findPlot(t, draft.PlotID).BestAges.Min, draft.PlotID)
	}
}

func TestTeenageGroupGetsTheYoungestPlotsLast(t *testing.T) {
	request := newRequest()
	request.IsGroup, request.Age, request.Setting = true, 14, "Birthday"

	drafts := writeSeries(t, request, 10)

	assert.ElementsMatch(t, []string{"first-rain", "stuck-sun"}, []string{drafts[8].PlotID, drafts[9].PlotID})
}
