package narration

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/story"
)

const (
	// TaskType is the queue task that RunJob handles.
	TaskType = "narration:create"
	// JobTimeout runs from the first Play and includes the time in the queue.
	JobTimeout = 3 * time.Minute

	saveTimeout = 10 * time.Second
)

// errSuperseded marks a job whose narration was deleted or started again.
var errSuperseded = errors.New("narration job is superseded")

// RunJob records and stores the narration of jobID. A failure is stored too, so that Play offers Retry.
func (service *Service) RunJob(ctx context.Context, jobID string) error {
	var narration Narration
	err := service.DB.WithContext(ctx).Take(&narration, "job_id = ? AND status = ?", jobID, Generating).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	recorded, recordErr := service.recordNarration(ctx, narration)
	if errors.Is(recordErr, errSuperseded) {
		return nil
	}

	// The result is saved even when the worker is shutting down.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), saveTimeout)
	defer cancel()
	if recordErr != nil {
		return errors.Join(recordErr, service.markFailed(ctx, narration))
	}
	if err := service.saveStatus(ctx, narration.Status, recorded); !errors.Is(err, errSuperseded) {
		return err
	}
	return service.Store.DeleteObjects(ctx, recorded.AudioKey)
}

// FailOverdueJobs ends the narrations whose task was lost or whose worker crashed.
func (service *Service) FailOverdueJobs(ctx context.Context) error {
	var narrations []Narration
	if err := service.DB.WithContext(ctx).Find(&narrations, "status = ? AND deadline_at <= ?", Generating, service.Now()).Error; err != nil {
		return err
	}
	for _, narration := range narrations {
		if err := service.markFailed(ctx, narration); err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) markFailed(ctx context.Context, narration Narration) error {
	failed := narration
	failed.Status, failed.AudioKey, failed.DurationMs, failed.Timings = Failed, "", 0, []Timing{}
	if err := service.saveStatus(ctx, narration.Status, failed); !errors.Is(err, errSuperseded) {
		return err
	}
	return nil
}

// saveStatus stores narration if its row still has the same job and previousStatus, or returns errSuperseded.
func (service *Service) saveStatus(ctx context.Context, previousStatus Status, narration Narration) error {
	_, err := service.Stories.ChangeStory(ctx, narration.OwnerID, narration.StoryID, func(tx *gorm.DB, narrated *story.Story) error {
		result := tx.Select("status", "audio_key", "duration_ms", "timings").
			Where("job_id = ? AND status = ?", narration.JobID, previousStatus).Updates(&narration)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errSuperseded
		}
		if narrated.Voice == narration.Voice {
			narration.copyTo(narrated)
		}
		return nil
	})
	if errors.Is(err, account.ErrNotFound) || errors.Is(err, story.ErrNotFound) {
		return errSuperseded
	}
	if err != nil {
		return err
	}
	service.Broker.Publish(ctx, getTopic(narration.StoryID))
	return nil
}
