package testserver

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/api"
)

// StorySocket is a WebSocket that follows one story.
type StorySocket struct {
	*websocket.Conn
	t testing.TB
}

// OpenStorySocket subscribes to a story. It sends an Origin header, as Android does.
func (client *Client) OpenStorySocket(storyID uuid.UUID) StorySocket {
	t := client.server.t
	t.Helper()
	socketURL := "ws" + strings.TrimPrefix(client.baseURL, "http") + "/stories/events"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, http.Header{"Origin": {"http://localhost:8081"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, connection.WriteJSON(Object{"token": client.Token, "storyId": storyID}))
	return StorySocket{Conn: connection, t: t}
}

// ReadStory returns the next message.
func (socket StorySocket) ReadStory() api.Story {
	socket.t.Helper()
	var received api.Story
	require.NoError(socket.t, socket.ReadJSON(&received))
	return received
}

// ReadOutcome returns the story once it is ready or failed, and closes the socket.
func (socket StorySocket) ReadOutcome() api.Story {
	socket.t.Helper()
	defer socket.Close()
	for {
		if received := socket.ReadStory(); received.Status != api.StoryStatusGenerating {
			return received
		}
	}
}
