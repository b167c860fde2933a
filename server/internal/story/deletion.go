package story

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/filecleanup"
	"fablelamp/server/internal/profile"
)

// DeleteStory deletes a story with its audio and report. It refunds nothing.
func (service *Service) DeleteStory(ctx context.Context, ownerID, storyID uuid.UUID) error {
	return account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		deletedCount, err := service.deleteStories(tx, ownerID, selectStoryIDs(tx, ownerID).Where("id = ?", storyID))
		if err == nil && deletedCount == 0 {
			return ErrNotFound
		}
		return err
	})
}

// DeleteChild deletes a profile, and deletes or unlinks every story that has the child as a hero.
func (service *Service) DeleteChild(ctx context.Context, ownerID, childID uuid.UUID, shouldDeleteStories bool) error {
	return account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		releaseStories := markUnlinked
		if shouldDeleteStories {
			releaseStories = service.deleteStoriesWithFlags
		}
		if err := releaseStories(tx, ownerID, whereHasHero(selectStoryIDs(tx, ownerID), childID)); err != nil {
			return err
		}
		if err := deleteHistories(tx, ownerID, childID); err != nil {
			return err
		}
		return profile.DeleteChild(tx, ownerID, childID)
	})
}

// DeleteGroup deletes a group and unlinks its stories.
func (service *Service) DeleteGroup(ctx context.Context, ownerID, groupID uuid.UUID) error {
	return account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		if err := markUnlinked(tx, ownerID, selectStoryIDs(tx, ownerID).Where("group_id = ?", groupID)); err != nil {
			return err
		}
		if err := deleteHistories(tx, ownerID, groupID); err != nil {
			return err
		}
		return profile.DeleteGroup(tx, ownerID, groupID)
	})
}

func selectStoryIDs(tx *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return tx.Model(&Story{}).Select("id").Where("owner_id = ?", ownerID)
}

// markUnlinked puts stories on the changes feed whose profile is about to be deleted, and drops the counselor's
// note about that profile. The foreign keys clear the links.
func markUnlinked(tx *gorm.DB, ownerID uuid.UUID, storyIDs *gorm.DB) error {
	changeNumber, err := incrementChangeNumber(tx, ownerID)
	if err != nil {
		return err
	}
	return tx.Exec("UPDATE stories SET change_number = ?, input = input - 'note' WHERE id IN (?)", changeNumber, storyIDs).Error
}

// deleteStoriesWithFlags also deletes the copies of the text that content flags hold.
func (service *Service) deleteStoriesWithFlags(tx *gorm.DB, ownerID uuid.UUID, storyIDs *gorm.DB) error {
	if err := tx.Exec("DELETE FROM content_flags WHERE story_id IN (?)", storyIDs).Error; err != nil {
		return err
	}
	_, err := service.deleteStories(tx, ownerID, storyIDs)
	return err
}

func (service *Service) deleteStories(tx *gorm.DB, ownerID uuid.UUID, storyIDs *gorm.DB) (deletedCount int, err error) {
	changeNumber, err := incrementChangeNumber(tx, ownerID)
	if err != nil {
		return 0, err
	}
	var deletedIDs []uuid.UUID
	err = tx.Raw(`
		WITH deleted AS (DELETE FROM stories WHERE id IN (?) RETURNING id, owner_id)
		INSERT INTO story_tombstones (id, owner_id, change_number) SELECT id, owner_id, ? FROM deleted
		RETURNING id`, storyIDs, changeNumber).Scan(&deletedIDs).Error
	if err != nil {
		return 0, err
	}
	keyPrefixes := make([]string, len(deletedIDs))
	for index, storyID := range deletedIDs {
		keyPrefixes[index] = GetKeyPrefix(ownerID, storyID)
	}
	return len(deletedIDs), filecleanup.ScheduleDeletion(tx, service.Now(), keyPrefixes...)
}
