package templatewriter

import (
	"strings"
	"unicode"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/templatewriter/keyword"
	"fablelamp/server/internal/templatewriter/library"
)

// lexicon holds the words of the library's prose. Stemming them for each request would take longer than the story.
type lexicon struct {
	stemsByWord map[string]string
	// stemsByLine is keyed by the source of a line, and omits its slots.
	stemsByLine map[string][]string
	// lowerCaseWords holds the words that occur without a capital letter, and so are not only names.
	lowerCaseWords map[string]bool
}

func buildLexicon(content library.Library) *lexicon {
	lexicon := &lexicon{stemsByWord: map[string]string{}, stemsByLine: map[string][]string{}, lowerCaseWords: map[string]bool{}}
	for _, line := range listAllLines(content.Parts()) {
		lexicon.stemsByLine[line.Source] = lexicon.addText(line.LiteralText())
	}
	for _, location := range content.Locations {
		for _, text := range location.Slots {
			lexicon.addText(text)
		}
	}
	return lexicon
}

// addText records the words of text and returns their stems.
func (lexicon *lexicon) addText(text string) []string {
	for word := range strings.FieldsFuncSeq(text, func(character rune) bool { return !unicode.IsLetter(character) }) {
		if english.StartsInLowerCase(word) {
			lexicon.lowerCaseWords[word] = true
		}
	}
	var stems []string
	for _, word := range keyword.SplitWords(text) {
		lexicon.stemsByWord[word] = lexicon.getStem(word)
		stems = append(stems, lexicon.stemsByWord[word])
	}
	return stems
}

func (lexicon *lexicon) getStem(word string) string {
	if stem, found := lexicon.stemsByWord[word]; found {
		return stem
	}
	return keyword.Stem(word)
}
