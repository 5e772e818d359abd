// Package jobs runs background work on asynq. PostgreSQL holds what is to be done, and a cron
// schedule enqueues it, so losing Redis only delays the work.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

const (
	workerCount   = 8
	maxRetryCount = 3
	jobTimeout    = 5 * time.Minute
	// uniquePeriod is how long an unfinished task keeps the replicas from enqueuing a duplicate.
	uniquePeriod = 10 * time.Minute
)

// Job is one kind of background work.
type Job struct {
	Name string
	// Schedule is the cron expression on which the pending work is enqueued.
	Schedule       string
	ListPendingIDs func(ctx context.Context) ([]string, error)
	// Run must be idempotent, since delivery is at least once.
	Run func(ctx context.Context, id string) error
}

// Queue enqueues and runs jobs.
type Queue struct {
	redisClient *redis.Client
	client      *asynq.Client
	logger      *slog.Logger
}

// NewQueue does not connect to Redis.
func NewQueue(redisClient *redis.Client, logger *slog.Logger) *Queue {
	return &Queue{redisClient: redisClient, client: asynq.NewClientFromRedisClient(redisClient), logger: logger}
}

// Run schedules and executes jobs until ctx ends. It keeps retrying while Redis is unreachable.
func (q *Queue) Run(ctx context.Context, jobs []Job) error {
	mux := asynq.NewServeMux()
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, task *asynq.Task) error { return job.Run(ctx, string(task.Payload())) })
		if _, err := scheduler.AddFunc(job.Schedule, func() { q.logFailure(job.Name, q.enqueuePending(ctx, job)) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	server := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
		Concurrency:  workerCount,
		Logger:       asynqLogger{q.logger},
		LogLevel:     asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) { q.logFailure(task.Type(), err) }),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	server.Shutdown()
	return nil
}

func (q *Queue) enqueuePending(ctx context.Context, job Job) error {
	ids, err := job.ListPendingIDs(ctx)
	if err != nil {
		return fmt.Errorf("list pending ids: %w", err)
	}
	return q.Enqueue(ctx, job.Name, ids)
}

// Enqueue adds a task for each of ids that has no unfinished one.
func (q *Queue) Enqueue(ctx context.Context, jobName string, ids []string) error {
	for _, id := range ids {
		task := asynq.NewTask(jobName, []byte(id), asynq.Unique(uniquePeriod), asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
		if _, err := q.client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue %s %s: %w", jobName, id, err)
		}
	}
	return nil
}

func (q *Queue) logFailure(jobName string, err error) {
	if err != nil && !errors.Is(err, context.Canceled) {
		q.logger.Error("job failed", "job", jobName, "error", err)
	}
}
