package narration

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/database"
)

// Page is the audio of one page, which can play while its job records the others.
// The title belongs to page 0, and Timings count from the start of MP3.
type Page struct {
	JobID      uuid.UUID `gorm:"primaryKey"`
	PageIndex  int       `gorm:"primaryKey;autoIncrement:false"`
	StoryID    uuid.UUID
	MP3        []byte `gorm:"column:mp3"`
	DurationMs int
	Timings    []Timing `gorm:"serializer:json"`
	// ExpiresAt is the job's deadline, so that a page outlasts its job while a phone downloads the whole MP3.
	ExpiresAt time.Time
}

// TableName implements gorm's schema.Tabler.
func (Page) TableName() string { return "narration_pages" }

// WaitForPage returns the narration of one page. Its status is Generating if the page is not recorded
// within maxWaitDuration, and None if no running job will record it.
func (service *Service) WaitForPage(ctx context.Context, ownerID, storyID uuid.UUID, voiceID string, pageIndex int) (Narration, error) {
	return service.waitWhileGenerating(ctx, storyID, func() (Narration, error) {
		narration, err := service.GetNarration(ctx, ownerID, storyID, voiceID)
		if err != nil {
			return Narration{}, err
		}
		page, err := findPage(service.DB.WithContext(ctx).Omit("mp3"), narration, pageIndex)
		switch {
		case err == nil:
			return Narration{Voice: voiceID, Status: Ready, DurationMs: page.DurationMs, Timings: page.Timings}, nil
		case !errors.Is(err, errNoAudio):
			return Narration{}, err
		case narration.Status == Generating:
			return narration, nil
		default:
			return Narration{Voice: voiceID, Status: None, Timings: []Timing{}}, nil
		}
	})
}

// GetPageAudio returns the MP3 of a page that WaitForPage reported as Ready.
func (service *Service) GetPageAudio(ctx context.Context, ownerID, storyID uuid.UUID, voiceID string, pageIndex int) ([]byte, error) {
	narration, err := service.GetNarration(ctx, ownerID, storyID, voiceID)
	if err != nil {
		return nil, err
	}
	page, err := findPage(service.DB.WithContext(ctx), narration, pageIndex)
	return page.MP3, err
}

// DeleteExpiredPages deletes the pages whose job has passed its deadline.
func (service *Service) DeleteExpiredPages(ctx context.Context) error {
	return service.DB.WithContext(ctx).Delete(&Page{}, "expires_at <= ?", service.Now()).Error
}

// savePage returns errSuperseded if the story was deleted.
func (service *Service) savePage(ctx context.Context, page Page) error {
	// A job that a stopping worker returned to the queue records its pages again.
	err := service.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&page).Error
	if database.HasErrorCode(err, database.ForeignKeyViolationCode) {
		return errSuperseded
	}
	if err != nil {
		return err
	}
	service.Broker.Publish(ctx, getTopic(page.StoryID))
	return nil
}

func findPage(db *gorm.DB, narration Narration, pageIndex int) (Page, error) {
	var page Page
	err := db.Take(&page, "job_id = ? AND page_index = ?", narration.JobID, pageIndex).Error
	return page, database.ReplaceNotFound(err, errNoAudio)
}
