package billing

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/validation"
)

const (
	maxTimestampSkew = 5 * time.Minute
	cancellationType = "cancellation"
)

var errInvalidSignature = apperror.New(apperror.Unauthorized,
	"Fablelamp-Signature does not match, or Fablelamp-Timestamp is more than 5 minutes from the server's time.")

// Event is a purchase, renewal or cancellation reported by the checkout.
type Event struct {
	ID           string `json:"id" validate:"text=128"`
	UserID       uuid.UUID
	Type         string
	Plan         account.Plan
	PeriodEndsAt time.Time
	OccurredAt   time.Time
}

// TableName implements gorm's Tabler.
func (Event) TableName() string { return "billing_events" }

// VerifySignature checks that signature is the hex HMAC-SHA256 of "timestamp.body" and that timestamp is recent.
func (service *Service) VerifySignature(timestamp int64, signature string, body []byte) error {
	if service.Settings.CallbackSecret == "" || service.Now().Sub(time.Unix(timestamp, 0)).Abs() > maxTimestampSkew {
		return errInvalidSignature
	}
	mac := hmac.New(sha256.New, []byte(service.Settings.CallbackSecret))
	mac.Write(fmt.Appendf(nil, "%d.%s", timestamp, body))
	received, err := hex.DecodeString(signature)
	if err != nil || !hmac.Equal(received, mac.Sum(nil)) {
		return errInvalidSignature
	}
	return nil
}

// ApplyEvent records event and applies it, unless it is a replay or older than the last change of plan.
// A cancelled plan lasts until the end of its period.
func (service *Service) ApplyEvent(ctx context.Context, event Event) error {
	if err := validation.CheckStruct(event); err != nil {
		return err
	}
	err := account.RunLocked(ctx, service.DB, event.UserID, func(tx *gorm.DB, user account.User) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&event)
		if result.Error != nil {
			return result.Error
		}
		isReplay := result.RowsAffected == 0
		isOutdated := user.Subscription.ChangedAt != nil && event.OccurredAt.Before(*user.Subscription.ChangedAt)
		if isReplay || isOutdated {
			return nil
		}
		return account.SaveSubscription(tx, user.ID, account.Subscription{
			Plan: event.Plan, EndsAt: &event.PeriodEndsAt, WillRenew: event.Type != cancellationType, ChangedAt: &event.OccurredAt,
		})
	})
	if errors.Is(err, account.ErrNotFound) {
		// The 404 tells the checkout to stop charging a deleted account.
		return apperror.New(apperror.NotFound, "No account has this userId.")
	}
	return err
}
