package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/filecleanup"
	"fablelamp/server/internal/validation"
)

// ErrNotFound marks an account that does not exist or was deleted.
var ErrNotFound = apperror.New(apperror.NotFound, "We couldn't find that account.")

// Service reads, changes and deletes accounts.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Patch holds the fields to change.
type Patch struct {
	Role                 *Role   `json:"role"`
	TimeZone             *string `json:"timeZone" validate:"omitnil,timezone"`
	HasAcceptedLLMNotice *bool   `json:"hasAcceptedLlmNotice" gorm:"column:has_accepted_llm_notice"`
}

// FindUserByEmail returns the account of email, or ErrNotFound.
func (service *Service) FindUserByEmail(ctx context.Context, email string) (User, error) {
	var user User
	err := service.DB.WithContext(ctx).Take(&user, "email = ?", NormalizeEmail(email)).Error
	return user, database.ReplaceNotFound(err, ErrNotFound)
}

// UpdateUser applies patch and returns the account.
func (service *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch Patch) (User, error) {
	if err := validation.CheckStruct(patch); err != nil {
		return User{}, err
	}
	db := service.DB.WithContext(ctx)
	if err := db.Table("users").Where("id = ?", userID).Updates(&patch).Error; err != nil {
		return User{}, err
	}
	var user User
	err := db.Take(&user, "id = ?", userID).Error
	return user, database.ReplaceNotFound(err, ErrNotFound)
}

// DeleteUser deletes every row of the account, its sessions included, and schedules the deletion of its files.
func (service *Service) DeleteUser(ctx context.Context, user User) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", user.Email).Error; err != nil {
			return err
		}
		if err := tx.Delete(&User{}, "id = ?", user.ID).Error; err != nil {
			return err
		}
		return filecleanup.ScheduleDeletion(tx, service.Now(), GetKeyPrefix(user.ID))
	})
}

// RunLocked runs operation in a transaction that holds the account's row lock. Every write to an account's
// profiles, stories and plan takes this lock first, which serializes them and rules out deadlocks.
func RunLocked(ctx context.Context, db *gorm.DB, userID uuid.UUID, operation func(tx *gorm.DB, user User) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user User
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", userID).Error; err != nil {
			return database.ReplaceNotFound(err, ErrNotFound)
		}
		return operation(tx, user)
	})
}

// FindOrCreateUser returns the account of email. A new account gets role, timeZone and the free plan.
func FindOrCreateUser(tx *gorm.DB, email string, role Role, timeZone string, now time.Time) (User, error) {
	newUser := User{ID: uuid.New(), Email: email, Role: role, TimeZone: timeZone, Subscription: Subscription{Plan: Free}, CreatedAt: now}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return User{}, err
	}
	var user User
	err := tx.Take(&user, "email = ?", email).Error
	return user, err
}

// SaveSubscription replaces the account's subscription.
func SaveSubscription(tx *gorm.DB, userID uuid.UUID, subscription Subscription) error {
	return tx.Model(&User{ID: userID}).Updates(map[string]any{
		"subscription_plan":       subscription.Plan,
		"subscription_ends_at":    subscription.EndsAt,
		"subscription_will_renew": subscription.WillRenew,
		"subscription_changed_at": subscription.ChangedAt,
	}).Error
}
