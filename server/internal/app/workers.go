package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"tercet/internal/jobs"
	"tercet/internal/notification"
	"tercet/internal/record"
)

const (
	pushJobName = "sendPush"
	// signalRelayInterval also limits how often a busy team makes its members refetch.
	signalRelayInterval = 500 * time.Millisecond
)

// Run serves handler on listener and runs the background workers, until ctx ends.
func (a *App) Run(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return Serve(ctx, listener, handler, a.logger) })
	group.Go(func() error { return a.RunWorkers(ctx) })
	if a.metricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

// RunWorkers runs everything that uses Redis until ctx ends, and then closes the client.
func (a *App) RunWorkers(ctx context.Context) error {
	defer a.redisClient.Close()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.queue.Run(ctx, a.Jobs) })
	group.Go(func() error { return a.hub.Run(ctx) })
	a.relaySignals(ctx)
	return group.Wait()
}

// relaySignals forwards the signals of committed writes to Redis until ctx ends. It drops those that
// Redis does not take: the schedule finds pending pushes, and clients refetch after a gap.
func (a *App) relaySignals(ctx context.Context) {
	ticks := time.Tick(signalRelayInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			idsByKind := a.Store.Signals.Drain()
			err := errors.Join(
				a.hub.PublishSignals(ctx, idsByKind),
				a.queue.Enqueue(ctx, pushJobName, idsByKind[record.SignalPushPending].Strings()),
			)
			if err != nil && ctx.Err() == nil {
				a.logger.Error("signals were dropped", "error", err)
			}
		}
	}
}

func (a *App) listJobs(pusher notification.Pusher) []jobs.Job {
	const everyMinute = "* * * * *"
	return []jobs.Job{
		a.Metrics.InstrumentJob(jobs.Job{
			Name: "removeUpload", Schedule: everyMinute, ListPendingIDs: a.Media.ListRemovableUploads, Run: a.Media.RemoveUpload,
		}),
		a.Metrics.InstrumentJob(jobs.Job{
			Name: "syncWearables", Schedule: everyMinute, ListPendingIDs: a.Wearables.ListDueUserIDs, Run: a.Wearables.SyncUser,
		}),
		a.Metrics.InstrumentJob(jobs.Job{
			Name: pushJobName, Schedule: everyMinute, ListPendingIDs: pusher.ListPendingIDs, Run: pusher.SendPushes,
		}),
		{
			Name:           "deleteExpiredRows",
			Schedule:       "@hourly",
			ListPendingIDs: func(context.Context) ([]string, error) { return []string{"all"}, nil },
			Run:            func(ctx context.Context, _ string) error { return a.Store.DeleteExpiredRows(ctx, a.Store.Now()) },
		},
	}
}
