package scene

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
)

// The times of day and the framings.
const (
	Day   = "day"
	Night = "night"
	Wide  = "wide"
	Close = "close"
)

// BackdropCount is the number of backdrops of a location. A room has one.
const BackdropCount = 3

// Location is the art of an adventure location.
type Location struct {
	CompanionID string `json:"companion"`
	// Backdrops holds the noun phrase of each backdrop, such as "the fern meadow".
	Backdrops []string `json:"backdrops"`
}

type vocabularyFile struct {
	Locations            map[string]Location `json:"locations"`
	Rooms                map[string]string   `json:"rooms"`
	TimesOfDay           []string            `json:"timesOfDay"`
	Framings             []string            `json:"framings"`
	Poses                []string            `json:"poses"`
	Moods                []string            `json:"moods"`
	CompanionExpressions []string            `json:"companionExpressions"`
	Props                []string            `json:"props"`
}

//go:embed vocabulary.json
var vocabularyJSON []byte

var vocabulary = mustParseVocabulary()

// The ids that the app has art for. Callers must not modify the slices.
var (
	LocationIDs          = slices.Sorted(maps.Keys(vocabulary.Locations))
	RoomIDs              = slices.Sorted(maps.Keys(vocabulary.Rooms))
	TimesOfDay           = vocabulary.TimesOfDay
	Framings             = vocabulary.Framings
	Poses                = vocabulary.Poses
	Moods                = vocabulary.Moods
	CompanionExpressions = vocabulary.CompanionExpressions
	Props                = vocabulary.Props
)

// FindLocation returns the location with the given id. A room id is not a location id.
func FindLocation(id string) (Location, bool) {
	location, found := vocabulary.Locations[id]
	return location, found
}

func mustParseVocabulary() vocabularyFile {
	var file vocabularyFile
	if err := json.Unmarshal(vocabularyJSON, &file); err != nil {
		panic(fmt.Errorf("parse vocabulary.json: %w", err))
	}
	return file
}
