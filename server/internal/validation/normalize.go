package validation

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// zeroWidthRunes come along when text is pasted from messages and spreadsheets.
const zeroWidthRunes = "\u200b\u200e\u200f\u202a\u202c\u2060\ufeff"

// NormalizeText trims text and converts it to NFC.
func NormalizeText(text string) string {
	return norm.NFC.String(strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(zeroWidthRunes, character)
	}))
}

// NormalizeLine is NormalizeText with each run of whitespace replaced by one space.
func NormalizeLine(text string) string {
	return strings.Join(strings.Fields(NormalizeText(text)), " ")
}

// NormalizeLines applies NormalizeLine to each item. The result is never nil.
func NormalizeLines(items []string) []string {
	lines := make([]string, len(items))
	for index, item := range items {
		lines[index] = NormalizeLine(item)
	}
	return lines
}

// RemoveDuplicates keeps the first of the items that differ only in case. The result is never nil.
func RemoveDuplicates(items []string) []string {
	uniqueItems := make([]string, 0, len(items))
	for _, item := range items {
		if !ContainsFold(uniqueItems, item) {
			uniqueItems = append(uniqueItems, item)
		}
	}
	return uniqueItems
}

// ContainsFold reports whether items contains target, ignoring case.
func ContainsFold(items []string, target string) bool {
	return slices.ContainsFunc(items, func(item string) bool { return strings.EqualFold(item, target) })
}
