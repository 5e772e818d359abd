package changefeed_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestPagesDeliverEveryChangeOnce(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	// After the routine, each write changes two rows, so the page size falls inside one revision.
	member.Send(http.MethodPost, "/routines", apitest.NewRoutineInput("bench-press")).RequireStatus(http.StatusOK)
	var expected []api.Workout
	for dayOffset := range 110 {
		input := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8))
		input.StartedAt = input.StartedAt.AddDate(0, 0, -dayOffset)
		expected = append(expected, member.SaveWorkout(input))
	}

	firstPage := member.ListChanges(0)
	lastPage := member.ListChanges(firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.False(t, lastPage.HasMore)
	assert.ElementsMatch(t, expected, slices.Concat(firstPage.Records.Workouts, lastPage.Records.Workouts))
	assert.Len(t, slices.Concat(firstPage.Records.PillarDays, lastPage.Records.PillarDays), len(expected))
}

func TestCursorSkipsDeliveredChanges(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime))
	cursor := member.ListChanges(0).Cursor

	expected := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime))

	assert.Equal(t, []api.Workout{expected}, member.ListChanges(cursor).Records.Workouts)
}

func TestNewSetDeliversItsWholeWorkoutAgain(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	workout := member.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8)))
	input := api.WorkoutSetsInput{Sets: api.WorkoutSets{apitest.NewSet("bench-press", 60, 6)}}

	expected := apitest.Decode[api.Workout](member.Send(http.MethodPost, "/workouts/"+workout.ID.String()+"/sets", input))

	assert.Equal(t, []api.Workout{expected}, member.ListChanges(workout.Revision).Records.Workouts)
}
