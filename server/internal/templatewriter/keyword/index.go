package keyword

import (
	"cmp"
	"slices"
	"strings"
)

const (
	// maxGapWordCount lets "share toys" match "share any toys".
	maxGapWordCount     = 2
	exactWordWeight     = 10
	correctedWordWeight = 7
)

// Entry is something that text can match.
type Entry struct {
	ID       string
	Keywords []string
}

// Index finds the entries that a text mentions. It is safe for concurrent use.
type Index struct {
	phrasesByFirstStem map[string][]phrase
	speller            speller
}

type phrase struct {
	entryID string
	stems   []string
}

type token struct {
	stem   string
	weight int
}

// hit is an occurrence of a phrase, at the given token positions.
type hit struct {
	entryID   string
	positions []int
}

// NewIndex indexes entries. dictionaryWords are correctly spelled words, which are never treated as typos.
func NewIndex(entries []Entry, dictionaryWords []string) *Index {
	var keywordWords []string
	for _, entry := range entries {
		keywordWords = append(keywordWords, SplitWords(strings.Join(entry.Keywords, " "))...)
	}
	index := &Index{phrasesByFirstStem: map[string][]phrase{}, speller: newSpeller(keywordWords, dictionaryWords)}
	for _, entry := range entries {
		for _, keyword := range entry.Keywords {
			var stems []string
			for _, token := range index.tokenize(keyword) {
				stems = append(stems, token.stem)
			}
			if len(stems) > 0 {
				index.phrasesByFirstStem[stems[0]] = append(index.phrasesByFirstStem[stems[0]], phrase{entry.ID, stems})
			}
		}
	}
	return index
}

// Search returns the ids of the entries that text mentions: first the one whose keywords cover most words,
// and among equals the one mentioned first.
func (index *Index) Search(text string) []string {
	tokens := index.tokenize(text)
	var entryIDs []string
	weightsByEntry := map[string]map[string]int{}
	for _, hit := range removeNestedHits(index.findHits(tokens)) {
		if weightsByEntry[hit.entryID] == nil {
			weightsByEntry[hit.entryID] = map[string]int{}
			entryIDs = append(entryIDs, hit.entryID)
		}
		for _, position := range hit.positions {
			weightsByEntry[hit.entryID][tokens[position].stem] = tokens[position].weight
		}
	}
	scores := map[string]int{}
	for entryID, weights := range weightsByEntry {
		for _, weight := range weights {
			scores[entryID] += weight
		}
	}
	slices.SortStableFunc(entryIDs, func(a, b string) int { return cmp.Compare(scores[b], scores[a]) })
	return entryIDs
}

func (index *Index) tokenize(text string) []token {
	words := SplitWords(text)
	var tokens []token
	for position := 0; position < len(words); position++ {
		// "bed time" is "bedtime".
		if pair := words[position:min(position+2, len(words))]; len(pair) == 2 && index.speller.isKeywordWord(strings.Join(pair, "")) {
			tokens = append(tokens, token{Stem(strings.Join(pair, "")), exactWordWeight})
			position++
		} else if stem, found := index.speller.correct(words[position]); found {
			tokens = append(tokens, token{stem, correctedWordWeight})
		} else {
			tokens = append(tokens, token{Stem(words[position]), exactWordWeight})
		}
	}
	return tokens
}

func (index *Index) findHits(tokens []token) []hit {
	var hits []hit
	for start, token := range tokens {
		for _, phrase := range index.phrasesByFirstStem[token.stem] {
			if positions := matchPhrase(tokens, start, phrase.stems); positions != nil {
				hits = append(hits, hit{phrase.entryID, positions})
			}
		}
	}
	return hits
}

// matchPhrase returns the position of each of stems, the first being at start, or nil.
func matchPhrase(tokens []token, start int, stems []string) []int {
	positions := []int{start}
	for position := start + 1; position < min(len(tokens), start+len(stems)+maxGapWordCount); position++ {
		if len(positions) < len(stems) && tokens[position].stem == stems[len(positions)] {
			positions = append(positions, position)
		}
	}
	if len(positions) < len(stems) {
		return nil
	}
	return positions
}

// removeNestedHits drops each hit that is part of a longer one: "potty training" is not about trains.
func removeNestedHits(hits []hit) []hit {
	return slices.DeleteFunc(slices.Clone(hits), func(inner hit) bool {
		return slices.ContainsFunc(hits, func(outer hit) bool {
			return len(outer.positions) > len(inner.positions) &&
				!slices.ContainsFunc(inner.positions, func(position int) bool { return !slices.Contains(outer.positions, position) })
		})
	})
}
