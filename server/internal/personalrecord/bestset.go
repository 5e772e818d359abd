package personalrecord

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// bestSet is a row of best_sets.
type bestSet struct {
	WorkoutID  uuid.UUID
	ExerciseID string
	LoadType   string
	WeightKg   *float64
	Reps       int
	Score      int64
}

// IsDoneWorkingSet reports whether set counts toward records and the physical pillar.
func IsDoneWorkingSet(set db.WorkoutSet) bool {
	return set.Done && !set.IsWarmup
}

// QueueWorkout adds to batch the query that stores the best sets of a finished workout that has none.
// sets are all of its sets.
func QueueWorkout(
	ctx context.Context, tx *record.Tx, batch *pgx.Batch, content *catalog.Catalog, workout db.Workout, sets []db.WorkoutSet,
) error {
	loadTypes, err := resolveLoadTypes(ctx, tx, content, sets)
	if err != nil {
		return err
	}
	queueBestSets(batch, tx.Member.ID, selectBestSets(sets, loadTypes), map[uuid.UUID]time.Time{workout.ID: workout.StartedAt})
	return nil
}

// RecomputeExercise replaces the best sets of a custom exercise whose load type is new or changed.
func RecomputeExercise(ctx context.Context, tx *record.Tx, exerciseID string, loadType api.LoadType) error {
	rows, err := tx.ListFinishedExerciseSets(ctx, db.ListFinishedExerciseSetsParams{UserID: tx.Member.ID, ExerciseID: exerciseID})
	if err != nil {
		return fmt.Errorf("list sets of exercise %s: %w", exerciseID, err)
	}
	var sets []db.WorkoutSet
	startTimes := map[uuid.UUID]time.Time{}
	for _, row := range rows {
		sets, startTimes[row.WorkoutSet.WorkoutID] = append(sets, row.WorkoutSet), row.StartedAt
	}
	tx.Defer(db.DeleteExerciseBestSets, tx.Member.ID, exerciseID)
	if len(sets) == 0 {
		return nil
	}
	if err := AddWorkouts(ctx, tx, sets, startTimes, map[string]api.LoadType{exerciseID: loadType}); err != nil {
		return err
	}
	RecountAllRecords(tx)
	return nil
}

// AddWorkouts stores the best sets of finished workouts that have none for these exercises. startTimes
// is keyed by workout id, and loadTypes by exercise id. The caller recounts the records.
func AddWorkouts(
	ctx context.Context, tx *record.Tx, sets []db.WorkoutSet, startTimes map[uuid.UUID]time.Time, loadTypes map[string]api.LoadType,
) error {
	var batch pgx.Batch
	queueBestSets(&batch, tx.Member.ID, selectBestSets(sets, loadTypes), startTimes)
	return tx.SendBatch(ctx, &batch)
}

// resolveLoadTypes maps exercise ids to load types. It omits custom exercises that have not arrived.
func resolveLoadTypes(
	ctx context.Context, tx *record.Tx, content *catalog.Catalog, sets []db.WorkoutSet,
) (map[string]api.LoadType, error) {
	loadTypes := map[string]api.LoadType{}
	var customExerciseIDs []string
	for _, set := range sets {
		if loadType, isFound := content.FindLoadType(set.ExerciseID); isFound {
			loadTypes[set.ExerciseID] = loadType
		} else {
			customExerciseIDs = append(customExerciseIDs, set.ExerciseID)
		}
	}
	if len(customExerciseIDs) == 0 {
		return loadTypes, nil
	}
	rows, err := tx.ListCustomLoadTypes(ctx, db.ListCustomLoadTypesParams{UserID: tx.Member.ID, ExerciseIds: customExerciseIDs})
	if err != nil {
		return nil, fmt.Errorf("list load types of custom exercises: %w", err)
	}
	for _, row := range rows {
		loadTypes[row.ID.String()] = api.LoadType(row.LoadType)
	}
	return loadTypes, nil
}

// selectBestSets returns the highest-scoring done working set of each workout and exercise.
func selectBestSets(sets []db.WorkoutSet, loadTypes map[string]api.LoadType) []bestSet {
	type groupKey struct {
		workoutID  uuid.UUID
		exerciseID string
	}
	bestSets := map[groupKey]bestSet{}
	for _, set := range sets {
		key := groupKey{set.WorkoutID, set.ExerciseID}
		loadType := loadTypes[set.ExerciseID]
		if score := ComputeScore(loadType, set.WeightKg, set.Reps); IsDoneWorkingSet(set) && score > bestSets[key].Score {
			bestSets[key] = bestSet{
				WorkoutID:  set.WorkoutID,
				ExerciseID: set.ExerciseID,
				LoadType:   string(loadType),
				WeightKg:   set.WeightKg,
				Reps:       *set.Reps,
				Score:      score,
			}
		}
	}
	return slices.Collect(maps.Values(bestSets))
}

func queueBestSets(batch *pgx.Batch, userID uuid.UUID, sets []bestSet, startTimes map[uuid.UUID]time.Time) {
	batch.Queue(db.CreateBestSets, userID,
		convert.Slice(sets, func(set bestSet) uuid.UUID { return set.WorkoutID }),
		convert.Slice(sets, func(set bestSet) time.Time { return startTimes[set.WorkoutID] }),
		convert.Slice(sets, func(set bestSet) string { return set.ExerciseID }),
		convert.Slice(sets, func(set bestSet) string { return set.LoadType }),
		convert.Slice(sets, func(set bestSet) *float64 { return set.WeightKg }),
		convert.Slice(sets, func(set bestSet) int { return set.Reps }),
		convert.Slice(sets, func(set bestSet) int64 { return set.Score }),
	)
}
