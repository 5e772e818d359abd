package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// StartWorkers runs the server's background workers until the test ends.
func (s *Server) StartWorkers() {
	var group errgroup.Group
	group.Go(func() error { return s.RunWorkers(s.t.Context()) })
	s.t.Cleanup(func() { require.NoError(s.t, group.Wait()) })
}

// RunPendingJobs does all pending background work at once, without the queue.
func (s *Server) RunPendingJobs() {
	s.t.Helper()
	for _, job := range s.Jobs {
		ids, err := job.ListPendingIDs(s.t.Context())
		require.NoError(s.t, err, job.Name)
		for _, id := range ids {
			require.NoError(s.t, job.Run(s.t.Context(), id), job.Name)
		}
	}
}

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval)
}
