package api_test

import (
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
	"fablelamp/server/internal/writing"
	"fablelamp/server/test/testserver"
)

var freeSession = object{"themeId": "big-worries", "skillId": "belly-breathing"}

func mergeObjects(base, overrides object) object {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}

// signUpWithRecorder returns a Counselor Pro account, and a function that creates a story and returns what its writer got.
func signUpWithRecorder(t *testing.T) (*testserver.Client, func(input object) writing.Request) {
	t.Helper()
	writer := &testserver.RecordingWriter{}
	client := startWithWriter(t, writer).SignUp(account.CounselorPro)
	return client, func(input object) writing.Request {
		client.CreateReadyStory(input)
		requests := writer.GetRequests()
		return requests[len(requests)-1]
	}
}

func TestWriterGetsOnlyFirstNamesAndPreferences(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	child := client.CreateChild(object{
		"name": "Mila Novak", "studentRef": "KA-11", "pronouns": "she/her", "pronunciation": "MEE-la",
		"interests": []string{"dinosaurs"}, "friends": []string{"Noah Webb"}, "favorites": []string{"kites"}, "excludedTopics": []string{"dogs"},
	})

	request := recordRequest(object{"childId": child.ID, "setting": " Bedtime\n", "length": "long", "tone": "funny"})

	assert.Equal(t, writing.Request{
		Heroes: []writing.Hero{{FirstName: "Mila", Pronouns: "she/her"}}, Age: 5, ReadingLevel: writing.PreReader,
		Length: writing.Long, Tone: writing.Funny, Setting: "Bedtime",
		Interests: []string{"dinosaurs"}, Friends: []string{"Noah"}, Favorites: []string{"kites"}, ExcludedTopics: []string{"dogs"},
		History:      writing.History{PlotIDs: []string{}, Titles: []string{}, AccountPlotIDs: []string{}},
		PrivateTerms: []string{"KA-11", "Novak", "Webb"}, Seed: request.Seed,
	}, request)
}

func TestPrivateTermsCoverOtherProfilesButNeverTheHero(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	client.CreateChild(object{"name": "Ava Taylor Reed", "studentRef": "2B-07"})

	request := recordRequest(object{"childId": client.CreateChild(object{"name": "Taylor"}).ID})

	assert.Equal(t, []string{"2B-07", "Reed"}, request.PrivateTerms)
}

func TestHistoryHoldsGeneratedTitleAfterRenameAndDeletion(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	input := createChildRequest(client)
	earlier := client.CreateReadyStory(input)
	client.Send("PATCH", getStoryPath(earlier.ID), object{"title": "For Mila Novak"}).RequireStatus(http.StatusOK)
	client.Send("DELETE", getStoryPath(earlier.ID), nil).RequireStatus(http.StatusNoContent)

	history := recordRequest(input).History

	assert.Equal(t, 1, history.StoryCount)
	assert.Equal(t, []string{earlier.Title}, history.Titles)
}

func TestSiblingsGetDifferentPlots(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Options{}).SignUp(account.Free)
	createTitle := func(name string) string {
		child := client.CreateChild(object{"name": name})
		return strings.TrimPrefix(client.CreateReadyStory(object{"childId": child.ID, "setting": "Bedtime"}).Title, name)
	}

	assert.NotEqual(t, createTitle("Mila"), createTitle("Theo"))
}

func TestGroupStoryAppliesGroupRules(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	group := client.CreateGroup(
		client.CreateChild(object{"name": "Ava", "age": 8, "readingLevel": "fluent", "interests": []string{"art", "space"}, "friends": []string{"Bo"}}),
		client.CreateChild(object{"name": "Kai", "age": 4, "readingLevel": "developing", "interests": []string{"Space"}, "excludedTopics": []string{"dogs"}}),
		client.CreateChild(object{"name": "Zuri", "age": 6, "readingLevel": "early", "excludedTopics": []string{"Dogs", "storms"}}),
	)

	request := recordRequest(object{"groupId": group.ID})

	assert.True(t, request.IsGroup)
	assert.Equal(t, 4, request.Age)
	assert.Equal(t, writing.Early, request.ReadingLevel)
	assert.Equal(t, []string{"space"}, request.Interests)
	assert.Equal(t, []string{"dogs", "storms"}, request.ExcludedTopics)
	assert.Empty(t, request.Friends)
}

