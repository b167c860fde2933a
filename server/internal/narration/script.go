package narration

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/writing"
)

const (
	// TitlePageIndex is the page index of the title's timing.
	TitlePageIndex = -1

	sentencePause = 250 * time.Millisecond
	pagePause     = 1200 * time.Millisecond
	// unspeakableNameText stands for a name without letters, such as an emoji, which engines skip.
	unspeakableNameText = "our hero"
	// minStudentRefLength exempts labels such as "A" or "12", which are ordinary words of a story.
	minStudentRefLength = 3
)

// Timing is the position of one sentence in the audio.
type Timing struct {
	PageIndex int `json:"pageIndex"`
	// Text is the sentence as it stands on the page.
	Text    string `json:"text"`
	StartMs int    `json:"startMs"`
	EndMs   int    `json:"endMs"`
}

// pageScript is the part of a script that is recorded as one Page. Timings runs parallel to Utterances.
type pageScript struct {
	PageIndex  int
	Utterances []Utterance
	Timings    []Timing
}

// spokenHero holds what changes the spoken text of a story.
type spokenHero struct {
	Name          string
	Pronunciation string
	StudentRef    string
}

// buildScript returns the utterances and their timings, which have no times yet. An empty title is skipped.
func buildScript(title string, pages []string, heroes []spokenHero) ([]Utterance, []Timing) {
	replacements := collectReplacements(heroes)
	names := make([]string, len(heroes))
	for index, hero := range heroes {
		names[index] = hero.Name
	}
	var script []Utterance
	var timings []Timing
	for index, text := range slices.Concat([]string{title}, pages) {
		for _, sentence := range writing.SplitSentences(text, names...) {
			if spokenText := replaceTerms(sentence, replacements); isSpeakable(spokenText) {
				script = append(script, Utterance{Text: spokenText, Pause: sentencePause})
				timings = append(timings, Timing{PageIndex: TitlePageIndex + index, Text: sentence})
			}
		}
		if len(script) > 0 {
			script[len(script)-1].Pause = pagePause
		}
	}
	return script, timings
}

// splitScriptByPage joins the title to page 0, because it is too short to play while that page is recorded.
func splitScriptByPage(script []Utterance, timings []Timing) []pageScript {
	var pages []pageScript
	for index, timing := range timings {
		pageIndex := max(timing.PageIndex, 0)
		if len(pages) == 0 || pages[len(pages)-1].PageIndex != pageIndex {
			pages = append(pages, pageScript{PageIndex: pageIndex})
		}
		page := &pages[len(pages)-1]
		page.Utterances, page.Timings = append(page.Utterances, script[index]), append(page.Timings, timing)
	}
	return pages
}

func collectReplacements(heroes []spokenHero) map[string]string {
	replacements := map[string]string{}
	for _, hero := range heroes {
		// A page holds the label only if an adult also typed it as an interest or a favorite.
		if utf8.RuneCountInString(hero.StudentRef) >= minStudentRefLength {
			replacements[hero.StudentRef] = ""
		}
	}
	for _, hero := range heroes {
		// Engines spell out a stressed syllable that is written in capitals.
		spokenName := cmp.Or(strings.ToLower(hero.Pronunciation), hero.Name)
		if !isSpeakable(spokenName) {
			spokenName = unspeakableNameText
		}
		replacements[hero.Name] = spokenName
		replacements[english.Capitalize(hero.Name)] = spokenName
	}
	delete(replacements, "")
	return replacements
}

// replaceTerms replaces whole words in one pass, so that no replacement is replaced again.
func replaceTerms(text string, replacements map[string]string) string {
	terms := slices.SortedFunc(maps.Keys(replacements), func(a, b string) int { return cmp.Compare(len(b), len(a)) })
	var replaced strings.Builder
	for offset := 0; offset < len(text); {
		termIndex := slices.IndexFunc(terms, func(term string) bool { return hasWordAt(text, offset, term) })
		if termIndex < 0 {
			replaced.WriteByte(text[offset])
			offset++
			continue
		}
		replaced.WriteString(replacements[terms[termIndex]])
		offset += len(terms[termIndex])
	}
	return replaced.String()
}

func hasWordAt(text string, offset int, word string) bool {
	remainder, hasPrefix := strings.CutPrefix(text[offset:], word)
	before, _ := utf8.DecodeLastRuneInString(text[:offset])
	after, _ := utf8.DecodeRuneInString(remainder)
	return hasPrefix && !unicode.IsLetter(before) && !unicode.IsLetter(after)
}

func isSpeakable(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return unicode.IsLetter(character) || unicode.IsDigit(character) })
}
