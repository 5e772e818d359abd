package workout

import (
	"bytes"
	"cmp"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
)

// A stored workout stays within the limits of one request, so a client can always send it back.
const (
	MaxSetCount        = 500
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

func (d *draft) addRemovedSetIDs(setIDs []uuid.UUID) error {
	d.RemovedSetIds = append(d.RemovedSetIds, setIDs...)
	slices.SortFunc(d.RemovedSetIds, compareIDs)
	d.RemovedSetIds = slices.Compact(d.RemovedSetIds)
	if len(d.RemovedSetIds) > maxRemovedSetCount {
		return problem.NewInvalidField("removedSetIds", "must total at most %d per workout, got %d", maxRemovedSetCount, len(d.RemovedSetIds))
	}
	return nil
}

// mergeSets applies inputSets by id, drops the removed sets, and returns the sets to write.
func (d *draft) mergeSets(inputSets []api.WorkoutSet) ([]db.WorkoutSet, error) {
	storedSets := make(map[uuid.UUID]db.WorkoutSet, len(d.sets))
	for _, set := range d.sets {
		storedSets[set.ID] = set
	}
	mergedSets := maps.Clone(storedSets)
	for _, set := range inputSets {
		mergedSets[set.ID] = toSetRow(d.ID, set)
	}
	for _, setID := range d.RemovedSetIds {
		delete(mergedSets, setID)
	}
	if len(mergedSets) > MaxSetCount {
		return nil, problem.NewInvalidField("sets", "must total at most %d per workout, got %d", MaxSetCount, len(mergedSets))
	}
	d.sets = slices.SortedFunc(maps.Values(mergedSets), func(left, right db.WorkoutSet) int {
		return cmp.Or(cmp.Compare(left.SetOrder, right.SetOrder), compareIDs(left.ID, right.ID))
	})
	isUnchanged := func(set db.WorkoutSet) bool { return reflect.DeepEqual(set, storedSets[set.ID]) }
	return slices.DeleteFunc(slices.Clone(d.sets), isUnchanged), nil
}

func compareIDs(left, right uuid.UUID) int {
	return bytes.Compare(left[:], right[:])
}

// queueSetUpsert makes batch fail with problem.ErrNotFound when a set belongs to another workout.
func queueSetUpsert(batch *pgx.Batch, workoutID uuid.UUID, sets []db.WorkoutSet) {
	batch.Queue(db.UpsertWorkoutSets, workoutID,
		convert.Slice(sets, func(set db.WorkoutSet) uuid.UUID { return set.ID }),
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
	).Exec(func(tag pgconn.CommandTag) error {
		if tag.RowsAffected() < int64(len(sets)) {
			return problem.ErrNotFound
		}
		return nil
	})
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
