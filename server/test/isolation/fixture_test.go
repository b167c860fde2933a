// Package isolation_test calls every operation of openapi.yaml without a token and as another account.
package isolation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

var pdfContent = []byte("%PDF-1.7 report")

// ownerAccount has one of every resource, so that a refusal is never caused by a missing one.
type ownerAccount struct {
	*testserver.Client
	childID, siblingID, groupID, storyID, generatingStoryID, reportID string
}

// startServer has no worker, so no row changes unless a request changes it.
func startServer(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Options{
		IsWorkerStopped: true,
		Variables: map[string]string{
			"BILLING_CHECKOUT_URL": "https://pay.fablelamp.test", "BILLING_CALLBACK_SECRET": uuid.NewString(),
		},
	})
}

func createOwnerAccount(t *testing.T, server *testserver.Server) ownerAccount {
	t.Helper()
	client := server.SignUp(account.CounselorPro)
	server.Writer.SetMode(client.User.ID, fake.FixedMode)
	child, sibling := client.CreateChild(nil), client.CreateChild(object{"name": "Theo"})
	generating := client.StartStory(object{"childId": child.ID})
	storyID := client.StartStory(object{"childId": child.ID, "themeId": "big-worries", "skillId": "belly-breathing"}).ID.String()
	require.NoError(t, server.API.Stories.RunJob(t.Context(), storyID))

	client.Send("POST", "/stories/"+storyID+"/audio", nil).RequireStatus(http.StatusOK)
	var narrationJobID string
	require.NoError(t, server.DB.Raw("SELECT job_id FROM narrations WHERE story_id = ?", storyID).Scan(&narrationJobID).Error)
	require.NoError(t, server.API.Narrations.RunJob(t.Context(), narrationJobID))

	reportID := testserver.Decode[api.ParentReport](client.Send("POST", "/stories/"+storyID+"/report", nil)).ID.String()
	client.Send("PUT", "/reports/"+reportID+"/pdf", pdfContent, "Content-Type", "application/pdf").RequireStatus(http.StatusNoContent)
	client.Send("POST", "/waitlist", object{"mode": "worlds"}).RequireStatus(http.StatusOK)
	return ownerAccount{
		Client: client, childID: child.ID.String(), siblingID: sibling.ID.String(), groupID: client.CreateGroup(child, sibling).ID.String(),
		storyID: storyID, generatingStoryID: generating.ID.String(), reportID: reportID,
	}
}

func (owner ownerAccount) listIdentifiers() []string {
	return []string{
		owner.User.ID.String(), owner.User.Email,
		owner.childID, owner.siblingID, owner.groupID, owner.storyID, owner.generatingStoryID, owner.reportID,
	}
}
