package writing

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"fablelamp/server/internal/english"
)

// sentenceEndPattern matches terminal punctuation, its closing marks and the whitespace after them.
var sentenceEndPattern = regexp.MustCompile(`[.!?]+["'”’)]*\s+`)

var abbreviations = []string{"Mr", "Mrs", "Ms", "Mx", "Dr", "Prof", "St", "Mt", "vs"}

// SplitSentences splits text at terminal punctuation that is followed by anything but a lower-case letter.
// verbatimTerms are names and other user text: a sentence never ends inside one,
// and may start with one in any case.
func SplitSentences(text string, verbatimTerms ...string) []string {
	var sentences []string
	start := 0
	for _, match := range sentenceEndPattern.FindAllStringIndex(text, -1) {
		punctuationIndex, nextIndex := match[0], match[1]
		if endsWithAbbreviation(text[:punctuationIndex+1]) ||
			isInsideTerm(text, nextIndex, verbatimTerms) ||
			!startsSentence(text[nextIndex:], verbatimTerms) {
			continue
		}
		sentences = append(sentences, strings.TrimSpace(text[start:nextIndex]))
		start = nextIndex
	}
	if remainder := strings.TrimSpace(text[start:]); remainder != "" {
		sentences = append(sentences, remainder)
	}
	return sentences
}

func endsWithAbbreviation(text string) bool {
	body, hasPeriod := strings.CutSuffix(text, ".")
	lastWord := body[len(strings.TrimRightFunc(body, unicode.IsLetter)):]
	return hasPeriod && slices.Contains(abbreviations, lastWord)
}

func isInsideTerm(text string, index int, terms []string) bool {
	for _, term := range terms {
		// Any occurrence within this window has bytes on both sides of index.
		start, end := max(0, index-len(term)+1), min(len(text), index+len(term)-1)
		if start < end && strings.Contains(text[start:end], term) {
			return true
		}
	}
	return false
}

func startsSentence(text string, terms []string) bool {
	if !english.StartsInLowerCase(text) {
		return true
	}
	return slices.ContainsFunc(terms, func(term string) bool {
		return strings.HasPrefix(text, term) && indexTerm(text, term) == 0
	})
}
