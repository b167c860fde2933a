package profile

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/apperror"
)

type profileTombstone struct {
	OwnerID uuid.UUID
	ID      uuid.UUID
}

// DeleteChild deletes a profile and its group memberships. tx must hold the account lock.
func DeleteChild(tx *gorm.DB, ownerID, childID uuid.UUID) error {
	return deleteRow(tx, &Child{}, ownerID, childID, ErrChildNotFound)
}

// DeleteGroup deletes a group and keeps its children. tx must hold the account lock.
func DeleteGroup(tx *gorm.DB, ownerID, groupID uuid.UUID) error {
	return deleteRow(tx, &Group{}, ownerID, groupID, ErrGroupNotFound)
}

// deleteRow succeeds for a row that the account has already deleted, so that a queued deletion can be repeated.
func deleteRow(tx *gorm.DB, model any, ownerID, id uuid.UUID, errNotFound error) error {
	result := tx.Delete(model, "owner_id = ? AND id = ?", ownerID, id)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected > 0 {
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&profileTombstone{OwnerID: ownerID, ID: id}).Error
	}
	deletedIDs, err := findDeletedIDs(tx, ownerID, id)
	if err == nil && len(deletedIDs) == 0 {
		return errNotFound
	}
	return err
}

func checkNotDeleted(tx *gorm.DB, ownerID, id uuid.UUID, message string) error {
	deletedIDs, err := findDeletedIDs(tx, ownerID, id)
	if err == nil && len(deletedIDs) > 0 {
		return apperror.New(apperror.Deleted, message)
	}
	return err
}

func findDeletedIDs(tx *gorm.DB, ownerID uuid.UUID, ids ...uuid.UUID) ([]uuid.UUID, error) {
	var deletedIDs []uuid.UUID
	err := tx.Model(&profileTombstone{}).Where("owner_id = ? AND id IN ?", ownerID, ids).Pluck("id", &deletedIDs).Error
	return deletedIDs, err
}
