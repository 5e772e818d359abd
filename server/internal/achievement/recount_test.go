package achievement_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// countRecords counts the sets that outweigh every earlier set of their exercise. All sets must have equal reps.
func countRecords(workouts []api.WorkoutInput) (recordCount int) {
	for _, workout := range workouts {
		for _, set := range *workout.Sets {
			earlierWeights := listEarlierWeights(workouts, set.ExerciseID, workout.StartedAt)
			if len(earlierWeights) > 0 && *set.WeightKg > slices.Max(earlierWeights) {
				recordCount++
			}
		}
	}
	return recordCount
}

func listEarlierWeights(workouts []api.WorkoutInput, exerciseID string, before time.Time) (weights []float64) {
	for _, workout := range workouts {
		for _, set := range *workout.Sets {
			if set.ExerciseID == exerciseID && workout.StartedAt.Before(before) {
				weights = append(weights, *set.WeightKg)
			}
		}
	}
	return weights
}

// randomizeWorkout draws from few values, so that equal times and weights occur.
func randomizeWorkout(random *rand.Rand, workout *api.WorkoutInput) {
	workout.StartedAt = apitest.MustParseTime(apitest.StartTime).Add(-time.Duration(random.IntN(8)) * time.Hour)
	workout.EndedAt = &workout.StartedAt
	for index := range *workout.Sets {
		(*workout.Sets)[index].WeightKg = new(float64(60 + random.IntN(6)))
	}
}

func TestRecordCountFollowsAnySavesAndDeletions(t *testing.T) {
	t.Parallel()
	const slotCount, operationCount = 6, 80
	owner := apitest.NewServer(t).CreateMember()
	random := rand.New(rand.NewPCG(1, 2))
	workoutsBySlot := map[int]api.WorkoutInput{}

	for operationIndex := range operationCount {
		slot := random.IntN(slotCount)
		workout, isStored := workoutsBySlot[slot]
		if isStored && random.IntN(3) == 0 {
			deleteWorkout(owner, workout.ID)
			delete(workoutsBySlot, slot)
		} else {
			if !isStored {
				workout = apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 5), apitest.NewSet("deadlift", 60, 5))
			}
			randomizeWorkout(random, &workout)
			owner.SaveWorkout(workout)
			workoutsBySlot[slot] = workout
		}

		expected := countRecords(slices.Collect(maps.Values(workoutsBySlot)))
		require.Equal(t, expected, getBadge(owner, api.BadgeTypeRecords50).Progress, "after operation %d", operationIndex)
	}
}

func deleteWorkout(owner *apitest.Member, workoutID uuid.UUID) {
	owner.Send(http.MethodDelete, "/workouts/"+workoutID.String(), nil).RequireStatus(http.StatusNoContent)
}

func TestSetAppendedByAnImportRecountsLaterRecords(t *testing.T) {
	t.Parallel()
	const file = "Date,Exercise,Weight (kgs),Reps\n2026-10-20,Bench Press (Barbell),60,5\n"
	owner := apitest.NewServer(t).CreateMember()
	owner.SendImport("", file).RequireStatus(http.StatusOK)
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 65, 5)))
	require.Equal(t, 1, getBadge(owner, api.BadgeTypeRecords10).Progress)

	owner.SendImport("", file+"2026-10-20,Bench Press (Barbell),70,5\n").RequireStatus(http.StatusOK)

	assert.Zero(t, getBadge(owner, api.BadgeTypeRecords10).Progress)
}

func TestCorrectingAnOldWorkoutRecountsLaterRecords(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)
	mistyped := apitest.NewWorkoutInput("2026-10-25T18:00:00Z", apitest.NewSet("bench-press", 400, 5))
	owner.SaveWorkout(mistyped)
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 65, 5)))

	(*mistyped.Sets)[0].WeightKg = new(62.5)
	owner.SaveWorkout(mistyped)

	assert.Equal(t, 2, getBadge(owner, api.BadgeTypeRecords10).Progress)
}

func TestDeletingAnOldWorkoutRecountsLaterRecords(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)
	mistyped := owner.SaveWorkout(apitest.NewWorkoutInput("2026-10-25T18:00:00Z", apitest.NewSet("bench-press", 400, 5)))
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 65, 5)))

	deleteWorkout(owner, mistyped.ID)

	assert.Equal(t, 1, getBadge(owner, api.BadgeTypeRecords10).Progress)
}

func TestWorkoutThatArrivesLateRecountsLaterRecords(t *testing.T) {
	t.Parallel()
	owner := createMemberWithHistory(t)
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 65, 5)))

	owner.SaveWorkout(apitest.NewWorkoutInput("2026-10-25T18:00:00Z", apitest.NewSet("bench-press", 70, 5)))

	assert.Equal(t, 1, getBadge(owner, api.BadgeTypeRecords10).Progress)
}
