// Package faults_test breaks one dependency at a time, through a proxy or an instance that the test owns.
package faults_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

const (
	storyTimeout = 120 * time.Second
	// reenqueueDelay outlasts a worker's lease, after which the sweeper enqueues the story again.
	reenqueueDelay = 15 * time.Second
	// dependencyTimeout ends a hung call soon. A healthy call can exceed it on a busy machine, so tests repeat those.
	dependencyTimeout = "500ms"
)

// fixture is two replicas on one database. Only faulty has a worker, and only faulty is behind the proxy.
type fixture struct {
	healthy, faulty *testserver.Server
	proxy           *faultProxy
	// healthyClient and faultyClient share the session of one free account.
	healthyClient, faultyClient *testserver.Client
	storyInput                  object
}

// startFixture puts the proxy in front of the dependency that urlVariable names.
func startFixture(t *testing.T, urlVariable string, options testserver.Options) fixture {
	t.Helper()
	healthy := testserver.Start(t, testserver.Options{Variables: options.Variables, IsWorkerStopped: true})
	proxy := startProxy(t, healthy.Variables[urlVariable])
	options.Variables = maps.Clone(healthy.Variables)
	maps.Copy(options.Variables, map[string]string{urlVariable: proxy.url, "S3_TIMEOUT": dependencyTimeout, "SMTP_TIMEOUT": dependencyTimeout})
	faulty := testserver.Start(t, options)
	if urlVariable == "DATABASE_URL" {
		// A TLS connection that the proxy cut fails to close, so the idle ones leave the pool before the server closes it.
		pool, err := faulty.DB.DB()
		require.NoError(t, err)
		t.Cleanup(func() { pool.SetMaxIdleConns(0) })
	}
	client := healthy.SignUp(account.Free)
	return fixture{
		healthy: healthy, faulty: faulty, proxy: proxy, healthyClient: client, faultyClient: client.ConnectTo(faulty.URL),
		storyInput: object{"childId": client.CreateChild(nil).ID},
	}
}

func requireFailure(t *testing.T, ended api.Story, expectedReason api.FailureReason) {
	t.Helper()
	require.Equal(t, api.StoryStatusFailed, ended.Status)
	require.Equal(t, &expectedReason, ended.FailureReason)
}

// requireCountedStories checks the usage counter, and that no job still holds a slot of the allowance.
func requireCountedStories(t *testing.T, server *testserver.Server, expectedCount int) {
	t.Helper()
	var count int
	require.NoError(t, server.DB.Raw("SELECT coalesce(sum(stories_created), 0) FROM usage_counters").Scan(&count).Error)
	require.Equal(t, expectedCount, count)
	require.Zero(t, server.CountRows("story_jobs"))
}

// waitForSuccess repeats a request until its status is 2xx, and returns that response.
func waitForSuccess(t *testing.T, client *testserver.Client, method, path string, body any, headers ...string) testserver.Response {
	t.Helper()
	var response testserver.Response
	testserver.WaitUntil(t, method+" "+path+" succeeds", func() bool {
		response = client.Send(method, path, body, headers...)
		return response.Status < http.StatusMultipleChoices
	})
	return response
}

// runOutages runs test once for each way in which a dependency stops answering.
func runOutages(t *testing.T, test func(t *testing.T, startOutage func(*faultProxy))) {
	t.Parallel()
	for name, startOutage := range outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, startOutage)
		})
	}
}
