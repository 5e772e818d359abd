package workout_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// sharedWorkout is a stored workout with one open set, which two devices have synced.
type sharedWorkout struct {
	owner              *apitest.Member
	input              api.WorkoutInput
	openSet, loggedSet api.WorkoutSet
}

func newSharedWorkout(t *testing.T) sharedWorkout {
	t.Helper()
	shared := sharedWorkout{owner: apitest.NewServer(t).CreateMember(), loggedSet: newBenchSet(0)}
	shared.openSet = shared.loggedSet
	shared.openSet.Done, shared.openSet.WeightKg = false, new(40.0)
	shared.input = apitest.NewWorkoutInput(apitest.StartTime)
	shared.saveSet(shared.openSet)
	return shared
}

func (w sharedWorkout) saveSet(set api.WorkoutSet, editedSetIDs ...uuid.UUID) api.Workout {
	w.input.Sets, w.input.EditedSetIds = &api.WorkoutSets{set}, new(append([]uuid.UUID{}, editedSetIDs...))
	return w.owner.SaveWorkout(w.input)
}

func (w sharedWorkout) removeSet(editedSetIDs ...uuid.UUID) {
	w.input.RemovedSetIds, w.input.EditedSetIds = &api.RemovedSetIds{w.openSet.ID}, new(append([]uuid.UUID{}, editedSetIDs...))
	w.owner.SaveWorkout(w.input)
}

func (w sharedWorkout) logSet() api.Workout {
	return w.saveSet(w.loggedSet, w.loggedSet.ID)
}

func TestRemovalOfAnOpenSetKeepsItWhenItWasLoggedMeanwhile(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	shared.logSet()

	shared.removeSet()

	assert.Equal(t, api.WorkoutSets{shared.loggedSet}, listSets(shared.owner, shared.input.ID))
}

func TestLoggingRestoresASetThatWasRemovedMeanwhile(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	shared.removeSet()

	shared.logSet()

	assert.Equal(t, api.WorkoutSets{shared.loggedSet}, listSets(shared.owner, shared.input.ID))
}

func TestRenumberingAStaleSetChangesOnlyItsOrder(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	shared.logSet()
	shared.openSet.Order, shared.loggedSet.Order = 4, 4

	assert.Equal(t, api.WorkoutSets{shared.loggedSet}, shared.saveSet(shared.openSet).Sets)
}

func TestLoggedSetCanBeReopened(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	shared.logSet()

	assert.Equal(t, api.WorkoutSets{shared.openSet}, shared.saveSet(shared.openSet, shared.openSet.ID).Sets)
}

func TestStaleCopyDoesNotRestoreARemovedLoggedSet(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	shared.logSet()
	shared.removeSet(shared.loggedSet.ID)

	assert.Empty(t, shared.saveSet(shared.loggedSet).Sets)
}

func TestNotesMergeByExercise(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	shared.input.ExerciseNotes = &api.ExerciseNotes{"bench-press": "Narrower grip"}
	shared.logSet()
	shared.input.ExerciseNotes = &api.ExerciseNotes{"deadlift": "Belt"}

	assert.Equal(t, api.ExerciseNotes{"bench-press": "Narrower grip", "deadlift": "Belt"}, shared.logSet().ExerciseNotes)
}

func TestStaleActiveCopyKeepsTheMusclesOfAFinishedWorkout(t *testing.T) {
	t.Parallel()
	shared := newSharedWorkout(t)
	expected := shared.input.Muscles
	shared.input.Status, shared.input.Muscles = api.WorkoutStatusActive, api.MuscleGroups{}

	assert.Equal(t, expected, shared.logSet().Muscles)
}
