package story

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
)

// FreeStoriesPerMonth is the allowance of the free plan.
const FreeStoriesPerMonth = 3

// usageCounter counts the stories of one calendar month that became ready, on any plan.
type usageCounter struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	Month          string    `gorm:"primaryKey"`
	StoriesCreated int
	// EndsAt is fixed by the month's first request, so a change of time zone cannot start the next month early.
	EndsAt time.Time
}

// Quota is the state of the free allowance.
type Quota struct {
	// RemainingCount excludes the slots that generating stories hold.
	RemainingCount int
	RenewsAt       time.Time
	month          string
}

// GetQuota returns the free allowance of the current month, whatever the account's plan.
func (service *Service) GetQuota(ctx context.Context, user account.User) (Quota, error) {
	return findQuota(service.DB.WithContext(ctx), user, service.Now())
}

func findQuota(db *gorm.DB, user account.User, now time.Time) (Quota, error) {
	localTime, err := user.GetLocalTime(now)
	if err != nil {
		return Quota{}, err
	}
	quota := Quota{
		RemainingCount: FreeStoriesPerMonth,
		RenewsAt:       time.Date(localTime.Year(), localTime.Month()+1, 1, 0, 0, 0, 0, localTime.Location()),
		month:          localTime.Format("2006-01"),
	}
	var months []struct {
		Month     string
		EndsAt    time.Time
		UsedCount int
	}
	// One statement, so a story that becomes ready meanwhile is counted exactly once.
	err = db.Raw(`
		SELECT month, ends_at, stories_created + (
			SELECT count(*) FROM story_jobs
			WHERE owner_id = user_id AND usage_month = month AND deadline_at > @now) AS used_count
		FROM usage_counters WHERE user_id = @user AND (ends_at > @now OR month = @month)
		ORDER BY ends_at <= @now, ends_at LIMIT 1`,
		map[string]any{"user": user.ID, "now": now, "month": quota.month}).Scan(&months).Error
	if err != nil || len(months) == 0 {
		return quota, err
	}
	current := months[0]
	quota.month, quota.RemainingCount = current.Month, max(0, FreeStoriesPerMonth-current.UsedCount)
	if current.EndsAt.After(now) {
		quota.RenewsAt = current.EndsAt
	}
	return quota, nil
}

// reserveSlot returns the month that a new story counts toward, or quota_exceeded. tx holds the account lock.
func reserveSlot(tx *gorm.DB, user account.User, now time.Time) (month string, err error) {
	quota, err := findQuota(tx, user, now)
	if err != nil {
		return "", err
	}
	if quota.RemainingCount == 0 && user.GetPlan(now) == account.Free {
		return "", apperror.New(apperror.QuotaExceeded, "You've used this month's free stories.")
	}
	counter := usageCounter{UserID: user.ID, Month: quota.month, EndsAt: quota.RenewsAt}
	return quota.month, tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&counter).Error
}

func incrementUsage(tx *gorm.DB, userID uuid.UUID, month string) error {
	return tx.Model(&usageCounter{UserID: userID, Month: month}).Update("stories_created", gorm.Expr("stories_created + 1")).Error
}
