package keyword

import "slices"

// The factors on the weight of a matched word, which is 1 for an exact keyword.
const (
	// inexactFactor applies to a typo and to another form of the word.
	inexactFactor = 0.9
	gapFactor     = 0.75
	hintFactor    = 0.5
	genericFactor = 0.3
)

// genericStems say little about the subject: "nervous about the dentist" is about the dentist.
var genericStems = SplitStems(`
	about afraid after all and at be before can't crying day doesn't down feeling first for from fun get go has he i in is
	it me nervous new no not of off on out sad scared she time to today tonight up upset want was we when with won't`)

// scoreHits sums the best weight of each distinct word that hits cover.
func scoreHits(hits []hit, tokens []token) float64 {
	var stems []string
	weights := map[string]float64{}
	for _, hit := range hits {
		for offset, expected := range hit.tokens {
			if weights[expected.stem] == 0 {
				stems = append(stems, expected.stem)
			}
			weights[expected.stem] = max(weights[expected.stem], getWeight(hit, tokens[hit.positions[offset]], expected))
		}
	}
	// Summing in a fixed order keeps the rounding, and so each tie, repeatable.
	score := 0.0
	for _, stem := range stems {
		score += weights[stem]
	}
	return score
}

func getWeight(hit hit, actual, expected token) float64 {
	weight := 1.0
	if actual.word != expected.word {
		weight *= inexactFactor
	}
	if span := hit.positions[len(hit.positions)-1] - hit.positions[0] + 1; span > len(hit.positions) {
		weight *= gapFactor
	}
	if hit.isHint {
		weight *= hintFactor
	}
	if slices.Contains(genericStems, expected.stem) {
		weight *= genericFactor
	}
	return weight
}
