package narration

import (
	"context"
	"errors"
	"fmt"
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

func (service *Service) recordNarration(ctx context.Context, narration Narration) (Narration, error) {
	ctx, cancel := context.WithTimeout(ctx, narration.DeadlineAt.Sub(service.Now()))
	defer cancel()
	script, timings, err := service.loadScript(ctx, narration)
	if err != nil {
		return Narration{}, err
	}
	recording, err := service.Narrator.Narrate(ctx, narration.Voice, script)
	if err != nil {
		return Narration{}, fmt.Errorf("narrate story %s: %w", narration.StoryID, err)
	}
	for index, span := range recording.Spans {
		timings[index].StartMs, timings[index].EndMs = int(span.Start.Milliseconds()), int(span.End.Milliseconds())
	}
	narration.Status, narration.Timings, narration.DurationMs = Ready, timings, int(recording.Duration.Milliseconds())
	narration.AudioKey = fmt.Sprintf("%saudio-%s-%s.mp3", story.GetKeyPrefix(narration.OwnerID, narration.StoryID), narration.Voice, narration.JobID)
	return narration, service.Store.PutObject(ctx, narration.AudioKey, "audio/mpeg", recording.MP3)
}

func (service *Service) loadScript(ctx context.Context, narration Narration) ([]Utterance, []Timing, error) {
	narrated, err := service.Stories.GetReadyStory(ctx, narration.OwnerID, narration.StoryID)
	if err != nil {
		return nil, nil, err
	}
	var heroes []spokenHero
	// The profile's pronunciation may be newer than the story, and applies while the name is the same.
	err = service.DB.WithContext(ctx).Raw(`
		SELECT heroes.name, COALESCE(children.student_ref, '') AS student_ref,
			CASE WHEN children.hero_first_name = heroes.name THEN children.pronunciation
				ELSE heroes.pronunciation END AS pronunciation
		FROM story_heroes AS heroes LEFT JOIN children ON children.id = heroes.child_id
		WHERE heroes.story_id = ? ORDER BY heroes.hero_index`, narration.StoryID).Scan(&heroes).Error
	if err != nil {
		return nil, nil, err
	}
	title := narrated.Title
	// An adult's own title can hold a surname or a studentRef, so it never reaches the narrator.
	if _, isRenamed := narrated.FieldEditTimes["title"]; isRenamed {
		title = ""
	}
	script, timings := buildScript(title, narrated.Pages, heroes)
	return script, timings, nil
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
	return err
}