func TestGroupLeadRotates(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	roster, groupID := buildRoster("Ava", "Kai", "Zuri")
	client.Send("POST", "/rosters", roster).RequireStatus(http.StatusNoContent)

	var leads []string
	for range 4 {
		leads = append(leads, recordRequest(object{"groupId": groupID}).Heroes[0].FirstName)
	}

	assert.Equal(t, []string{"Ava", "Kai", "Zuri", "Ava"}, leads)
}

func TestAbsentChildIsLeftOutOfGroupStory(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	ava, kai := client.CreateChild(object{"name": "Ava"}), client.CreateChild(object{"name": "Kai"})
	group := client.CreateGroup(ava, kai, client.CreateChild(object{"name": "Zuri", "age": 2}))

	request := recordRequest(object{"groupId": group.ID, "childIds": []uuid.UUID{ava.ID, kai.ID}})

	assert.ElementsMatch(t, []string{"Ava", "Kai"}, request.HeroNames())
	assert.Equal(t, 5, request.Age)
}

func TestSiblingsAreCoHeroesAndNotAGroup(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)

	request := recordRequest(object{"childIds": []uuid.UUID{client.CreateChild(nil).ID, client.CreateChild(object{"name": "Theo"}).ID}})

	assert.ElementsMatch(t, []string{"Mila", "Theo"}, request.HeroNames())
	assert.False(t, request.IsGroup)
}

func TestQuickGroupGivesWriterFirstWordsOfTypedNames(t *testing.T) {
	t.Parallel()
	_, recordRequest := signUpWithRecorder(t)

	request := recordRequest(object{"quickGroup": object{"age": 4, "readingLevel": "pre_reader", "names": []string{"Ava Reed", "Kai"}}})

	assert.Equal(t, []string{"Ava", "Kai"}, request.HeroNames())
}

func TestQuickGroupWithoutNamesHasFourUnnamedFigures(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.Options{}).SignUp(account.Free)

	ready := client.CreateReadyStory(object{"quickGroup": object{"age": 4, "readingLevel": "pre_reader"}, "setting": "Tidy up"})

	assert.Equal(t, slices.Repeat([]api.StoryHero{{Age: 4}}, 4), ready.Heroes)
}

func TestCounselorStoryGivesWriterNoClassmate(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	client.CreateChild(object{"name": "Jordan"})
	student := client.CreateChild(object{"friends": []string{"Noah"}})

	request := recordRequest(mergeObjects(freeSession, object{"childId": student.ID}))

	assert.Empty(t, request.Friends)
	assert.Equal(t, []string{"Jordan", "Noah"}, request.PrivateTerms)
}

func TestCounselorNoteReachesNoResponseOrLog(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)

	ready := client.CreateReadyStory(mergeObjects(freeSession, object{"childId": request["childId"], "note": "nervous about the recital"}))

	assert.Equal(t, api.StoryModeCounselor, ready.Mode)
	assert.NotContains(t, string(client.Send("GET", getStoryPath(ready.ID), nil).Body)+server.Logs.String(), "recital")
}

func TestSessionDateIsTodayInAccountTimeZone(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	server.SetTime(time.Date(2027, time.March, 10, 2, 0, 0, 0, time.UTC))
	client := server.SignUp(account.Free)
	client.Send("PATCH", "/me", object{"timeZone": "America/Chicago"}).RequireStatus(http.StatusOK)

	started := client.StartStory(mergeObjects(freeSession, object{"childId": client.CreateChild(nil).ID}))

	assert.Equal(t, "2027-03-09", client.GetStory(started.ID).SessionDate.String())
}

