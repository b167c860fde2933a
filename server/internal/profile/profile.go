// Package profile holds child profiles and groups. Edits can arrive late from an offline device:
// the latest edit time wins, and a deletion beats any edit.
package profile

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/apperror"
)

// The limits keep the unpaginated lists of an account bounded.
const (
	MaxChildCount = 2000
	MaxGroupCount = 200
)

// The errors for an id that the account does not have.
var (
	ErrChildNotFound = apperror.New(apperror.NotFound, "We couldn't find that child. Their profile may have been deleted.")
	ErrGroupNotFound = apperror.New(apperror.NotFound, "We couldn't find that group. It may have been deleted.")
)

// Service saves and lists profiles and groups.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// ListChildren returns the account's profiles, oldest first.
func (service *Service) ListChildren(ctx context.Context, ownerID uuid.UUID) ([]Child, error) {
	var children []Child
	err := service.DB.WithContext(ctx).Order("created_at, id").Find(&children, "owner_id = ?", ownerID).Error
	return children, err
}

// ListGroups returns the account's groups, oldest first.
func (service *Service) ListGroups(ctx context.Context, ownerID uuid.UUID) ([]Group, error) {
	var groups []Group
	err := preloadMembers(service.DB.WithContext(ctx)).Order("created_at, id").Find(&groups, "owner_id = ?", ownerID).Error
	return groups, err
}

// ClampEditTime returns editedAt limited to the range from 1970 to now, or now when editedAt is nil.
func ClampEditTime(editedAt *time.Time, now time.Time) time.Time {
	if editedAt == nil || editedAt.After(now) {
		return now
	}
	if epoch := time.Unix(0, 0); editedAt.Before(epoch) {
		return epoch
	}
	return *editedAt
}

func countRows(tx *gorm.DB, model any, ownerID uuid.UUID) (int64, error) {
	var count int64
	err := tx.Model(model).Where("owner_id = ?", ownerID).Count(&count).Error
	return count, err
}
