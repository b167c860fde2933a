package report_test

import (
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/test/testserver"
)

func TestCreateReportWritesThreeQuestionsAndLinksTheStory(t *testing.T) {
	fixture := startFixture(t)

	report, _ := fixture.createReport()

	assert.Contains(t, report.Summary, "Mila")
	assert.Len(t, report.Questions, 3)
	assert.NotEmpty(t, report.HomeTip)
	assert.Equal(t, &report.ID, fixture.GetStory(report.StoryID).ReportID)
}

func TestReportHoldsNoPrivateText(t *testing.T) {
	report, _ := startFixture(t).createReport()

	assert.NotRegexp(t, privateTextPattern, fmt.Sprint(report.Summary, report.Questions, report.HomeTip))
}

func TestParallelRequestsCreateOneReport(t *testing.T) {
	fixture := startFixture(t)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, fixture.Send("POST", fixture.storyPath+"/report", nil).Status) })
	}
	requests.Wait()

	assert.Equal(t, 1, fixture.server.CountRows("parent_reports"))
}

func TestSecondRequestKeepsAnEdit(t *testing.T) {
	fixture := startFixture(t)
	expected, path := fixture.createReport()
	fixture.Send("PATCH", path, object{"summary": "  We had a good talk. "}).RequireStatus(http.StatusOK)
	expected.Summary, expected.IsEdited = "We had a good talk.", true

	report, _ := fixture.createReport()

	assert.Equal(t, expected, report)
}

func TestEachRegenerationChangesTheTextUnderTheSameID(t *testing.T) {
	fixture := startFixture(t)
	previous, path := fixture.createReport()

	for range 4 {
		fixture.regenerate().RequireStatus(http.StatusOK)

		report := fixture.getReport(path)
		assert.NotEqual(t, previous, report)
		previous = report
	}
}

func TestRegenerationClearsIsEdited(t *testing.T) {
	fixture := startFixture(t)
	_, path := fixture.createReport()
	fixture.Send("PATCH", path, object{"summary": "We had a good talk."}).RequireStatus(http.StatusOK)

	fixture.regenerate().RequireStatus(http.StatusOK)

	assert.False(t, fixture.getReport(path).IsEdited)
}

func TestFailedRegenerationKeepsTheReport(t *testing.T) {
	fixture := startFixture(t)
	expected, path := fixture.createReport()
	fixture.server.Writer.SetMode(fixture.User.ID, fake.FailingMode)

	fixture.regenerate().RequireError(http.StatusServiceUnavailable, "unavailable")

	assert.Equal(t, expected, fixture.getReport(path))
}

func TestInvalidEditNamesItsFieldAndSavesNothing(t *testing.T) {
	fixture := startFixture(t)
	expected, path := fixture.createReport()

	for field, patch := range map[string]object{
		"summary":   {"summary": " ", "homeTip": "Valid."},
		"homeTip":   {"homeTip": strings.Repeat("a", 1001)},
		"questions": {"questions": []string{"Who?", "What\x00?", "Why?"}},
	} {
		assert.Contains(t, fixture.Send("PATCH", path, patch).RequireError(http.StatusUnprocessableEntity, "invalid_input"), field)
	}

	assert.Equal(t, expected, fixture.getReport(path))
}

func TestReportNeedsCounselorPro(t *testing.T) {
	fixture := startFixture(t)

	for _, plan := range []account.Plan{account.Free, account.Pro} {
		fixture.SetSubscription(account.Subscription{Plan: plan})
		fixture.Send("POST", fixture.storyPath+"/report", nil).RequireError(http.StatusForbidden, "plan_required")
	}
}

func TestLapseKeepsTheReportAndLocksRegenerate(t *testing.T) {
	fixture := startFixture(t)
	expected, _ := fixture.createReport()

	fixture.SetSubscription(account.Subscription{Plan: account.Free})

	report, _ := fixture.createReport()
	assert.Equal(t, expected, report)
	fixture.regenerate().RequireError(http.StatusForbidden, "plan_required")
}

func TestParentStoryHasNoReport(t *testing.T) {
	fixture := startFixture(t)
	story := fixture.CreateReadyStory(object{"childId": fixture.student.ID, "setting": "Bedtime"})

	fixture.Send("POST", "/stories/"+story.ID.String()+"/report", nil).RequireError(http.StatusConflict, "conflict")
}

func TestAnotherAccountGetsNotFound(t *testing.T) {
	fixture := startFixture(t)
	path := fixture.createReportWithPDF()

	fixture.Client = fixture.server.SignUp(account.CounselorPro)

	for _, response := range []testserver.Response{
		fixture.regenerate(), fixture.Send("GET", path, nil), fixture.Send("PATCH", path, object{"summary": "Mine."}),
		fixture.uploadPDF(path, pdf), fixture.Send("GET", path+"/pdf", nil),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

// useLLM moves the fixture to a replica whose model gives contents in turn, and returns the model's requests.
func (fixture *fixture) useLLM(contents ...string) <-chan string {
	requests := make(chan string, len(contents))
	model := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		content := contents[len(requests)]
		requests <- string(body)
		_ = json.NewEncoder(writer).Encode(object{"choices": []object{{"message": object{"content": content}}}})
	}))
	fixture.t.Cleanup(model.Close)
	variables := maps.Clone(fixture.server.Variables)
	variables["LLM_BASE_URL"], variables["LLM_MODEL"] = model.URL+"/v1", "model"
	fixture.server = testserver.Start(fixture.t, testserver.Options{Variables: variables})
	token := fixture.Token
	fixture.Client = fixture.server.NewClient()
	fixture.Token = token
	return requests
}

const suitableVerdict = `{"verdict": "suitable"}`

func buildReportContent(summary string) string {
	return `{"summary": "` + summary + `", "questions": ["Who?", "What?", "Why?"], "homeTip": "Breathe together."}`
}

func TestNoPrivateTextReachesTheLLM(t *testing.T) {
	fixture := startFixture(t)
	fixture.Send("PATCH", fixture.storyPath, object{"title": "Noor and S-1042"}).RequireStatus(http.StatusOK)
	requests := fixture.useLLM(buildReportContent("Mila breathed."), suitableVerdict)

	fixture.createReport()

	require.Len(t, requests, 2)
	assert.NotRegexp(t, privateTextPattern, <-requests+<-requests)
}

func TestFlaggedTextIsRegeneratedOnce(t *testing.T) {
	fixture := startFixture(t)
	fixture.useLLM(buildReportContent("Give her 200 mg at night."), buildReportContent("Mila breathed."), suitableVerdict)

	report, _ := fixture.createReport()

	assert.Equal(t, "Mila breathed.", report.Summary)
}

func TestRegenerateFailsWhenTheModelRepeatsItself(t *testing.T) {
	fixture := startFixture(t)
	content := buildReportContent("Mila breathed.")
	fixture.useLLM(content, suitableVerdict, content, content)
	fixture.createReport()

	fixture.regenerate().RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestReportOfASecondSessionDescribesItsFollowUp(t *testing.T) {
	fixture := startFixture(t)
	first, _ := fixture.createReport()
	story := fixture.CreateReadyStory(object{"childId": fixture.student.ID, "themeId": "big-worries", "skillId": "belly-breathing"})
	fixture.storyPath = "/stories/" + story.ID.String()

	second, _ := fixture.createReport()

	assert.NotEqual(t, first.Summary, second.Summary)
}
