package app

import (
	"context"
	"net"
	"net/http"

	"golang.org/x/sync/errgroup"

	"tercet/internal/jobs"
)

// Run serves handler on listener and runs the background workers, until ctx ends.
func (a *App) Run(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return Serve(ctx, listener, handler, a.logger) })
	group.Go(func() error { return a.RunWorkers(ctx) })
	return group.Wait()
}

// RunWorkers runs everything that uses Redis until ctx ends, and then closes the client.
func (a *App) RunWorkers(ctx context.Context) error {
	defer a.redisClient.Close()
	return a.queue.Run(ctx, a.Jobs)
}

func (a *App) listJobs() []jobs.Job {
	const everyMinute = "* * * * *"
	return []jobs.Job{
		{Name: "removeUpload", Schedule: everyMinute, ListPendingIDs: a.Media.ListRemovableUploads, Run: a.Media.RemoveUpload},
		{Name: "syncWearables", Schedule: everyMinute, ListPendingIDs: a.Wearables.ListDueUserIDs, Run: a.Wearables.SyncUser},
		{
			Name:           "deleteExpiredRows",
			Schedule:       "@hourly",
			ListPendingIDs: func(context.Context) ([]string, error) { return []string{"all"}, nil },
			Run:            func(ctx context.Context, _ string) error { return a.Store.DeleteExpiredRows(ctx, a.Store.Now()) },
		},
	}
}
