// Package queue delivers background tasks through asynq. Delivery is best effort and a failed task is never
// retried: PostgreSQL holds the state of each job, and its owner re-enqueues what Redis loses.
package queue

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// MaxTaskDuration is the timeout of a handler's context.
	MaxTaskDuration = 5 * time.Minute

	// At asynq's default of one second, the poll interval is most of a story's latency.
	taskCheckInterval = 25 * time.Millisecond
	shutdownTimeout   = 10 * time.Second
	enqueueTimeout    = 2 * time.Second
)

// Handler processes one task. The payload identifies a row and holds no personal data.
type Handler func(ctx context.Context, payload string) error

// Queue enqueues tasks and runs their handlers.
type Queue struct {
	redisClient *redis.Client
	client      *asynq.Client
	name        string
	mux         *asynq.ServeMux
	logger      *slog.Logger
}

// New returns the queue called name.
func New(redisClient *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		redisClient: redisClient,
		client:      asynq.NewClientFromRedisClient(redisClient),
		name:        name,
		mux:         asynq.NewServeMux(),
		logger:      logger,
	}
}

// Enqueue adds a task.
func (queue *Queue) Enqueue(ctx context.Context, taskType, payload string) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := queue.client.EnqueueContext(ctx, asynq.NewTask(taskType, []byte(payload)),
		asynq.Queue(queue.name), asynq.MaxRetry(0), asynq.Timeout(MaxTaskDuration))
	if err != nil {
		return fmt.Errorf("enqueue %s: %w", taskType, err)
	}
	return nil
}

// RegisterHandler sets the handler of taskType. Call it before RunWorker.
func (queue *Queue) RegisterHandler(taskType string, handler Handler) {
	queue.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		// Returning the error would only archive the task in Redis, where nothing reads it.
		if err := handler(ctx, string(task.Payload())); err != nil {
			queue.logger.ErrorContext(ctx, "task failed", "task_type", taskType, "payload", string(task.Payload()), "error", err)
		}
		return nil
	})
}

// RunWorker processes tasks until ctx ends, then gives running handlers shutdownTimeout to finish.
func (queue *Queue) RunWorker(ctx context.Context, concurrency int) error {
	handlerContext, cancelHandlers := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelHandlers()
	server := asynq.NewServerFromRedisClient(queue.redisClient, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{queue.name: 1},
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		BaseContext:       func() context.Context { return handlerContext },
		Logger:            asynqLogger{queue.logger.With("component", "asynq")},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(queue.mux); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

type asynqLogger struct {
	logger *slog.Logger
}

func (adapter asynqLogger) Debug(values ...any) { adapter.logger.Debug(fmt.Sprint(values...)) }
func (adapter asynqLogger) Info(values ...any)  { adapter.logger.Info(fmt.Sprint(values...)) }
func (adapter asynqLogger) Warn(values ...any)  { adapter.logger.Warn(fmt.Sprint(values...)) }
func (adapter asynqLogger) Error(values ...any) { adapter.logger.Error(fmt.Sprint(values...)) }
func (adapter asynqLogger) Fatal(values ...any) { panic(fmt.Sprint(values...)) }
