// Package english holds the grammar rules that generated text needs.
package english

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	vowelSoundPattern     = regexp.MustCompile(`(?i)^([aeiou]|hour|honest|honor|heir|x-)`)
	consonantSoundPattern = regexp.MustCompile(`(?i)^(uni[cfoqtv]|u[bfkrst][aeiou]|eu|ewe|onc?e\b)`)
)

// AddIndefiniteArticle puts "a" or "an" before phrase, by its first sound.
func AddIndefiniteArticle(phrase string) string {
	if vowelSoundPattern.MatchString(phrase) && !consonantSoundPattern.MatchString(phrase) {
		return "an " + phrase
	}
	return "a " + phrase
}

// Capitalize converts the first character of text to upper case.
func Capitalize(text string) string {
	firstRune, size := utf8.DecodeRuneInString(text)
	if !unicode.IsLower(firstRune) {
		return text
	}
	return string(unicode.ToTitle(firstRune)) + text[size:]
}

// StartsInLowerCase reports whether the first character of text is a lower-case letter.
func StartsInLowerCase(text string) bool {
	firstRune, _ := utf8.DecodeRuneInString(text)
	return unicode.IsLower(firstRune)
}

// JoinList returns "A", "A and B" or "A, B, and C".
func JoinList(items []string) string {
	if len(items) <= 2 {
		return strings.Join(items, " and ")
	}
	lastIndex := len(items) - 1
	return strings.Join(items[:lastIndex], ", ") + ", and " + items[lastIndex]
}

var minorWords = []string{"a", "an", "and", "at", "for", "in", "of", "on", "the", "to"}

// ToTitleCase capitalizes each word of phrase except articles and short prepositions.
func ToTitleCase(phrase string) string {
	words := strings.Split(phrase, " ")
	for index, word := range words {
		if !slices.Contains(minorWords, word) {
			words[index] = Capitalize(word)
		}
	}
	return strings.Join(words, " ")
}
