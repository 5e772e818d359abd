//go:build integration

package faulttest_test

import (
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const (
	loadMemberCount = 4
	// maxWorkoutCount bounds each member's load, and keeps its rising weights within the limit.
	maxWorkoutCount = 2000
	requestInterval = 25 * time.Millisecond
	// recoveryTimeout covers the queue's delay of up to 50 seconds before it retries a failed job.
	recoveryTimeout = 2 * time.Minute
)

// loadGenerator is a group of members who save workouts and journal entries, and retry as the app does.
// Each workout after a member's first sets a record, and so creates a notification.
type loadGenerator struct {
	t            *testing.T
	server       *apitest.Server
	deviceTokens []string
	writers      sync.WaitGroup
	isStopped    atomic.Bool
	// savedCount is the number of accepted pairs of one workout and one entry.
	savedCount   atomic.Int64
	failureCount atomic.Int64
}

// startLoad also starts the server's workers, with every schedule shortened to a second.
func startLoad(t *testing.T, server *apitest.Server) *loadGenerator {
	t.Helper()
	for index := range server.Jobs {
		server.Jobs[index].Schedule = "@every 1s"
	}
	server.StartWorkers()
	started := &loadGenerator{t: t, server: server}
	t.Cleanup(started.stopWriters)
	for range loadMemberCount {
		member := server.CreateMember()
		device := api.DeviceToken{Token: uuid.NewString(), Platform: api.DevicePlatformIos}
		member.Send(http.MethodPut, "/device-token", device).RequireStatus(http.StatusNoContent)
		started.deviceTokens = append(started.deviceTokens, device.Token)
		started.writers.Go(func() { started.writeRecords(member) })
	}
	started.waitForWrites()
	return started
}

func newJournalEntry(createdAt time.Time) api.JournalEntryInput {
	return api.JournalEntryInput{ID: uuid.New(), Kind: api.JournalKindJournal, CreatedAt: createdAt, Body: "Steady."}
}

func (l *loadGenerator) writeRecords(member *apitest.Member) {
	for index := 0; index < maxWorkoutCount && !l.isStopped.Load(); index++ {
		startedAt := l.server.Clock.Now().Add(time.Duration(index) * time.Second)
		set := apitest.NewSet("bench-press", 20+float64(index)/5, 8)
		l.postUntilAccepted(member, "/workouts", apitest.NewWorkoutInput(startedAt.Format(time.RFC3339), set))
		l.postUntilAccepted(member, "/journal", newJournalEntry(startedAt))
		l.savedCount.Add(1)
	}
}

func (l *loadGenerator) postUntilAccepted(member *apitest.Member, path string, body any) {
	idempotencyKey := apitest.WithIdempotencyKey(uuid.NewString())
	deadline := time.Now().Add(recoveryTimeout)
	for {
		time.Sleep(requestInterval)
		response := member.Send(http.MethodPost, path, body, idempotencyKey)
		if response.Status < http.StatusInternalServerError || time.Now().After(deadline) {
			// A 4xx would make the app drop the write or sign the member out.
			assert.Equal(l.t, http.StatusOK, response.Status, "POST %s: %s", path, response.Body)
			return
		}
		l.failureCount.Add(1)
	}
}

// waitForWrites returns once the server has accepted 20 more pairs.
func (l *loadGenerator) waitForWrites() {
	l.t.Helper()
	targetCount := l.savedCount.Load() + 20
	apitest.WaitUntil(l.t, func() bool { return l.savedCount.Load() >= targetCount })
}

func (l *loadGenerator) stopWriters() {
	l.isStopped.Store(true)
	l.writers.Wait()
}

// requireNothingLost requires one row per accepted write, and a push for every notification.
func (l *loadGenerator) requireNothingLost() {
	l.t.Helper()
	l.waitForWrites()
	l.stopWriters()
	savedCount := int(l.savedCount.Load())
	for _, tableName := range []string{"workouts", "workout_sets", "journal_entries"} {
		require.Equal(l.t, savedCount, l.server.CountRows(tableName), tableName)
	}
	notificationCount := l.server.CountRows("notifications")
	require.GreaterOrEqual(l.t, notificationCount, savedCount-loadMemberCount)
	require.Eventually(l.t, func() bool { return l.countPushedNotifications() == notificationCount }, recoveryTimeout, requestInterval)
}

func (l *loadGenerator) countPushedNotifications() int {
	var notificationIDs []string
	for _, deviceToken := range l.deviceTokens {
		for _, push := range l.server.PushSender.ListPushes(deviceToken) {
			notificationIDs = append(notificationIDs, push.Data["notificationId"])
		}
	}
	slices.Sort(notificationIDs)
	return len(slices.Compact(notificationIDs))
}