func TestReadingLevelOverridesProfile(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)

	assert.Equal(t, writing.Fluent, recordRequest(mergeObjects(createChildRequest(client), object{"readingLevel": "fluent"})).ReadingLevel)
}

func TestRepeatUsesEarlierRequest(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	earlier := client.CreateReadyStory(mergeObjects(freeSession, object{"childId": client.CreateChild(nil).ID, "note": "a test", "length": "long"}))

	request := recordRequest(object{"repeatStoryId": earlier.ID})

	assert.Equal(t, &writing.Session{ThemeID: "big-worries", SkillID: "belly-breathing", Note: "a test"}, request.Session)
	assert.Equal(t, writing.Long, request.Length)
}

func TestRepeatLeavesOutDeletedSibling(t *testing.T) {
	t.Parallel()
	client, recordRequest := signUpWithRecorder(t)
	theo := client.CreateChild(object{"name": "Theo"})
	earlier := client.CreateReadyStory(object{"childIds": []uuid.UUID{client.CreateChild(nil).ID, theo.ID}})
	client.Send("DELETE", "/children/"+theo.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Mila"}, recordRequest(object{"repeatStoryId": earlier.ID}).HeroNames())
}

func TestInvalidStoryRequestNamesField(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	childID := client.CreateChild(nil).ID
	for _, testCase := range []struct {
		expectedField string
		input         object
	}{
		{"childId", object{"setting": "Bedtime"}},
		{"childId", object{"childId": childID, "groupId": uuid.New()}},
		{"setting", object{"childId": childID, "setting": strings.Repeat("a", 201)}},
		{"length", object{"childId": childID, "length": "epic"}},
		{"themeId", object{"childId": childID, "themeId": "unknown", "skillId": "belly-breathing"}},
		{"skillId", object{"childId": childID, "themeId": "big-worries"}},
		{"note", mergeObjects(freeSession, object{"childId": childID, "note": strings.Repeat("a", 501)})},
		{"quickGroup.names", object{"quickGroup": object{"age": 4, "readingLevel": "early", "names": []string{" "}}}},
	} {
		fields := client.Send("POST", "/stories", testCase.input).RequireError(422, api.ErrorCodeInvalidInput)
		assert.Contains(t, fields, testCase.expectedField)
	}
}

func TestUnsuitableSettingIsRejectedByField(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	request := mergeObjects(createChildRequest(client), object{"setting": "he stabs the dragon with a knife"})

	assert.Contains(t, client.Send("POST", "/stories", request).RequireError(422, api.ErrorCodeContentRejected), "setting")
}

func TestSafetyConcernStoresAndLogsNothing(t *testing.T) {
	t.Parallel()
	server := startAPI(t)
	client := server.SignUp(account.Free)
	request := mergeObjects(freeSession, object{"childId": client.CreateChild(nil).ID, "note": "she has been cutting her arms"})
	rowsBefore := server.DumpRows()

	client.Send("POST", "/stories", request).RequireError(422, api.ErrorCodeSafetyConcern)

	assert.Equal(t, rowsBefore, server.DumpRows())
	assert.NotContains(t, server.Logs.String(), "cutting")
}

func TestSafetyConcernIsShownEvenWithoutFreeStoriesLeft(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	request := createChildRequest(client)
	for range 3 {
		client.StartStory(request)
	}

	client.Send("POST", "/stories", mergeObjects(request, object{"setting": "he said he wants to die"})).RequireError(422, api.ErrorCodeSafetyConcern)
}

func TestMatchNamesRecognizedSituationAndLeavesLocationNull(t *testing.T) {
	t.Parallel()
	response := startAPI(t).SignUp(account.Free).Send("POST", "/stories/match", object{"setting": "Bedtime"})

	assert.JSONEq(t, `{"situationId": "bedtime", "situationLabel": "Bedtime", "locationId": null, "locationLabel": null}`, string(response.Body))
}
