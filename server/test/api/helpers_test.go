// Package api_test tests the API over HTTP, on the production wiring.
package api_test

import (
	"testing"

	"github.com/google/uuid"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

// startAPI starts a server whose worker is stopped, so each story stays generating.
func startAPI(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Options{IsWorkerStopped: true})
}

// startWithWriter starts a server whose worker writes with writer.
func startWithWriter(t *testing.T, writer *testserver.RecordingWriter) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Options{WriteStory: writer.WriteStory})
}

// signUpWithChild returns a new account on a server that writes fixed pages, and a story request for its child.
func signUpWithChild(t *testing.T, plan account.Plan) (*testserver.Server, *testserver.Client, object) {
	t.Helper()
	server := startWithWriter(t, &testserver.RecordingWriter{})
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
