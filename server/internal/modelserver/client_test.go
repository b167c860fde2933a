package modelserver_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/modelserver"
)

const maxReplyBytes = 64

func startServer(t *testing.T, handler http.HandlerFunc) *modelserver.Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return modelserver.New(server.URL+"/v1/", "key", maxReplyBytes)
}

func TestPostSendsTheKeyToThePath(t *testing.T) {
	client := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, request.URL.Path+" "+request.Header.Get("Authorization"))
	})

	body, err := client.Post(t.Context(), "/echo", nil)

	require.NoError(t, err)
	assert.Equal(t, "/v1/echo Bearer key", string(body))
}

func TestPostRetriesOverload(t *testing.T) {
	statuses := []int{http.StatusServiceUnavailable, http.StatusTooManyRequests, http.StatusOK}
	var requestCount atomic.Int32
	client := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statuses[requestCount.Add(1)-1])
	})

	_, err := client.Post(t.Context(), "/", nil)

	require.NoError(t, err)
	assert.EqualValues(t, 3, requestCount.Load())
}

func TestPostWaitsForRetryAfterUntilTheDeadline(t *testing.T) {
	var requestCount atomic.Int32
	client := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.Header().Set("Retry-After", "600")
		writer.WriteHeader(http.StatusTooManyRequests)
	})
	ctx, cancel := context.WithTimeout(t.Context(), 400*time.Millisecond)
	defer cancel()

	_, err := client.Post(ctx, "/", nil)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
	assert.LessOrEqual(t, requestCount.Load(), int32(1))
}

func TestCancellationClosesTheRequest(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	closed := make(chan struct{})
	client := startServer(t, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		cancel()
		<-request.Context().Done()
		close(closed)
	})

	_, err := client.Post(ctx, "/", nil)

	assert.ErrorIs(t, err, context.Canceled)
	<-closed
}

func TestPostLimitsTheReplySize(t *testing.T) {
	for byteCount, expected := range map[int]error{maxReplyBytes: nil, maxReplyBytes + 1: modelserver.ErrReplyTooLarge} {
		client := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
			_, _ = io.WriteString(writer, strings.Repeat("a", byteCount))
		})

		_, err := client.Post(t.Context(), "/", nil)

		assert.ErrorIs(t, err, expected)
	}
}

func TestPostFollowsNoRedirect(t *testing.T) {
	client := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		http.Redirect(writer, request, "/elsewhere", http.StatusTemporaryRedirect)
	})

	_, err := client.Post(t.Context(), "/", nil)

	assert.ErrorContains(t, err, "status 307")
}
