package llmwriter_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

var suitableVerdict = object{"verdict": "suitable"}

func buildStoryContent(pageCount int) object {
	page := object{
		"text": "Mila held her belly. She breathed.", "backdrop": "classroom", "timeOfDay": "day", "framing": "wide",
		"pose": "breathe", "mood": "calm", "companion": "none", "prop": "none",
	}
	return object{"title": "Mila and the Quiet Room", "pages": slices.Repeat([]object{page}, pageCount)}
}

// startWithModel returns a free account on a server whose model gives contents in turn, and the model's requests.
func startWithModel(t *testing.T, contents ...object) (*testserver.Client, <-chan string) {
	requests := make(chan string, len(contents))
	model := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		content, _ := json.Marshal(contents[len(requests)])
		requests <- string(body)
		_ = json.NewEncoder(writer).Encode(object{"choices": []object{{"message": object{"content": string(content)}}}})
	}))
	t.Cleanup(model.Close)
	server := testserver.Start(t, testserver.Options{Variables: map[string]string{"LLM_BASE_URL": model.URL + "/v1", "LLM_MODEL": "model"}})
	client := server.SignUp(account.Free)
	client.Send("PATCH", "/me", object{"hasAcceptedLlmNotice": true}).RequireStatus(http.StatusOK)
	return client, requests
}

func TestDraftWithElevenOfTwelvePagesIsRegenerated(t *testing.T) {
	client, _ := startWithModel(t, buildStoryContent(11), buildStoryContent(12), suitableVerdict)

	story := client.CreateReadyStory(object{"childId": client.CreateChild(nil).ID, "length": "long"})

	assert.Len(t, story.Pages, 12)
}

func TestClassifierFailureFailsTheStoryWithoutCountingIt(t *testing.T) {
	client, _ := startWithModel(t, buildStoryContent(5), object{})

	story := client.WaitForStory(client.StartStory(object{"childId": client.CreateChild(nil).ID}).ID)

	assert.Equal(t, api.StoryStatusFailed, story.Status)
	assert.Equal(t, new(3), client.GetEntitlement().RemainingFreeStoryCount)
}

func TestNoProfileSurnameOrStudentRefReachesTheModel(t *testing.T) {
	client, requests := startWithModel(t, buildStoryContent(5), suitableVerdict)
	client.CreateChild(object{"name": "Noor Haddad", "studentRef": "Q-77"})
	student := client.CreateChild(object{"name": "Mila Kowalski", "studentRef": "S-1042"})

	client.CreateReadyStory(object{
		"childId": student.ID, "themeId": "big-worries", "skillId": "belly-breathing",
		"note": "s-1042 (mila kowalski) frets about noor haddad, Q-77",
	})

	require.Len(t, requests, 2)
	sent := <-requests + <-requests
	assert.Contains(t, sent, "frets about")
	assert.NotRegexp(t, `(?i)kowalski|S-1042|noor|haddad|Q-77`, sent)
}
