package api_test

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/filecleanup"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/writing"
	"fablelamp/server/test/testserver"
)

func putStoryFile(t *testing.T, server *testserver.Server, owner api.Story) string {
	t.Helper()
	key := story.GetKeyPrefix(owner.OwnerID, owner.ID) + "audio.mp3"
	require.NoError(t, server.Store.PutObject(t.Context(), key, "audio/mpeg", []byte("audio")))
	return key
}

func waitForKeys(t *testing.T, server *testserver.Server, expectedKeys ...string) {
	t.Helper()
	testserver.WaitUntil(t, fmt.Sprintf("the bucket holds only %v", expectedKeys), func() bool {
		keys, err := server.Store.ListKeys(t.Context(), "users/")
		require.NoError(t, err)
		return slices.Equal(keys, expectedKeys)
	})
}

// fillAccount gives the account a row in each of its tables, and returns a ready story.
func fillAccount(client *testserver.Client) api.Story {
	group := client.CreateGroup(client.CreateChild(object{"name": "Quillon", "studentRef": "KA-11"}), client.CreateChild(nil))
	ready := client.CreateReadyStory(object{"groupId": group.ID})
	client.Send("POST", getStoryPath(ready.ID)+"/flag", object{"reason": "other"}).RequireStatus(http.StatusNoContent)
	client.Send("POST", "/waitlist", object{"mode": "worlds"}).RequireStatus(http.StatusOK)
	client.Send("DELETE", "/children/"+client.CreateChild(nil).ID.String(), nil).RequireStatus(http.StatusNoContent)
	client.Send("DELETE", getStoryPath(client.CreateReadyStory(object{"groupId": group.ID}).ID), nil).RequireStatus(http.StatusNoContent)
	return ready
}

func TestDeletingStoryDeletesOnlyItsFiles(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	deleted := client.CreateReadyStory(request)
	putStoryFile(t, server, deleted)
	keptKey := putStoryFile(t, server, client.CreateReadyStory(request))

	client.Send("DELETE", getStoryPath(deleted.ID), nil).RequireStatus(http.StatusNoContent)

	waitForKeys(t, server, keptKey)
}

func TestDeletingChildWithStoriesDeletesEveryStoryThatNamesThem(t *testing.T) {
	t.Parallel()
	_, client, siblingRequest := signUpWithChild(t, account.Pro)
	child := client.CreateChild(nil)
	ownStory := client.CreateReadyStory(object{"childId": child.ID})
	groupStory := client.CreateReadyStory(object{"groupId": client.CreateGroup(child, client.CreateChild(nil)).ID})
	siblingStory := client.CreateReadyStory(siblingRequest)

	client.Send("DELETE", "/children/"+child.ID.String()+"?stories=delete", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{siblingStory.ID}, listStoryIDs(client, ""))
	assert.ElementsMatch(t, []uuid.UUID{ownStory.ID, groupStory.ID}, listChanges(client, "", 30).DeletedIds)
}

func TestDeletingChildWithStoriesLeavesTheirNameNowhere(t *testing.T) {
	t.Parallel()
	server := startWithWriter(t, &testserver.RecordingWriter{Write: func(_ context.Context, request writing.Request, _ int) (writing.Draft, error) {
		draft := fake.BuildFixedDraft(request)
		draft.Title = request.Heroes[0].FirstName
		return draft, nil
	}})
	client := server.SignUp(account.Pro)
	child := client.CreateChild(object{"name": "Quillon"})
	flagged := client.CreateReadyStory(object{"childId": child.ID})
	client.Send("POST", getStoryPath(flagged.ID)+"/flag", object{"reason": "other"}).RequireStatus(http.StatusNoContent)
	client.CreateReadyStory(object{"groupId": client.CreateGroup(child, client.CreateChild(nil)).ID})

	client.Send("DELETE", "/children/"+child.ID.String()+"?stories=delete", nil).RequireStatus(http.StatusNoContent)

	assert.NotContains(t, server.DumpText(), "Quillon")
}

