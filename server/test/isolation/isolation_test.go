package isolation_test

import (
	"archive/zip"
	"bytes"
	"io"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

// listOperations returns each operation of openapi.yaml as a method and a path.
func listOperations(t *testing.T) (public, protected []string) {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				public = append(public, method+" "+path)
			} else {
				protected = append(protected, method+" "+path)
			}
		}
	}
	return public, protected
}

func TestOnlyTheListedOperationsArePublic(t *testing.T) {
	t.Parallel()
	public, _ := listOperations(t)

	assert.ElementsMatch(t, public, slices.Collect(maps.Keys(publicOperations)))
}

func TestEveryProtectedOperationHasRequests(t *testing.T) {
	t.Parallel()
	_, protected := listOperations(t)

	covered := slices.Collect(maps.Keys(buildResourceRequests(ownerAccount{})))
	covered = slices.AppendSeq(covered, maps.Keys(buildAccountRequests(ownerAccount{})))

	assert.ElementsMatch(t, protected, covered, "add the new operation to requests_test.go")
}

func TestProtectedOperationsRefuseRequestsWithoutSession(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner := createOwnerAccount(t, server)
	signedOut := server.SignIn(owner.User.Email)
	signedOut.Send("DELETE", "/auth/session", nil).RequireStatus(http.StatusNoContent)
	requests := buildResourceRequests(owner)
	maps.Copy(requests, buildAccountRequests(owner))

	for name, client := range map[string]*testserver.Client{"no token": server.NewClient(), "revoked token": signedOut} {
		for operation, calls := range requests {
			assert.Equal(t, http.StatusUnauthorized, calls[0].send(client, operation).Status, "%s with %s", operation, name)
		}
	}
}

func TestAnotherAccountsIDsGiveNotFoundAndChangeNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner, other := createOwnerAccount(t, server), server.SignUp(account.CounselorPro)
	expectedRows := server.DumpRows()

	for operation, calls := range buildResourceRequests(owner) {
		for _, call := range calls {
			assert.Equal(t, http.StatusNotFound, call.send(other, operation).Status, "%s %+v", operation, call)
		}
	}

	assert.ElementsMatch(t, expectedRows, server.DumpRows())
}

// Without this test, a request with a mistyped id would pass the one above.
func TestOwnIDsAreAccepted(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for operation, calls := range buildResourceRequests(ownerAccount{}) {
		owner := createOwnerAccount(t, server)
		for index := range calls {
			response := buildResourceRequests(owner)[operation][index].send(owner.Client, operation)

			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s, request %d: %s", operation, index, response.Body)
		}
	}
}

func TestAccountOperationsShowNothingOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner := createOwnerAccount(t, server)
	for operation, calls := range buildAccountRequests(owner) {
		other := server.SignUp(account.CounselorPro)
		for _, call := range calls {
			response := call.send(other, operation)

			require.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", operation, response.Body)
			for _, identifier := range owner.listIdentifiers() {
				assert.NotContains(t, extractText(t, response), identifier, operation)
			}
		}
	}
}

func TestAccountOperationsChangeNoRowOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner := createOwnerAccount(t, server)
	expectedRows := server.DumpRows()

	for operation, calls := range buildAccountRequests(owner) {
		other := server.SignUp(account.CounselorPro)
		for _, call := range calls {
			call.send(other, operation)
		}
	}

	assert.Subset(t, server.DumpRows(), expectedRows)
}

// extractText returns the body, or the names and contents of an archive's files.
func extractText(t *testing.T, response testserver.Response) string {
	t.Helper()
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	var text bytes.Buffer
	for _, file := range archive.File {
		content, err := file.Open()
		require.NoError(t, err)
		text.WriteString(file.Name)
		_, err = io.Copy(&text, content)
		require.NoError(t, err)
	}
	return text.String()
}
