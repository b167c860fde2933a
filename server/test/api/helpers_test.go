// Package api_test tests the API over HTTP, on the production wiring.
package api_test

import (
	"context"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/writing"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

// startAPI starts a server whose worker is stopped, so each story stays generating.
func startAPI(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Options{IsWorkerStopped: true})
}

// startWithWriter starts a server whose worker writes with writer.
func startWithWriter(t *testing.T, writer *recordingWriter) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Options{WriteStory: writer.writeStory})
}

// signUpWithChild returns a new account on a server that writes fixed pages, and a story request for its child.
func signUpWithChild(t *testing.T, plan account.Plan) (*testserver.Server, *testserver.Client, object) {
	t.Helper()
	server := startWithWriter(t, &recordingWriter{})
	client := server.SignUp(plan)
	return server, client, createChildRequest(client)
}

// createChildRequest saves a profile and returns a story request for it.
func createChildRequest(client *testserver.Client) object {
	return object{"childId": client.CreateChild(nil).ID, "setting": "Bedtime"}
}

func getStoryPath(storyID uuid.UUID) string {
	return "/stories/" + storyID.String()
}

func listStoryIDs(client *testserver.Client, query string) []uuid.UUID {
	return getStoryIDs(testserver.Decode[api.StoryList](client.Send("GET", "/stories?"+query, nil)).Items)
}

func getStoryIDs(stories []api.Story) []uuid.UUID {
	storyIDs := []uuid.UUID{}
	for _, listed := range stories {
		storyIDs = append(storyIDs, listed.ID)
	}
	return storyIDs
}

func getRemainingCount(client *testserver.Client) int {
	return *client.GetEntitlement().RemainingFreeStoryCount
}

// recordingWriter records its requests. Its zero value returns fixed pages.
type recordingWriter struct {
	// write replaces the fixed pages. attemptIndex counts all calls from 0.
	write    func(ctx context.Context, request writing.Request, attemptIndex int) (writing.Draft, error)
	mutex    sync.Mutex
	requests []writing.Request
}

// newBlockedWriter returns a writer that waits until release is called or its context ends.
func newBlockedWriter(t *testing.T) (writer *recordingWriter, release func()) {
	releaseContext, release := context.WithCancel(t.Context())
	return &recordingWriter{write: func(ctx context.Context, request writing.Request, _ int) (writing.Draft, error) {
		select {
		case <-releaseContext.Done():
			return fake.BuildFixedDraft(request), nil
		case <-ctx.Done():
			return writing.Draft{}, ctx.Err()
		}
	}}, release
}

func (writer *recordingWriter) writeStory(ctx context.Context, request writing.Request) (writing.Draft, error) {
	writer.mutex.Lock()
	writer.requests = append(writer.requests, request)
	attemptIndex := len(writer.requests) - 1
	writer.mutex.Unlock()
	if writer.write == nil {
		return fake.BuildFixedDraft(request), nil
	}
	return writer.write(ctx, request, attemptIndex)
}

func (writer *recordingWriter) getRequests() []writing.Request {
	writer.mutex.Lock()
	defer writer.mutex.Unlock()
	return slices.Clone(writer.requests)
}

func (writer *recordingWriter) waitForRequest(t *testing.T) {
	t.Helper()
	testserver.WaitUntil(t, "the writer is called", func() bool { return len(writer.getRequests()) > 0 })
}
