package templatewriter

import (
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/keyword"
	"fablelamp/server/internal/templatewriter/library"
)

// Situations and locations share one index, so that a phrase of either kind can override a word of the other.
const (
	situationPrefix = "situation:"
	locationPrefix  = "location:"
)

// Match is what the writer recognizes in a setting. The fields of an unrecognized kind are empty.
type Match struct {
	SituationID    string
	SituationLabel string
	LocationID     string
	LocationLabel  string
}

// Situation is a real-life situation that the writer has text for.
type Situation struct {
	ID    string
	Label string
}

// Situations returns every situation, sorted by id. Each label matches its own situation.
func (writer *Writer) Situations() []Situation {
	situations := make([]Situation, len(writer.content.Situations))
	for index, situation := range writer.content.Situations {
		situations[index] = Situation{ID: situation.ID, Label: situation.Label}
	}
	return situations
}

// MatchSetting returns the best situation and the best location for free text.
func (writer *Writer) MatchSetting(text string) Match {
	for _, situation := range writer.content.Situations {
		if strings.EqualFold(situation.Label, strings.TrimSpace(text)) {
			return Match{SituationID: situation.ID, SituationLabel: situation.Label}
		}
	}
	entryIDs := writer.keywordIndex.Search(text)
	location, _ := writer.content.FindLocation(findFirstID(entryIDs, locationPrefix))
	situation, _ := writer.content.FindSituation(chooseSituationID(entryIDs))
	return Match{SituationID: situation.ID, SituationLabel: situation.Label, LocationID: location.ID, LocationLabel: location.Label}
}

// chooseSituationID ranks the default situation last, because its keywords are vague ("fun", "weekend").
func chooseSituationID(entryIDs []string) string {
	specificIDs := filter(entryIDs, func(entryID string) bool { return entryID != situationPrefix+library.DefaultSituationID })
	return findFirstID(slices.Concat(specificIDs, entryIDs), situationPrefix)
}

// matchLocationID returns the id of the location for an interest or an excluded topic, or "".
func (writer *Writer) matchLocationID(text string) string {
	return findFirstID(writer.keywordIndex.Search(text), locationPrefix)
}

func findFirstID(entryIDs []string, prefix string) string {
	for _, entryID := range entryIDs {
		if id, found := strings.CutPrefix(entryID, prefix); found {
			return id
		}
	}
	return ""
}

func listKeywordEntries(content library.Library) []keyword.Entry {
	var entries []keyword.Entry
	for _, situation := range content.Situations {
		entries = append(entries, keyword.Entry{
			ID:       situationPrefix + situation.ID,
			Keywords: slices.Concat(situation.Keywords, []string{situation.Label}),
			Hints:    situation.Hints,
		})
	}
	for _, location := range content.Locations {
		entries = append(entries, keyword.Entry{
			ID:       locationPrefix + location.ID,
			Keywords: slices.Concat(location.Keywords, []string{location.Label, location.Interest}),
		})
	}
	return entries
}
