package profile

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/validation"
	"fablelamp/server/internal/writing"
)

// Appearance describes the drawn hero by ids that only the app interprets.
type Appearance struct {
	SkinTone      string `json:"skinTone"`
	HairStyle     string `json:"hairStyle"`
	HairColor     string `json:"hairColor"`
	ClothingColor string `json:"clothingColor"`
	Glasses       bool   `json:"glasses"`
	HearingAid    bool   `json:"hearingAid"`
	Wheelchair    bool   `json:"wheelchair"`
}

// ChildDetails holds the fields that the user edits. openapi.yaml limits the age and the list sizes.
type ChildDetails struct {
	Name           string `json:"name" validate:"required,text=40"`
	HeroFirstName  string `json:"heroFirstName" validate:"text=40"`
	Age            int
	ReadingLevel   writing.ReadingLevel
	Interests      []string    `json:"interests" validate:"dive,required,text=40" gorm:"serializer:json"`
	Friends        []string    `json:"friends" validate:"dive,required,text=40" gorm:"serializer:json"`
	Favorites      []string    `json:"favorites" validate:"dive,required,text=40" gorm:"serializer:json"`
	ExcludedTopics []string    `json:"excludedTopics" validate:"dive,required,text=40" gorm:"serializer:json"`
	Pronouns       string      `json:"pronouns" validate:"text=20"`
	Pronunciation  string      `json:"pronunciation" validate:"text=40"`
	StudentRef     string      `json:"studentRef" validate:"text=20"`
	Appearance     *Appearance `gorm:"serializer:json"`
}

// Child is a child profile.
type Child struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	ChildDetails
	CreatedAt time.Time
	EditedAt  time.Time
}

// ChildEdit creates or replaces the profile with an id that the client chose.
type ChildEdit struct {
	ID       uuid.UUID
	Details  ChildDetails
	EditedAt *time.Time
}

// SaveChild applies edit unless a later one is stored, and returns the winning profile.
func (service *Service) SaveChild(ctx context.Context, ownerID uuid.UUID, edit ChildEdit) (child Child, err error) {
	err = account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		child, err = saveChild(tx, ownerID, edit, service.Now())
		return err
	})
	return child, err
}

// FindChildren returns the profiles in the order of childIDs, or ErrChildNotFound.
func FindChildren(tx *gorm.DB, ownerID uuid.UUID, childIDs []uuid.UUID) ([]Child, error) {
	var rows []Child
	if err := tx.Find(&rows, "owner_id = ? AND id IN ?", ownerID, childIDs).Error; err != nil {
		return nil, err
	}
	childrenByID := map[uuid.UUID]Child{}
	for _, child := range rows {
		childrenByID[child.ID] = child
	}
	children := make([]Child, len(childIDs))
	for index, childID := range childIDs {
		child, ok := childrenByID[childID]
		if !ok {
			return nil, ErrChildNotFound
		}
		children[index] = child
	}
	return children, nil
}

func saveChild(tx *gorm.DB, ownerID uuid.UUID, edit ChildEdit, now time.Time) (Child, error) {
	if edit.ID == uuid.Nil {
		return Child{}, ErrChildNotFound
	}
	details, err := prepareDetails(edit.Details)
	if err != nil {
		return Child{}, err
	}
	child := Child{ID: edit.ID, OwnerID: ownerID, ChildDetails: details, CreatedAt: now, EditedAt: ClampEditTime(edit.EditedAt, now)}
	var stored Child
	err = tx.Take(&stored, "id = ?", edit.ID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return child, createChild(tx, child)
	case err != nil:
		return Child{}, err
	case stored.OwnerID != ownerID:
		return Child{}, ErrChildNotFound
	case child.EditedAt.Before(stored.EditedAt):
		return stored, nil
	}
	child.CreatedAt = stored.CreatedAt
	return child, tx.Select("*").Updates(&child).Error
}

func createChild(tx *gorm.DB, child Child) error {
	if err := checkNotDeleted(tx, child.OwnerID, child.ID, "This profile was deleted, so the change wasn't saved."); err != nil {
		return err
	}
	childCount, err := countRows(tx, &Child{}, child.OwnerID)
	if err != nil {
		return err
	}
	if childCount >= MaxChildCount {
		return apperror.New(apperror.InvalidInput, fmt.Sprintf("An account holds up to %d children. Delete one to add another.", MaxChildCount))
	}
	return tx.Create(&child).Error
}

// prepareDetails normalizes, validates and screens details.
func prepareDetails(details ChildDetails) (ChildDetails, error) {
	for _, text := range []*string{&details.Name, &details.HeroFirstName, &details.Pronouns, &details.Pronunciation, &details.StudentRef} {
		*text = validation.NormalizeLine(*text)
	}
	for _, list := range []*[]string{&details.Interests, &details.Friends, &details.Favorites, &details.ExcludedTopics} {
		*list = validation.RemoveDuplicates(validation.NormalizeLines(*list))
	}
	if err := validation.CheckStruct(details); err != nil {
		return ChildDetails{}, err
	}
	details.Name = CapitalizeName(details.Name)
	details.HeroFirstName = cmp.Or(CapitalizeName(details.HeroFirstName), GetFirstWord(details.Name))
	for index, friend := range details.Friends {
		details.Friends[index] = CapitalizeName(friend)
	}
	// ExcludedTopics is not screened: it is where a parent names what is too frightening.
	return details, validation.ScreenFields(map[string][]string{
		"interests":     details.Interests,
		"favorites":     details.Favorites,
		"pronunciation": {details.Pronunciation},
	})
}
