package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/database"
)

const sessionLifetime = 180 * 24 * time.Hour

// ErrUnauthorized marks a missing, invalid, expired or revoked session token.
var ErrUnauthorized = apperror.New(apperror.Unauthorized, "Please sign in again.")

// session makes a JWT revocable: a token is valid only while the row of its id exists.
type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// AuthenticateToken returns the account of a session token, or ErrUnauthorized.
func (service *Service) AuthenticateToken(ctx context.Context, token string) (account.User, error) {
	sessionID, err := service.parseSessionID(token)
	if err != nil {
		return account.User{}, err
	}
	var user account.User
	err = service.DB.WithContext(ctx).Take(&user, "id = (SELECT user_id FROM sessions WHERE sessions.id = ?)", sessionID).Error
	return user, database.ReplaceNotFound(err, ErrUnauthorized)
}

// DeleteSession revokes a session token.
func (service *Service) DeleteSession(ctx context.Context, token string) error {
	sessionID, err := service.parseSessionID(token)
	if err != nil {
		return err
	}
	return service.DB.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error
}

func (service *Service) createSession(tx *gorm.DB, userID uuid.UUID) (string, error) {
	now := service.Now()
	created := session{ID: uuid.New(), UserID: userID, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return "", fmt.Errorf("store session: %w", err)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        created.ID.String(),
		Subject:   userID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(created.ExpiresAt),
	}).SignedString(service.Secret)
}

func (service *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return service.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(service.Now))
	if err != nil {
		return uuid.Nil, ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return uuid.Nil, ErrUnauthorized
	}
	return sessionID, nil
}
