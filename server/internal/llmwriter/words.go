package llmwriter

import (
	_ "embed"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// wordPattern takes each Han character as a word, since that script has no spaces.
var wordPattern = regexp.MustCompile(`\p{Han}|(?:[^\P{L}\p{Han}]|[\p{M}\p{N}])+`)

//go:embed common_words.txt
var commonWordsText string

//go:embed public_names.txt
var publicNamesText string

var (
	// commonWords are often capitalized, and are neither a first name nor a surname.
	commonWords = collectKeys(strings.Fields(commonWordsText))
	// publicNames are characters, titles and places that look like a person's full name.
	publicNames = collectKeys(strings.Split(publicNamesText, "\n"))
)

// foldWord returns the letters and digits of text, in lower case and without accents.
func foldWord(text string) string {
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) && !unicode.IsDigit(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
}

func listFoldedWords(text string) []string {
	words := wordPattern.FindAllString(text, -1)
	for index, word := range words {
		words[index] = foldWord(word)
	}
	return words
}

func collectKeys(terms []string) map[string]bool {
	keys := make(map[string]bool, len(terms))
	for _, term := range terms {
		if key := foldWord(term); key != "" {
			keys[key] = true
		}
	}
	return keys
}
