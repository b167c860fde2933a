package keyword

import (
	"cmp"
	"slices"
	"strings"
)

// maxGapWordCount lets "share toys" match "share any toys".
const maxGapWordCount = 2

// minHintCount is the number of hint words that an entry needs when the text has a keyword of another entry.
// One is not enough: "a wizard's hat" is about a wizard, not about dressing to go outside.
const minHintCount = 2

// Entry is something that text can match.
type Entry struct {
	ID       string
	Keywords []string
	// Hints are ambiguous words, which count for less than keywords.
	Hints []string
}

// Index finds the entries that a text mentions. It is safe for concurrent use.
type Index struct {
	phrasesByFirstStem map[string][]phrase
	speller            speller
}

type phrase struct {
	entryID string
	tokens  []token
	isHint  bool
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
		keywordWords = append(keywordWords, SplitWords(strings.Join(slices.Concat(entry.Keywords, entry.Hints), " "))...)
	}
	index := &Index{phrasesByFirstStem: map[string][]phrase{}, speller: newSpeller(keywordWords, dictionaryWords)}
	for _, entry := range entries {
		for _, text := range entry.Keywords {
			index.addPhrase(phrase{entryID: entry.ID, tokens: index.tokenize(text)})
		}
		for _, text := range entry.Hints {
			index.addPhrase(phrase{entryID: entry.ID, tokens: index.tokenize(text), isHint: true})
		}
	}
	return index
}

func (index *Index) addPhrase(phrase phrase) {
	if len(phrase.tokens) > 0 {
		firstStem := phrase.tokens[0].stem
		index.phrasesByFirstStem[firstStem] = append(index.phrasesByFirstStem[firstStem], phrase)
	}
}

// Search returns the ids of the entries that text mentions, by descending score and then by position.
func (index *Index) Search(text string) []string {
	tokens := index.tokenize(text)
	hits := removeNestedHits(index.findHits(tokens))
	var entryIDs []string
	hitsByEntry := map[string][]hit{}
	for _, hit := range hits {
		if hitsByEntry[hit.entryID] == nil {
			entryIDs = append(entryIDs, hit.entryID)
		}
		hitsByEntry[hit.entryID] = append(hitsByEntry[hit.entryID], hit)
	}
	entryIDs = slices.DeleteFunc(entryIDs, func(entryID string) bool {
		entryHits := hitsByEntry[entryID]
		return hasKeywordHit(hits) && !hasKeywordHit(entryHits) && len(entryHits) < minHintCount
	})
	scores := map[string]float64{}
	for _, entryID := range entryIDs {
		scores[entryID] = scoreHits(hitsByEntry[entryID], tokens)
	}
	slices.SortStableFunc(entryIDs, func(a, b string) int { return cmp.Compare(scores[b], scores[a]) })
	return entryIDs
}

func hasKeywordHit(hits []hit) bool {
	return slices.ContainsFunc(hits, func(hit hit) bool { return !hit.isHint })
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
		tokens = append(tokens, token{word: word, stem: stemKeyword(index.speller.correct(word))})
	}
	return tokens
}

// stemKeyword keeps the suffix "-ation", which changes the subject: "visitation" is not a visit.
func stemKeyword(word string) string {
	if singular := strings.TrimSuffix(word, "s"); strings.HasSuffix(singular, "ation") {
		return singular
	}
	return Stem(word)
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

// removeNestedHits drops each hit that is part of a longer keyword: "potty training" is not about trains.
func removeNestedHits(hits []hit) []hit {
	return slices.DeleteFunc(slices.Clone(hits), func(inner hit) bool {
		return slices.ContainsFunc(hits, func(outer hit) bool {
			return !outer.isHint && len(outer.positions) > len(inner.positions) &&
				!slices.ContainsFunc(inner.positions, func(position int) bool { return !slices.Contains(outer.positions, position) })
		})
	})
}
