package auth

import (
	"cmp"
	"context"
	"crypto/hmac"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/ratelimit"
	"fablelamp/server/internal/validation"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
)

var errInvalidCode = apperror.New(apperror.InvalidCode, "Code didn't work. Check it, or ask for a new one.")

// signInCode is the latest code and link token of an address. Using either consumes both.
type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	TokenHash    []byte
	AttemptCount int
	ExpiresAt    time.Time
}

type emailInput struct {
	Email string `json:"email" validate:"email,text=254"`
}

// VerifyInput holds Email and Code, or the magic link's Token. Role and TimeZone apply to a new account.
type VerifyInput struct {
	Email    string `json:"email" validate:"text=254"`
	Code     string `json:"code"`
	Token    string `json:"token"`
	Role     account.Role
	TimeZone string `json:"timeZone" validate:"omitempty,timezone"`
}

// SendSignInEmail emails a new code and link, which replace the address's earlier ones.
func (service *Service) SendSignInEmail(ctx context.Context, email string) error {
	email = account.NormalizeEmail(email)
	if err := validation.CheckStruct(emailInput{Email: email}); err != nil {
		return err
	}
	// The limit also bounds guessing, since each new code allows maxAttemptCount more attempts.
	rule := ratelimit.Rule{
		Name: "sign_in_email", Count: service.EmailsPerHour, Period: time.Hour, IsMandatory: true,
		Message: "We've sent several codes to this address. Use the latest one, or try again in a few minutes.",
	}
	if err := service.Limiter.CountRequest(ctx, rule, hex.EncodeToString(service.hashValue("email", email))); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code, token := fmt.Sprintf("%06d", number), rand.Text()
	message, err := composeSignInMessage(email, code, strings.TrimSuffix(service.PublicURL, "/")+"/auth/link?token="+token)
	if err != nil {
		return err
	}
	// Sending first keeps the previous code valid when the email fails. Once it is sent, a disconnect must not lose the new one.
	if err := service.Mailer.SendMessage(ctx, message); err != nil {
		return apperror.NewUnavailable("We couldn't send the email. Please try again.", err)
	}
	err = service.DB.WithContext(context.WithoutCancel(ctx)).Clauses(clause.OnConflict{UpdateAll: true}).Create(&signInCode{
		Email:     email,
		CodeHash:  service.hashValue("code", email+":"+code),
		TokenHash: service.hashValue("token", token),
		ExpiresAt: service.Now().Add(codeLifetime),
	}).Error
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	return nil
}

// VerifySignIn consumes a code or link token and returns a session token with its account.
func (service *Service) VerifySignIn(ctx context.Context, input VerifyInput) (token string, user account.User, err error) {
	input.Email = account.NormalizeEmail(input.Email)
	input.Code = strings.Join(strings.Fields(input.Code), "")
	if err := validation.CheckStruct(input); err != nil {
		return "", account.User{}, err
	}
	if input.Token == "" && (input.Email == "" || input.Code == "") {
		return "", account.User{}, apperror.NewInvalidField("code", "Enter the 6-digit code from the email.")
	}
	tokenHash, err := service.findTokenHash(ctx, input)
	if err != nil {
		return "", account.User{}, err
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var consumed []signInCode
		err := tx.Clauses(clause.Returning{}).Delete(&consumed, "token_hash = ? AND expires_at > ?", tokenHash, service.Now()).Error
		if err != nil {
			return err
		}
		if len(consumed) == 0 {
			return errInvalidCode
		}
		user, err = account.FindOrCreateUser(tx, consumed[0].Email, input.Role, cmp.Or(input.TimeZone, "UTC"), service.Now())
		if err != nil {
			return err
		}
		token, err = service.createSession(tx, user.ID)
		return err
	})
	return token, user, err
}

// findTokenHash returns the key of the row that input proves access to. An attempt is counted before the
// code is compared, in one statement, so parallel guesses cannot exceed maxAttemptCount.
func (service *Service) findTokenHash(ctx context.Context, input VerifyInput) ([]byte, error) {
	if input.Token != "" {
		return service.hashValue("token", input.Token), nil
	}
	var attempted []signInCode
	err := service.DB.WithContext(ctx).Model(&attempted).Clauses(clause.Returning{}).
		Where("email = ? AND attempt_count < ?", input.Email, maxAttemptCount).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	if err != nil {
		return nil, fmt.Errorf("count attempt: %w", err)
	}
	if len(attempted) == 0 || !hmac.Equal(attempted[0].CodeHash, service.hashValue("code", input.Email+":"+input.Code)) {
		return nil, errInvalidCode
	}
	return attempted[0].TokenHash, nil
}
