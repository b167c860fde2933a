// Package replicas_test runs two API replicas and two workers on one database and one Redis.
package replicas_test

import (
	"context"
	"io/fs"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/writing"
	"fablelamp/server/migrations"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

// deployment is four replicas, of which two serve the API and two are workers that wait for startWorkers.
type deployment struct {
	firstAPI, secondAPI *testserver.Server
	workers             [2]*testserver.Server
}

func startDeployment(t *testing.T, writeStory func(context.Context, writing.Request) (writing.Draft, error)) deployment {
	t.Helper()
	first := testserver.Start(t, testserver.Options{
		IsWorkerStopped: true, Variables: map[string]string{"DATABASE_MAX_CONNECTIONS": "3", "WORKER_CONCURRENCY": "1"},
	})
	startReplica := func() *testserver.Server {
		return testserver.Start(t, testserver.Options{Variables: first.Variables, IsWorkerStopped: true, WriteStory: writeStory})
	}
	return deployment{firstAPI: first, secondAPI: startReplica(), workers: [2]*testserver.Server{startReplica(), startReplica()}}
}

func (replicas deployment) startWorkers() {
	for _, worker := range replicas.workers {
		worker.StartWorker()
	}
}

func TestStatusEventReachesAClientOnTheOtherReplica(t *testing.T) {
	t.Parallel()
	replicas := startDeployment(t, nil)
	client := replicas.firstAPI.SignUp(account.Free)
	started := client.StartStory(object{"childId": client.CreateChild(nil).ID})
	socket := client.ConnectTo(replicas.secondAPI.URL).OpenStorySocket(started.ID)
	require.Equal(t, api.StoryStatusGenerating, socket.ReadStory().Status)

	replicas.startWorkers()

	assert.Equal(t, api.StoryStatusReady, socket.ReadOutcome().Status)
}

// A socket also polls the database, so the test above would pass without notifications.
func TestWorkerNotifiesTheOtherReplicasThroughRedis(t *testing.T) {
	t.Parallel()
	replicas := startDeployment(t, nil)
	client := replicas.firstAPI.SignUp(account.Free)
	started := client.StartStory(object{"childId": client.CreateChild(nil).ID})
	notifications, err := replicas.secondAPI.API.Stories.Broker.Subscribe(t.Context(), "story:"+started.ID.String())
	require.NoError(t, err)

	replicas.startWorkers()

	testserver.WaitUntil(t, "a notification arrives", func() bool { return len(notifications) > 0 })
}

func TestWorkersShareTheQueueAndWriteEachStoryOnce(t *testing.T) {
	t.Parallel()
	var writeCount atomic.Int32
	bothAreWriting := make(chan struct{})
	// Each worker has one slot, so the first call returns only after the other worker has taken the second story.
	replicas := startDeployment(t, func(ctx context.Context, request writing.Request) (writing.Draft, error) {
		if writeCount.Add(1) == 2 {
			close(bothAreWriting)
		}
		select {
		case <-bothAreWriting:
			return fake.BuildFixedDraft(request), nil
		case <-ctx.Done():
			return writing.Draft{}, ctx.Err()
		}
	})
	replicas.startWorkers()
	client := replicas.firstAPI.SignUp(account.Free)
	input := object{"childId": client.CreateChild(nil).ID}

	for _, started := range []api.Story{client.StartStory(input), client.ConnectTo(replicas.secondAPI.URL).StartStory(input)} {
		require.Equal(t, api.StoryStatusReady, client.WaitForStory(started.ID).Status)
	}

	assert.EqualValues(t, 2, writeCount.Load())
}

func TestFreeAllowanceHoldsAcrossReplicas(t *testing.T) {
	t.Parallel()
	replicas := startDeployment(t, nil)
	client := replicas.firstAPI.SignUp(account.Free)
	input := object{"childId": client.CreateChild(nil).ID}
	clients := []*testserver.Client{client, client.ConnectTo(replicas.secondAPI.URL)}

	responses := testserver.SendInParallel(10, func(index int) testserver.Response { return clients[index%2].Send("POST", "/stories", input) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 3, http.StatusPaymentRequired: 7}, testserver.CountByStatus(responses))
}

func TestParallelMigrationsApplyEachFileOnce(t *testing.T) {
	t.Parallel()
	const replicaCount = 4
	db, pool, err := database.Open(t.Context(), config.Database{URL: testserver.CreateEmptyDatabase(t), MaxConnectionCount: 2 * replicaCount})
	require.NoError(t, err)
	defer pool.Close()

	var replicas errgroup.Group
	for range replicaCount {
		replicas.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, replicas.Wait())
	files, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedCount int
	require.NoError(t, db.Raw("SELECT count(*) FROM goose_db_version WHERE version_id > 0").Scan(&appliedCount).Error)
	assert.Equal(t, len(files), appliedCount)
}
