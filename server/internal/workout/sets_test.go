package workout_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func newBenchSet(order int) api.WorkoutSet {
	set := apitest.NewSet("bench-press", 60, 8)
	set.Order = order
	return set
}

func saveSets(member *apitest.Member, workoutID uuid.UUID, sets ...api.WorkoutSet) apitest.Response {
	return member.Send(http.MethodPost, "/workouts/"+workoutID.String()+"/sets", api.WorkoutSetsInput{Sets: sets})
}

func listSets(member *apitest.Member, workoutID uuid.UUID) api.WorkoutSets {
	return apitest.Decode[api.Workout](getWorkout(member, workoutID)).Sets
}

func TestSetRoundTripsUnchanged(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	expected := apitest.NewSet("bench-press", 135*0.45359237, 8)
	expected.Mode, expected.TargetReps, expected.RestSec, expected.DurationSec = new(api.ModeEndurance), new(15), new(90), new(40)

	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, expected))

	assert.Equal(t, api.WorkoutSets{expected}, listSets(member, workout.ID))
}

func TestSetsMergeByID(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	first, second, third := newBenchSet(0), newBenchSet(1), newBenchSet(2)
	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, first, second))
	second.Reps = new(6)

	actual := apitest.Decode[api.Workout](saveSets(member, workout.ID, third, second))

	assert.Equal(t, api.WorkoutSets{first, second, third}, actual.Sets)
	assert.Equal(t, actual.Sets, listSets(member, workout.ID))
}

func TestConcurrentRetriesStoreEachSetOnce(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewWorkoutInput(apitest.StartTime, newBenchSet(0), newBenchSet(1), newBenchSet(2))

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, member.Send(http.MethodPost, "/workouts", input).Status) })
	}
	group.Wait()

	assert.Equal(t, *input.Sets, listSets(member, input.ID))
}

func TestRemovedSetsAreNeverRestored(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	first, second, third := newBenchSet(0), newBenchSet(1), newBenchSet(2)
	input := apitest.NewWorkoutInput(apitest.StartTime, first, second, third)
	member.SaveWorkout(input)
	for _, setID := range []uuid.UUID{first.ID, second.ID} {
		input.RemovedSetIds = &api.RemovedSetIds{setID}
		member.SaveWorkout(input)
	}

	saveSets(member, input.ID, first, second).RequireStatus(http.StatusOK)

	assert.Equal(t, api.WorkoutSets{third}, listSets(member, input.ID))
}

func TestSetThatArrivesAfterTheFinishCompletesThePillar(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime))

	saveSets(member, workout.ID, newBenchSet(0)).RequireStatus(http.StatusOK)

	assert.True(t, member.GetToday().PillarDay.PhysicalDone)
}

func TestSetsOfAnUnknownWorkoutReturnNotFound(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	saveSets(member, uuid.New(), newBenchSet(0)).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestAnotherMembersSetIDReturnsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	set := newBenchSet(0)
	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, set))
	set.Reps = new(1)

	response := server.CreateMember().Send(http.MethodPost, "/workouts", apitest.NewWorkoutInput(apitest.StartTime, set))

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	assert.Equal(t, workout.Sets, listSets(member, workout.ID))
}

func TestInvalidSetNamesItsField(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	validSet := newBenchSet(0)
	testCases := []struct {
		set           api.WorkoutSet
		expectedField string
	}{
		{apitest.NewSet("bench-press", 500.01, 8), "sets.1.weightKg"},
		{apitest.NewSet("bench-press", -1, 8), "sets.1.weightKg"},
		{apitest.NewSet("bench-press", 60, 0), "sets.1.reps"},
		{apitest.NewSet("bench-press", 60, 101), "sets.1.reps"},
		{apitest.NewSet("unknown-lift", 60, 8), "sets.1.exerciseId"},
		{validSet, "sets.1.id"},
	}

	for _, testCase := range testCases {
		input := apitest.NewWorkoutInput(apitest.StartTime, validSet, testCase.set)
		member.Send(http.MethodPost, "/workouts", input).RequireInvalidField(testCase.expectedField)
	}
}

func TestWorkoutHoldsAtMost500SetsAcrossRequests(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	var sets api.WorkoutSets
	for order := range 500 {
		sets = append(sets, newBenchSet(order))
	}
	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, sets...))

	saveSets(member, workout.ID, newBenchSet(500)).RequireInvalidField("sets")
}
