package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

// privateTextPattern matches the fixture's surname, studentRef, note and other students.
const privateTextPattern = `(?i)Kowalski|S-1042|Jakob|Miller|lunchroom|Noor|Haddad`

var pdf = []byte("%PDF-1.7\nreport\n%%EOF")

// fixture is a Counselor Pro account with one ready session story.
type fixture struct {
	*testserver.Client
	t         *testing.T
	server    *testserver.Server
	student   api.Child
	storyPath string
}

func startFixture(t *testing.T) fixture {
	server := testserver.Start(t, testserver.Options{})
	client := server.SignUp(account.CounselorPro)
	client.CreateChild(object{"name": "Noor Haddad"})
	student := client.CreateChild(object{"name": "Mila Kowalski", "studentRef": "S-1042", "friends": []string{"Noor"}})
	story := client.CreateReadyStory(object{
		"childId": student.ID, "themeId": "big-worries", "skillId": "belly-breathing",
		"note": "S-1042 avoids Jakob Miller in the lunchroom",
	})
	return fixture{client, t, server, student, "/stories/" + story.ID.String()}
}

func (fixture fixture) createReport() (report api.ParentReport, path string) {
	report = testserver.Decode[api.ParentReport](fixture.Send("POST", fixture.storyPath+"/report", nil))
	return report, "/reports/" + report.ID.String()
}

func (fixture fixture) regenerate() testserver.Response {
	return fixture.Send("POST", fixture.storyPath+"/report", object{"regenerate": true})
}

func (fixture fixture) getReport(path string) api.ParentReport {
	return testserver.Decode[api.ParentReport](fixture.Send("GET", path, nil))
}

func (fixture fixture) uploadPDF(path string, content []byte) testserver.Response {
	return fixture.Send("PUT", path+"/pdf", content, "Content-Type", "application/pdf")
}

func (fixture fixture) createReportWithPDF() (path string) {
	_, path = fixture.createReport()
	fixture.uploadPDF(path, pdf).RequireStatus(http.StatusNoContent)
	return path
}

func (fixture fixture) waitForFileCount(expectedCount int) {
	testserver.WaitUntil(fixture.t, "the bucket has the expected file count", func() bool {
		keys, err := fixture.server.Store.ListKeys(fixture.t.Context(), "")
		require.NoError(fixture.t, err)
		return len(keys) == expectedCount
	})
}
