package story

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/writing"
)

// plotConflictError means that a parallel story for the same heroes took the draft's plot first.
type plotConflictError struct {
	history writing.History
}

func (*plotConflictError) Error() string { return "plot was used by a parallel story" }

// CancelStory fails a generating story, and returns any other story unchanged.
func (service *Service) CancelStory(ctx context.Context, ownerID, storyID uuid.UUID) (Story, error) {
	if err := service.failStory(ctx, ownerID, storyID, Cancelled); err != nil {
		return Story{}, err
	}
	return service.GetStory(ctx, ownerID, storyID)
}

// completeStory stores draft, makes the story ready and counts it, unless it has ended or its deadline has passed.
func (service *Service) completeStory(ctx context.Context, job storyJob, writerHistory writing.History, draft writing.Draft) error {
	if !service.Now().Before(job.DeadlineAt) {
		return service.failStory(ctx, job.OwnerID, job.StoryID, Timeout)
	}
	return service.endJob(ctx, job.OwnerID, job.StoryID, string(Ready), func(tx *gorm.DB) error {
		history, err := findHistory(tx, job.OwnerID, job.HistoryKey)
		if err != nil {
			return err
		}
		if history.hasGainedPlot(draft.PlotID, writerHistory) {
			return &plotConflictError{writing.History{StoryCount: writerHistory.StoryCount, PlotIDs: history.PlotIDs, Titles: history.Titles}}
		}
		history.addDraft(draft)
		if err := saveHistory(tx, history); err != nil {
			return err
		}
		if err := incrementUsage(tx, job.OwnerID, job.UsageMonth); err != nil {
			return err
		}
		changeNumber, err := incrementChangeNumber(tx, job.OwnerID)
		if err != nil {
			return err
		}
		return tx.Select("status", "step", "title", "pages", "scenes", "join_in_cue", "plot_id", "change_number").Updates(&Story{
			ID: job.StoryID, Status: Ready, ChangeNumber: changeNumber,
			Title: draft.Title, Pages: draft.Pages, Scenes: draft.Scenes, JoinInCue: draft.JoinInCue, PlotID: draft.PlotID,
		}).Error
	})
}

func (service *Service) failStory(ctx context.Context, ownerID, storyID uuid.UUID, reason FailureReason) error {
	return service.endJob(ctx, ownerID, storyID, string(reason), func(tx *gorm.DB) error {
		return tx.Select("status", "step", "failure_reason").Updates(&Story{ID: storyID, Status: Failed, FailureReason: reason}).Error
	})
}

// endJob deletes the story's job and calls saveOutcome in the same transaction. When the job is already gone,
// another caller has decided the outcome, and endJob does nothing.
func (service *Service) endJob(ctx context.Context, ownerID, storyID uuid.UUID, outcome string, saveOutcome func(tx *gorm.DB) error) error {
	var deadlines []time.Time
	err := account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		err := tx.Raw("DELETE FROM story_jobs WHERE owner_id = ? AND story_id = ? RETURNING deadline_at", ownerID, storyID).Scan(&deadlines).Error
		if err != nil || len(deadlines) == 0 {
			return err
		}
		return saveOutcome(tx)
	})
	if errors.Is(err, account.ErrNotFound) {
		return nil
	}
	if err != nil || len(deadlines) == 0 {
		return err
	}
	duration := service.Timeout - deadlines[0].Sub(service.Now())
	service.Metrics.StoryDuration.WithLabelValues(outcome).Observe(duration.Seconds())
	service.Broker.Publish(ctx, getTopic(storyID))
	return nil
}
