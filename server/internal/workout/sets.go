package workout

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
)

// A stored workout stays within the limits of one request, so a client can always send it back.
const (
	MaxSetCount        = 500
	MaxNoteCount       = 100
	maxRemovedSetCount = 5000
)

func validateSets(content *catalog.Catalog, sets []api.WorkoutSet) error {
	isListed := make(map[uuid.UUID]bool, len(sets))
	for index, set := range sets {
		if isListed[set.ID] {
			return problem.NewInvalidField(fmt.Sprintf("sets.%d.id", index), "must be unique, got %s twice", set.ID)
		}
		isListed[set.ID] = true
		if err := content.CheckExerciseID(fmt.Sprintf("sets.%d.exerciseId", index), set.ExerciseID); err != nil {
			return err
		}
	}
	return nil
}

// queueSetChanges deletes the removed sets of workout, and replaces sets. A set that belongs to another
// workout makes batch fail with a unique violation.
func queueSetChanges(batch *pgx.Batch, workout draft, sets []db.WorkoutSet) {
	setIDs := convert.Slice(sets, func(set db.WorkoutSet) uuid.UUID { return set.ID })
	if !workout.isNew {
		batch.Queue(db.DeleteWorkoutSets, workout.ID, slices.Concat(workout.RemovedSetIds, setIDs))
	}
	batch.Queue(db.CreateWorkoutSets, workout.ID, setIDs,
		convert.Slice(sets, func(set db.WorkoutSet) string { return set.ExerciseID }),
		convert.Slice(sets, func(set db.WorkoutSet) int { return set.SetOrder }),
		convert.Slice(sets, func(set db.WorkoutSet) *float64 { return set.WeightKg }),
		convert.Slice(sets, func(set db.WorkoutSet) *int { return set.Reps }),
		convert.Slice(sets, func(set db.WorkoutSet) *int { return set.DurationSec }),
		convert.Slice(sets, func(set db.WorkoutSet) bool { return set.Done }),
		convert.Slice(sets, func(set db.WorkoutSet) bool { return set.IsWarmup }),
		convert.Slice(sets, func(set db.WorkoutSet) *string { return set.Mode }),
		convert.Slice(sets, func(set db.WorkoutSet) *int { return set.TargetReps }),
		convert.Slice(sets, func(set db.WorkoutSet) *int { return set.RestSec }),
	)
}

func toSetRow(workoutID uuid.UUID, set api.WorkoutSet) db.WorkoutSet {
	return db.WorkoutSet{
		ID:          set.ID,
		WorkoutID:   workoutID,
		ExerciseID:  set.ExerciseID,
		SetOrder:    set.Order,
		WeightKg:    set.WeightKg,
		Reps:        set.Reps,
		DurationSec: set.DurationSec,
		Done:        set.Done,
		IsWarmup:    set.IsWarmup,
		Mode:        (*string)(set.Mode),
		TargetReps:  set.TargetReps,
		RestSec:     set.RestSec,
	}
}

func toSet(row db.WorkoutSet) api.WorkoutSet {
	return api.WorkoutSet{
		ID:          row.ID,
		ExerciseID:  row.ExerciseID,
		Order:       row.SetOrder,
		WeightKg:    row.WeightKg,
		Reps:        row.Reps,
		DurationSec: row.DurationSec,
		Done:        row.Done,
		IsWarmup:    row.IsWarmup,
		Mode:        (*api.Mode)(row.Mode),
		TargetReps:  row.TargetReps,
		RestSec:     row.RestSec,
	}
}
