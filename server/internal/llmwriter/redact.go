package llmwriter

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

const (
	// maxTermWordCount bounds the search for a private term of several words, such as "Room 4 B".
	maxTermWordCount = 10
	capitalizedWord  = `\p{Lu}[\p{L}\p{M}]*(?:['’]\p{Lu}[\p{L}\p{M}]*|-[\p{L}\p{M}]+)*`
	surnameParticles = `(?:(?:al|bin|da|de|del|den|der|di|el|la|le|van|von)[ -])*`
)

var (
	emailPattern = regexp.MustCompile(`[^\s@]+@[^\s@]+\.\p{L}+`)
	phonePattern = regexp.MustCompile(`\+?\(?\d(?:[\s().-]{0,2}\d){6,}`)
	// titledNamePattern matches a title, which it captures, and the surname after it.
	titledNamePattern = regexp.MustCompile(`\b((?i:mrs?|ms|mx|dr|miss|coach|principal|officer|nurse)\b\.? +)\p{Lu}[\p{L}\p{M}-]*(?:['’]\p{Lu}\p{L}*)?`)
	namePartPattern   = regexp.MustCompile(` *(?:\p{Lu}\. +)?` + surnameParticles + capitalizedWord)
	fullNamePattern   = regexp.MustCompile(capitalizedWord + `(?: +(?:\p{Lu}\. +)?` + surnameParticles + capitalizedWord + `)+`)
)

// redactor removes what identifies a child beyond a first name. It prefers to remove too much.
type redactor struct {
	heroNameKeys map[string]bool
	privateKeys  map[string]bool
}

func newRedactor(heroNames, privateTerms []string) redactor {
	joinedNames := strings.Join(heroNames, " ")
	heroNameKeys := collectKeys(append(strings.Fields(joinedNames), listFoldedWords(joinedNames)...))
	privateKeys := collectKeys(privateTerms)
	for _, term := range privateTerms {
		// Half of a double surname identifies a family too.
		if !strings.ContainsAny(term, "0123456789") {
			for key := range collectKeys(strings.Split(term, "-")) {
				privateKeys[key] = true
			}
		}
	}
	for key := range privateKeys {
		// One child's surname can be another's first name, and a lone initial would remove every "a".
		if heroNameKeys[key] || len(key) == 1 {
			delete(privateKeys, key)
		}
	}
	for key := range collectKeys(heroNames) {
		delete(privateKeys, key)
	}
	return redactor{heroNameKeys, privateKeys}
}

// redactFields redacts every value, and omits the values and fields that end up empty.
func (redactor redactor) redactFields(fields map[string][]string) map[string][]string {
	redacted := map[string][]string{}
	for name, values := range fields {
		for _, value := range values {
			if text := redactor.redactText(value); text != "" {
				redacted[name] = append(redacted[name], text)
			}
		}
	}
	return redacted
}

func (redactor redactor) redactText(text string) string {
	text = emailPattern.ReplaceAllString(cleanText(text), "")
	text = phonePattern.ReplaceAllString(text, "")
	text = redactor.removePrivateTerms(text)
	text = fullNamePattern.ReplaceAllStringFunc(text, redactor.removeSurnames)
	text = titledNamePattern.ReplaceAllStringFunc(text, redactor.abbreviateSurname)
	return cleanText(text)
}

// removePrivateTerms ignores case, accents and separators, so "S-1042" also matches "s 1042".
func (redactor redactor) removePrivateTerms(text string) string {
	spans, words := wordPattern.FindAllStringIndex(text, -1), listFoldedWords(text)
	var kept strings.Builder
	keptUntil := 0
	for start := 0; start < len(words); start++ {
		if wordCount := redactor.measurePrivateTerm(words[start:]); wordCount > 0 {
			kept.WriteString(strings.TrimRight(text[keptUntil:spans[start][0]], " "))
			start += wordCount - 1
			keptUntil = spans[start][1]
		}
	}
	return kept.String() + text[keptUntil:]
}

// measurePrivateTerm returns the word count of the longest private term that words starts with, or 0.
func (redactor redactor) measurePrivateTerm(words []string) int {
	for wordCount := min(len(words), maxTermWordCount); wordCount > 0; wordCount-- {
		if redactor.privateKeys[strings.Join(words[:wordCount], "")] {
			return wordCount
		}
	}
	return 0
}

// removeSurnames keeps the first name in a run of capitalized words.
func (redactor redactor) removeSurnames(run string) string {
	parts := namePartPattern.FindAllString(run, -1)
	var kept strings.Builder
	hasFirstName := false
	for index := 0; index < len(parts); index++ {
		part, key := parts[index], foldWord(parts[index])
		switch {
		case index+1 < len(parts) && publicNames[key+foldWord(parts[index+1])]:
			index++
			kept.WriteString(part + parts[index])
		case commonWords[key]:
			hasFirstName = false
			kept.WriteString(part)
		case !hasFirstName || redactor.heroNameKeys[key]:
			hasFirstName = true
			kept.WriteString(part)
		}
	}
	return kept.String()
}

func (redactor redactor) abbreviateSurname(titledName string) string {
	title := titledNamePattern.FindStringSubmatch(titledName)[1]
	name := titledName[len(title):]
	if key := foldWord(name); redactor.heroNameKeys[key] || commonWords[key] {
		return titledName
	}
	initial, _ := utf8.DecodeRuneInString(name)
	return title + string(initial)
}
