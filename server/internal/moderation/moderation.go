// Package moderation screens what adults type and what writers produce.
package moderation

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"fablelamp/server/internal/writing"
)

// Verdict is the result of screening input text.
type Verdict string

// The verdicts.
const (
	Allowed Verdict = "allowed"
	// ContentRejected marks a request for frightening, violent, romantic, adult or medical-advice content.
	ContentRejected Verdict = "content_rejected"
	// SafetyConcern marks text that suggests self-harm, abuse or danger to a real child.
	SafetyConcern Verdict = "safety_concern"
)

// ErrFlagged marks a draft that must not be shown.
var ErrFlagged = errors.New("flagged by moderation")

// ScreenInput judges one field of user text. SafetyConcern takes precedence over ContentRejected.
func ScreenInput(text string) Verdict {
	words := rules.maskAllowedPhrases(splitWords(text+sentenceEnd, nil))
	for _, group := range rules.groups {
		if group.phrases.matches(words) {
			return group.verdict
		}
	}
	return Allowed
}

// Classifier judges a draft with a language model.
type Classifier interface {
	ClassifyDraft(ctx context.Context, request writing.Request, draft writing.Draft) (isFlagged bool, err error)
}

// Moderator checks drafts against the rules and then with a classifier.
type Moderator struct {
	classifier Classifier
}

// New returns a Moderator. classifier is nil when no language model is configured.
func New(classifier Classifier) *Moderator {
	return &Moderator{classifier: classifier}
}

// CheckDraft returns an error that wraps ErrFlagged for an unsuitable draft. Any other error is a
// classifier failure, and the draft must not be shown either. No error contains story text.
func (moderator *Moderator) CheckDraft(ctx context.Context, request writing.Request, draft writing.Draft) error {
	text := strings.Join(slices.Concat([]string{draft.Title, draft.JoinInCue}, draft.Pages), ". ")
	names := slices.Concat(request.HeroNames(), request.Friends)
	words := rules.maskAllowedPhrases(splitWords(text, names))
	for _, group := range rules.groups {
		if !group.isInputOnly && group.phrases.matches(words) {
			return fmt.Errorf("%w: rule group %s", ErrFlagged, group.name)
		}
	}
	if moderator.classifier == nil {
		return nil
	}
	isFlagged, err := moderator.classifier.ClassifyDraft(ctx, request, draft)
	if err != nil {
		return fmt.Errorf("classify draft: %w", err)
	}
	if isFlagged {
		return fmt.Errorf("%w: classifier", ErrFlagged)
	}
	return nil
}
