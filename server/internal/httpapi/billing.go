package httpapi

import (
	"context"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/billing"
)

func (server *Server) ListPlanOffers(context.Context, api.ListPlanOffersRequestObject) (api.ListPlanOffersResponseObject, error) {
	offers := mapItems(server.Billing.ListOffers(), func(offer billing.Offer) api.PlanOffer {
		return api.PlanOffer{
			ID: api.PlanOfferID(offer.ID), Plan: api.Plan(offer.Plan), Period: api.PlanOfferPeriod(offer.Period),
			PriceCents: offer.PriceCents, Currency: server.Config.Billing.Currency,
		}
	})
	return api.ListPlanOffers200JSONResponse{Items: offers, IsCheckoutAvailable: server.Billing.IsCheckoutAvailable()}, nil
}

func (server *Server) GetEntitlement(ctx context.Context, _ api.GetEntitlementRequestObject) (api.GetEntitlementResponseObject, error) {
	ctx, user := getCaller(ctx)
	quota, err := server.Stories.GetQuota(ctx, user)
	if err != nil {
		return nil, err
	}
	subscription := user.GetActiveSubscription(server.Now())
	entitlement := api.GetEntitlement200JSONResponse{
		Plan:               api.Plan(subscription.Plan),
		PlanRenewsAt:       convertToUTC(subscription.EndsAt),
		WillRenew:          subscription.WillRenew,
		FreeStoriesRenewAt: quota.RenewsAt.UTC(),
		ManagementURL:      omitZero(server.Config.Billing.ManagementURL),
	}
	if subscription.Plan == account.Free {
		entitlement.RemainingFreeStoryCount = &quota.RemainingCount
	}
	return entitlement, nil
}

func (server *Server) CreateCheckout(ctx context.Context, request api.CreateCheckoutRequestObject) (api.CreateCheckoutResponseObject, error) {
	_, user := getCaller(ctx)
	checkoutURL, err := server.Billing.BuildCheckoutURL(user.ID, string(request.Body.OfferID))
	return api.CreateCheckout200JSONResponse{URL: checkoutURL}, err
}

func (server *Server) ReceiveBillingEvent(
	ctx context.Context, request api.ReceiveBillingEventRequestObject,
) (api.ReceiveBillingEventResponseObject, error) {
	if err := server.Billing.VerifySignature(request.Params.FablelampTimestamp, request.Params.FablelampSignature, getRawBody(ctx)); err != nil {
		return nil, err
	}
	body := request.Body
	return api.ReceiveBillingEvent204Response{}, server.Billing.ApplyEvent(getRequestContext(ctx), billing.Event{
		ID: body.ID, UserID: body.UserID, Type: string(body.Type), Plan: account.Plan(body.Plan),
		PeriodEndsAt: body.PeriodEndsAt, OccurredAt: body.OccurredAt,
	})
}
