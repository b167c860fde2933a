package llmwriter

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/kljensen/snowball/english"

	"fablelamp/server/internal/writing"
)

const (
	// quoteWordCount is the length of a run of shared words that counts as a quotation of the note.
	quoteWordCount = 5
	// minQuotedNoteWordCount exempts notes such as "worried about math", which a story repeats by chance.
	minQuotedNoteWordCount = 4
)

var (
	therapyTermPattern = regexp.MustCompile(`(?i)\b(CASEL|coping (skill|strateg)|self-(management|awareness|regulation)|social-emotional|diagnos[ei])`)
	// midSentenceNamePattern captures a capitalized word that does not start a sentence or a quotation.
	midSentenceNamePattern = regexp.MustCompile(`[\p{Ll},] (\p{Lu}\p{L}+)`)
)

// validateDraft adds the checks that only a model's draft needs. session is nil outside a counselor story.
func validateDraft(request writing.Request, session *session, draft writing.Draft) error {
	if err := writing.ValidateDraft(request, draft); err != nil {
		return err
	}
	if utf8.RuneCountInString(draft.Title) > maxTitleLength {
		return fmt.Errorf("%w: title exceeds %d characters", writing.ErrInvalidDraft, maxTitleLength)
	}
	text := draft.Title + ". " + strings.Join(draft.Pages, " ")
	if mentionsExcludedTopic(text, request) {
		return fmt.Errorf("%w: an excluded topic is mentioned", writing.ErrInvalidDraft)
	}
	if session == nil {
		return nil
	}
	switch missing := session.Skill.FindMissingKeywords(text); {
	case len(missing) > 0:
		return fmt.Errorf("%w: skill %s lacks the keywords %v", writing.ErrInvalidDraft, session.Skill.ID, missing)
	case therapyTermPattern.MatchString(text):
		return fmt.Errorf("%w: therapy vocabulary is used", writing.ErrInvalidDraft)
	case quotesNote(text, request.Session.Note):
		return fmt.Errorf("%w: the note is quoted", writing.ErrInvalidDraft)
	case namesRealPerson(draft.Pages, request):
		return fmt.Errorf("%w: a friend or a person from the note is named", writing.ErrInvalidDraft)
	}
	return nil
}

func mentionsExcludedTopic(text string, request writing.Request) bool {
	textStems, nameStems := joinStems(text), joinStems(strings.Join(request.HeroNames(), " "))
	return slices.ContainsFunc(request.ExcludedTopics, func(topic string) bool {
		topicStems := joinStems(topic)
		return writing.ContainsTerm(textStems, topicStems) && !writing.ContainsTerm(nameStems, topicStems)
	})
}

func joinStems(text string) string {
	stems := listFoldedWords(text)
	for index, word := range stems {
		stems[index] = english.Stem(word, false)
	}
	return strings.Join(stems, " ")
}

func quotesNote(text, note string) bool {
	noteWords := listFoldedWords(note)
	if len(noteWords) < minQuotedNoteWordCount {
		return false
	}
	foldedText := strings.Join(listFoldedWords(text), " ")
	windowSize := min(quoteWordCount, len(noteWords))
	for start := range len(noteWords) - windowSize + 1 {
		if writing.ContainsTerm(foldedText, strings.Join(noteWords[start:start+windowSize], " ")) {
			return true
		}
	}
	return false
}

// namesRealPerson looks for a word of both the note and the pages that either of them writes as a name.
func namesRealPerson(pages []string, request writing.Request) bool {
	text, note := strings.Join(pages, " "), request.Session.Note
	noteWords := listFoldedWords(note)
	candidates := slices.Clone(request.Friends)
	for _, match := range midSentenceNamePattern.FindAllStringSubmatch(note+". "+text, -1) {
		if word := foldWord(match[1]); slices.Contains(noteWords, word) && !commonWords[word] {
			candidates = append(candidates, match[1])
		}
	}
	ownWords := listFoldedWords(strings.Join(slices.Concat(request.HeroNames(), request.Interests, request.Favorites), " "))
	return slices.ContainsFunc(candidates, func(name string) bool {
		return !slices.Contains(ownWords, foldWord(name)) && writing.ContainsTerm(text, name)
	})
}
