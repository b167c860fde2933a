package lint

import (
	"slices"
	"strings"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// listCombinations returns each set of conditions that a request can produce, reduced to the conditions
// that parts mention. Locations multiply the count, so they are included only on request.
func listCombinations(parts []library.Part, band library.AgeBand, includeLocations bool) [][]string {
	dimensions := [][]string{
		{string(writing.Calm), string(writing.Funny), string(writing.Brave), string(writing.Curious)},
		{"", library.FriendCondition, library.TeamCondition, library.TeamCondition + " " + library.GroupCondition},
		listFavoriteOptions(),
		{"", library.InterestCondition},
		{"", library.NightCondition, library.NightCondition + " " + library.DarkCondition},
		listLengthOptions(parts),
		listAgeConditions(band),
	}
	if includeLocations {
		dimensions = append(dimensions, scene.LocationIDs)
	}
	mentioned := collectConditions(parts)
	combinations := [][]string{nil}
	for _, dimension := range dimensions {
		var extended [][]string
		for _, option := range reduceOptions(dimension, mentioned) {
			for _, combination := range combinations {
				extended = append(extended, slices.Concat(combination, strings.Fields(option)))
			}
		}
		combinations = extended
	}
	return combinations
}

func listFavoriteOptions() []string {
	options := []string{""}
	for _, kind := range library.FavoriteKinds {
		options = append(options, library.FavoriteCondition+" "+kind)
	}
	return options
}

// listLengthOptions omits the short condition when a short story lacks one of parts.
func listLengthOptions(parts []library.Part) []string {
	if len(library.FilterParts(parts, writing.Short)) < len(parts) {
		return []string{""}
	}
	return []string{"", library.ShortCondition}
}

func listAgeConditions(band library.AgeBand) []string {
	if band == library.AnyAge {
		return []string{string(library.Young), string(library.Older)}
	}
	return []string{string(band)}
}

func collectConditions(parts []library.Part) []string {
	var conditions []string
	for _, part := range parts {
		for _, line := range part.Lines() {
			conditions = append(conditions, line.Conditions...)
			if line.HasSlot(library.FavoriteSlot) {
				// Every kind needs a line, also one that no line mentions.
				conditions = append(conditions, library.FavoriteCondition)
			}
		}
	}
	return conditions
}

// reduceOptions removes unmentioned conditions from each option, and then duplicate options.
func reduceOptions(options, mentioned []string) []string {
	var reduced []string
	for _, option := range options {
		conditions := slices.DeleteFunc(strings.Fields(option), func(condition string) bool {
			return !slices.Contains(mentioned, condition)
		})
		reduced = append(reduced, strings.Join(conditions, " "))
	}
	slices.Sort(reduced)
	return slices.Compact(reduced)
}
