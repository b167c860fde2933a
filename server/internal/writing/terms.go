package writing

import (
	"cmp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// HeroNames returns the first names of the heroes, lead first.
func (request Request) HeroNames() []string {
	names := make([]string, len(request.Heroes))
	for index, hero := range request.Heroes {
		names[index] = hero.FirstName
	}
	return names
}

// VerbatimTerms returns the user text that a story may contain as typed.
func (request Request) VerbatimTerms() []string {
	return slices.Concat(request.HeroNames(), request.Friends, request.Interests, request.Favorites)
}

// ContainsTerm reports whether text contains term as whole words, in the same case.
func ContainsTerm(text, term string) bool { return indexTerm(text, term) >= 0 }

// indexTerm returns the byte index of the first whole-word occurrence of term, or -1.
func indexTerm(text, term string) int {
	if term == "" {
		return -1
	}
	for offset := 0; ; offset++ {
		index := strings.Index(text[offset:], term)
		if index < 0 {
			return -1
		}
		offset += index
		before, _ := utf8.DecodeLastRuneInString(text[:offset])
		after, _ := utf8.DecodeRuneInString(text[offset+len(term):])
		if !unicode.IsLetter(before) && !unicode.IsLetter(after) {
			return offset
		}
	}
}

// maskTerms replaces each whole-word occurrence of a term with mask, longest term first.
func maskTerms(text string, terms []string, mask string) string {
	longestFirst := slices.SortedFunc(slices.Values(terms), func(a, b string) int { return cmp.Compare(len(b), len(a)) })
	for _, term := range longestFirst {
		var masked strings.Builder
		for index := indexTerm(text, term); index >= 0; index = indexTerm(text, term) {
			masked.WriteString(text[:index] + mask)
			text = text[index+len(term):]
		}
		text = masked.String() + text
	}
	return text
}
