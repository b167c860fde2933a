package sel

import (
	"slices"
	"strings"
	"unicode"

	"github.com/kljensen/snowball/english"
)

// FindMissingKeywords returns the lists of StepKeywords of which text uses no word, in any regular inflection.
func (skill Skill) FindMissingKeywords(text string) [][]string {
	stems := map[string]bool{}
	for word := range strings.FieldsFuncSeq(text, func(character rune) bool { return !unicode.IsLetter(character) }) {
		stems[english.Stem(word, true)] = true
	}
	var missing [][]string
	for _, keywords := range skill.StepKeywords {
		if !slices.ContainsFunc(keywords, func(keyword string) bool { return stems[english.Stem(keyword, true)] }) {
			missing = append(missing, keywords)
		}
	}
	return missing
}
