package moderation

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"fablelamp/server/internal/english"
)

const (
	// sentenceEnd is the word that stands for terminal punctuation. A phrase spans it only by naming it.
	sentenceEnd = "."
	// nameMask replaces a name, so that it matches the rules' person words and nothing else.
	nameMask = "someone"
	// numberMask replaces a number.
	numberMask = "#"
	// minSpelledLetterCount is the shortest run of single letters that is read as one word.
	minSpelledLetterCount = 3
)

var (
	wordPattern = regexp.MustCompile(`[\p{L}\d@$]+|[.!?;]+["”)]*(?:\s|$)`)
	// quantityPattern matches a number with an optional unit, such as "5ml".
	quantityPattern  = regexp.MustCompile(`^\d+(mg|ml|tsp)?$`)
	lookalikeLetters = strings.NewReplacer("0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "7", "t", "@", "a", "$", "s")
)

// splitWords returns the lower-case words of text without accents and apostrophes, and with each name masked.
func splitWords(text string, names []string) []string {
	nameWords := collectNameWords(names)
	var words []string
	for _, word := range wordPattern.FindAllString(stripMarks(text), -1) {
		switch {
		case strings.ContainsAny(word[:1], ".!?;"):
			words = append(words, sentenceEnd)
		case nameWords[word]:
			words = append(words, nameMask)
		default:
			words = append(words, normalizeWord(word)...)
		}
	}
	return joinSpelledWords(words)
}

func collectNameWords(names []string) map[string]bool {
	nameWords := map[string]bool{}
	for _, word := range wordPattern.FindAllString(stripMarks(strings.Join(names, " ")), -1) {
		for _, form := range []string{word, english.Capitalize(word)} {
			nameWords[form] = true
			nameWords[form+"s"] = true
		}
	}
	return nameWords
}

func stripMarks(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cf) || strings.ContainsRune("'’‘ʼ`", character) {
			return -1
		}
		return character
	}, norm.NFKD.String(text))
}

func normalizeWord(word string) []string {
	word = strings.ToLower(word)
	if unicode.IsDigit(rune(word[0])) {
		if match := quantityPattern.FindStringSubmatch(word); match != nil {
			return strings.Fields(numberMask + " " + match[1])
		}
	}
	return []string{lookalikeLetters.Replace(word)}
}

// joinSpelledWords turns "k i l l" into "kill".
func joinSpelledWords(words []string) []string {
	joined := make([]string, 0, len(words))
	for start := 0; start < len(words); {
		end := start
		for end < len(words) && len(words[end]) == 1 && unicode.IsLetter(rune(words[end][0])) {
			end++
		}
		if end-start < minSpelledLetterCount {
			end = start + 1
		}
		joined = append(joined, strings.Join(words[start:end], ""))
		start = end
	}
	return joined
}
