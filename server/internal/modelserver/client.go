// Package modelserver calls the HTTP API of a language or speech model that the operator runs.
package modelserver

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"
)

const (
	initialBackoff = 100 * time.Millisecond
	maxBackoff     = 8 * time.Second
)

// ErrReplyTooLarge marks a reply body above the client's limit.
var ErrReplyTooLarge = errors.New("reply exceeds the size limit")

// Client posts JSON to one server.
type Client struct {
	baseURL       string
	apiKey        string
	maxReplyBytes int64
	httpClient    *http.Client
}

// New returns a client for baseURL, which ends in "/v1". apiKey may be empty.
func New(baseURL, apiKey string, maxReplyBytes int64) *Client {
	return &Client{
		baseURL:       strings.TrimSuffix(baseURL, "/"),
		apiKey:        apiKey,
		maxReplyBytes: maxReplyBytes,
		httpClient: &http.Client{
			// A redirect would send a child's data to an address that the operator did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Post returns the body of a 200 reply. It retries 429 and 503 until ctx ends, so ctx needs a deadline.
// Errors omit the reply body, because servers echo prompts and generated text in it.
func (client *Client) Post(ctx context.Context, path string, payload any) ([]byte, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode request to %s: %w", path, err)
	}
	for backoff := initialBackoff; ; backoff = min(2*backoff, maxBackoff) {
		reply, err := client.send(ctx, path, body)
		if err != nil {
			return nil, fmt.Errorf("POST %s: %w", path, err)
		}
		if reply.status == http.StatusOK {
			return reply.body, nil
		}
		if reply.status != http.StatusTooManyRequests && reply.status != http.StatusServiceUnavailable {
			return nil, fmt.Errorf("POST %s: status %d", path, reply.status)
		}
		select {
		case <-time.After(max(backoff, reply.retryAfter)):
		case <-ctx.Done():
			return nil, fmt.Errorf("POST %s: status %d: %w", path, reply.status, ctx.Err())
		}
	}
}

type reply struct {
	status     int
	retryAfter time.Duration
	body       []byte
}

func (client *Client) send(ctx context.Context, path string, body []byte) (reply, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return reply{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if client.apiKey != "" {
		request.Header.Set("Authorization", "Bearer "+client.apiKey)
	}
	response, err := client.httpClient.Do(request)
	if err != nil {
		return reply{}, err
	}
	defer func() { _ = response.Body.Close() }()
	replyBody, err := io.ReadAll(io.LimitReader(response.Body, client.maxReplyBytes+1))
	if err != nil {
		return reply{}, err
	}
	if int64(len(replyBody)) > client.maxReplyBytes {
		return reply{}, fmt.Errorf("%w of %d bytes", ErrReplyTooLarge, client.maxReplyBytes)
	}
	// An absent or date-valued Retry-After parses as 0, which leaves the backoff in force.
	retryAfterSeconds, _ := strconv.Atoi(response.Header.Get("Retry-After"))
	return reply{response.StatusCode, time.Duration(retryAfterSeconds) * time.Second, replyBody}, nil
}
