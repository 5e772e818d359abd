package workout_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func newEveningWatchWorkout() api.WatchWorkout {
	return apitest.NewWatchWorkout("2026-10-26T18:02:00Z", "2026-10-26T18:58:00Z")
}

func saveWatchWorkouts(owner *apitest.Member, source api.HealthStore, workouts ...api.WatchWorkout) api.HealthBatchResult {
	return apitest.Decode[api.HealthBatchResult](owner.Send(http.MethodPost, "/health-readings", api.HealthBatch{Source: source, Workouts: &workouts}))
}

func saveAppWorkout(owner *apitest.Member, startedAt string) api.Workout {
	input := apitest.NewWorkoutInput(startedAt, apitest.NewSet("bench-press", 60, 8))
	input.EndedAt = new(apitest.MustParseTime("2026-10-26T19:00:00Z"))
	return owner.SaveWorkout(input)
}

func requireOneLinkedWorkout(t *testing.T, owner *apitest.Member, expected api.Workout) {
	t.Helper()
	actual := owner.ListChanges(0).Records.Workouts
	require.Len(t, actual, 1)
	expected.IsWatchLinked, expected.HeartRate, expected.Revision = new(true), &api.HeartRateSummary{AverageBpm: 140}, actual[0].Revision
	require.Equal(t, expected, actual[0])
}

func TestWatchWorkoutCompletesThePhysicalPillar(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)

	saveWatchWorkouts(owner, api.HealthStoreHealthKit, newEveningWatchWorkout())

	assert.True(t, owner.GetToday().PillarDay.PhysicalDone)
}

func TestWatchWorkoutBeforeSignUpIsOnlyHistory(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)

	saveWatchWorkouts(owner, api.HealthStoreHealthKit, apitest.NewWatchWorkout("2026-10-20T18:00:00Z", "2026-10-20T19:00:00Z"))

	actual := owner.ListChanges(0).Records
	assert.Len(t, actual.Workouts, 1)
	assert.Empty(t, actual.PillarDays)
}

func TestSessionFromTwoSourcesAppearsOnce(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)

	saveWatchWorkouts(owner, api.HealthStoreHealthKit, newEveningWatchWorkout())
	saveWatchWorkouts(owner, api.HealthStoreHealthConnect, newEveningWatchWorkout())

	assert.Len(t, owner.ListChanges(0).Records.Workouts, 1)
}

func TestWatchWorkoutLinksToAnEarlierAppWorkout(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	appWorkout := saveAppWorkout(owner, "2026-10-26T18:00:00Z")

	saveWatchWorkouts(owner, api.HealthStoreHealthKit, newEveningWatchWorkout())

	requireOneLinkedWorkout(t, owner, appWorkout)
}

func TestAppWorkoutReplacesAnEarlierWatchWorkout(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	saveWatchWorkouts(owner, api.HealthStoreHealthKit, newEveningWatchWorkout())

	appWorkout := saveAppWorkout(owner, "2026-10-26T18:00:00Z")

	requireOneLinkedWorkout(t, owner, appWorkout)
	assert.Len(t, owner.ListChanges(0).Deletions, 1)
}

func TestWorkoutLeftRunningDoesNotReplaceALaterWatchWorkout(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	saveWatchWorkouts(owner, api.HealthStoreHealthKit, newEveningWatchWorkout())

	saveAppWorkout(owner, "2026-10-26T07:00:00Z")

	assert.Len(t, owner.ListChanges(0).Records.Workouts, 2)
}

func TestDeletedWatchWorkoutStaysDeleted(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	input := newEveningWatchWorkout()
	saveWatchWorkouts(owner, api.HealthStoreHealthKit, input)
	owner.Send(http.MethodDelete, "/workouts/"+owner.ListChanges(0).Records.Workouts[0].ID.String(), nil).RequireStatus(http.StatusNoContent)

	saveWatchWorkouts(owner, api.HealthStoreHealthKit, input)

	assert.Empty(t, owner.ListChanges(0).Records.Workouts)
}

func TestImpossibleWatchWorkoutIsSkipped(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
	reversed := apitest.NewWatchWorkout("2026-10-26T09:00:00Z", "2026-10-26T08:00:00Z")
	unstorable := apitest.NewWatchWorkout("2026-10-26T06:00:00Z", "2026-10-26T07:00:00Z")
	unstorable.Title = new("Run\x00")

	result := saveWatchWorkouts(owner, api.HealthStoreHealthKit, reversed, unstorable, newEveningWatchWorkout())

	assert.Equal(t, 2, result.SkippedCount)
	assert.Len(t, owner.ListChanges(0).Records.Workouts, 1)
}

func TestEditWithoutHeartRateKeepsTheStoredOne(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	expected := &api.HeartRateSummary{AverageBpm: 131, ZoneDurationsSec: &[]int{60, 900, 1200, 300, 0}}
	input := apitest.NewWorkoutInput(apitest.StartTime)
	input.HeartRate = expected
	owner.SaveWorkout(input)

	input.HeartRate = nil

	assert.Equal(t, expected, owner.SaveWorkout(input).HeartRate)
}
