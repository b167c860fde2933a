package story

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/writing"
)

// GenerateTaskType names the task whose payload is the id of a generating story.
const GenerateTaskType = "story:generate"

const (
	// A worker renews its lease each leaseRenewalInterval, which is also how it notices a cancellation.
	leaseDuration        = 10 * time.Second
	leaseRenewalInterval = 500 * time.Millisecond
	// reenqueueDelay is how long a task may stay unclaimed before it counts as lost.
	reenqueueDelay       = 5 * time.Second
	failedStoryRetention = 7 * 24 * time.Hour
)

// storyJob exists exactly while its story is generating. The transaction that deletes it decides the outcome.
type storyJob struct {
	StoryID     uuid.UUID `gorm:"primaryKey"`
	OwnerID     uuid.UUID
	Request     writing.Request `gorm:"serializer:json"`
	HistoryKey  string
	UsageMonth  string
	DeadlineAt  time.Time
	EnqueuedAt  time.Time
	LeaseEndsAt time.Time
}

// RunJob is the handler of GenerateTaskType. It does nothing when the story has ended or another worker has it.
func (service *Service) RunJob(ctx context.Context, storyID string) error {
	now := service.Now()
	var claimed []storyJob
	err := service.DB.WithContext(ctx).Model(&claimed).Clauses(clause.Returning{}).
		Where("story_id = ? AND lease_ends_at <= ?", storyID, now).Update("lease_ends_at", now.Add(leaseDuration)).Error
	if err != nil || len(claimed) == 0 {
		return err
	}
	job := claimed[0]
	ctx = account.ContextWithID(ctx, job.OwnerID)

	jobContext, cancelJob := context.WithTimeout(ctx, job.DeadlineAt.Sub(now))
	defer cancelJob()
	go service.renewLease(jobContext, job.StoryID, cancelJob)
	err = service.generateStory(jobContext, job)

	_, isPipelineError := errors.AsType[*pipelineError](err)
	switch {
	case err == nil || errors.Is(jobContext.Err(), context.Canceled):
		// After a shutdown the lease runs out, and another worker takes the job.
		return nil
	case jobContext.Err() != nil:
		return service.failStory(ctx, job.OwnerID, job.StoryID, Timeout)
	case isPipelineError:
		service.Logger.WarnContext(ctx, "story failed", "story_id", job.StoryID, "error", err)
		return service.failStory(ctx, job.OwnerID, job.StoryID, getFailureReason(err))
	default:
		// A database error leaves the job in place for the sweeper.
		return err
	}
}

// renewLease runs until ctx ends, and calls cancelJob once the story is cancelled, deleted or timed out.
func (service *Service) renewLease(ctx context.Context, storyID uuid.UUID, cancelJob context.CancelFunc) {
	ticker := time.NewTicker(leaseRenewalInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			result := service.DB.WithContext(ctx).Model(&storyJob{StoryID: storyID}).Update("lease_ends_at", service.Now().Add(leaseDuration))
			if result.Error == nil && result.RowsAffected == 0 {
				cancelJob()
			}
		}
	}
}

// enqueueStory only logs a failure, because SweepJobs enqueues the story again.
func (service *Service) enqueueStory(ctx context.Context, storyID uuid.UUID) {
	if err := service.Queue.Enqueue(context.WithoutCancel(ctx), GenerateTaskType, storyID.String()); err != nil {
		service.Logger.WarnContext(ctx, "story not enqueued", "story_id", storyID, "error", err)
	}
}

// SweepJobs fails overdue stories, and enqueues those that Redis or a worker lost. Replicas may call it at once.
func (service *Service) SweepJobs(ctx context.Context) error {
	db, now := service.DB.WithContext(ctx), service.Now()
	var overdueJobs []storyJob
	if err := db.Select("story_id", "owner_id").Find(&overdueJobs, "deadline_at <= ?", now).Error; err != nil {
		return fmt.Errorf("find overdue jobs: %w", err)
	}
	for _, job := range overdueJobs {
		if err := service.failStory(ctx, job.OwnerID, job.StoryID, Timeout); err != nil {
			return fmt.Errorf("fail overdue story %s: %w", job.StoryID, err)
		}
	}

	var lostIDs []string
	err := db.Raw(`
		UPDATE story_jobs SET enqueued_at = ?
		WHERE story_id IN (
			SELECT story_id FROM story_jobs WHERE lease_ends_at <= ? AND enqueued_at <= ? FOR UPDATE SKIP LOCKED)
		RETURNING story_id`, now, now, now.Add(-reenqueueDelay)).Scan(&lostIDs).Error
	if err != nil {
		return fmt.Errorf("find lost jobs: %w", err)
	}
	for _, storyID := range lostIDs {
		if err := service.Queue.Enqueue(ctx, GenerateTaskType, storyID); err != nil {
			return err
		}
	}
	return nil
}

// DeleteOldFailedStories deletes failed stories, with their input, once nobody will retry them.
func (service *Service) DeleteOldFailedStories(ctx context.Context) error {
	return service.DB.WithContext(ctx).Delete(&Story{}, "status = 'failed' AND created_at <= ?", service.Now().Add(-failedStoryRetention)).Error
}
