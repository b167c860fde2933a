package api_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/sel"
	"fablelamp/server/test/testserver"
)

const callbackSecret = "0123456789abcdef0123456789abcdef"

// findLockedSessions returns one request with a locked theme and one with a locked skill.
func findLockedSessions() []object {
	themes, skills := sel.Themes(), sel.Skills()
	lockedTheme := themes[slices.IndexFunc(themes, func(theme sel.Theme) bool { return !theme.FreeTier })]
	lockedSkill := skills[slices.IndexFunc(skills, func(skill sel.Skill) bool { return !skill.FreeTier })]
	return []object{mergeObjects(freeSession, object{"themeId": lockedTheme.ID}), mergeObjects(freeSession, object{"skillId": lockedSkill.ID})}
}

func startWithCheckout(t *testing.T, checkoutURL string) *testserver.Server {
	t.Helper()
	return startWithVariables(t, map[string]string{"BILLING_CHECKOUT_URL": checkoutURL, "BILLING_CALLBACK_SECRET": callbackSecret})
}

func signUpWithCheckout(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := startWithCheckout(t, "https://checkout.fablelamp.test/pay")
	return server, server.SignUp(account.Free)
}

func buildEvent(userID uuid.UUID, eventType string, occurredAt time.Time) object {
	return object{
		"id": uuid.NewString(), "type": eventType, "userId": userID, "plan": "pro",
		"occurredAt": occurredAt, "periodEndsAt": occurredAt.AddDate(0, 1, 0),
	}
}

func sendSignedEvent(t *testing.T, server *testserver.Server, event object, secret string, signedAt time.Time) testserver.Response {
	t.Helper()
	body, err := json.Marshal(event)
	require.NoError(t, err)
	timestamp := strconv.FormatInt(signedAt.Unix(), 10)
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "." + string(body)))
	return server.NewClient().Send("POST", "/billing/callback", body,
		"Fablelamp-Timestamp", timestamp, "Fablelamp-Signature", hex.EncodeToString(mac.Sum(nil)))
}

func deliverEvent(t *testing.T, server *testserver.Server, event object) {
	t.Helper()
	sendSignedEvent(t, server, event, callbackSecret, server.Now()).RequireStatus(http.StatusNoContent)
}

func TestPaidPlanHasNoMonthlyLimit(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Pro)
	useFreeStories(client, request)

	client.CreateReadyStory(request)

	assert.Nil(t, client.GetEntitlement().RemainingFreeStoryCount)
}

func TestOnlyCounselorProUnlocksThemesAndSkills(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	for plan, expectedStatus := range map[account.Plan]int{account.Free: 403, account.Pro: 403, account.CounselorPro: 202} {
		client := server.SignUp(plan)
		for _, session := range findLockedSessions() {
			client.Send("POST", "/stories", mergeObjects(session, object{"childId": client.CreateChild(nil).ID})).RequireStatus(expectedStatus)
		}
	}
}

func TestLapseKeepsStoriesAndLocksProFeatures(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	client.SetSubscription(account.Subscription{Plan: account.CounselorPro, EndsAt: new(server.Now().Add(time.Hour))})
	ready := client.CreateReadyStory(mergeObjects(findLockedSessions()[0], object{"childId": request["childId"]}))

	server.AdvanceTime(time.Hour)

	assert.Equal(t, api.PlanFree, testserver.Decode[api.User](client.Send("GET", "/me", nil)).Plan)
	assert.Equal(t, ready, client.GetStory(ready.ID))
	client.Send("POST", "/stories", object{"repeatStoryId": ready.ID}).RequireError(403, api.ErrorCodePlanRequired)
}

func TestOffersUseConfiguredPrices(t *testing.T) {
	t.Parallel()
	client := startWithVariables(t, map[string]string{"PRICE_PRO_YEARLY_CENTS": "3500"}).SignUp(account.Free)

	prices := map[api.PlanOfferID]int{}
	for _, offer := range testserver.Decode[api.PlanOfferList](client.Send("GET", "/billing/plans", nil)).Items {
		prices[offer.ID] = offer.PriceCents
	}

	assert.Equal(t, map[api.PlanOfferID]int{"pro_monthly": 499, "pro_yearly": 3500, "counselor_pro_monthly": 999, "counselor_pro_yearly": 7999}, prices)
}

