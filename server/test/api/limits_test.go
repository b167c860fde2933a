package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func startWithVariables(t *testing.T, variables map[string]string) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Options{Variables: variables, IsWorkerStopped: true})
}

func requestEmailFor(server *testserver.Server, email string, headers ...string) testserver.Response {
	return server.NewClient().Send("POST", "/auth/email", object{"email": email}, headers...)
}

func TestSignInEmailsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := startWithVariables(t, map[string]string{"LIMIT_SIGN_IN_EMAILS_PER_HOUR": "1"})
	server.RequestSignInEmail(parentEmail)

	refused := requestEmailFor(server, strings.ToUpper(parentEmail))

	refused.RequireError(429, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, refused.Header.Get("Retry-After"))
	requestEmailFor(server, "other@fablelamp.test").RequireStatus(http.StatusNoContent)
}

func TestSchoolBehindOneIPCanSignIn(t *testing.T) {
	t.Parallel()
	server := startAPI(t)

	responses := testserver.SendInParallel(60, func(index int) testserver.Response {
		return requestEmailFor(server, fmt.Sprintf("teacher%d@fablelamp.test", index))
	})

	assert.Equal(t, map[int]int{204: 60}, testserver.CountByStatus(responses))
}

func TestIPLimitOfSignIn(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		variable, value string
		expectedStatus  int
	}{
		"ignores X-Forwarded-For by default":          {"TRUSTED_PROXIES", "", 429},
		"uses X-Forwarded-For behind a trusted proxy": {"TRUSTED_PROXIES", "127.0.0.1", 204},
		"skips an exempt network":                     {"LIMIT_EXEMPT_NETWORKS", "127.0.0.0/8", 204},
	} {
		t.Run(name, func(t *testing.T) {
			server := startWithVariables(t, map[string]string{"LIMIT_IP_SIGN_IN_REQUESTS_PER_HOUR": "1", testCase.variable: testCase.value})
			requestEmailFor(server, "first@fablelamp.test", "X-Forwarded-For", "192.0.2.1").RequireStatus(http.StatusNoContent)

			requestEmailFor(server, "second@fablelamp.test", "X-Forwarded-For", "192.0.2.2").RequireStatus(testCase.expectedStatus)
		})
	}
}

func TestRequestsAreLimitedPerAccount(t *testing.T) {
	t.Parallel()
	server := startWithVariables(t, map[string]string{"LIMIT_USER_REQUESTS_PER_MINUTE": "1"})
	busy, other := server.SignUp(account.Free), server.SignUp(account.Free)
	busy.Send("GET", "/me", nil).RequireStatus(http.StatusOK)

	busy.Send("GET", "/me", nil).RequireError(429, api.ErrorCodeRateLimited)
	other.Send("GET", "/me", nil).RequireStatus(http.StatusOK)
}

func TestUnlimitedPlanHasDailyCeiling(t *testing.T) {
	t.Parallel()
	client := startWithVariables(t, map[string]string{"LIMIT_STORIES_PER_DAY": "1"}).SignUp(account.Pro)
	request := createChildRequest(client)
	client.StartStory(request)

	client.Send("POST", "/stories", request).RequireError(429, api.ErrorCodeRateLimited)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)

	client.Send("POST", "/stories", object{"setting": strings.Repeat("a", 300<<10)}).RequireError(413, api.ErrorCodeTooLarge)
}

func TestMalformedRequestsAreRefusedAsInvalidInput(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	for _, body := range []string{"", "{", "null", "[]", `"text"`, `{"childId": 7}`, `{"childId": "7"}`} {
		client.Send("POST", "/stories", []byte(body)).RequireError(422, api.ErrorCodeInvalidInput)
	}
	for _, query := range []string{"limit=0", "limit=201", "limit=x", "limit=", "cursor=x", "q=%00", "q=%ff", "themeId=%00", "from=yesterday", "childId=7"} {
		response := client.Send("GET", "/stories?"+query, nil)
		assert.Equal(t, 422, response.Status, "query %s: %s", query, response.Body)
	}
}

func TestRouterHasExactlyTheDocumentedRoutes(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var expectedRoutes, routes []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			expectedRoutes = append(expectedRoutes, method+" "+strings.NewReplacer("{", ":", "}", "").Replace(path))
		}
	}

	router, err := startAPI(t).API.NewRouter()
	require.NoError(t, err)

	for _, route := range router.Routes() {
		routes = append(routes, route.Method+" "+route.Path)
	}
	assert.ElementsMatch(t, expectedRoutes, routes)
}

func TestReadinessFailsWithoutRedis(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	client := startWithVariables(t, map[string]string{"REDIS_URL": "redis://" + redisServer.Addr()}).NewClient()
	client.Send("GET", "/ready", nil).RequireStatus(http.StatusNoContent)

	redisServer.Close()

	client.Send("GET", "/ready", nil).RequireError(503, api.ErrorCodeUnavailable)
	client.Send("HEAD", "/health", nil).RequireStatus(http.StatusNoContent)
}

func TestDatabaseErrorIsNotSentToClient(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	require.NoError(t, server.DB.Exec("DROP TABLE waitlist_entries").Error)

	response := client.Send("GET", "/waitlist", nil)

	response.RequireError(500, api.ErrorCodeInternal)
	assert.NotContains(t, string(response.Body), "waitlist_entries")
}
