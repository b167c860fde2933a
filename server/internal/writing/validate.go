package writing

import (
	"fmt"
	"regexp"
	"strings"
)

// placeholderPattern matches template syntax and the bracketed blanks that language models leave.
var placeholderPattern = regexp.MustCompile(`[{}]|\[[^\]]*\]|</?[a-z][^>]*>|%[sdv]\b|@echo`)

// ValidateDraft checks the title, the page count, the sentence band of each page, that every hero is named
// and that no placeholder is left. Its error wraps ErrInvalidDraft and contains no story text.
func ValidateDraft(request Request, draft Draft) error {
	terms := request.VerbatimTerms()
	if strings.TrimSpace(draft.Title) == "" || hasPlaceholder(draft.Title, terms) {
		return fmt.Errorf("%w: title is empty or contains a placeholder", ErrInvalidDraft)
	}
	if expectedCount := request.Length.PageCount(); len(draft.Pages) != expectedCount {
		return fmt.Errorf("%w: page count is %d, expected %d", ErrInvalidDraft, len(draft.Pages), expectedCount)
	}
	band := request.ReadingLevel.Band()
	for index, page := range draft.Pages {
		if count := len(SplitSentences(page, terms...)); count < band.MinSentenceCount || count > band.MaxSentenceCount {
			return fmt.Errorf("%w: page %d has %d sentences, expected %d to %d",
				ErrInvalidDraft, index+1, count, band.MinSentenceCount, band.MaxSentenceCount)
		}
		if hasPlaceholder(page, terms) {
			return fmt.Errorf("%w: page %d contains a placeholder", ErrInvalidDraft, index+1)
		}
	}
	// A writer may capitalize a name that was typed in lower case.
	storyText := strings.ToLower(strings.Join(draft.Pages, " "))
	for index, hero := range request.Heroes {
		if !ContainsTerm(storyText, strings.ToLower(hero.FirstName)) {
			return fmt.Errorf("%w: no page names the hero at index %d", ErrInvalidDraft, index)
		}
	}
	return nil
}

func hasPlaceholder(text string, verbatimTerms []string) bool {
	return placeholderPattern.MatchString(maskTerms(text, verbatimTerms, ""))
}
