package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

const familyEmoji = "👨‍👩‍👧‍👦"

func saveChild(client *testserver.Client, childID uuid.UUID, overrides object) testserver.Response {
	return client.Send("PUT", "/children/"+childID.String(), testserver.BuildChild(overrides))
}

func listChildren(client *testserver.Client) []api.Child {
	return testserver.Decode[api.ChildList](client.Send("GET", "/children", nil)).Items
}

func buildItems(count int) []string {
	items := make([]string, count)
	for index := range items {
		items[index] = fmt.Sprintf("item %d", index)
	}
	return items
}

func TestSavedChildKeepsEveryField(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	appearance := &api.Appearance{SkinTone: "tan", HairStyle: "bob", HairColor: "black", ClothingColor: "teal", Glasses: true}

	saved := client.CreateChild(object{
		"name": "María José Ruiz", "heroFirstName": "María José", "age": 9, "readingLevel": "fluent",
		"interests": []string{"space"}, "friends": []string{"Noah"}, "favorites": []string{"kites"}, "excludedTopics": []string{"dogs"},
		"pronouns": "she/her", "pronunciation": "ma-REE-a", "studentRef": "4C-03", "appearance": appearance,
	})

	assert.Equal(t, []api.Child{{
		ID: saved.ID, OwnerID: client.User.ID, Name: "María José Ruiz", HeroFirstName: "María José", Age: 9, ReadingLevel: api.ReadingLevelFluent,
		Interests: []string{"space"}, Friends: []string{"Noah"}, Favorites: []string{"kites"}, ExcludedTopics: []string{"dogs"},
		Pronouns: new("she/her"), Pronunciation: new("ma-REE-a"), StudentRef: new("4C-03"), Appearance: appearance,
		CreatedAt: saved.CreatedAt, UpdatedAt: saved.UpdatedAt,
	}}, listChildren(client))
}

func TestSavingChildClearsOmittedFields(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	child := client.CreateChild(object{"pronouns": "she/her", "interests": []string{"space"}})

	saveChild(client, child.ID, nil).RequireStatus(http.StatusOK)

	stored := listChildren(client)[0]
	assert.Nil(t, stored.Pronouns)
	assert.Equal(t, []string{}, stored.Interests)
}

func TestHeroFirstNameDefaultsToFirstWord(t *testing.T) {
	t.Parallel()
	child := startAPI(t).SignUp(account.Free).CreateChild(object{"name": "Mary-Kate O'Neil"})

	assert.Equal(t, "Mary-Kate", child.HeroFirstName)
}

func TestOnlyLowerCaseNamesAreCapitalized(t *testing.T) {
	t.Parallel()
	child := startAPI(t).SignUp(account.Free).CreateChild(object{"name": "mary-kate", "friends": []string{"zoë", "deShawn", "%s"}})

	assert.Equal(t, "Mary-Kate", child.HeroFirstName)
	assert.Equal(t, []string{"Zoë", "deShawn", "%s"}, child.Friends)
}

func TestChildTextIsNormalized(t *testing.T) {
	t.Parallel()
	child := startAPI(t).SignUp(account.Free).CreateChild(object{"name": "\u200b Zoe\u0308 \t Lee ", "interests": []string{" Space", "space"}})

	assert.Equal(t, "Zo\u00eb Lee", child.Name)
	assert.Equal(t, []string{"Space"}, child.Interests)
}

