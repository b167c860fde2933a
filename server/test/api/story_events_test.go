package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func openStorySocket(t *testing.T, server *testserver.Server, token string, storyID uuid.UUID) *websocket.Conn {
	t.Helper()
	socketURL := "ws" + strings.TrimPrefix(server.URL, "http") + "/stories/events"
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, http.Header{"Origin": {"http://localhost:8081"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(30*time.Second)))
	require.NoError(t, socket.WriteJSON(object{"token": token, "storyId": storyID}))
	return socket
}

func readStory(t *testing.T, socket *websocket.Conn) api.Story {
	t.Helper()
	var received api.Story
	require.NoError(t, socket.ReadJSON(&received))
	return received
}

func TestSocketSendsStepsUntilReady(t *testing.T) {
	t.Parallel()
	writer, release := newBlockedWriter(t)
	server := startWithWriter(t, writer)
	client := server.SignUp(account.Free)
	socket := openStorySocket(t, server, client.Token, client.StartStory(createChildRequest(client)).ID)

	received := readStory(t, socket)
	assert.Equal(t, new(api.StoryStepWriting), received.Step)
	release()
	for received.Status == api.StoryStatusGenerating {
		received = readStory(t, socket)
	}

	assert.Len(t, received.Pages, 5)
}

func TestSocketClosesAfterStoryThatIsAlreadyReady(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	ready := client.CreateReadyStory(request)
	socket := openStorySocket(t, server, client.Token, ready.ID)

	assert.Equal(t, ready, readStory(t, socket))

	_, _, err := socket.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.CloseNormalClosure}, err)
}

func TestSocketSendsNoStoryWithoutOwnersToken(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	owner := server.SignUp(account.Free)
	storyID := owner.StartStory(createChildRequest(owner)).ID
	for token, expectedReason := range map[string]string{"": "unauthorized", server.SignUp(account.Free).Token: "not_found"} {
		_, _, err := openStorySocket(t, server, token, storyID).ReadMessage()

		assert.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: expectedReason}, err)
	}
}
