package workout_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func getWorkout(member *apitest.Member, workoutID uuid.UUID) apitest.Response {
	return member.Send(http.MethodGet, "/workouts/"+workoutID.String(), nil)
}

func listHistory(member *apitest.Member, query string) api.WorkoutPage {
	return apitest.Decode[api.WorkoutPage](member.Send(http.MethodGet, "/workouts?"+query, nil))
}

func TestPhysicalPillarNeedsAFinishedWorkoutWithADoneWorkingSet(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		status                     api.WorkoutStatus
		isDone, isWarmup, expected bool
	}{
		"done working set": {status: api.WorkoutStatusDone, isDone: true, expected: true},
		"active workout":   {status: api.WorkoutStatusActive, isDone: true},
		"warm-up only":     {status: api.WorkoutStatusDone, isDone: true, isWarmup: true},
		"no done set":      {status: api.WorkoutStatusDone},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			member := apitest.NewServer(t).CreateMember()
			set := newBenchSet(0)
			set.Done, set.IsWarmup = testCase.isDone, testCase.isWarmup
			input := apitest.NewWorkoutInput(apitest.StartTime, set)
			input.Status = testCase.status

			member.SaveWorkout(input)

			assert.Equal(t, testCase.expected, member.GetToday().PillarDay.PhysicalDone)
		})
	}
}

func TestFinishedWorkoutStaysFinished(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewWorkoutInput(apitest.StartTime)
	input.EndedAt = new(input.StartedAt.Add(time.Hour))
	expected := member.SaveWorkout(input)

	input.Status, input.EndedAt = api.WorkoutStatusActive, nil
	actual := member.SaveWorkout(input)

	assert.Equal(t, api.WorkoutStatusDone, actual.Status)
	assert.Equal(t, expected.EndedAt, actual.EndedAt)
}

func TestEndBeforeTheStartOrAfterTomorrowIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewWorkoutInput(apitest.StartTime)

	for _, endedAt := range []string{"2026-10-26T11:59:59Z", "2026-10-28T00:00:00Z"} {
		input.EndedAt = new(apitest.MustParseTime(endedAt))
		member.Send(http.MethodPost, "/workouts", input).RequireInvalidField("endedAt")
	}
}

func TestEditWithoutNotesKeepsTheStoredNotes(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	expected := api.ExerciseNotes{"bench-press": "Narrower grip"}
	input := apitest.NewWorkoutInput(apitest.StartTime)
	input.ExerciseNotes = &expected
	member.SaveWorkout(input)

	input.ExerciseNotes = nil

	assert.Equal(t, expected, member.SaveWorkout(input).ExerciseNotes)
}

func TestHistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	older := member.SaveWorkout(apitest.NewWorkoutInput("2026-10-24T12:00:00Z"))
	newer := member.SaveWorkout(apitest.NewWorkoutInput("2026-10-25T12:00:00Z"))

	firstPage := listHistory(member, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listHistory(member, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, older.ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestHistoryOmitsActiveWorkouts(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewWorkoutInput(apitest.StartTime)
	input.Status = api.WorkoutStatusActive

	member.SaveWorkout(input)

	assert.Empty(t, listHistory(member, "").Items)
}

func TestAnotherMembersWorkoutIsInvisible(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	workout := server.CreateMember().SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime))

	getWorkout(member, workout.ID).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	saveSets(member, workout.ID, newBenchSet(0)).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	assert.Empty(t, listHistory(member, "").Items)
}