func TestDeletingChildAloneUnlinksStoriesOnChangesFeed(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	expected := client.CreateReadyStory(request)
	cursor := listChanges(client, "", 30).NextCursor

	client.Send("DELETE", "/children/"+expected.ChildID.String()+"?stories=keep", nil).RequireStatus(http.StatusNoContent)

	expected.ChildID, expected.Heroes[0].ChildID = nil, nil
	assert.Equal(t, []api.Story{expected}, listChanges(client, cursor, 30).Items)
}

func TestDeletingStudentDropsNotesOfKeptStories(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	ready := client.CreateReadyStory(mergeObjects(freeSession, object{"childId": request["childId"], "note": "nervous about the recital"}))

	client.Send("DELETE", "/children/"+ready.ChildID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.NotContains(t, server.DumpText(), "recital")
}

func TestDeletingGroupKeepsItsChildrenAndStories(t *testing.T) {
	t.Parallel()
	_, client, _ := signUpWithChild(t, account.Free)
	group := client.CreateGroup(client.CreateChild(nil), client.CreateChild(nil))
	expected := client.CreateReadyStory(object{"groupId": group.ID})
	cursor := listChanges(client, "", 30).NextCursor

	client.Send("DELETE", "/groups/"+group.ID.String(), nil).RequireStatus(http.StatusNoContent)

	expected.GroupID = nil
	assert.Equal(t, []api.Story{expected}, listChanges(client, cursor, 30).Items)
}

func TestDeletingAccountEndsEverySession(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	phone, tablet := server.SignIn(parentEmail), server.SignIn(parentEmail)

	phone.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)

	tablet.Send("GET", "/me", nil).RequireError(401, api.ErrorCodeUnauthorized)
}

func TestDeletingAccountRemovesItsRowsAndFilesOnly(t *testing.T) {
	t.Parallel()
	server, other, otherRequest := signUpWithChild(t, account.Free)
	keptKey := putStoryFile(t, server, other.CreateReadyStory(otherRequest))
	expectedRows := server.DumpRows()
	client := server.SignUp(account.Pro)
	putStoryFile(t, server, fillAccount(client))
	server.RequestSignInEmail(client.User.Email)

	client.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
	server.AdvanceTime(filecleanup.FinalAttemptDelay)

	waitForKeys(t, server, keptKey)
	testserver.WaitUntil(t, "the deletions finish", func() bool { return server.CountRows("file_deletions") == 0 })
	assert.Equal(t, expectedRows, server.DumpRows())
}

func TestDeletingAccountRemovesFileThatRunningJobUploadsLater(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	client.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
	require.NoError(t, server.FileCleanup.DeleteDueFiles(t.Context()))

	putStoryFile(t, server, started)
	server.AdvanceTime(filecleanup.FinalAttemptDelay)
	require.NoError(t, server.FileCleanup.DeleteDueFiles(t.Context()))

	waitForKeys(t, server)
}

func TestStoryThatFinishesAfterAccountDeletionStoresNothing(t *testing.T) {
	t.Parallel()
	writer, release := testserver.NewBlockedWriter(t)
	server := testserver.Start(t, testserver.Options{WriteStory: writer.WriteStory, IsWorkerStopped: true})
	client := server.SignUp(account.Free)
	started := client.StartStory(createChildRequest(client))
	jobErrors := make(chan error, 1)
	go func() { jobErrors <- server.API.Stories.RunJob(t.Context(), started.ID.String()) }()
	writer.WaitForRequest(t)

	client.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
	release()

	require.NoError(t, <-jobErrors)
	assert.NotContains(t, server.DumpText(), "Mila")
}

func TestFileDeletionStaysScheduledWhileBucketFails(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	server.SignUp(account.Free).Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)
	server.Bucket.Close()
	server.AdvanceTime(filecleanup.FinalAttemptDelay)

	require.Error(t, server.FileCleanup.DeleteDueFiles(t.Context()))

	assert.Equal(t, 1, server.CountRows("file_deletions"))
}
