package templatewriter

import (
	"cmp"
	"crypto/sha256"
	"encoding/binary"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

const (
	// In a sad situation, a gentle plot outranks any need together with the tone.
	gentleScore = 8
	// agePenalty applies per year outside a plot's best ages, so two years outrank any need together with the tone.
	agePenalty = 3
	// A plot's first need outranks any other need together with the tone.
	firstNeedScore = 4
	needScore      = 2
	toneScore      = 1
)

// choosePlot returns the best unused plot or, when all are used, the least recently used one.
// The order ignores Seed, so that a request can skip the plots that its pending predecessors will take.
func choosePlot(plots []library.Plot, need string, request writing.Request) library.Plot {
	history := request.History
	ranked := slices.SortedFunc(slices.Values(plots), func(a, b library.Plot) int {
		return cmp.Or(
			cmp.Compare(getRecency(history.PlotIDs, a.ID), getRecency(history.PlotIDs, b.ID)),
			cmp.Compare(getRecency(history.AccountPlotIDs, a.ID), getRecency(history.AccountPlotIDs, b.ID)),
			cmp.Compare(scorePlot(b, need, request), scorePlot(a, need, request)),
			cmp.Compare(hashCast(request, a.ID), hashCast(request, b.ID)),
		)
	})
	skipCount := history.PendingCount
	if len(history.PlotIDs) == 0 {
		// No earlier story has a known plot, so each may have taken one from the top.
		skipCount = history.StoryCount
	}
	return pick(ranked, skipCount)
}

// getRecency is 0 for an id that usedIDs lacks, and highest for the first of usedIDs, which is the newest.
func getRecency(usedIDs []string, id string) int {
	if index := slices.Index(usedIDs, id); index >= 0 {
		return len(usedIDs) - index
	}
	return 0
}

func scorePlot(plot library.Plot, need string, request writing.Request) int {
	score := -agePenalty * plot.BestAges.GetDistance(request.Age)
	if index := slices.Index(plot.Needs, need); index == 0 {
		score += firstNeedScore
	} else if index > 0 {
		score += needScore
	}
	if plot.IsGentle && need == library.ComfortNeed {
		score += gentleScore
	}
	if slices.Contains(plot.Tones, request.Tone) {
		score += toneScore
	}
	return score
}

// chooseVariants walks a Latin square. With four variants of each kind,
// any two of 16 consecutive stories share one part at most.
func chooseVariants(variants map[library.PartKind][]library.Part, request writing.Request) (opening, echo, ending library.Part) {
	openings, echoes, endings := variants[library.OpeningPart], variants[library.EchoPart], variants[library.EndingPart]
	order := min(len(openings), len(echoes), len(endings))
	column, row := request.History.StoryCount%order, request.History.StoryCount/order%order
	offset := hashCast(request, "variants")
	return pick(openings, offset+column), pick(echoes, offset+row), pick(endings, offset+(column+row)%order)
}

// hashCast gives different children different starting points. It ignores the order of the heroes, because the lead rotates.
func hashCast(request writing.Request, salt string) int {
	names := slices.Sorted(slices.Values(request.HeroNames()))
	checksum := sha256.Sum256([]byte(salt + strings.Join(names, ",")))
	return int(binary.BigEndian.Uint16(checksum[:]))
}

// pick returns the item at index, wrapping around. items must not be empty.
func pick[Item any](items []Item, index int) Item { return items[index%len(items)] }

// rotate returns items starting at index, wrapping around.
func rotate[Item any](items []Item, index int) []Item {
	if len(items) == 0 {
		return nil
	}
	return slices.Concat(items[index%len(items):], items[:index%len(items)])
}

func filter[Item any](items []Item, keep func(Item) bool) []Item {
	return slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return !keep(item) })
}
