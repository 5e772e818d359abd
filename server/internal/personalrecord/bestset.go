package personalrecord

import (
	"context"
	"fmt"
	"maps"
	"slices"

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

// QueueWorkoutUpdate adds to batch the queries that replace the best sets of a finished workout.
// sets are all of its sets.
func QueueWorkoutUpdate(
	ctx context.Context, tx *record.Tx, batch *pgx.Batch, content *catalog.Catalog, workoutID uuid.UUID, sets []db.WorkoutSet,
) error {
	loadTypes, err := resolveLoadTypes(ctx, tx, content, sets)
	if err != nil {
		return err
	}
	batch.Queue(db.DeleteWorkoutBestSets, workoutID)
	queueBestSets(batch, tx.Member.ID, selectBestSets(sets, loadTypes))
	return nil
}

// RecomputeExercise replaces the best sets of a custom exercise whose load type is new or changed.
func RecomputeExercise(ctx context.Context, tx *record.Tx, exerciseID string, loadType api.LoadType) error {
	sets, err := tx.ListFinishedExerciseSets(ctx, db.ListFinishedExerciseSetsParams{UserID: tx.Member.ID, ExerciseID: exerciseID})
	if err != nil {
		return fmt.Errorf("list sets of exercise %s: %w", exerciseID, err)
	}
	var batch pgx.Batch
	batch.Queue(db.DeleteExerciseBestSets, tx.Member.ID, exerciseID)
	queueBestSets(&batch, tx.Member.ID, selectBestSets(sets, map[string]api.LoadType{exerciseID: loadType}))
	return tx.SendBatch(ctx, &batch)
}

// AddWorkouts stores the best sets of new finished workouts. loadTypes is keyed by exercise id.
func AddWorkouts(ctx context.Context, tx *record.Tx, sets []db.WorkoutSet, loadTypes map[string]api.LoadType) error {
	var batch pgx.Batch
	queueBestSets(&batch, tx.Member.ID, selectBestSets(sets, loadTypes))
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

func queueBestSets(batch *pgx.Batch, userID uuid.UUID, sets []bestSet) {
	batch.Queue(db.CreateBestSets, userID,
		convert.Slice(sets, func(set bestSet) uuid.UUID { return set.WorkoutID }),
		convert.Slice(sets, func(set bestSet) string { return set.ExerciseID }),
		convert.Slice(sets, func(set bestSet) string { return set.LoadType }),
		convert.Slice(sets, func(set bestSet) *float64 { return set.WeightKg }),
		convert.Slice(sets, func(set bestSet) int { return set.Reps }),
		convert.Slice(sets, func(set bestSet) int64 { return set.Score }),
	)
}
