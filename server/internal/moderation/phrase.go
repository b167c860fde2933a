package moderation

import (
	"fmt"
	"strings"
)

// maxGapWordCount is the number of words that "..." may skip.
const maxGapWordCount = 4

// element is one position of a phrase. A nil words map accepts any word of the same sentence.
type element struct {
	words      map[string]bool
	isOptional bool
}

type phrase []element

// phraseIndex holds phrases by each word that can start them.
type phraseIndex map[string][]phrase

func (index phraseIndex) matches(words []string) bool {
	for start := range words {
		if index.measureMatch(words[start:]) > 0 {
			return true
		}
	}
	return false
}

// measureMatch returns the word count of the longest phrase that words starts with, or 0.
func (index phraseIndex) measureMatch(words []string) int {
	longestCount := 0
	for _, candidate := range index[words[0]] {
		if remainder, isMatch := candidate.matchPrefix(words); isMatch {
			longestCount = max(longestCount, len(words)-len(remainder))
		}
	}
	return longestCount
}

func (elements phrase) matchPrefix(words []string) (remainder []string, isMatch bool) {
	if len(elements) == 0 {
		return words, true
	}
	if elements[0].isOptional {
		if remainder, isMatch := elements[1:].matchPrefix(words); isMatch {
			return remainder, true
		}
	}
	if len(words) == 0 || !elements[0].accepts(words[0]) {
		return nil, false
	}
	return elements[1:].matchPrefix(words[1:])
}

func (element element) accepts(word string) bool {
	if element.words == nil {
		return word != sentenceEnd
	}
	return element.words[word]
}

// compilePhrases parses patterns in the syntax that rules.yaml describes.
func compilePhrases(patterns []string, wordSets map[string]string) (phraseIndex, error) {
	index := phraseIndex{}
	for _, pattern := range patterns {
		elements, err := compilePhrase(pattern, wordSets)
		if err != nil {
			return nil, fmt.Errorf("pattern %q: %w", pattern, err)
		}
		if len(elements) == 0 || elements[0].isOptional {
			return nil, fmt.Errorf("pattern %q: the first element must be required", pattern)
		}
		for word := range elements[0].words {
			index[word] = append(index[word], elements)
		}
	}
	return index, nil
}

func compilePhrase(pattern string, wordSets map[string]string) (phrase, error) {
	var elements phrase
	for field := range strings.FieldsSeq(pattern) {
		if field == "..." {
			for range maxGapWordCount {
				elements = append(elements, element{isOptional: true})
			}
			continue
		}
		alternatives, isOptional := strings.CutSuffix(field, "?")
		words, err := expandAlternatives(alternatives, wordSets)
		if err != nil {
			return nil, err
		}
		elements = append(elements, element{words: words, isOptional: isOptional})
	}
	return elements, nil
}

func expandAlternatives(alternatives string, wordSets map[string]string) (map[string]bool, error) {
	words := map[string]bool{}
	for alternative := range strings.SplitSeq(alternatives, "|") {
		if setName, isSet := strings.CutPrefix(alternative, "$"); isSet {
			if alternative = wordSets[setName]; alternative == "" {
				return nil, fmt.Errorf("word set %q is not defined", setName)
			}
		}
		for word := range strings.FieldsSeq(alternative) {
			for _, form := range inflect(word) {
				words[form] = true
			}
		}
	}
	return words, nil
}

// inflect returns the regular forms of a word that ends in "+", common misspellings included.
func inflect(word string) []string {
	base, isInflected := strings.CutSuffix(word, "+")
	if !isInflected {
		return []string{word}
	}
	stem, lastLetter := base[:len(base)-1], base[len(base)-1:]
	switch lastLetter {
	case "e":
		return []string{base, base + "s", base + "d", base + "ing", stem + "ing"}
	case "y":
		return []string{base, base + "s", base + "ed", base + "ing", stem + "ies", stem + "ied"}
	default:
		doubled := base + lastLetter
		return []string{base, base + "s", base + "es", base + "ed", base + "ing", doubled + "ed", doubled + "ing"}
	}
}
