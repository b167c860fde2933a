package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func saveGroup(client *testserver.Client, groupID uuid.UUID, childIDs []uuid.UUID, editedAt time.Time) testserver.Response {
	return client.Send("PUT", "/groups/"+groupID.String(), object{"name": "Sunflower Room", "childIds": childIDs, "editedAt": editedAt})
}

func listGroups(client *testserver.Client) []api.Group {
	return testserver.Decode[api.GroupList](client.Send("GET", "/groups", nil)).Items
}

// buildRoster returns a roster of new children with names, and a group of them all.
func buildRoster(names ...string) (roster object, groupID uuid.UUID) {
	var children []object
	var childIDs []uuid.UUID
	for index, name := range names {
		childIDs = append(childIDs, uuid.New())
		children = append(children, object{"id": childIDs[index], "child": testserver.BuildChild(object{"name": name})})
	}
	groupID = uuid.New()
	return object{"children": children, "group": object{"id": groupID, "group": object{"name": "Room", "childIds": childIDs}}}, groupID
}

func TestSavingGroupReplacesMembersInOrder(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	first, second, third := client.CreateChild(nil), client.CreateChild(nil), client.CreateChild(nil)
	group := client.CreateGroup(first, second)

	saveGroup(client, group.ID, []uuid.UUID{third.ID, first.ID}, time.Now()).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{third.ID, first.ID}, listGroups(client)[0].ChildIds)
}

func TestGroupNeedsTwoDifferentChildren(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	childID := client.CreateChild(nil).ID
	for _, childIDs := range [][]uuid.UUID{{childID}, {childID, childID}} {
		assert.Contains(t, saveGroup(client, uuid.New(), childIDs, time.Now()).RequireError(422, api.ErrorCodeInvalidInput), "childIds")
	}
}

func TestGroupCannotHoldChildOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	childIDs := []uuid.UUID{client.CreateChild(nil).ID, server.SignUp(account.Free).CreateChild(nil).ID}

	saveGroup(client, uuid.New(), childIDs, time.Now()).RequireError(404, api.ErrorCodeNotFound)
}

func TestEarlierGroupEditLoses(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	first, second := client.CreateChild(nil), client.CreateChild(nil)
	group := client.CreateGroup(first, second)

	response := saveGroup(client, group.ID, []uuid.UUID{second.ID, first.ID}, time.Now().Add(-time.Hour))

	assert.Equal(t, group, testserver.Decode[api.Group](response))
}

func TestGroupEditDropsChildrenDeletedMeanwhile(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	kept, deleted := client.CreateChild(nil), client.CreateChild(nil)
	client.Send("DELETE", "/children/"+deleted.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{kept.ID}, client.CreateGroup(kept, deleted).ChildIds)
}

func TestGroupBelowTwoMembersIsKeptAndAsksForAnotherChild(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	kept, deleted := client.CreateChild(nil), client.CreateChild(nil)
	group := client.CreateGroup(kept, deleted)

	client.Send("DELETE", "/children/"+deleted.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{kept.ID}, listGroups(client)[0].ChildIds)
	assert.Contains(t, client.Send("POST", "/stories", object{"groupId": group.ID}).RequireError(422, api.ErrorCodeInvalidInput), "groupId")
}

func TestDeletedGroupStaysDeleted(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	group := client.CreateGroup(client.CreateChild(nil), client.CreateChild(nil))
	client.Send("DELETE", "/groups/"+group.ID.String(), nil).RequireStatus(http.StatusNoContent)

	saveGroup(client, group.ID, group.ChildIds, time.Now()).RequireError(410, api.ErrorCodeDeleted)
}

func TestRosterSavesChildrenAndGroupOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	roster, _ := buildRoster(buildItems(30)...)

	client.Send("POST", "/rosters", roster).RequireStatus(http.StatusNoContent)
	client.Send("POST", "/rosters", roster).RequireStatus(http.StatusNoContent)

	assert.Len(t, listChildren(client), 30)
	assert.Len(t, listGroups(client)[0].ChildIds, 30)
}

func TestRosterWithOneInvalidChildSavesNothing(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	roster, _ := buildRoster("Ava", "Liam", strings.Repeat("a", 41))

	fields := client.Send("POST", "/rosters", roster).RequireError(422, api.ErrorCodeInvalidInput)

	assert.Contains(t, fields, "children.2.child.name")
	assert.Empty(t, listChildren(client))
}
