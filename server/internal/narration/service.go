package narration

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/objectstore"
	"fablelamp/server/internal/pubsub"
	"fablelamp/server/internal/queue"
	"fablelamp/server/internal/story"
)

// Status is a value of the AudioStatus schema in openapi.yaml.
type Status string

// The statuses. None is never stored.
const (
	None       Status = "none"
	Generating Status = "generating"
	Ready      Status = "ready"
	Failed     Status = "failed"
)

const unavailableMessage = "We couldn't get the narration ready. Please try again."

var (
	errProVoice = apperror.New(apperror.PlanRequired, "This voice comes with Pro.")
	errNoAudio  = apperror.New(apperror.NotFound, "We couldn't find this narration. Tap Play to make it again.")
)

// Narration is the audio of one story in one voice.
type Narration struct {
	StoryID    uuid.UUID `gorm:"primaryKey"`
	Voice      string    `gorm:"primaryKey"`
	OwnerID    uuid.UUID
	JobID      uuid.UUID
	Status     Status
	DeadlineAt time.Time
	AudioKey   string
	DurationMs int
	Timings    []Timing `gorm:"serializer:json"`
	// StartPageIndex is the page that the job records first.
	StartPageIndex int
}

// Service creates and serves narrations.
type Service struct {
	DB       *gorm.DB
	Store    *objectstore.Store
	Queue    *queue.Queue
	Broker   *pubsub.Broker
	Stories  *story.Service
	Narrator Narrator
	Now      func() time.Time

	// previews holds an MP3 for each voice id.
	previews sync.Map
}

// CreateNarration starts a job unless the narration is ready or generating, and makes voiceID the story's voice.
func (service *Service) CreateNarration(
	ctx context.Context, user account.User, storyID uuid.UUID, voiceID string, startPageIndex int,
) (Narration, error) {
	voice, err := findVoice(voiceID)
	if err != nil {
		return Narration{}, err
	}
	var narration Narration
	jobID := uuid.New()
	_, err = service.Stories.ChangeStory(ctx, user.ID, storyID, func(tx *gorm.DB, narrated *story.Story) (err error) {
		if narration, err = service.findNarration(tx, user.ID, storyID, voiceID); err != nil {
			return err
		}
		if narration.Status == None || narration.Status == Failed {
			if voice.RequiresPro && user.GetPlan(service.Now()) == account.Free {
				return errProVoice
			}
			narration.JobID, narration.Status, narration.DeadlineAt = jobID, Generating, service.Now().Add(JobTimeout)
			narration.StartPageIndex = startPageIndex
			if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&narration).Error; err != nil {
				return err
			}
		}
		narration.copyTo(narrated)
		return nil
	})
	if err != nil || narration.JobID != jobID {
		return narration, err
	}
	// Another Play may be waiting for this job, so a client that disconnects must not cancel it.
	ctx = context.WithoutCancel(ctx)
	if err := service.Queue.Enqueue(ctx, TaskType, jobID.String()); err != nil {
		return Narration{}, apperror.NewUnavailable(unavailableMessage, errors.Join(err, service.markFailed(ctx, narration)))
	}
	return narration, nil
}

// GetNarration returns the narration, with the status None before the first Play.
func (service *Service) GetNarration(ctx context.Context, ownerID, storyID uuid.UUID, voiceID string) (Narration, error) {
	if _, err := findVoice(voiceID); err != nil {
		return Narration{}, err
	}
	if _, err := service.Stories.GetStory(ctx, ownerID, storyID); err != nil {
		return Narration{}, err
	}
	return service.findNarration(service.DB.WithContext(ctx), ownerID, storyID, voiceID)
}

// GetAudio returns the MP3 and a tag that changes whenever its bytes do.
func (service *Service) GetAudio(ctx context.Context, ownerID, storyID uuid.UUID, voiceID string) (mp3 []byte, tag string, err error) {
	narration, err := service.GetNarration(ctx, ownerID, storyID, voiceID)
	if err != nil {
		return nil, "", err
	}
	if narration.Status != Ready {
		return nil, "", errNoAudio
	}
	mp3, err = service.Store.GetObject(ctx, narration.AudioKey)
	if errors.Is(err, objectstore.ErrNotFound) {
		// As failed, a narration whose file is lost is made again by the next Play.
		if err := service.markFailed(ctx, narration); err != nil {
			return nil, "", err
		}
		return nil, "", errNoAudio
	}
	if err != nil {
		return nil, "", apperror.NewUnavailable(unavailableMessage, err)
	}
	return mp3, narration.JobID.String(), nil
}

func (service *Service) findNarration(db *gorm.DB, ownerID, storyID uuid.UUID, voiceID string) (Narration, error) {
	var narration Narration
	err := db.Take(&narration, "story_id = ? AND voice = ?", storyID, voiceID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Narration{StoryID: storyID, Voice: voiceID, OwnerID: ownerID, Status: None, Timings: []Timing{}}, nil
	}
	// The deadline holds even while no worker runs FailOverdueJobs.
	if narration.Status == Generating && !service.Now().Before(narration.DeadlineAt) {
		narration.Status = Failed
	}
	return narration, err
}

func (narration Narration) copyTo(narrated *story.Story) {
	narrated.Voice, narrated.AudioStatus, narrated.AudioKey = narration.Voice, string(narration.Status), narration.AudioKey
}
