package api_test

import (
	"crypto/rand"
	"encoding/hex"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

const parentEmail = "dana@fablelamp.test"

func verifyCode(server *testserver.Server, code string) testserver.Response {
	return server.NewClient().Send("POST", "/auth/verify", object{"email": parentEmail, "code": code, "role": "parent"})
}

func verifyLink(t *testing.T, server *testserver.Server, link string) testserver.Response {
	t.Helper()
	linkURL, err := url.Parse(link)
	require.NoError(t, err)
	return server.NewClient().Send("POST", "/auth/verify", object{"token": linkURL.Query().Get("token"), "role": "parent"})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignInCreatesFreeAccountWithRoleAndTimeZone(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	code := server.RequestSignInEmail(parentEmail).Code

	user := testserver.Decode[api.Session](server.NewClient().Send("POST", "/auth/verify",
		object{"email": parentEmail, "code": code, "role": "counselor", "timeZone": "America/Chicago"})).User

	assert.Equal(t, api.User{
		ID: user.ID, Email: parentEmail, Role: api.RoleCounselor, Plan: api.PlanFree,
		TimeZone: "America/Chicago", StoryWriter: api.UserStoryWriterTemplate, CreatedAt: user.CreatedAt,
	}, user)
}

func TestSignInKeepsRoleOfExistingAccount(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	server.SignIn(parentEmail).Send("PATCH", "/me", object{"role": "provider"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleProvider, server.SignIn(parentEmail).User.Role)
}

func TestSignInIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	server := startAPI(t)

	assert.Equal(t, server.SignIn(parentEmail).User.ID, server.SignIn("  Dana@Fablelamp.TEST ").User.ID)
}

func TestSignInEmailRefusesInvalidAddress(t *testing.T) {
	t.Parallel()
	client := startAPI(t).NewClient()
	for _, email := range []string{"", "dana", "dana@", "Dana <dana@fablelamp.test>", "a@fablelamp.test\r\nBcc: b@fablelamp.test", "a\x00@fablelamp.test"} {
		fields := client.Send("POST", "/auth/email", object{"email": email}).RequireError(422, api.ErrorCodeInvalidInput)
		assert.Contains(t, fields, "email", "address %q", email)
	}
}

func TestSignInEmailHasCodeAndLinkInHTML(t *testing.T) {
	t.Parallel()
	received := startAPI(t).RequestSignInEmail(parentEmail)

	assert.Contains(t, received.HTML, ">"+received.Code+"<")
	assert.Contains(t, received.HTML, `href="`+received.Link+`"`)
}

func TestSignInEmailIsUnavailableWithoutSMTP(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	server.RequestSignInEmail(parentEmail)
	server.Mailbox.Close()

	server.NewClient().Send("POST", "/auth/email", object{"email": parentEmail}).RequireError(503, api.ErrorCodeUnavailable)
}

func TestCodeAndLinkAreNotStoredOrLogged(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	received := server.RequestSignInEmail(parentEmail)
	_, token, _ := strings.Cut(received.Link, "token=")
	server.NewClient().Send("GET", "/auth/link?token="+token, nil).RequireStatus(http.StatusOK)

	stored := server.DumpText() + server.Logs.String()
	assert.NotContains(t, stored, hex.EncodeToString([]byte(received.Code)))
	assert.NotContains(t, stored, `"`+received.Code+`"`)
	assert.NotContains(t, stored, token)
}

func TestCodeSignsInOnceUnderParallelUse(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	code := server.RequestSignInEmail(parentEmail).Code

	responses := testserver.SendInParallel(5, func(int) testserver.Response { return verifyCode(server, code) })

	assert.Equal(t, map[int]int{200: 1, 401: 4}, testserver.CountByStatus(responses))
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		code := server.RequestSignInEmail(parentEmail).Code
		for range wrongCount {
			verifyCode(server, getWrongCode(code)).RequireError(401, api.ErrorCodeInvalidCode)
		}
		verifyCode(server, code).RequireStatus(expectedStatus)
	}
}

func TestParallelGuessesAreComparedOnlyFiveTimes(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	code := server.RequestSignInEmail(parentEmail).Code

	testserver.SendInParallel(30, func(int) testserver.Response { return verifyCode(server, getWrongCode(code)) })

	var attemptCount int
	require.NoError(t, server.DB.Raw("SELECT attempt_count FROM sign_in_codes").Scan(&attemptCount).Error)
	assert.Equal(t, 5, attemptCount)
	verifyCode(server, code).RequireError(401, api.ErrorCodeInvalidCode)
}

func TestCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	for elapsed, expectedStatus := range map[time.Duration]int{9 * time.Minute: http.StatusOK, 10 * time.Minute: http.StatusUnauthorized} {
		code := server.RequestSignInEmail(parentEmail).Code
		server.AdvanceTime(elapsed)
		verifyCode(server, code).RequireStatus(expectedStatus)
	}
}

func TestNewEmailReplacesEarlierLink(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	earlier := server.RequestSignInEmail(parentEmail)
	server.RequestSignInEmail(parentEmail)

	verifyLink(t, server, earlier.Link).RequireError(401, api.ErrorCodeInvalidCode)
}

func TestOpeningLinkPageDoesNotConsumeToken(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	link := server.RequestSignInEmail(parentEmail).Link

	page := server.NewClient().Send("GET", strings.TrimPrefix(link, server.Variables["PUBLIC_URL"]), nil).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="fablelamp://sign-in?token=`)
	verifyLink(t, server, link).RequireStatus(http.StatusOK)
}

func TestUsingLinkConsumesCode(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	received := server.RequestSignInEmail(parentEmail)
	verifyLink(t, server, received.Link).RequireStatus(http.StatusOK)

	verifyCode(server, received.Code).RequireError(401, api.ErrorCodeInvalidCode)
}

func TestLinkPageKeepsTokenAsText(t *testing.T) {
	t.Parallel()
	page := startAPI(t).NewClient().Send("GET", "/auth/link?token="+url.QueryEscape(`"><b>x</b>`), nil).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(page.Body), "<b>")
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	phone, tablet := server.SignIn(parentEmail), server.SignIn(parentEmail)

	phone.Send("DELETE", "/auth/session", nil).RequireStatus(http.StatusNoContent)

	phone.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
	tablet.Send("GET", "/me", nil).RequireStatus(http.StatusOK)
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignIn(parentEmail)
	server.AdvanceTime(181 * 24 * time.Hour)

	client.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignIn(parentEmail)
	parsed, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)
	client.Token, err = parsed.SignedString([]byte(rand.Text()))
	require.NoError(t, err)

	client.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	server.SignIn(parentEmail)
	server.RequestSignInEmail("unfinished@fablelamp.test")
	server.AdvanceTime(time.Hour)

	require.NoError(t, server.API.Auth.DeleteExpiredRows(t.Context()))

	assert.Equal(t, 0, server.CountRows("sign_in_codes"))
	assert.Equal(t, 1, server.CountRows("sessions"))
}
