package wearable_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/dev/fake"
	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/recovery"
)

func TestConnectingBackfillsEveryPage(t *testing.T) {
	t.Parallel()

	assert.Len(t, newConnectedFixture(t).owner.ListChanges(0).Records.RecoveryDays, 31)
}

func TestRecoveryAddsItsBonusToTheScore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setTodaysSleeps(oauthprovider.SleepRecord{Reading: recovery.Reading{RecoveryPct: new(74.0)}})
	f.connectLink()

	flags := api.PillarDayFlags{PhysicalDone: new(true), MentalDone: new(true), SpiritDone: new(true)}
	actual := apitest.Decode[api.PillarDay](f.owner.Send(http.MethodPut, "/pillar-days/2026-10-26", flags))

	assert.Equal(t, 97, actual.Score)
}

func TestLongestScoredSleepGivesTheDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setTodaysSleeps(
		oauthprovider.SleepRecord{Reading: recovery.Reading{SleepMin: new(100.0)}},
		oauthprovider.SleepRecord{Reading: recovery.Reading{SleepMin: new(200.0)}},
		oauthprovider.SleepRecord{Reading: recovery.Reading{SleepMin: new(210.0)}, IsNap: true},
		oauthprovider.SleepRecord{Reading: recovery.Reading{SleepMin: new(500.0)}, IsUnscored: true},
		oauthprovider.SleepRecord{},
	)

	f.connectLink()

	assert.Equal(t, new(200), f.owner.GetToday().RecoveryDay.SleepMin)
}

func TestPossibleProviderValueTakesPrecedenceOverTheHealthStore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setTodaysSleeps(oauthprovider.SleepRecord{Reading: recovery.Reading{HRVMs: new(70.0), RestingHR: new(0.0)}})
	f.connectLink()

	f.owner.Send(http.MethodPost, "/health-readings", api.HealthBatch{Source: api.HealthStoreHealthKit, Samples: &[]api.HealthSample{
		{ID: "1", Kind: api.HealthSampleKindHrv, StartedAt: f.Clock.Now(), Value: new(40.0)},
		{ID: "2", Kind: api.HealthSampleKindRestingHr, StartedAt: f.Clock.Now(), Value: new(58.0)},
	}}).RequireStatus(http.StatusOK)

	actual := f.owner.GetToday().RecoveryDay
	assert.Equal(t, new(70.0), actual.HrvMs)
	assert.Equal(t, new(58), actual.RestingHr)
}

func TestProviderWorkoutAppearsOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) {
		state.Workouts = []api.WatchWorkout{apitest.NewWatchWorkout("2026-10-26T07:00:00Z", "2026-10-26T07:40:00Z")}
	})

	f.connectLink()
	f.syncLinkAfter(time.Hour)

	assert.Len(t, f.owner.ListChanges(0).Records.Workouts, 1)
}

func TestConcurrentSyncsRefreshTheTokenOnce(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) { state.IsAccessTokenExpired = true })
	f.Clock.Advance(time.Hour)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.syncLinkAfter(0) })
	}
	group.Wait()
	f.syncLinkAfter(time.Hour)

	assert.True(t, f.isSyncedNow())
	f.accessAccount(func(state *fake.WearableAccount) { assert.Equal(t, 2, state.TokenGeneration) })
}

func TestRejectedRefreshNeedsAReconnect(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) { state.IsRevoked = true })

	assert.Equal(t, api.WearableLinkStatusError, *f.syncLinkAfter(time.Hour).Status)
	assert.Equal(t, api.WearableLinkStatusConnected, *f.connectLink().Status)
}

func TestForbiddenDataSetsTheLinkToError(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) { state.FailureStatus = http.StatusForbidden })

	assert.Equal(t, api.WearableLinkStatusError, *f.syncLinkAfter(time.Hour).Status)
}

func TestFifthConsecutiveFailureSetsTheLinkToError(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) { state.FailureStatus = http.StatusBadGateway })

	for range 4 {
		assert.Equal(t, api.WearableLinkStatusConnected, *f.syncLinkAfter(2 * time.Hour).Status)
	}
	assert.Equal(t, api.WearableLinkStatusError, *f.syncLinkAfter(2 * time.Hour).Status)
}

func TestSyncWaitsForRetryAfter(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.accessAccount(func(state *fake.WearableAccount) { state.FailureStatus = http.StatusTooManyRequests })
	f.syncLinkAfter(time.Hour)
	f.accessAccount(func(state *fake.WearableAccount) { state.FailureStatus = 0 })

	f.syncLinkAfter(59 * time.Minute)
	assert.False(t, f.isSyncedNow())

	f.Clock.Advance(time.Minute)
	f.RunPendingJobs()
	assert.True(t, f.isSyncedNow())
}

func TestJobSyncsEachLocalMorning(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.owner.UpdateProfile(api.UserPatch{TimeZone: new("Asia/Tokyo")})
	f.connectLink()

	f.Clock.Set("2026-10-27T06:59:00+09:00")
	f.RunPendingJobs()
	assert.False(t, f.isSyncedNow())

	f.Clock.Advance(time.Minute)
	f.RunPendingJobs()
	assert.True(t, f.isSyncedNow())
}

func TestDowngradeStopsSyncing(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.owner.PurchaseTier(api.TierFree)

	f.syncLinkAfter(24 * time.Hour)

	assert.False(t, f.isSyncedNow())
}
