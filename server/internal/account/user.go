// Package account holds users and their plans.
package account

import (
	"context"
	"strings"
	"time"
	_ "time/tzdata" // The container image has no time zone database.

	"github.com/google/uuid"

	"fablelamp/server/internal/validation"
)

// Role decides which Home the app shows. It grants nothing.
type Role string

// The roles.
const (
	Parent    Role = "parent"
	Provider  Role = "provider"
	Counselor Role = "counselor"
)

// Plan decides which features an account may use.
type Plan string

// The plans.
const (
	Free         Plan = "free"
	Pro          Plan = "pro"
	CounselorPro Plan = "counselor_pro"
)

// Subscription is the last plan that was bought or granted, which may have lapsed.
type Subscription struct {
	Plan Plan
	// EndsAt is nil for a plan without an end date.
	EndsAt    *time.Time
	WillRenew bool
	// ChangedAt orders billing events that arrive late.
	ChangedAt *time.Time
}

// User is an account.
type User struct {
	ID                   uuid.UUID
	Email                string
	Role                 Role
	TimeZone             string
	HasAcceptedLLMNotice bool         `gorm:"column:has_accepted_llm_notice"`
	Subscription         Subscription `gorm:"embedded;embeddedPrefix:subscription_"`
	CreatedAt            time.Time
}

// GetActiveSubscription returns the subscription in force at now: the free plan after a lapse.
func (user User) GetActiveSubscription(now time.Time) Subscription {
	if endsAt := user.Subscription.EndsAt; endsAt != nil && !now.Before(*endsAt) {
		return Subscription{Plan: Free}
	}
	return user.Subscription
}

// GetPlan returns the plan in force at now.
func (user User) GetPlan(now time.Time) Plan {
	return user.GetActiveSubscription(now).Plan
}

// GetLocalTime returns now in the account's time zone.
func (user User) GetLocalTime(now time.Time) (time.Time, error) {
	location, err := time.LoadLocation(user.TimeZone)
	if err != nil {
		return time.Time{}, err
	}
	return now.In(location), nil
}

// NormalizeEmail makes addresses equal that differ in case or surrounding spaces.
func NormalizeEmail(email string) string {
	return strings.ToLower(validation.NormalizeText(email))
}

// GetKeyPrefix returns the prefix of every object that the account stores.
func GetKeyPrefix(userID uuid.UUID) string {
	return "users/" + userID.String() + "/"
}

type userIDKey struct{}

// ContextWithID marks ctx as work done for an account.
func ContextWithID(ctx context.Context, userID uuid.UUID) context.Context {
	return context.WithValue(ctx, userIDKey{}, userID)
}

// IDFromContext returns the id set by ContextWithID.
func IDFromContext(ctx context.Context) (uuid.UUID, bool) {
	userID, ok := ctx.Value(userIDKey{}).(uuid.UUID)
	return userID, ok
}
