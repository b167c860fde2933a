// Package auth signs users in with an emailed code or magic link, and keeps their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"time"

	"gorm.io/gorm"

	"fablelamp/server/internal/mailer"
	"fablelamp/server/internal/ratelimit"
)

// Service issues and verifies sign-in codes and sessions.
type Service struct {
	DB      *gorm.DB
	Mailer  *mailer.Mailer
	Limiter *ratelimit.Limiter
	Now     func() time.Time
	// Secret signs session tokens and keys the hashes of codes.
	Secret        []byte
	PublicURL     string
	EmailsPerHour int
}

// DeleteExpiredRows deletes the codes and sessions that can no longer be used.
func (service *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := service.DB.WithContext(ctx), service.Now()
	return errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&session{}, "expires_at <= ?", now).Error,
	)
}

// hashValue is keyed, because a plain hash of six digits is reversed by trying them all.
func (service *Service) hashValue(purpose, value string) []byte {
	mac := hmac.New(sha256.New, service.Secret)
	mac.Write([]byte(purpose + ":" + value))
	return mac.Sum(nil)
}
