package story

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/validation"
)

// ContentFlag is a user's report of a story to the operator, with a copy of the story's text.
type ContentFlag struct {
	StoryID   uuid.UUID `json:"storyId" gorm:"primaryKey"`
	OwnerID   uuid.UUID `json:"ownerId"`
	Reason    string    `json:"reason"`
	Comment   string    `json:"comment" validate:"text=500"`
	Title     string    `json:"title"`
	Pages     []string  `json:"pages" gorm:"serializer:json"`
	CreatedAt time.Time `json:"createdAt"`
}

// FlagStory stores a flag, replacing any earlier one of the same story.
func (service *Service) FlagStory(ctx context.Context, ownerID, storyID uuid.UUID, reason, comment string) error {
	flagged, err := service.GetReadyStory(ctx, ownerID, storyID)
	if err != nil {
		return err
	}
	flag := ContentFlag{
		StoryID: storyID, OwnerID: ownerID, Reason: reason, Comment: validation.NormalizeText(comment),
		Title: flagged.Title, Pages: flagged.Pages, CreatedAt: service.Now(),
	}
	if err := validation.CheckStruct(flag); err != nil {
		return err
	}
	return service.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&flag).Error
}

// ListContentFlags returns the flags of all accounts, newest first.
func ListContentFlags(ctx context.Context, db *gorm.DB) ([]ContentFlag, error) {
	var flags []ContentFlag
	err := db.WithContext(ctx).Order("created_at DESC").Find(&flags).Error
	return flags, err
}
