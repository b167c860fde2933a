package profile

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/validation"
)

// Group is a named list of profiles. Deleting children can leave it with fewer than two.
type Group struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	Name      string
	Members   []GroupMember
	CreatedAt time.Time
	EditedAt  time.Time
}

// GroupMember is one child of a group.
type GroupMember struct {
	GroupID     uuid.UUID `gorm:"primaryKey"`
	ChildID     uuid.UUID `gorm:"primaryKey"`
	MemberIndex int
}

// GroupEdit creates or replaces the group with an id that the client chose.
type GroupEdit struct {
	ID       uuid.UUID
	Name     string      `json:"name" validate:"required,text=40"`
	ChildIDs []uuid.UUID `json:"childIds" validate:"unique"`
	EditedAt *time.Time
}

// GetChildIDs returns the ids of the members in their saved order.
func (group Group) GetChildIDs() []uuid.UUID {
	childIDs := make([]uuid.UUID, len(group.Members))
	for index, member := range group.Members {
		childIDs[index] = member.ChildID
	}
	return childIDs
}

// SaveGroup applies edit unless a later one is stored, and returns the winning group.
func (service *Service) SaveGroup(ctx context.Context, ownerID uuid.UUID, edit GroupEdit) (group Group, err error) {
	err = account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		group, err = saveGroup(tx, ownerID, edit, service.Now())
		return err
	})
	return group, err
}

// FindGroup returns a group with its members, or ErrGroupNotFound.
func FindGroup(tx *gorm.DB, ownerID, groupID uuid.UUID) (Group, error) {
	var group Group
	err := preloadMembers(tx).Take(&group, "owner_id = ? AND id = ?", ownerID, groupID).Error
	return group, database.ReplaceNotFound(err, ErrGroupNotFound)
}

func preloadMembers(db *gorm.DB) *gorm.DB {
	return db.Preload("Members", func(members *gorm.DB) *gorm.DB { return members.Order("member_index") })
}

func saveGroup(tx *gorm.DB, ownerID uuid.UUID, edit GroupEdit, now time.Time) (Group, error) {
	if edit.ID == uuid.Nil {
		return Group{}, ErrGroupNotFound
	}
	edit.Name = validation.NormalizeLine(edit.Name)
	if err := validation.CheckStruct(edit); err != nil {
		return Group{}, err
	}
	members, err := buildMembers(tx, ownerID, edit)
	if err != nil {
		return Group{}, err
	}
	group := Group{ID: edit.ID, OwnerID: ownerID, Name: edit.Name, Members: members, CreatedAt: now, EditedAt: ClampEditTime(edit.EditedAt, now)}
	var stored Group
	err = preloadMembers(tx).Take(&stored, "id = ?", edit.ID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return group, createGroup(tx, group)
	case err != nil:
		return Group{}, err
	case stored.OwnerID != ownerID:
		return Group{}, ErrGroupNotFound
	case group.EditedAt.Before(stored.EditedAt):
		return stored, nil
	}
	group.CreatedAt = stored.CreatedAt
	if err := tx.Delete(&GroupMember{}, "group_id = ?", group.ID).Error; err != nil {
		return Group{}, err
	}
	return group, tx.Updates(&group).Error
}

// buildMembers drops the children that were deleted after the edit was made.
func buildMembers(tx *gorm.DB, ownerID uuid.UUID, edit GroupEdit) ([]GroupMember, error) {
	deletedIDs, err := findDeletedIDs(tx, ownerID, edit.ChildIDs...)
	if err != nil {
		return nil, err
	}
	childIDs := slices.DeleteFunc(slices.Clone(edit.ChildIDs), func(id uuid.UUID) bool { return slices.Contains(deletedIDs, id) })
	if _, err := FindChildren(tx, ownerID, childIDs); err != nil {
		return nil, err
	}
	members := make([]GroupMember, len(childIDs))
	for index, childID := range childIDs {
		members[index] = GroupMember{GroupID: edit.ID, ChildID: childID, MemberIndex: index}
	}
	return members, nil
}

func createGroup(tx *gorm.DB, group Group) error {
	if err := checkNotDeleted(tx, group.OwnerID, group.ID, "This group was deleted, so the change wasn't saved."); err != nil {
		return err
	}
	groupCount, err := countRows(tx, &Group{}, group.OwnerID)
	if err != nil {
		return err
	}
	if groupCount >= MaxGroupCount {
		return apperror.New(apperror.InvalidInput, fmt.Sprintf("An account holds up to %d groups. Delete one to add another.", MaxGroupCount))
	}
	return tx.Create(&group).Error
}
