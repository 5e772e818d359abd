package workout

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// Save creates or edits a workout, and merges the sets that input lists into the stored ones.
func Save(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, idempotencyKey *string,
	input api.WorkoutInput,
) (api.Workout, error) {
	query := newDraftQuery(owner.ID, input.ID)
	return record.ReadAndWrite(ctx, store, owner, idempotencyKey, &query.batch, func(tx *record.Tx) (api.Workout, error) {
		workout, err := query.toDraft(tx)
		if err != nil || tx.IsReplay {
			return toWorkout(workout.Workout, workout.sets), err
		}
		if err := workout.applyInput(tx, input); err != nil {
			return api.Workout{}, err
		}
		return writeDraft(ctx, tx, content, workout, convert.ValueOrZero(input.Sets))
	})
}

// SaveSets merges sets into an existing workout.
func SaveSets(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, idempotencyKey *string,
	workoutID uuid.UUID, sets []api.WorkoutSet,
) (api.Workout, error) {
	query := newDraftQuery(owner.ID, workoutID)
	return record.ReadAndWrite(ctx, store, owner, idempotencyKey, &query.batch, func(tx *record.Tx) (api.Workout, error) {
		workout, err := query.toDraft(tx)
		if err != nil || tx.IsReplay {
			return toWorkout(workout.Workout, workout.sets), err
		}
		if workout.isNew {
			return api.Workout{}, problem.ErrNotFound
		}
		return writeDraft(ctx, tx, content, workout, sets)
	})
}

// AmendSets adds sets to an imported workout and removes others, within a larger write. The caller
// recounts the records.
func AmendSets(
	ctx context.Context, tx *record.Tx, content *catalog.Catalog, workoutID uuid.UUID, addedSets []db.WorkoutSet, removedSetIDs []uuid.UUID,
) error {
	query := newDraftQuery(tx.Member.ID, workoutID)
	if err := tx.SendBatch(ctx, &query.batch); err != nil {
		return fmt.Errorf("get workout %s: %w", workoutID, err)
	}
	workout, err := query.toDraft(tx)
	if err != nil {
		return err
	}
	if err := workout.addRemovedSetIDs(removedSetIDs); err != nil {
		return err
	}
	changedSets, err := workout.mergeSets(convert.Slice(addedSets, toSet))
	if err != nil {
		return err
	}
	_, err = storeDraft(ctx, tx, content, workout, changedSets)
	return err
}
