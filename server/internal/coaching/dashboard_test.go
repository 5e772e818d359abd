package coaching_test

import (
	"context"
	"encoding/json"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/tracelog"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/coaching"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// queryCounter counts the statements that a pool runs, batched ones included.
type queryCounter struct{ atomic.Int64 }

func (c *queryCounter) Log(_ context.Context, _ tracelog.LogLevel, message string, _ map[string]any) {
	if message == "Query" || message == "BatchQuery" {
		c.Add(1)
	}
}

func countDashboardQueries(t *testing.T, memberCount int) int64 {
	t.Helper()
	server := apitest.NewServer(t)
	coachID := server.CreateCoach().User.ID
	_, err := server.Database.Pool.Exec(t.Context(), `
		INSERT INTO users (email, password_hash, tier, coach_id, created_at)
		SELECT gen_random_uuid(), '', 'elite', $1, now() FROM generate_series(1, $2)`, coachID, memberCount)
	require.NoError(t, err)
	var counter queryCounter
	config := server.Database.Pool.Config()
	config.ConnConfig.Tracer = &tracelog.TraceLog{Logger: &counter, LogLevel: tracelog.LogLevelInfo}
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	defer pool.Close()

	store := &record.Store{Database: &postgres.Database{Queries: db.New(pool), Pool: pool}, Now: server.Clock.Now}
	dashboard, err := coaching.GetDashboard(t.Context(), store, member.Member{ID: coachID})

	require.NoError(t, err)
	require.Len(t, dashboard.Members, memberCount)
	return counter.Load()
}

func TestDashboardTakesFourQueriesForAnyNumberOfMembers(t *testing.T) {
	t.Parallel()
	assert.EqualValues(t, 4, countDashboardQueries(t, 4))
	assert.EqualValues(t, 4, countDashboardQueries(t, 400))
}

func TestDashboardOrdersMembersByNeed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	coach := server.CreateCoach()
	createElite := func() *apitest.Member { return server.CreateMemberInTier(api.TierElite) }
	server.Clock.Advance(-72 * time.Hour)
	inactive := createElite()
	server.Clock.Set(apitest.StartTime)
	active, sore, withVideo, escalated, urgent := createElite(), createElite(), createElite(), createElite(), createElite()
	checkIn := apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime)
	checkIn.Soreness = 4
	sore.Send(http.MethodPost, "/checkins", checkIn).RequireStatus(http.StatusOK)
	withVideo.SendFormVideo()
	escalated.AskCoach("Can we talk?")
	urgent.SendChatMessage("I have chest pain")

	members := apitest.Get[api.CoachDashboard](coach, "/coach/members").Members

	expected := []uuid.UUID{urgent.User.ID, escalated.User.ID, withVideo.User.ID, sore.User.ID, inactive.User.ID, active.User.ID}
	assert.Equal(t, expected, convert.Slice(members, func(summary api.CoachedMember) uuid.UUID { return summary.ID }))
}

func TestCoachSeesSharedWearableData(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.SaveRecovery()

	actual := apitest.Get[api.CoachedMemberDetail](coach, getMemberPath(owner))

	assert.Equal(t, &api.HrvReading{LocalDate: apitest.StartDate, HrvMs: 61}, actual.Member.LastHrv)
	assert.Equal(t, 7, actual.Member.Today.Score)
	assert.Len(t, actual.RecoveryDays, 1)
}

func TestSharingSwitchHidesRecoveryHeartRateAndTheBonus(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.SaveRecovery()
	input := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8))
	input.HeartRate = &api.HeartRateSummary{AverageBpm: 140}
	owner.SaveWorkout(input)

	owner.UpdateProfile(api.UserPatch{IsWearableDataShared: new(false)})

	for _, path := range []string{"/coach/members", getMemberPath(owner), getMemberPath(owner) + "/workouts/" + input.ID.String()} {
		assert.NotRegexp(t, `hrvMs|recoveryPct|heartRate|"score":27`, string(apitest.Get[json.RawMessage](coach, path)), path)
	}
}

