package importer

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tercet/internal/catalog"
	"tercet/internal/member"
	"tercet/internal/personalrecord"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/workout"
)

// UndoImport deletes the workouts and sets that one of owner's imports added, restores the watch workouts
// that they replaced, and archives the custom exercises that it added and that no other workout uses.
func UndoImport(ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, importID uuid.UUID) error {
	return record.WriteWithoutResult(ctx, store, owner, nil, func(tx *record.Tx) error {
		entries, err := tx.ListImportedWorkouts(ctx, owner.ID)
		if err != nil {
			return fmt.Errorf("list imported workouts: %w", err)
		}
		exerciseIDs, err := tx.DeleteImport(ctx, db.DeleteImportParams{ID: importID, UserID: owner.ID})
		if err != nil {
			return fmt.Errorf("delete import %s: %w", importID, err)
		}
		entries = slices.DeleteFunc(entries, func(entry db.ImportedWorkout) bool { return entry.ImportID != importID })
		if err := revertEntries(ctx, tx, content, entries); err != nil {
			return fmt.Errorf("delete workouts of import %s: %w", importID, err)
		}
		personalrecord.RecountAllRecords(tx)
		// Another import can hold the session of a restored watch workout.
		if err := workout.LinkImportedWorkouts(ctx, tx); err != nil {
			return err
		}
		return tx.ArchiveUnusedCustomExercises(ctx, db.ArchiveUnusedCustomExercisesParams{UserID: owner.ID, Ids: exerciseIDs, Revision: tx.Revision})
	})
}

func revertEntries(ctx context.Context, tx *record.Tx, content *catalog.Catalog, entries []db.ImportedWorkout) error {
	var workoutIDs []uuid.UUID
	for _, entry := range entries {
		if entry.AppendedSetIds == nil {
			workoutIDs = append(workoutIDs, entry.WorkoutID)
			continue
		}
		if err := workout.AmendSets(ctx, tx, content, entry.WorkoutID, nil, entry.AppendedSetIds); err != nil && !errors.Is(err, record.ErrDeleted) {
			return err
		}
	}
	firstRevision, err := tx.ReserveRevisions(ctx, len(workoutIDs))
	if err != nil {
		return err
	}
	err = tx.RestoreWatchWorkouts(ctx, db.RestoreWatchWorkoutsParams{UserID: tx.Member.ID, WorkoutIds: workoutIDs, FirstRevision: firstRevision})
	if err != nil {
		return fmt.Errorf("restore watch workouts: %w", err)
	}
	return tx.DeleteImportedWorkouts(ctx, db.DeleteImportedWorkoutsParams{UserID: tx.Member.ID, WorkoutIds: workoutIDs, FirstRevision: firstRevision})
}
