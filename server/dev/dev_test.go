package main

import (
	"bytes"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

// serveDevRequest sends one request from remoteAddress to the dev routes of server.
func serveDevRequest(t *testing.T, server *testserver.Server, request *http.Request, remoteAddress string) *httptest.ResponseRecorder {
	t.Helper()
	router, err := server.API.NewRouter(newCORSMiddleware())
	require.NoError(t, err)
	devRoutes{api: server.API, mailbox: server.Mailbox, writer: server.Writer}.register(router)
	request.RemoteAddr = remoteAddress
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func postAs(t *testing.T, server *testserver.Server, client *testserver.Client, path, body string) {
	t.Helper()
	request := httptest.NewRequest("POST", path, strings.NewReader(body))
	request.Header.Set("Authorization", "Bearer "+client.Token)
	require.Equal(t, http.StatusNoContent, serveDevRequest(t, server, request, "127.0.0.1:1").Code)
}

func TestMailboxAnswersOnlyOnLoopback(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	code := server.RequestSignInEmail("dana@fablelamp.test").Code
	for remoteAddress, isCodeExpected := range map[string]bool{"127.0.0.1:1": true, "192.0.2.1:1": false} {
		response := serveDevRequest(t, server, httptest.NewRequest("GET", "/dev/mailbox?email=dana@fablelamp.test", nil), remoteAddress)

		assert.Equal(t, isCodeExpected, strings.Contains(response.Body.String(), code), remoteAddress)
	}
}

func TestCORSAdmitsOnlyLocalOrigins(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	for origin, expectedStatus := range map[string]int{"http://localhost:8081": 204, "http://192.168.1.20:8081": 204, "https://site.test": 403} {
		request := httptest.NewRequest("OPTIONS", "/stories", nil)
		request.Header.Set("Origin", origin)

		assert.Equal(t, expectedStatus, serveDevRequest(t, server, request, "127.0.0.1:1").Code, origin)
	}
}

func TestWriterModeAppliesToOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{})
	failing, other := server.SignUp(account.Free), server.SignUp(account.Free)
	input := testserver.Object{"quickGroup": testserver.Object{"age": 4, "readingLevel": "early"}}

	postAs(t, server, failing, "/dev/writer", `{"mode": "failing"}`)

	assert.Equal(t, api.StoryStatusFailed, failing.WaitForStory(failing.StartStory(input).ID).Status)
	other.CreateReadyStory(input)
}

func TestGrantSetsPlan(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	client := server.SignUp(account.Free)

	postAs(t, server, client, "/dev/billing/grant", `{"plan": "counselor_pro"}`)

	assert.Equal(t, api.PlanCounselorPro, client.GetEntitlement().Plan)
}

func TestSeedingTwiceWritesEachStoryOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})

	require.NoError(t, seedTestLogins(t.Context(), server.App))
	require.NoError(t, seedTestLogins(t.Context(), server.App))

	for _, login := range testLogins {
		library := testserver.Decode[api.StoryList](server.SignIn(login.email).Send("GET", "/stories", nil))
		assert.Len(t, library.Items, len(login.stories), login.email)
	}
}

func TestSeededParentHasThreeFreeStoriesLeft(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})

	require.NoError(t, seedTestLogins(t.Context(), server.App))

	assert.Equal(t, new(3), server.SignIn(parentLogin.email).GetEntitlement().RemainingFreeStoryCount)
}

func TestPrintedPageMakesNoRequest(t *testing.T) {
	t.Parallel()
	var requestCount atomic.Int32
	imageServer := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
	defer imageServer.Close()
	html := fmt.Sprintf(`<h1>Report</h1><img src="%[1]s"><iframe src="%[1]s"></iframe><script>fetch("%[1]s")</script>`, imageServer.URL)

	pdf, err := printHTML(t.Context(), os.Getenv("CHROMIUM_PATH"), []byte(html))

	require.NoError(t, err)
	assert.True(t, bytes.HasPrefix(pdf, []byte("%PDF-")))
	assert.Zero(t, requestCount.Load())
}
