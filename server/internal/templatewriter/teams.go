package templatewriter

import (
	"math/rand/v2"
	"slices"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

const maxTeamSize = 5

// unnamedTeams stand for the children of a room without names.
var unnamedTeams = []string{
	"everyone in blue", "everyone in red", "everyone in green", "everyone in stripes", "everyone in socks",
	"the front row", "the back row", "the middle row", "everyone in yellow", "everyone in white", "everyone in sneakers",
}

// ListTeamPhrases returns each phrase that stands for a list of names, with and without a capital letter.
// Readability counts one as a single word, like the list that it replaces.
func ListTeamPhrases() []string {
	phrases := slices.Clone(unnamedTeams)
	for _, phrase := range unnamedTeams {
		phrases = append(phrases, english.Capitalize(phrase))
	}
	return phrases
}

func countTeamSlots(lines []textblock.Line) int {
	count := 0
	for _, line := range lines {
		count += len(filter(line.SlotNames(), func(slotName string) bool { return slotName == library.TeamSlot }))
	}
	return count
}

// formTeams returns a value for each of slotCount {team} slots. Every hero is in at least one, the lead in the first.
func formTeams(request writing.Request, slotCount int) []textblock.Value {
	random := rand.New(rand.NewPCG(request.Seed, uint64(request.History.StoryCount)))
	names := request.HeroNames()
	teams := make([]textblock.Value, slotCount)
	if len(names) == 0 {
		order := random.Perm(len(unnamedTeams))
		for index := range teams {
			teams[index].Text = unnamedTeams[pick(order, index)]
		}
		return teams
	}

	others := names[1:]
	random.Shuffle(len(others), func(i, j int) { others[i], others[j] = others[j], others[i] })
	if len(names) <= slotCount {
		for index := range teams {
			teams[index] = joinNames(pick(names, index))
		}
		return teams
	}
	for index := range teams {
		remainingSlotCount := slotCount - index
		size := len(names) / remainingSlotCount
		if leadCanActAlone := len(others) <= (slotCount-1)*maxTeamSize; index == 0 && leadCanActAlone {
			size = 1
		}
		teams[index], names = joinNames(names[:size]...), names[size:]
	}
	return teams
}
