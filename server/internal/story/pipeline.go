package story

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/validation"
	"fablelamp/server/internal/writing"
)

// pipelineError is a failure of the writer or the moderator, which fails the story.
type pipelineError struct {
	cause error
}

func (err *pipelineError) Error() string { return err.cause.Error() }
func (err *pipelineError) Unwrap() error { return err.cause }

func getFailureReason(err error) FailureReason {
	if errors.Is(err, moderation.ErrFlagged) {
		return Moderation
	}
	return WriterError
}

// generateStory writes drafts until one is stored. A flagged or invalid draft is regenerated once.
func (service *Service) generateStory(ctx context.Context, job storyJob) error {
	request := job.Request
	var err error
	request.PrivateTerms, err = service.FindPrivateTerms(ctx, job.OwnerID, request)
	if err != nil {
		return err
	}
	hasRegenerated := false
	for {
		draft, err := service.writeCheckedDraft(ctx, job, request)
		if err == nil {
			err = service.completeStory(ctx, job, request.History, draft)
		}
		if conflict, ok := errors.AsType[*plotConflictError](err); ok {
			request.History = conflict.history
		} else if !hasRegenerated && (errors.Is(err, writing.ErrInvalidDraft) || errors.Is(err, moderation.ErrFlagged)) {
			hasRegenerated = true
		} else {
			return err
		}
		request.Seed++
		service.setStep(ctx, job, Writing)
	}
}

func (service *Service) writeCheckedDraft(ctx context.Context, job storyJob, request writing.Request) (writing.Draft, error) {
	draft, err := service.Writer.WriteStory(ctx, request)
	if err == nil {
		err = writing.ValidateDraft(request, draft)
	}
	if err == nil {
		service.setStep(ctx, job, Illustrating)
		err = checkScenes(request, draft)
	}
	if err == nil {
		service.setStep(ctx, job, Finishing)
		err = service.Moderator.CheckDraft(ctx, request, draft)
	}
	if err != nil {
		return writing.Draft{}, &pipelineError{cause: err}
	}
	return draft, nil
}

// checkScenes checks that each page has a scene whose heroes the story has.
func checkScenes(request writing.Request, draft writing.Draft) error {
	if len(draft.Scenes) != len(draft.Pages) {
		return fmt.Errorf("%w: scene count is %d, expected %d", writing.ErrInvalidDraft, len(draft.Scenes), len(draft.Pages))
	}
	heroCount := len(request.Heroes)
	if heroCount == 0 {
		heroCount = scene.UnnamedFigureCount
	}
	for pageIndex, pageScene := range draft.Scenes {
		for _, hero := range pageScene.Heroes {
			if hero.HeroIndex < 0 || hero.HeroIndex >= heroCount {
				return fmt.Errorf("%w: page %d has heroIndex %d, expected 0 to %d", writing.ErrInvalidDraft, pageIndex+1, hero.HeroIndex, heroCount-1)
			}
		}
	}
	return nil
}

// FindPrivateTerms returns the terms that a writer must remove from the text of request: each studentRef and
// surname of the account and, in a counselor story, the first names of other children too.
func (service *Service) FindPrivateTerms(ctx context.Context, ownerID uuid.UUID, request writing.Request) ([]string, error) {
	names, err := profile.FindNames(service.DB.WithContext(ctx), ownerID)
	if err != nil {
		return nil, fmt.Errorf("find private terms: %w", err)
	}
	terms := names.PrivateTerms
	if request.Session != nil {
		terms = slices.Concat(terms, names.FirstNames)
	}
	// One child's surname can be another's first name.
	namesInStory := slices.Concat(request.HeroNames(), request.Friends)
	namesInStory = append(namesInStory, strings.Fields(strings.Join(namesInStory, " "))...)
	return slices.DeleteFunc(terms, func(term string) bool { return validation.ContainsFold(namesInStory, term) }), nil
}
