package main

import (
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/story"
	"fablelamp/server/test/testserver"
)

func runOperatorCommand(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	err := runCommand(t.Context(), arguments, map[string]string{"DATABASE_URL": databaseURL}, &output)
	return output.String(), err
}

func TestProductionBinaryContainsNoDevPackage(t *testing.T) {
	t.Parallel()
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	assert.Contains(t, string(dependencies), "fablelamp/server/internal/httpapi")
	assert.NotRegexp(t, `fablelamp/server/(dev|test)|miniredis|gofakes3|go-smtp|gin-contrib/cors`, string(dependencies))
}

func TestProductionWiringHasNoTestLogin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{})
	_, err := runOperatorCommand(t, server.Variables["DATABASE_URL"], "migrate")
	require.NoError(t, err)

	assert.Equal(t, 0, server.CountRows("users"))
}

func TestServeRefusesWeakSecret(t *testing.T) {
	t.Parallel()
	variables := maps.Clone(testserver.Start(t, testserver.Options{IsWorkerStopped: true}).Variables)
	variables["AUTH_SECRET"] = "secret"

	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, variables, io.Discard), "AUTH_SECRET")
}

func TestUnknownArgumentsGiveUsage(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{{}, {"start"}, {"migrate", "down"}, {"set-plan", "dana@fablelamp.test"}} {
		assert.ErrorIs(t, runCommand(t.Context(), arguments, map[string]string{}, io.Discard), errUsage)
	}
}

func TestSetPlanLastsThroughEndDate(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	client := server.SignIn("dana@fablelamp.test")

	_, err := runOperatorCommand(t, server.Variables["DATABASE_URL"], "set-plan", "Dana@fablelamp.test", "counselor_pro", "2099-06-30")

	require.NoError(t, err)
	entitlement := client.GetEntitlement()
	assert.Equal(t, api.PlanCounselorPro, entitlement.Plan)
	assert.Equal(t, new(time.Date(2099, time.July, 1, 0, 0, 0, 0, time.UTC)), entitlement.PlanRenewsAt)
}

func TestSetPlanRefusesInvalidArguments(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	client := server.SignIn("dana@fablelamp.test")
	for expectedMessage, arguments := range map[string][]string{
		"nobody@fablelamp.test": {"set-plan", "nobody@fablelamp.test", "pro"},
		"counselor_pro":         {"set-plan", "dana@fablelamp.test", "gold"},
		"YYYY-MM-DD":            {"set-plan", "dana@fablelamp.test", "pro", "June"},
		"in the past":           {"set-plan", "dana@fablelamp.test", "pro", "2001-01-01"},
	} {
		_, err := runOperatorCommand(t, server.Variables["DATABASE_URL"], arguments...)
		assert.ErrorContains(t, err, expectedMessage)
	}

	assert.Equal(t, api.PlanFree, client.GetEntitlement().Plan)
}

func TestListFlagsShowsTextOfStoryDeletedAfterReport(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{})
	client := server.SignUp(account.Free)
	ready := client.CreateReadyStory(testserver.Object{"childId": client.CreateChild(nil).ID})
	path := "/stories/" + ready.ID.String()
	client.Send("POST", path+"/flag", testserver.Object{"reason": "frightening", "comment": "Too dark"}).RequireStatus(http.StatusNoContent)
	client.Send("DELETE", path, nil).RequireStatus(http.StatusNoContent)

	output, err := runOperatorCommand(t, server.Variables["DATABASE_URL"], "list-flags")

	require.NoError(t, err)
	var flag story.ContentFlag
	require.NoError(t, json.Unmarshal([]byte(output), &flag))
	assert.Equal(t, "Too dark", flag.Comment)
	assert.Equal(t, ready.Pages, flag.Pages)
}

func TestExportWaitlistEscapesFormula(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{IsWorkerStopped: true})
	server.SignIn("=1+1@fablelamp.test").Send("POST", "/waitlist", testserver.Object{"mode": "worlds"}).RequireStatus(http.StatusOK)

	output, err := runOperatorCommand(t, server.Variables["DATABASE_URL"], "export-waitlist")

	require.NoError(t, err)
	assert.Regexp(t, `^email,role,mode,joined_at\n'=1\+1@fablelamp.test,parent,worlds,\S+Z\n$`, output)
}
