package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tercet/internal/apitest"
	"tercet/internal/jobs"
)

// startQueue runs a job with one pending id, and returns a function that reports whether it ran.
func startQueue(t *testing.T, redisURL string) (hasRun func() bool) {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	var isDone atomic.Bool
	pendingID := uuid.NewString()
	job := jobs.Job{
		Name:           "test",
		Schedule:       "@every 1s",
		ListPendingIDs: func(context.Context) ([]string, error) { return []string{pendingID}, nil },
		Run: func(_ context.Context, id string) error {
			isDone.CompareAndSwap(false, id == pendingID)
			return nil
		},
	}
	var group errgroup.Group
	group.Go(func() error {
		return jobs.NewQueue(client, slog.New(slog.DiscardHandler)).Run(t.Context(), []jobs.Job{job})
	})
	t.Cleanup(func() { require.NoError(t, errors.Join(group.Wait(), client.Close())) })
	return isDone.Load
}

func TestScheduleRunsPendingWork(t *testing.T) {
	t.Parallel()

	apitest.WaitUntil(t, startQueue(t, "redis://"+miniredis.RunT(t).Addr()))
}

func TestPendingWorkRunsOnceRedisRecovers(t *testing.T) {
	t.Parallel()
	redisServer := miniredis.RunT(t)
	redisServer.SetError("ERR unavailable")
	hasRun := startQueue(t, "redis://"+redisServer.Addr())
	apitest.WaitUntil(t, func() bool { return redisServer.TotalConnectionCount() > 0 })

	redisServer.SetError("")

	apitest.WaitUntil(t, hasRun)
}
