package importer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const eveningFile = "Date,Duration,Exercise,Weight (kgs),Reps\n2026-10-26 18:00,1h,Bench Press (Barbell),60,8\n"

func createMemberWithWatch(t *testing.T) *apitest.Member {
	t.Helper()
	return apitest.NewServer(t).CreateMemberInTier(api.TierAligned)
}

// saveWatchWorkout reports 18:02 to 18:58 on the date of eveningFile and benchFile.
func saveWatchWorkout(owner *apitest.Member, mode api.Mode) {
	input := apitest.NewWatchWorkout("2026-10-26T18:02:00Z", "2026-10-26T18:58:00Z")
	input.Mode, input.Title = &mode, new("Evening session")
	batch := api.HealthBatch{Source: api.HealthStoreHealthKit, Workouts: &[]api.WatchWorkout{input}}
	owner.Send(http.MethodPost, "/health-readings", batch).RequireStatus(http.StatusOK)
}

func requireOneLinkedWorkout(t *testing.T, workouts []api.Workout) {
	t.Helper()
	require.Len(t, workouts, 1)
	assert.Equal(t, api.WorkoutSourceImport, workouts[0].Source)
	assert.Equal(t, new(true), workouts[0].IsWatchLinked)
	assert.Equal(t, &api.HeartRateSummary{AverageBpm: 140}, workouts[0].HeartRate)
}

func TestImportReplacesAnEarlierWatchWorkout(t *testing.T) {
	t.Parallel()
	owner := createMemberWithWatch(t)
	saveWatchWorkout(owner, api.ModeStrength)
	earlierPage := owner.ListChanges(0)

	importText(owner, eveningFile)

	actual := owner.ListChanges(earlierPage.Cursor)
	requireOneLinkedWorkout(t, actual.Records.Workouts)
	require.Len(t, actual.Deletions, 1)
	assert.Equal(t, earlierPage.Records.Workouts[0].ID.String(), actual.Deletions[0].ID)
}

func TestWatchWorkoutLinksToAnEarlierImport(t *testing.T) {
	t.Parallel()
	owner := createMemberWithWatch(t)
	importText(owner, eveningFile)
	cursor := owner.ListChanges(0).Cursor

	saveWatchWorkout(owner, api.ModeStrength)

	requireOneLinkedWorkout(t, owner.ListChanges(cursor).Records.Workouts)
}

func TestLinkedWatchWorkoutCompletesThePhysicalPillar(t *testing.T) {
	t.Parallel()
	owner := createMemberWithWatch(t)
	importText(owner, eveningFile)

	saveWatchWorkout(owner, api.ModeStrength)

	assert.True(t, owner.GetToday().PillarDay.PhysicalDone)
}

func TestLinkedWatchWorkoutCountsOnceOnALeaderboard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	team := server.CreateAdmin().SaveTeam(apitest.NewTeamInput(api.TeamMetricWorkouts))
	owner := server.CreateMemberInTier(api.TierAligned)
	owner.SendJoin(*team.Code).RequireStatus(http.StatusOK)
	saveWatchWorkout(owner, api.ModeStrength)

	importText(owner, eveningFile)

	assert.Equal(t, 1, apitest.Get[api.Leaderboard](owner, "/teams/"+team.ID.String()+"/leaderboard").OwnRow.Total)
}

func TestImportWithoutADurationMatchesByDateAndMode(t *testing.T) {
	t.Parallel()
	for mode, expectedCount := range map[api.Mode]int{api.ModeStrength: 1, api.ModeCardio: 2} {
		owner := createMemberWithWatch(t)
		saveWatchWorkout(owner, mode)

		importText(owner, benchFile)

		assert.Len(t, listWorkouts(owner), expectedCount, mode)
	}
}

func TestImportOfAnotherHourKeepsTheWatchWorkout(t *testing.T) {
	t.Parallel()
	owner := createMemberWithWatch(t)
	saveWatchWorkout(owner, api.ModeStrength)

	importText(owner, strings.Replace(eveningFile, "18:00", "07:00", 1))

	assert.Len(t, listWorkouts(owner), 2)
}

func TestUndoRestoresTheWatchWorkout(t *testing.T) {
	t.Parallel()
	owner := createMemberWithWatch(t)
	saveWatchWorkout(owner, api.ModeStrength)
	expected := listWorkouts(owner)[0]
	result := importText(owner, eveningFile)
	cursor := owner.ListChanges(0).Cursor

	undoImport(owner, result)

	actual := owner.ListChanges(cursor).Records.Workouts
	require.Len(t, actual, 1)
	expected.ID, expected.Revision = actual[0].ID, actual[0].Revision
	assert.Equal(t, expected, actual[0])
}

func TestUndoDoesNotRestoreASessionThatTheMemberDeleted(t *testing.T) {
	t.Parallel()
	owner := createMemberWithWatch(t)
	saveWatchWorkout(owner, api.ModeStrength)
	result := importText(owner, eveningFile)
	owner.Send(http.MethodDelete, "/workouts/"+listWorkouts(owner)[0].ID.String(), nil).RequireStatus(http.StatusNoContent)

	undoImport(owner, result)

	assert.Empty(t, listWorkouts(owner))
}
