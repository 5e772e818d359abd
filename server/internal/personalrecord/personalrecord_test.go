package personalrecord_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
	"tercet/internal/personalrecord"
)

const earlierTime = "2026-10-20T12:00:00Z"

func listRecords(member *apitest.Member) []api.PersonalRecord {
	return apitest.Decode[[]api.PersonalRecord](member.Send(http.MethodGet, "/personal-records", nil))
}

func listRecordWeights(member *apitest.Member) []float64 {
	return convert.Slice(listRecords(member), func(personalRecord api.PersonalRecord) float64 { return *personalRecord.WeightKg })
}

func TestPersonalRecordRuleCases(t *testing.T) {
	t.Parallel()
	type recordCase struct {
		LoadType        api.LoadType
		Best, Candidate api.WorkoutSet
		Expected        bool
	}
	apitest.RunRuleCases(t, "personalRecord", func(t *testing.T, ruleCase recordCase) {
		bestScore := personalrecord.ComputeScore(ruleCase.LoadType, ruleCase.Best.WeightKg, ruleCase.Best.Reps)
		candidateScore := personalrecord.ComputeScore(ruleCase.LoadType, ruleCase.Candidate.WeightKg, ruleCase.Candidate.Reps)

		assert.Equal(t, ruleCase.Expected, candidateScore > bestScore)
	})
}

func TestWorkoutYieldsOneRecordPerExercise(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime,
		apitest.NewSet("bench-press", 80, 5), apitest.NewSet("bench-press", 90, 6), apitest.NewSet("bench-press", 100, 1)))

	expected := api.PersonalRecord{
		ExerciseID: "bench-press", WorkoutID: workout.ID, Date: workout.LocalDate, WeightKg: new(90.0), Reps: 6, E1RmKg: new(108.0),
	}
	assert.Equal(t, []api.PersonalRecord{expected}, listRecords(member))
}

func TestBodyweightExerciseKeepsARepRecord(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	set := apitest.NewSet("push-up", 0, 25)
	set.WeightKg = nil

	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, set))

	assert.Equal(t, []api.PersonalRecord{{ExerciseID: "push-up", WorkoutID: workout.ID, Date: workout.LocalDate, Reps: 25}}, listRecords(member))
}

func TestOnlyDoneWorkingSetsHoldRecords(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	warmupSet, skippedSet := apitest.NewSet("bench-press", 100, 5), apitest.NewSet("bench-press", 100, 5)
	warmupSet.IsWarmup, skippedSet.Done = true, false

	member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, warmupSet, skippedSet))

	assert.Empty(t, listRecords(member))
}

func TestRecordsAppearWhenTheWorkoutFinishes(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8))
	input.Status = api.WorkoutStatusActive
	member.SaveWorkout(input)
	require.Empty(t, listRecords(member))

	input.Status, input.Sets = api.WorkoutStatusDone, nil
	member.SaveWorkout(input)

	assert.Equal(t, []float64{60}, listRecordWeights(member))
}

func TestEarlierWorkoutHoldsATiedRecordWhateverTheSyncOrder(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 75, 2)))

	member.SaveWorkout(apitest.NewWorkoutInput(earlierTime, apitest.NewSet("bench-press", 60, 10)))

	assert.Equal(t, []float64{60}, listRecordWeights(member))
}

func TestCorrectingASetRestoresTheEarlierRecord(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.SaveWorkout(apitest.NewWorkoutInput(earlierTime, apitest.NewSet("bench-press", 60, 5)))
	input := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 400, 5))
	member.SaveWorkout(input)
	require.Equal(t, []float64{400}, listRecordWeights(member))

	(*input.Sets)[0].WeightKg = new(40.0)
	member.SaveWorkout(input)

	assert.Equal(t, []float64{60}, listRecordWeights(member))
}

func TestDeletingAWorkoutRestoresTheEarlierRecord(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.SaveWorkout(apitest.NewWorkoutInput(earlierTime, apitest.NewSet("deadlift", 100, 5)))
	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("deadlift", 120, 5)))

	member.Send(http.MethodDelete, "/workouts/"+workout.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []float64{100}, listRecordWeights(member))
}

func TestCustomExerciseThatArrivesAfterItsWorkoutGetsARecord(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	exercise := apitest.NewCustomExerciseInput(api.LoadTypeExternal)
	member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet(exercise.ID.String(), 30, 8)))

	member.Send(http.MethodPost, "/custom-exercises", exercise).RequireStatus(http.StatusOK)

	assert.Equal(t, []float64{30}, listRecordWeights(member))
}

func TestChangingTheLoadTypeRecomputesTheRecord(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	exercise := apitest.NewCustomExerciseInput(api.LoadTypeExternal)
	member.Send(http.MethodPost, "/custom-exercises", exercise).RequireStatus(http.StatusOK)
	member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime,
		apitest.NewSet(exercise.ID.String(), 30, 8), apitest.NewSet(exercise.ID.String(), 20, 8)))
	require.Equal(t, []float64{30}, listRecordWeights(member))

	exercise.LoadType = api.LoadTypeAssisted
	member.Send(http.MethodPost, "/custom-exercises", exercise).RequireStatus(http.StatusOK)

	assert.Equal(t, []float64{20}, listRecordWeights(member))
}

func TestAnotherMembersRecordsAreInvisible(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	server.CreateMember().SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8)))

	assert.Empty(t, listRecords(member))
}
