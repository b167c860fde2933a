package api_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func TestSocketSendsStepsUntilReady(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	server := startWithWriter(t, writer)
	client := server.SignUp(account.Free)
	socket := client.OpenStorySocket(client.StartStory(createChildRequest(client)).ID)

	assert.Equal(t, new(api.StoryStepWriting), socket.ReadStory().Step)
	release()

	assert.Len(t, socket.ReadOutcome().Pages, 5)
}

func TestSocketClosesAfterStoryThatIsAlreadyReady(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	ready := client.CreateReadyStory(request)
	socket := client.OpenStorySocket(ready.ID)

	assert.Equal(t, ready, socket.ReadStory())

	_, _, err := socket.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseNormalClosure}, err)
}

func TestSocketSendsNoStoryWithoutOwnersToken(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	owner := server.SignUp(account.Free)
	storyID := owner.StartStory(createChildRequest(owner)).ID
	for expectedReason, client := range map[string]*testserver.Client{"unauthorized": server.NewClient(), "not_found": server.SignUp(account.Free)} {
		_, _, err := client.OpenStorySocket(storyID).ReadMessage()

		assert.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: expectedReason}, err)
	}
}