func TestChildLimits(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	for _, testCase := range []struct {
		field             string
		accepted, refused any
		expectedMessage   string
	}{
		{"name", strings.Repeat(familyEmoji, 40), strings.Repeat("a", 41), "Use 40 characters or fewer."},
		{"name", "李", " \u200b ", "This can't be empty."},
		{"name", "<b>Al</b>", "A\x00l", "This has a hidden character we can't save. Try typing it again."},
		{"age", 2, 1, "Choose a number from 2 to 14."},
		{"age", 14, 15, "Choose a number from 2 to 14."},
		{"readingLevel", "fluent", "expert", "Choose one of the options."},
		{"interests", buildItems(10), buildItems(11), "You can have up to 10."},
		{"interests", []string{strings.Repeat("é", 40)}, []string{strings.Repeat("é", 41)}, "Keep each one to 40 characters or fewer."},
		{"friends", buildItems(6), buildItems(7), "You can have up to 6."},
		{"friends", []string{"Al"}, []string{"Al", " "}, "Fill in or remove the empty entry."},
		{"favorites", buildItems(10), buildItems(11), "You can have up to 10."},
		{"excludedTopics", buildItems(10), buildItems(11), "You can have up to 10."},
		{"pronouns", strings.Repeat("a", 20), strings.Repeat("a", 21), "Use 20 characters or fewer."},
		{"studentRef", strings.Repeat("a", 20), strings.Repeat("a", 21), "Use 20 characters or fewer."},
	} {
		saveChild(client, uuid.New(), object{testCase.field: testCase.accepted}).RequireStatus(http.StatusOK)
		fields := saveChild(client, uuid.New(), object{testCase.field: testCase.refused}).RequireError(422, api.ErrorCodeInvalidInput)
		assert.Equal(t, map[string]string{testCase.field: testCase.expectedMessage}, fields)
	}
}

func TestUnsuitableFavoriteIsRejectedByField(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)

	fields := saveChild(client, uuid.New(), object{"interests": []string{"space"}, "favorites": []string{"bloody zombie fights"}}).
		RequireError(422, api.ErrorCodeContentRejected)

	assert.Equal(t, []string{"favorites"}, slices.Collect(maps.Keys(fields)))
}

func TestExcludedTopicsMayNameUnsuitableContent(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)

	saveChild(client, uuid.New(), object{"excludedTopics": []string{"bloody zombie fights"}}).RequireStatus(http.StatusOK)
}

func TestLatestChildEditWinsInEitherOrderOfArrival(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	earlier, later := object{"age": 6, "editedAt": server.Now().Add(-time.Hour)}, object{"age": 7, "editedAt": server.Now().Add(-time.Minute)}
	for _, edits := range [][]object{{earlier, later}, {later, earlier}} {
		childID := uuid.New()
		saveChild(client, childID, edits[0]).RequireStatus(http.StatusOK)

		assert.Equal(t, 7, testserver.Decode[api.Child](saveChild(client, childID, edits[1])).Age)
	}
}

func TestFutureEditTimeDoesNotBlockLaterEdits(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	child := client.CreateChild(object{"editedAt": server.Now().AddDate(1, 0, 0)})

	assert.Equal(t, 6, testserver.Decode[api.Child](saveChild(client, child.ID, object{"age": 6})).Age)
}

func TestDeletedChildStaysDeleted(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	child := client.CreateChild(nil)
	client.Send("DELETE", "/children/"+child.ID.String(), nil).RequireStatus(http.StatusNoContent)

	saveChild(client, child.ID, object{"age": 6}).RequireError(410, api.ErrorCodeDeleted)

	assert.Empty(t, listChildren(client))
}

func TestDeletingChildCanBeRepeated(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	path := "/children/" + client.CreateChild(nil).ID.String()
	client.Send("DELETE", path, nil).RequireStatus(http.StatusNoContent)

	client.Send("DELETE", path, nil).RequireStatus(http.StatusNoContent)
}

func TestAnotherAccountCannotReplaceOrDeleteChild(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	owner, other := server.SignUp(account.Free), server.SignUp(account.Free)
	child := owner.CreateChild(nil)

	saveChild(other, child.ID, object{"name": "Other"}).RequireError(404, api.ErrorCodeNotFound)
	other.Send("DELETE", "/children/"+child.ID.String(), nil).RequireError(404, api.ErrorCodeNotFound)

	assert.Equal(t, []api.Child{child}, listChildren(owner))
}

func TestEditTimeBefore1970IsClamped(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)

	client.CreateChild(object{"editedAt": "0000-01-01T00:00:00+14:00"})

	assert.Equal(t, time.Unix(0, 0).UTC(), listChildren(client)[0].UpdatedAt)
}

func TestFieldNameInAnotherCaseIsIgnored(t *testing.T) {
	t.Parallel()
	child := startAPI(t).SignUp(account.Free).CreateChild(object{"FRIENDS": buildItems(7)})

	assert.Empty(t, child.Friends)
}
