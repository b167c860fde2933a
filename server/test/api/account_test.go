package api_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

func downloadExport(t *testing.T, client *testserver.Client) map[string]string {
	t.Helper()
	body := client.Send("GET", "/me/export", nil).RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, file := range archive.File {
		reader, err := file.Open()
		require.NoError(t, err)
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		files[file.Name] = string(content)
	}
	return files
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	client.Send("PATCH", "/me", object{"role": "provider", "hasAcceptedLlmNotice": true}).RequireStatus(http.StatusOK)

	updated := testserver.Decode[api.User](client.Send("PATCH", "/me", object{"hasAcceptedLlmNotice": false}))

	expected := client.User
	expected.Role = api.RoleProvider
	assert.Equal(t, expected, updated)
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	t.Parallel()
	client := startAPI(t).SignUp(account.Free)
	for _, timeZone := range []string{"Mars/Olympus", "", "Local"} {
		assert.Contains(t, client.Send("PATCH", "/me", object{"timeZone": timeZone}).RequireError(422, api.ErrorCodeInvalidInput), "timeZone")
	}
}

func TestExportHoldsRowsOfAccount(t *testing.T) {
	t.Parallel()
	client := startWithWriter(t, &testserver.RecordingWriter{}).SignUp(account.Pro)
	ready := fillAccount(client)

	var sections map[string][]object
	require.NoError(t, json.Unmarshal([]byte(downloadExport(t, client)["account.json"]), &sections))

	assert.Equal(t, client.User.Email, sections["account"][0]["email"])
	assert.Equal(t, "KA-11", sections["children"][0]["student_ref"])
	assert.Len(t, sections["groups"][0]["child_ids"], 2)
	assert.ElementsMatch(t, ready.Pages, sections["stories"][0]["pages"])
	assert.Equal(t, "other", sections["content_flags"][0]["reason"])
	assert.Equal(t, "worlds", sections["waitlist_entries"][0]["mode"])
}

func TestExportHoldsStoredFiles(t *testing.T) {
	t.Parallel()
	server, client, request := signUpWithChild(t, account.Free)
	ready := client.CreateReadyStory(request)
	putStoryFile(t, server, ready)

	assert.Equal(t, "audio", downloadExport(t, client)["stories/"+ready.ID.String()+"/audio.mp3"])
}

func TestExportHoldsNothingOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server, other, _ := signUpWithChild(t, account.Pro)
	putStoryFile(t, server, fillAccount(other))

	files := downloadExport(t, server.SignUp(account.Free))

	require.Len(t, files, 1)
	assert.NotContains(t, files["account.json"], other.User.ID.String())
}