func TestMemberDetailHoldsNoJournalNoteOrPhoto(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	checkIn := apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime)
	checkIn.Note = new("private note")
	owner.Send(http.MethodPost, "/checkins", checkIn).RequireStatus(http.StatusOK)
	entry := api.JournalEntryInput{ID: uuid.New(), Kind: api.JournalKindJournal, CreatedAt: checkIn.LoggedAt, Body: "private entry"}
	owner.Send(http.MethodPost, "/journal", entry).RequireStatus(http.StatusOK)
	photo := api.PhotoInput{ID: uuid.New(), TakenOn: apitest.StartDate, Pose: api.PoseFront, StorageKey: owner.UploadPhoto(api.MediaPurposeProgressPhoto)}
	owner.Send(http.MethodPost, "/photos", photo).RequireStatus(http.StatusOK)

	actual := string(apitest.Get[json.RawMessage](coach, getMemberPath(owner)))

	assert.Contains(t, actual, `"soreness":3`)
	assert.NotRegexp(t, `private|/objects/|uploads/`, actual)
}

func TestMemberDetailNamesTheMembersWeightUnit(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()

	owner.UpdateProfile(api.UserPatch{WeightUnit: new(api.WeightUnitLb)})

	assert.Equal(t, api.WeightUnitLb, apitest.Get[api.CoachedMemberDetail](coach, getMemberPath(owner)).WeightUnit)
}

func TestCoachedWorkoutComesWithTheMembersCustomExercises(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	exercise := apitest.Decode[api.CustomExercise](owner.Send(http.MethodPost, "/custom-exercises", apitest.NewCustomExerciseInput(api.LoadTypeExternal)))
	saved := owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet(exercise.ID.String(), 30, 8)))

	actual := apitest.Get[api.CoachedWorkout](coach, getMemberPath(owner)+"/workouts/"+saved.ID.String())

	assert.Equal(t, api.CoachedWorkout{Workout: saved, CustomExercises: []api.CustomExercise{exercise}}, actual)
}

// createRoutineAssignment saves a routine of coach that holds one custom exercise.
func createRoutineAssignment(coach *apitest.Member) api.RoutineAssignment {
	exercise := apitest.NewCustomExerciseInput(api.LoadTypeExternal)
	original := apitest.NewRoutineInput(exercise.ID.String())
	coach.Send(http.MethodPost, "/custom-exercises", exercise).RequireStatus(http.StatusOK)
	coach.Send(http.MethodPost, "/routines", original).RequireStatus(http.StatusOK)
	return api.RoutineAssignment{ID: uuid.New(), RoutineID: original.ID}
}

func TestAssignedRoutineSyncsWithTheCoachsName(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	assignment := createRoutineAssignment(coach)

	coach.Send(http.MethodPost, getMemberPath(owner)+"/routines", assignment).RequireStatus(http.StatusOK)

	assert.Equal(t, new("Daniel"), owner.ListChanges(0).Records.Routines[0].CoachName)
}

func TestAssignedRoutineUsesACopyOfTheCoachsCustomExercise(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	assignment := createRoutineAssignment(coach)

	coach.Send(http.MethodPost, getMemberPath(owner)+"/routines", assignment).RequireStatus(http.StatusOK)

	actual := owner.ListChanges(0).Records
	assert.Equal(t, actual.CustomExercises[0].ID.String(), actual.Routines[0].Prescriptions[0].ExerciseID)
}

func TestRepeatedAssignmentAddsOneRoutine(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	assignment := createRoutineAssignment(coach)

	for range 2 {
		coach.Send(http.MethodPost, getMemberPath(owner)+"/routines", assignment).RequireStatus(http.StatusOK)
	}

	assert.Len(t, owner.ListChanges(0).Records.Routines, 1)
}
