package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/story"
)

const (
	socketTimeout        = 10 * time.Second
	maxSocketMessageSize = 4 << 10
)

// The token in the first message authenticates the socket, not a cookie, so any Origin is safe. Android sends one.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

func (server *Server) WatchStories(ctx context.Context, _ api.WatchStoriesRequestObject) (api.WatchStoriesResponseObject, error) {
	c := getGinContext(ctx)
	if !websocket.IsWebSocketUpgrade(c.Request) {
		return nil, errMalformedRequest
	}
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return nil, errMalformedRequest
	}
	defer socket.Close()

	closeMessage := websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")
	if err := server.streamStory(c.Request.Context(), socket); err != nil {
		closeMessage = websocket.FormatCloseMessage(websocket.CloseInternalServerErr, string(apperror.Internal))
		if appError, ok := errors.AsType[*apperror.Error](err); ok {
			closeMessage = websocket.FormatCloseMessage(websocket.ClosePolicyViolation, string(appError.Code))
		}
	}
	// The client may be gone, and it polls after any close without a final status.
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketTimeout))
	return nil, nil
}

func (server *Server) streamStory(ctx context.Context, socket *websocket.Conn) error {
	var subscription struct {
		Token   string    `json:"token"`
		StoryID uuid.UUID `json:"storyId"`
	}
	socket.SetReadLimit(maxSocketMessageSize)
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	if err := socket.ReadJSON(&subscription); err != nil {
		return errMalformedRequest
	}
	user, err := server.Auth.AuthenticateToken(ctx, subscription.Token)
	if err != nil {
		return err
	}
	if err := server.countUserRequest(ctx, user); err != nil {
		return err
	}
	if err := socket.SetReadDeadline(time.Time{}); err != nil {
		return err
	}

	// Only a read notices that the client has closed the socket. The protocol has no second client message.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		_, _, _ = socket.NextReader()
	}()
	return server.Stories.WatchStory(ctx, user.ID, subscription.StoryID, func(current story.Story) error {
		if err := socket.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
			return err
		}
		return socket.WriteJSON(encodeStory(current))
	})
}
