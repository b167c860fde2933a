package story

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/metrics"
	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/pubsub"
	"fablelamp/server/internal/queue"
	"fablelamp/server/internal/ratelimit"
	"fablelamp/server/internal/writing"
)

// The errors for a story that cannot be used.
var (
	ErrNotFound = apperror.New(apperror.NotFound, "We couldn't find that story. It may have been deleted.")
	ErrNotReady = apperror.New(apperror.Conflict, "This story isn't finished.")
)

// Service holds the dependencies of every story operation.
type Service struct {
	DB        *gorm.DB
	Queue     *queue.Queue
	Broker    *pubsub.Broker
	Limiter   *ratelimit.Limiter
	Writer    writing.StoryWriter
	Moderator *moderation.Moderator
	Metrics   *metrics.Metrics
	Logger    *slog.Logger
	Now       func() time.Time
	// Timeout runs from the request to the story's deadline.
	Timeout time.Duration
	// StoriesPerDay is the abuse ceiling on story requests, on every plan.
	StoriesPerDay int
}

// GetStory returns a story in any status. It fails an overdue story itself, so the deadline holds without a worker.
func (service *Service) GetStory(ctx context.Context, ownerID, storyID uuid.UUID) (Story, error) {
	db := service.DB.WithContext(ctx)
	found, err := findStory(db, ownerID, storyID)
	if err != nil || found.Status != Generating || service.Now().Before(found.CreatedAt.Add(service.Timeout)) {
		return found, err
	}
	if err := service.failStory(ctx, ownerID, storyID, Timeout); err != nil {
		return Story{}, err
	}
	return findStory(db, ownerID, storyID)
}

// GetReadyStory returns a story, or ErrNotReady when it is generating or failed.
func (service *Service) GetReadyStory(ctx context.Context, ownerID, storyID uuid.UUID) (Story, error) {
	return findReadyStory(service.DB.WithContext(ctx), ownerID, storyID)
}

// ChangeStory calls change with a ready story under the account lock, then saves the story's editable, audio
// and report fields and puts it on the changes feed. change must use tx and make no network call.
func (service *Service) ChangeStory(
	ctx context.Context, ownerID, storyID uuid.UUID, change func(tx *gorm.DB, story *Story) error,
) (changed Story, err error) {
	err = account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		if changed, err = findReadyStory(tx, ownerID, storyID); err != nil {
			return err
		}
		if err := change(tx, &changed); err != nil {
			return err
		}
		if changed.ChangeNumber, err = incrementChangeNumber(tx, ownerID); err != nil {
			return err
		}
		return tx.Select("title", "favorite", "session_date", "field_edit_times",
			"audio_status", "audio_key", "voice", "report_id", "change_number").Updates(&changed).Error
	})
	return changed, err
}

func findStory(db *gorm.DB, ownerID, storyID uuid.UUID) (Story, error) {
	var found Story
	err := preloadHeroes(db).Take(&found, "owner_id = ? AND id = ?", ownerID, storyID).Error
	return found, database.ReplaceNotFound(err, ErrNotFound)
}

func findReadyStory(db *gorm.DB, ownerID, storyID uuid.UUID) (Story, error) {
	found, err := findStory(db, ownerID, storyID)
	if err == nil && found.Status != Ready {
		return Story{}, ErrNotReady
	}
	return found, err
}

func preloadHeroes(db *gorm.DB) *gorm.DB {
	return db.Preload("Heroes", func(heroes *gorm.DB) *gorm.DB { return heroes.Order("hero_index") })
}