func TestCheckoutIsUnavailableUntilConfigured(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)

	client.Send("POST", "/billing/checkout", object{"offerId": "pro_monthly"}).RequireError(409, api.ErrorCodeCheckoutUnavailable)
}

func TestPurchaseThroughMockCheckoutGrantsPlan(t *testing.T) {
	t.Parallel()
	visits := make(chan url.Values, 1)
	mockCheckout := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) { visits <- request.URL.Query() }))
	defer mockCheckout.Close()
	server := startWithCheckout(t, mockCheckout.URL+"?shop=fablelamp")
	client := server.SignUp(account.Free)

	page, err := http.Get(testserver.Decode[api.Checkout](client.Send("POST", "/billing/checkout", object{"offerId": "pro_monthly"})).URL)
	require.NoError(t, err)
	require.NoError(t, page.Body.Close())
	query := <-visits
	deliverEvent(t, server, buildEvent(uuid.MustParse(query.Get("userId")), "purchase", server.Now()))

	assert.Equal(t, url.Values{"shop": {"fablelamp"}, "offerId": {"pro_monthly"}, "userId": {client.User.ID.String()}}, query)
	assert.Equal(t, api.PlanPro, client.GetEntitlement().Plan)
}

func TestCallbackRefusesWrongOrStaleSignature(t *testing.T) {
	t.Parallel()
	server, client := signUpWithCheckout(t)
	event := buildEvent(client.User.ID, "purchase", server.Now())

	sendSignedEvent(t, server, event, "another secret", server.Now()).RequireError(401, api.ErrorCodeUnauthorized)
	sendSignedEvent(t, server, event, callbackSecret, server.Now().Add(-6*time.Minute)).RequireError(401, api.ErrorCodeUnauthorized)

	assert.Equal(t, api.PlanFree, client.GetEntitlement().Plan)
}

func TestCallbackIsClosedWithoutSecret(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	event := buildEvent(server.SignUp(account.Free).User.ID, "purchase", server.Now())

	sendSignedEvent(t, server, event, "", server.Now()).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestReplayedEventChangesNothing(t *testing.T) {
	t.Parallel()
	server, client := signUpWithCheckout(t)
	occurredAt := server.Now()
	purchase := buildEvent(client.User.ID, "purchase", occurredAt)
	deliverEvent(t, server, purchase)
	deliverEvent(t, server, buildEvent(client.User.ID, "cancellation", occurredAt))

	deliverEvent(t, server, purchase)

	assert.False(t, client.GetEntitlement().WillRenew)
}

func TestLateEventDoesNotUndoNewerOne(t *testing.T) {
	t.Parallel()
	server, client := signUpWithCheckout(t)
	purchasedAt := server.Now()
	server.AdvanceTime(time.Hour)
	deliverEvent(t, server, buildEvent(client.User.ID, "cancellation", server.Now()))
	expected := client.GetEntitlement()

	deliverEvent(t, server, buildEvent(client.User.ID, "purchase", purchasedAt))

	assert.Equal(t, expected, client.GetEntitlement())
}

func TestCancelledPlanLastsUntilPeriodEnds(t *testing.T) {
	t.Parallel()
	server, client := signUpWithCheckout(t)
	deliverEvent(t, server, buildEvent(client.User.ID, "cancellation", server.Now()))
	cancelled := client.GetEntitlement()
	require.Equal(t, api.PlanPro, cancelled.Plan)

	server.SetTime(cancelled.PlanRenewsAt.Add(time.Second))

	assert.Equal(t, api.PlanFree, client.GetEntitlement().Plan)
}

func TestClientCannotSetItsOwnPlan(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)

	client.Send("PATCH", "/me", object{"plan": "pro"}).RequireStatus(http.StatusOK)
	client.Send("POST", "/dev/billing/grant", object{"plan": "pro"}).RequireError(404, api.ErrorCodeNotFound)

	assert.Equal(t, api.PlanFree, client.GetEntitlement().Plan)
}

func TestJoiningWaitlistTwiceKeepsFirstEntry(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	first := testserver.Decode[api.WaitlistEntry](client.Send("POST", "/waitlist", object{"mode": "worlds"}))

	client.Send("POST", "/waitlist", object{"mode": "worlds"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.WaitlistEntry{first}, testserver.Decode[api.WaitlistEntryList](client.Send("GET", "/waitlist", nil)).Items)
}
