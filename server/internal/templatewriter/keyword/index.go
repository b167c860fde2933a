package keyword

import (
	"cmp"
	"slices"
	"strings"
)

// maxGapWordCount lets "share toys" match "share any toys".
const maxGapWordCount = 2

// The weight of a matched word.
const (
	exactWeight = 10
	// inexactWeight applies to a typo and to another word of the same stem: "presentation" for "presents".
	inexactWeight = 8
	genericWeight = 3
)

// genericStems say little about the subject: "nervous about the dentist" is about the dentist.
var genericStems = SplitStems(`
	about afraid at be can't day doesn't feeling first for fun get go has i in is me nervous new no not of on out
	scared time to today tonight up want we when with won't`)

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
	tokens  []token
}

type token struct {
	word, stem string
}

// hit is an occurrence of a phrase. positions holds the index in the text of each of its tokens.
type hit struct {
	phrase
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
			if tokens := index.tokenize(keyword); len(tokens) > 0 {
				firstStem := tokens[0].stem
				index.phrasesByFirstStem[firstStem] = append(index.phrasesByFirstStem[firstStem], phrase{entry.ID, tokens})
			}
		}
	}
	return index
}

// Search returns the ids of the entries that text mentions: first the one whose keywords cover the most weight,
// and among equals the one mentioned first. An entry must match minWordCount different words.
func (index *Index) Search(text string, minWordCount int) []string {
	tokens := index.tokenize(text)
	var entryIDs []string
	weightsByEntry := map[string]map[string]int{}
	for _, hit := range removeNestedHits(index.findHits(tokens)) {
		if weightsByEntry[hit.entryID] == nil {
			weightsByEntry[hit.entryID] = map[string]int{}
			entryIDs = append(entryIDs, hit.entryID)
		}
		weights := weightsByEntry[hit.entryID]
		for offset, expected := range hit.tokens {
			weights[expected.stem] = max(weights[expected.stem], getWeight(tokens[hit.positions[offset]], expected))
		}
	}
	scores := map[string]int{}
	for entryID, weights := range weightsByEntry {
		for _, weight := range weights {
			scores[entryID] += weight
		}
	}
	entryIDs = slices.DeleteFunc(entryIDs, func(entryID string) bool { return len(weightsByEntry[entryID]) < minWordCount })
	slices.SortStableFunc(entryIDs, func(a, b string) int { return cmp.Compare(scores[b], scores[a]) })
	return entryIDs
}

func getWeight(actual, expected token) int {
	switch {
	case slices.Contains(genericStems, expected.stem):
		return genericWeight
	case actual.word == expected.word:
		return exactWeight
	default:
		return inexactWeight
	}
}

func (index *Index) tokenize(text string) []token {
	words := SplitWords(text)
	var tokens []token
	for position := 0; position < len(words); position++ {
		word := words[position]
		// "bed time" is "bedtime".
		if position+1 < len(words) && index.speller.isKeywordWord(word+words[position+1]) {
			position++
			word += words[position]
		}
		word = cmp.Or(baseForms[word], word)
		tokens = append(tokens, token{word: word, stem: Stem(index.speller.correct(word))})
	}
	return tokens
}

func (index *Index) findHits(tokens []token) []hit {
	var hits []hit
	for start, token := range tokens {
		for _, phrase := range index.phrasesByFirstStem[token.stem] {
			if positions := matchPhrase(tokens, start, phrase.tokens); positions != nil {
				hits = append(hits, hit{phrase, positions})
			}
		}
	}
	return hits
}

// matchPhrase returns the position of each expected token, the first being at start, or nil.
func matchPhrase(tokens []token, start int, expected []token) []int {
	positions := []int{start}
	for position := start + 1; position < min(len(tokens), start+len(expected)+maxGapWordCount); position++ {
		if len(positions) < len(expected) && tokens[position].stem == expected[len(positions)].stem {
			positions = append(positions, position)
		}
	}
	if len(positions) < len(expected) {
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
