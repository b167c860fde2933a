package api_test

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func patchStory(client *testserver.Client, storyID uuid.UUID, patch object) api.Story {
	return testserver.Decode[api.Story](client.Send("PATCH", getStoryPath(storyID), patch))
}

func listChanges(client *testserver.Client, cursor string, limit int) api.StoryChanges {
	query := url.Values{"limit": {strconv.Itoa(limit)}}
	if cursor != "" {
		query.Set("cursor", cursor)
	}
	return testserver.Decode[api.StoryChanges](client.Send("GET", "/stories/changes?"+query.Encode(), nil))
}

func TestLibraryPagesThroughReadyStoriesNewestFirst(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Pro)
	oldest, middle, newest := client.CreateReadyStory(request), client.CreateReadyStory(request), client.CreateReadyStory(request)
	server.Writer.SetMode(client.User.ID, fake.FailingMode)
	client.WaitForStory(client.StartStory(request).ID)

	firstPage := testserver.Decode[api.StoryList](client.Send("GET", "/stories?limit=2", nil))
	lastPage := testserver.Decode[api.StoryList](client.Send("GET", "/stories?limit=2&cursor="+*firstPage.NextCursor, nil))

	assert.Equal(t, []api.Story{newest, middle}, firstPage.Items)
	assert.Equal(t, api.StoryList{Items: []api.Story{oldest}}, lastPage)
}

func TestSearchMatchesWordPrefixesIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Pro)
	client.CreateReadyStory(request)
	matching := client.CreateReadyStory(object{"childId": client.CreateChild(object{"name": "Zoë"}).ID})
	patchStory(client, matching.ID, object{"title": "D’Andre’s Piñata"})
	for _, query := range []string{"zoe", "ZOË", "pina", "piñata zo", "d'andre", "zoe & | !"} {
		assert.Equal(t, []uuid.UUID{matching.ID}, listStoryIDs(client, "q="+url.QueryEscape(query)), "query %q", query)
	}
	for _, query := range []string{"zoe mila", "%", `'\`, "x.test/a'b", ":*"} {
		assert.Empty(t, listStoryIDs(client, "q="+url.QueryEscape(query)), "query %q", query)
	}
}

func TestSearchPagesThroughMatchesFarBehindTheNewestStories(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Pro)
	zoeRequest := object{"childId": client.CreateChild(object{"name": "Zoë"}).ID}
	oldest := client.CreateReadyStory(zoeRequest)
	// A page of one is first looked for among the 40 newest stories.
	testserver.SendInParallel(40, func(int) testserver.Response { return client.Send("POST", "/stories", request) })
	testserver.WaitUntil(t, "all stories are ready", func() bool { return len(listStoryIDs(client, "limit=50")) == 41 })
	newest := client.CreateReadyStory(zoeRequest)

	firstPage := testserver.Decode[api.StoryList](client.Send("GET", "/stories?q=zoe&limit=1", nil))

	assert.Equal(t, []api.Story{newest}, firstPage.Items)
	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []uuid.UUID{oldest.ID}, listStoryIDs(client, "q=zoe&limit=1&cursor="+*firstPage.NextCursor))
}

func TestLibraryFilters(t *testing.T) {
	t.Parallel()
	server, client, _ := signUpWithChild(t, account.CounselorPro)
	mila, theo := client.CreateChild(nil), client.CreateChild(object{"name": "Theo"})
	shared := client.CreateReadyStory(object{"childIds": []uuid.UUID{mila.ID, theo.ID}}).ID
	patchStory(client, shared, object{"favorite": true})
	boundary := url.QueryEscape(server.Now().Format(time.RFC3339Nano))
	milaSession := client.CreateReadyStory(mergeObjects(freeSession, object{"childId": mila.ID})).ID
	theoSession := client.CreateReadyStory(mergeObjects(freeSession, object{"childId": theo.ID})).ID

	for query, expectedIDs := range map[string][]uuid.UUID{
		"childId=" + mila.ID.String():                     {milaSession, shared},
		"themeId=big-worries&childId=" + theo.ID.String(): {theoSession},
		"mode=counselor":                                  {theoSession, milaSession},
		"favorite=true":                                   {shared},
		"from=" + boundary:                                {theoSession, milaSession},
		"to=" + boundary:                                  {shared},
	} {
		assert.Equal(t, expectedIDs, listStoryIDs(client, query), "query %s", query)
	}
}

func TestLatestEditOfEachStoryFieldWins(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	storyID := client.CreateReadyStory(request).ID
	patchStory(client, storyID, object{"title": "Later title"})

	patched := patchStory(client, storyID, object{"title": "Earlier title", "favorite": true, "editedAt": server.Now().Add(-time.Hour)})

	assert.Equal(t, "Later title", patched.Title)
	assert.True(t, patched.Favorite)
}

func TestFavoriteCanBeRemoved(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	storyID := client.CreateReadyStory(request).ID
	patchStory(client, storyID, object{"favorite": true})

	patchStory(client, storyID, object{"favorite": false})

	assert.False(t, client.GetStory(storyID).Favorite)
}

func TestSessionDateCanBeChanged(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	storyID := client.CreateReadyStory(mergeObjects(freeSession, object{"childId": request["childId"]})).ID

	patchStory(client, storyID, object{"sessionDate": "2026-12-01"})

	assert.Equal(t, "2026-12-01", client.GetStory(storyID).SessionDate.String())
}

func TestInvalidTitleIsRefused(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	path := getStoryPath(client.CreateReadyStory(request).ID)
	for _, title := range []string{" ", strings.Repeat("a", 81), "a\x00"} {
		assert.Contains(t, client.Send("PATCH", path, object{"title": title}).RequireError(422, api.ErrorCodeInvalidInput), "title")
	}
}

func TestProfileEditDoesNotRedrawOldStory(t *testing.T) {
	t.Parallel()
	_, client, _ := signUpWithChild(t, account.Free)
	appearance := &api.Appearance{SkinTone: "tan", HairStyle: "bob", HairColor: "black", ClothingColor: "teal"}
	child := client.CreateChild(object{"appearance": appearance})
	storyID := client.CreateReadyStory(object{"childId": child.ID}).ID

	saveChild(client, child.ID, object{"name": "Milena", "age": 6}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.StoryHero{{ChildID: &child.ID, Name: "Mila", Age: 5, Appearance: appearance}}, client.GetStory(storyID).Heroes)
}

func TestChangesFeedReturnsOnlyWhatChangedSinceCursor(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Pro)
	client.CreateReadyStory(request)
	renamed, deleted := client.CreateReadyStory(request), client.CreateReadyStory(request)
	cursor := listChanges(client, "", 30).NextCursor

	renamed = patchStory(client, renamed.ID, object{"title": "New title"})
	client.Send("DELETE", getStoryPath(deleted.ID), nil).RequireStatus(http.StatusNoContent)

	changes := listChanges(client, cursor, 30)
	assert.Equal(t, []api.Story{renamed}, changes.Items)
	assert.Equal(t, []uuid.UUID{deleted.ID}, changes.DeletedIds)
}

func TestChangesFeedKeepsCursorWhenNothingChanged(t *testing.T) {
	t.Parallel()
	_, client, request := signUpWithChild(t, account.Free)
	client.CreateReadyStory(request)
	cursor := listChanges(client, "", 30).NextCursor

	assert.Equal(t, api.StoryChanges{Items: []api.Story{}, DeletedIds: []uuid.UUID{}, NextCursor: cursor}, listChanges(client, cursor, 30))
}

func TestChangesFeedHasNoGapUnderParallelWrites(t *testing.T) {
	t.Parallel()
	const storyCount = 24
	_, client, request := signUpWithChild(t, account.Pro)
	var areWritesFinished atomic.Bool
	go func() {
		defer areWritesFinished.Store(true)
		testserver.SendInParallel(storyCount, func(index int) testserver.Response {
			path := getStoryPath(client.CreateReadyStory(request).ID)
			if index%3 == 0 {
				return client.Send("DELETE", path, nil)
			}
			return client.Send("PATCH", path, object{"favorite": true})
		})
	}()

	replica, cursor := map[uuid.UUID]api.Story{}, ""
	for isLastPage := false; !isLastPage; {
		wereWritesFinished := areWritesFinished.Load()
		changes := listChanges(client, cursor, 2)
		for _, changed := range changes.Items {
			replica[changed.ID] = changed
		}
		for _, storyID := range changes.DeletedIds {
			delete(replica, storyID)
		}
		cursor, isLastPage = changes.NextCursor, wereWritesFinished && !changes.HasMore
	}

	library := testserver.Decode[api.StoryList](client.Send("GET", "/stories", nil)).Items
	require.Len(t, library, storyCount*2/3)
	assert.ElementsMatch(t, library, slices.Collect(maps.Values(replica)))
}
