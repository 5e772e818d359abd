// Package customexercise stores the exercises that a member adds to the catalog's.
package customexercise

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/personalrecord"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// Save creates or replaces an exercise, and recomputes its record when its load type is new.
func Save(
	ctx context.Context, store *record.Store, owner member.Member, idempotencyKey *string, input api.CustomExerciseInput,
) (api.CustomExercise, error) {
	if err := problem.CheckNotBlank("name", input.Name); err != nil {
		return api.CustomExercise{}, err
	}
	row, err := record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (db.CustomExercise, error) {
		stored, err := tx.GetCustomExercise(ctx, db.GetCustomExerciseParams{ID: input.ID, UserID: owner.ID})
		if tx.IsReplay || (err != nil && !errors.Is(err, pgx.ErrNoRows)) {
			return stored, err
		}
		if stored.LoadType != string(input.LoadType) {
			if err := personalrecord.RecomputeExercise(ctx, tx, input.ID.String(), input.LoadType); err != nil {
				return db.CustomExercise{}, err
			}
		}
		return tx.UpsertCustomExercise(ctx, db.UpsertCustomExerciseParams{
			ID:              input.ID,
			UserID:          owner.ID,
			Name:            input.Name,
			Muscles:         convert.Strings[string](input.Muscles),
			Mode:            string(input.Mode),
			Equipment:       convert.Strings[string](input.Equipment),
			LoadsParts:      convert.Strings[string](input.LoadsParts),
			MovementPattern: string(input.MovementPattern),
			LoadType:        string(input.LoadType),
			IsArchived:      input.IsArchived,
			Revision:        tx.Revision,
		})
	})
	if err != nil {
		return api.CustomExercise{}, fmt.Errorf("save custom exercise %s: %w", input.ID, err)
	}
	return ToExercise(row), nil
}

// ListChanged returns the exercises of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.CustomExercise, error) {
	rows, err := queries.ListChangedCustomExercises(ctx, db.ListChangedCustomExercisesParams(revisions))
	return convert.Slice(rows, ToExercise), err
}

// ToExercise converts a row.
func ToExercise(row db.CustomExercise) api.CustomExercise {
	return api.CustomExercise{
		ID:              row.ID,
		Name:            row.Name,
		Muscles:         convert.Strings[api.Muscle](row.Muscles),
		Mode:            api.ExerciseMode(row.Mode),
		Equipment:       convert.Strings[api.Equipment](row.Equipment),
		LoadsParts:      convert.Strings[api.BodyPart](row.LoadsParts),
		MovementPattern: api.MovementPattern(row.MovementPattern),
		LoadType:        api.LoadType(row.LoadType),
		IsArchived:      row.IsArchived,
		Revision:        row.Revision,
	}
}
