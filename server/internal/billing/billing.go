// Package billing lists the paid plans, links to the hosted checkout and applies its signed events.
package billing

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/config"
)

// Offer is a paid plan with a billing period and a price.
type Offer struct {
	ID         string
	Plan       account.Plan
	Period     string
	PriceCents int
}

// Service changes plans.
type Service struct {
	DB       *gorm.DB
	Now      func() time.Time
	Settings config.Billing
}

// ListOffers returns the offers, priced in Settings.Currency.
func (service *Service) ListOffers() []Offer {
	return []Offer{
		{"pro_monthly", account.Pro, "month", service.Settings.ProMonthlyCents},
		{"pro_yearly", account.Pro, "year", service.Settings.ProYearlyCents},
		{"counselor_pro_monthly", account.CounselorPro, "month", service.Settings.CounselorProMonthlyCents},
		{"counselor_pro_yearly", account.CounselorPro, "year", service.Settings.CounselorProYearlyCents},
	}
}

// IsCheckoutAvailable reports whether the operator has configured a checkout.
func (service *Service) IsCheckoutAvailable() bool {
	return service.Settings.CheckoutURL != ""
}

// BuildCheckoutURL returns the configured URL with the query parameters userId and offerId.
func (service *Service) BuildCheckoutURL(userID uuid.UUID, offerID string) (string, error) {
	if !service.IsCheckoutAvailable() {
		return "", apperror.New(apperror.CheckoutUnavailable, "Upgrades aren't open yet.")
	}
	checkoutURL, err := url.Parse(service.Settings.CheckoutURL)
	if err != nil {
		return "", fmt.Errorf("parse BILLING_CHECKOUT_URL: %w", err)
	}
	query := checkoutURL.Query()
	query.Set("userId", userID.String())
	query.Set("offerId", offerID)
	checkoutURL.RawQuery = query.Encode()
	return checkoutURL.String(), nil
}

// SetSubscription replaces the account's subscription outside the checkout. It supersedes all earlier events.
func (service *Service) SetSubscription(ctx context.Context, userID uuid.UUID, subscription account.Subscription) error {
	switch subscription.Plan {
	case account.Free:
		subscription = account.Subscription{Plan: account.Free}
	case account.Pro, account.CounselorPro:
	default:
		return apperror.NewInvalidField("plan", "Choose free, pro or counselor_pro.")
	}
	subscription.ChangedAt = new(service.Now())
	return account.SaveSubscription(service.DB.WithContext(ctx), userID, subscription)
}
