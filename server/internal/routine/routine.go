// Package routine stores the workouts that a member saves to repeat.
package routine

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

// Save creates or replaces a routine.
func Save(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, idempotencyKey *string,
	input api.RoutineInput,
) (api.Routine, error) {
	if err := validateInput(content, input); err != nil {
		return api.Routine{}, err
	}
	row, err := record.Save(ctx, store, owner, idempotencyKey, record.Upsert[db.Routine]{
		Collection: api.CollectionRoutines,
		RecordID:   input.ID,
		GetRow: func(tx *record.Tx) (db.Routine, error) {
			return tx.GetRoutine(ctx, db.GetRoutineParams{ID: input.ID, UserID: owner.ID})
		},
		UpsertRow: func(tx *record.Tx) (db.Routine, error) { return upsertRoutine(ctx, tx, input) },
	})
	return ToRoutine(row), err
}

// Delete removes a routine.
func Delete(ctx context.Context, store *record.Store, owner member.Member, routineID uuid.UUID) error {
	return record.Delete(ctx, store, owner, api.CollectionRoutines, routineID, func(tx *record.Tx) (int64, error) {
		return tx.DeleteRoutine(ctx, db.DeleteRoutineParams{ID: routineID, UserID: owner.ID})
	})
}

// ListChanged returns the routines of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.Routine, error) {
	rows, err := queries.ListChangedRoutines(ctx, db.ListChangedRoutinesParams(revisions))
	return convert.Slice(rows, ToRoutine), err
}

func validateInput(content *catalog.Catalog, input api.RoutineInput) error {
	for index, prescription := range input.Prescriptions {
		if err := content.CheckExerciseID(fmt.Sprintf("prescriptions.%d.exerciseId", index), prescription.ExerciseID); err != nil {
			return err
		}
	}
	return problem.CheckNotBlank("name", input.Name)
}

func upsertRoutine(ctx context.Context, tx *record.Tx, input api.RoutineInput) (db.Routine, error) {
	return tx.UpsertRoutine(ctx, db.UpsertRoutineParams{
		ID:            input.ID,
		UserID:        tx.Member.ID,
		Name:          input.Name,
		Muscles:       convert.Strings[string](input.Muscles),
		Modes:         convert.Strings[string](input.Modes),
		Prescriptions: input.Prescriptions,
		Revision:      tx.Revision,
	})
}

// ToRoutine converts a row.
func ToRoutine(row db.Routine) api.Routine {
	return api.Routine{
		ID:            row.ID,
		Name:          row.Name,
		Muscles:       convert.Strings[api.MuscleGroup](row.Muscles),
		Modes:         convert.Strings[api.Mode](row.Modes),
		Prescriptions: row.Prescriptions,
		CoachName:     row.CoachName,
		Revision:      row.Revision,
	}
}
