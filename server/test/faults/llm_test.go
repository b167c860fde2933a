package faults_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

// modelServer is a chat-completions server that writes one story and finds every draft suitable.
type modelServer struct {
	// fault, when set, handles each request in place of the model.
	fault                          atomic.Pointer[http.HandlerFunc]
	requestCount, openRequestCount atomic.Int32
}

func (model *modelServer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	model.openRequestCount.Add(1)
	defer model.openRequestCount.Add(-1)
	fault := model.fault.Load()
	model.requestCount.Add(1)
	if fault != nil {
		(*fault)(writer, request)
		return
	}
	page := object{
		"text": "Mila lit the lamp. She smiled.", "backdrop": "bedroom", "timeOfDay": "night", "framing": "wide",
		"pose": "sit", "mood": "calm", "companion": "none", "prop": "none",
	}
	reply := object{"title": "Mila and the Lamp", "pages": slices.Repeat([]object{page}, 5)}
	if bytes.Contains(body, []byte(`"name":"classify"`)) {
		reply = object{"verdict": "suitable"}
	}
	content, _ := json.Marshal(reply)
	_ = json.NewEncoder(writer).Encode(object{"choices": []object{{"message": object{"content": string(content)}}}})
}

func replyWithStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }
}

func waitForDisconnection(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() }

type modelFixture struct {
	model      *modelServer
	server     *testserver.Server
	client     *testserver.Client
	storyInput object
}

// startStoryWithModelFault returns once the story's first request has met fault.
func startStoryWithModelFault(t *testing.T, fault http.HandlerFunc) (modelFixture, api.Story) {
	t.Helper()
	model := &modelServer{}
	model.fault.Store(&fault)
	httpServer := httptest.NewServer(model)
	t.Cleanup(httpServer.Close)
	server := testserver.Start(t, testserver.Options{Variables: map[string]string{"LLM_BASE_URL": httpServer.URL + "/v1", "LLM_MODEL": "model"}})
	client := server.SignUp(account.Free)
	fixture := modelFixture{model: model, server: server, client: client, storyInput: object{"childId": client.CreateChild(nil).ID}}
	started := client.StartStory(fixture.storyInput)
	testserver.WaitUntil(t, "the model is called", func() bool { return model.requestCount.Load() > 0 })
	return fixture, started
}

// requireRecovery checks that the next story is written, and is the only one counted.
func (fixture modelFixture) requireRecovery(t *testing.T) {
	t.Helper()
	fixture.model.fault.Store(nil)
	fixture.client.CreateReadyStory(fixture.storyInput)
	requireCountedStories(t, fixture.server, 1)
}

func TestStoryFailsWhenTheModelFails(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]http.HandlerFunc{
		"status 500":        replyWithStatus(http.StatusInternalServerError),
		"empty reply":       replyWithStatus(http.StatusOK),
		"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture, started := startStoryWithModelFault(t, fault)

			requireFailure(t, fixture.client.WaitForStory(started.ID), api.FailureReasonWriterError)
			fixture.requireRecovery(t)
		})
	}
}

func TestStoryFailsAtItsDeadlineWhenTheModelNeverAnswers(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]http.HandlerFunc{
		"hang":       waitForDisconnection,
		"status 503": replyWithStatus(http.StatusServiceUnavailable),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture, started := startStoryWithModelFault(t, fault)

			fixture.server.AdvanceTime(storyTimeout)

			requireFailure(t, fixture.client.GetStory(started.ID), api.FailureReasonTimeout)
			testserver.WaitUntil(t, "the model's request is closed", func() bool { return fixture.model.openRequestCount.Load() == 0 })
			fixture.requireRecovery(t)
		})
	}
}

func TestStoryWaitsForAModelThatIsLoading(t *testing.T) {
	t.Parallel()
	fixture, started := startStoryWithModelFault(t, replyWithStatus(http.StatusServiceUnavailable))
	require.Equal(t, api.StoryStatusGenerating, fixture.client.GetStory(started.ID).Status)

	fixture.model.fault.Store(nil)

	assert.Equal(t, api.StoryStatusReady, fixture.client.WaitForStory(started.ID).Status)
	requireCountedStories(t, fixture.server, 1)
}
