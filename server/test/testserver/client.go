package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/api"
)

// httpClient keeps a connection open for each of many parallel callers.
var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// Object is a JSON request body.
type Object = map[string]any

// Client calls the API, with a bearer token when Token is set.
type Client struct {
	Token   string
	User    api.User
	server  *Server
	baseURL string
}

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a Client without a session.
func (server *Server) NewClient() *Client {
	return &Client{server: server, baseURL: server.URL}
}

// ConnectTo returns a Client with the same session that calls the replica at baseURL.
func (client *Client) ConnectTo(baseURL string) *Client {
	return &Client{Token: client.Token, User: client.User, server: client.server, baseURL: baseURL}
}

// Send sends body as JSON, or unchanged when it is a []byte. headers holds names and values in turn.
func (client *Client) Send(method, path string, body any, headers ...string) Response {
	t := client.server.t
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, client.baseURL+path, bytes.NewReader(content))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

// RequireStatus fails the test unless the response has expectedStatus.
func (response Response) RequireStatus(expectedStatus int) Response {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "body: %s", response.Body)
	return response
}

// RequireError fails the test unless the response has expectedStatus and expectedCode. It returns the field messages.
func (response Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) map[string]string {
	response.t.Helper()
	var body struct {
		Code    api.ErrorCode
		Message string
		Fields  map[string]string
	}
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	require.Equal(response.t, expectedCode, body.Code)
	require.NotEmpty(response.t, body.Message)
	return body.Fields
}

// Decode returns the JSON body of a response, and fails the test unless its status is 2xx.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var decoded T
	require.NoError(response.t, json.Unmarshal(response.Body, &decoded))
	return decoded
}

// SendInParallel calls send requestCount times at once and returns the responses in order of index.
func SendInParallel(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()
	return responses
}

// CountByStatus returns the number of responses with each status.
func CountByStatus(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
