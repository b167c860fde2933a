package testserver

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/standin"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls isDone on the test's goroutine, and fails the test after waitTimeout.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// RequestSignInEmail asks for a code and returns the email that arrives.
func (server *Server) RequestSignInEmail(email string) standin.SignInEmail {
	server.t.Helper()
	server.NewClient().Send("POST", "/auth/email", Object{"email": email}).RequireStatus(http.StatusNoContent)
	received, ok := server.Mailbox.FindEmail(account.NormalizeEmail(email))
	require.True(server.t, ok, "no email for %s", email)
	return received
}

// SignIn signs in by code. A new account is a parent on the free plan, in UTC.
func (server *Server) SignIn(email string) *Client {
	server.t.Helper()
	code := server.RequestSignInEmail(email).Code
	session := Decode[api.Session](server.NewClient().Send("POST", "/auth/verify", Object{"email": email, "code": code, "role": "parent"}))
	return &Client{Token: session.Token, User: session.User, server: server, baseURL: server.URL}
}

// SignUp signs in to a new account with plan.
func (server *Server) SignUp(plan account.Plan) *Client {
	server.t.Helper()
	client := server.SignIn(uuid.NewString() + "@fablelamp.test")
	client.SetSubscription(account.Subscription{Plan: plan})
	return client
}

// SetSubscription replaces the account's subscription, as an operator would.
func (client *Client) SetSubscription(subscription account.Subscription) {
	t := client.server.t
	t.Helper()
	require.NoError(t, client.server.API.Billing.SetSubscription(t.Context(), client.User.ID, subscription))
}

// BuildChild returns the body for Mila, 5, Pre-reader, with overrides applied.
func BuildChild(overrides Object) Object {
	body := Object{"name": "Mila", "age": 5, "readingLevel": "pre_reader"}
	maps.Copy(body, overrides)
	return body
}

// CreateChild saves BuildChild(overrides) under a new id.
func (client *Client) CreateChild(overrides Object) api.Child {
	client.server.t.Helper()
	return Decode[api.Child](client.Send("PUT", "/children/"+uuid.NewString(), BuildChild(overrides)))
}

// CreateGroup saves a group of children under a new id.
func (client *Client) CreateGroup(children ...api.Child) api.Group {
	client.server.t.Helper()
	var childIDs []uuid.UUID
	for _, child := range children {
		childIDs = append(childIDs, child.ID)
	}
	return Decode[api.Group](client.Send("PUT", "/groups/"+uuid.NewString(), Object{"name": "Sunflower Room", "childIds": childIDs}))
}

// StartStory requests a story without waiting for it.
func (client *Client) StartStory(input Object) api.Story {
	client.server.t.Helper()
	return Decode[api.Story](client.Send("POST", "/stories", input).RequireStatus(http.StatusAccepted))
}

// GetStory returns a story in any status.
func (client *Client) GetStory(storyID uuid.UUID) api.Story {
	client.server.t.Helper()
	return Decode[api.Story](client.Send("GET", "/stories/"+storyID.String(), nil))
}

// WaitForStory returns the story once it is ready or failed.
func (client *Client) WaitForStory(storyID uuid.UUID) api.Story {
	client.server.t.Helper()
	var current api.Story
	WaitUntil(client.server.t, "the story ends", func() bool {
		current = client.GetStory(storyID)
		return current.Status != api.StoryStatusGenerating
	})
	return current
}

// CreateReadyStory requests a story and fails the test unless it becomes ready.
func (client *Client) CreateReadyStory(input Object) api.Story {
	client.server.t.Helper()
	ended := client.WaitForStory(client.StartStory(input).ID)
	require.Equal(client.server.t, api.StoryStatusReady, ended.Status)
	return ended
}

// CreateNarration requests the standard voice, and returns the narration once it is ready or failed.
func (client *Client) CreateNarration(storyID uuid.UUID) api.Narration {
	client.server.t.Helper()
	client.Send("POST", "/stories/"+storyID.String()+"/audio", nil).RequireStatus(http.StatusOK)
	return client.WaitForNarration(storyID)
}

// WaitForNarration returns the narration in the standard voice once it is not generating.
func (client *Client) WaitForNarration(storyID uuid.UUID) api.Narration {
	client.server.t.Helper()
	var current api.Narration
	WaitUntil(client.server.t, "the narration ends", func() bool {
		current = Decode[api.Narration](client.Send("GET", "/stories/"+storyID.String()+"/narration", nil))
		return current.Status != api.AudioStatusGenerating
	})
	return current
}

// GetEntitlement returns the account's entitlement.
func (client *Client) GetEntitlement() api.Entitlement {
	client.server.t.Helper()
	return Decode[api.Entitlement](client.Send("GET", "/billing/entitlement", nil))
}
