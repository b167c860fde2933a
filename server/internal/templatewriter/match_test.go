package templatewriter_test

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/templatewriter/library"
)

// noID in a table of settings means that nothing of that kind is expected.
const noID = "-"

// measureMatchRate returns the share of the model-labelled settings in a table that get an expected match.
// A setting fails on a missing or wrong situation or location, and on an unexpected situation.
func measureMatchRate(t *testing.T, path string) float64 {
	table, err := os.ReadFile(path)
	require.NoError(t, err)
	rows := strings.Split(strings.TrimSpace(string(table)), "\n")[1:]
	matchCount := 0
	for _, row := range rows {
		columns := strings.Split(row, "\t")
		text, situationIDs, locationIDs := columns[0], strings.Split(columns[1], "|"), strings.Split(columns[2], "|")
		match := getWriter(t).MatchSetting(text)
		hasNoSituation := match.SituationID == "" || match.SituationID == library.DefaultSituationID
		isSituationExpected := slices.Contains(situationIDs, match.SituationID) || hasNoSituation && slices.Contains(situationIDs, noID)
		if isSituationExpected && (slices.Contains(locationIDs, match.LocationID) || slices.Contains(locationIDs, noID)) {
			matchCount++
		} else {
			t.Logf("%q: got %q and %q, expected %v and %v", text, match.SituationID, match.LocationID, situationIDs, locationIDs)
		}
	}
	t.Logf("%d of %d matched", matchCount, len(rows))
	return float64(matchCount) / float64(len(rows))
}

func TestMatchSettingRecognizesNineInTenTuningSettings(t *testing.T) {
	assert.GreaterOrEqual(t, measureMatchRate(t, "testdata/settings_tuning.tsv"), 0.9)
}

// The held-out table estimates the rate on new text. Move a row to the tuning table before adding a keyword for it.
func TestMatchSettingDoesNotRegressOnHeldOutSettings(t *testing.T) {
	assert.GreaterOrEqual(t, measureMatchRate(t, "testdata/settings_held_out.tsv"), 0.8)
}

// The independent table was written without knowledge of the keywords.
func TestMatchSettingRecognizesNineInTenIndependentSettings(t *testing.T) {
	assert.GreaterOrEqual(t, measureMatchRate(t, "testdata/settings_independent.tsv"), 0.9)
}

func TestSituationLabelMatchesItself(t *testing.T) {
	writer := getWriter(t)
	require.NotEmpty(t, writer.Situations())
	for _, situation := range writer.Situations() {
		expected := templatewriter.Match{SituationID: situation.ID, SituationLabel: situation.Label}
		assert.Equal(t, expected, writer.MatchSetting(situation.Label))
	}
}

func TestMatchSettingFindsTwoIdeasAtOnce(t *testing.T) {
	match := getWriter(t).MatchSetting("bedtime with dinosaurs")

	assert.Equal(t, templatewriter.Match{
		SituationID: "bedtime", SituationLabel: "Bedtime", LocationID: "dinosaurs", LocationLabel: "Dinosaurs",
	}, match)
}

func TestSpecificSituationOutranksTheDefault(t *testing.T) {
	assert.Equal(t, "nap", getWriter(t).MatchSetting("a funny story adventure before nap").SituationID)
}

func TestHintDecidesWhenNoKeywordMatches(t *testing.T) {
	assert.Equal(t, "meals", getWriter(t).MatchSetting("spinach again").SituationID)
}

func TestOneHintLeavesAStoryIdeaAlone(t *testing.T) {
	assert.Empty(t, getWriter(t).MatchSetting("a wizard's hat").SituationID)
}

func TestMatchSettingIsEmptyForUnrelatedText(t *testing.T) {
	for _, text := range []string{"", "   ", "qwerty asdf", "quarterly tax filing", "李明", "🦄"} {
		assert.Zero(t, getWriter(t).MatchSetting(text), text)
	}
}
