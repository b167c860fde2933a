package app

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"fablelamp/server/internal/narration"
	"fablelamp/server/internal/story"
)

const (
	periodicTaskTimeout = time.Minute
	// One narration already keeps its narrator busy. A few more let a short story overtake a long one.
	narrationConcurrency = 4
)

// periodicTask runs on a timer in every worker, not through Redis, because it repairs what Redis loses.
type periodicTask struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// RunWorker processes queued and periodic tasks until ctx ends.
func (app *App) RunWorker(ctx context.Context) error {
	app.queue.RegisterHandler(story.GenerateTaskType, app.API.Stories.RunJob)
	app.narrationQueue.RegisterHandler(narration.TaskType, app.API.Narrations.RunJob)
	periodicTasks := []periodicTask{
		{"sweep story jobs", 2 * time.Second, app.API.Stories.SweepJobs},
		{"fail overdue narrations", 10 * time.Second, app.API.Narrations.FailOverdueJobs},
		{"delete expired narration pages", 10 * time.Second, app.API.Narrations.DeleteExpiredPages},
		{"delete files", 2 * time.Second, app.FileCleanup.DeleteDueFiles},
		{"delete old failed stories", time.Hour, app.API.Stories.DeleteOldFailedStories},
		{"delete expired codes and sessions", 10 * time.Minute, app.API.Auth.DeleteExpiredRows},
	}

	ctx, cancel := context.WithCancel(ctx)
	var runningTasks sync.WaitGroup
	defer runningTasks.Wait()
	defer cancel()
	for _, task := range periodicTasks {
		runningTasks.Go(func() { app.repeatTask(ctx, task) })
	}
	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return app.queue.RunWorker(groupContext, app.settings.WorkerConcurrency) })
	group.Go(func() error { return app.narrationQueue.RunWorker(groupContext, narrationConcurrency) })
	return group.Wait()
}

func (app *App) repeatTask(ctx context.Context, task periodicTask) {
	for {
		taskContext, cancel := context.WithTimeout(ctx, periodicTaskTimeout)
		err := task.run(taskContext)
		cancel()
		if err != nil && ctx.Err() == nil {
			app.logger.ErrorContext(ctx, "periodic task failed", "task", task.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(task.interval):
		}
	}
}
