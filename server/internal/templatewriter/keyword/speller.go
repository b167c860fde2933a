package keyword

import "slices"

const (
	minCorrectedLength  = 4
	minTwoEditLength    = 8
	minAnyOneEditLength = 5
)

// speller corrects typos toward the words of the keywords.
type speller struct {
	keywordWords []string
	// dictionary holds the stems of correctly spelled words, which are never corrected: "staring" is not "sharing".
	dictionary map[string]bool
}

func newSpeller(keywordWords, dictionaryWords []string) speller {
	dictionary := map[string]bool{}
	for _, word := range sortUnique(slices.Concat(keywordWords, dictionaryWords)) {
		dictionary[Stem(word)] = true
	}
	return speller{keywordWords: sortUnique(keywordWords), dictionary: dictionary}
}

func sortUnique(words []string) []string { return slices.Compact(slices.Sorted(slices.Values(words))) }

func (speller speller) isKeywordWord(word string) bool {
	_, found := slices.BinarySearch(speller.keywordWords, word)
	return found
}

// correct returns the keyword word nearest to a misspelled word, and any other word unchanged.
func (speller speller) correct(word string) string {
	if len(word) < minCorrectedLength || speller.dictionary[Stem(word)] {
		return word
	}
	bestWord, bestDistance := word, getMaxEditCount(word)+1
	for _, candidate := range speller.keywordWords {
		if !isPlausibleCorrection(word, candidate) {
			continue
		}
		distance := measureEditDistance(word, candidate)
		if len(candidate) > minAnyOneEditLength {
			distance = min(distance, measureEditDistance(word, candidate+"s"))
		}
		if distance < bestDistance {
			bestWord, bestDistance = candidate, distance
		}
	}
	return bestWord
}

func getMaxEditCount(word string) int {
	if len(word) >= minTwoEditLength {
		return 2
	}
	return 1
}

// isPlausibleCorrection requires the same first letter, and lets a very short word only gain a letter:
// other edits turn too many names and rare words into keywords.
func isPlausibleCorrection(word, candidate string) bool {
	return word[0] == candidate[0] && len(candidate) >= minCorrectedLength && (len(word) >= minAnyOneEditLength || len(candidate) > len(word))
}

// measureEditDistance returns the optimal string alignment distance, in which a transposition is one edit.
func measureEditDistance(a, b string) int {
	twoRowsBack, previousRow, row := make([]int, len(b)+1), make([]int, len(b)+1), make([]int, len(b)+1)
	for j := range row {
		row[j] = j
	}
	for i := 1; i <= len(a); i++ {
		twoRowsBack, previousRow, row = previousRow, row, twoRowsBack
		row[0] = i
		for j := 1; j <= len(b); j++ {
			substitutionCost := 1
			if a[i-1] == b[j-1] {
				substitutionCost = 0
			}
			row[j] = min(previousRow[j]+1, row[j-1]+1, previousRow[j-1]+substitutionCost)
			if i > 1 && j > 1 && a[i-1] == b[j-2] && a[i-2] == b[j-1] {
				row[j] = min(row[j], twoRowsBack[j-2]+1)
			}
		}
	}
	return row[len(b)]
}
