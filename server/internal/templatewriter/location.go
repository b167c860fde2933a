package templatewriter

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/templatewriter/keyword"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
)

// chooseLocation takes the location from the setting, else from the interest whose turn it is, else from rotation.
// It also returns the interest to mention, which is empty if there is none.
func (writer *Writer) chooseLocation(story *story, settingLocationID string) (location library.Location, interest string, err error) {
	locations := filter(writer.content.Locations, story.allowsLocation)
	if len(locations) == 0 {
		return location, "", fmt.Errorf("%w: no location", ErrNoContent)
	}
	allowed := library.Library{Locations: locations}
	interests := writer.listAllowed(story, story.request.Interests)

	if location, found := allowed.FindLocation(settingLocationID); found {
		fitting := filter(interests, func(interest string) bool { return writer.matchLocationID(interest) == location.ID })
		return location, slices.Concat(fitting, interests, []string{location.Interest})[0], nil
	}
	if len(interests) > 0 {
		interest = interests[0]
	}
	if location, found := allowed.FindLocation(writer.matchLocationID(interest)); found {
		return location, interest, nil
	}
	return pick(locations, hashCast(story.request, "location")+story.request.History.StoryCount), interest, nil
}

func (story *story) allowsLocation(location library.Location) bool {
	art, _ := scene.FindLocation(location.ID)
	return !slices.Contains(story.excluded.locationIDs, location.ID) &&
		story.excluded.allows(append(slices.Collect(maps.Values(location.Slots)), art.CompanionID, location.Interest)...)
}

func (story *story) setLocation(location library.Location, interest string) {
	story.conditions = append(story.conditions, location.ID)
	for slotName, text := range location.Slots {
		story.slots[slotName] = textblock.Value{Text: text}
	}
	companionNames := slices.Concat([]string{location.Slots[library.CompanionSlot]}, location.AlternateNames, spareNames)
	story.slots[library.CompanionSlot] = joinNames(findUnusedName(companionNames, story.listRealNames()))

	// "Dinosaur" reads better as the location's own "dinosaurs".
	if slices.Equal(keyword.SplitStems(interest), keyword.SplitStems(location.Interest)) {
		interest = location.Interest
	}
	if interest != "" {
		story.setPhrase(library.InterestSlot, parseInterest(interest))
	}
}

// findUnusedName returns the first of candidates that is not among takenNames, or the first if all are.
func findUnusedName(candidates, takenNames []string) string {
	index := slices.IndexFunc(candidates, func(candidate string) bool { return !containsName(takenNames, candidate) })
	return candidates[max(index, 0)]
}

func containsName(names []string, name string) bool {
	return slices.ContainsFunc(names, func(other string) bool { return strings.EqualFold(other, name) })
}
