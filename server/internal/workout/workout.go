// Package workout stores workouts and their sets.
package workout

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/personalrecord"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// Get returns one of owner's workouts with its sets.
func Get(ctx context.Context, store *record.Store, owner member.Member, workoutID uuid.UUID) (api.Workout, error) {
	var (
		rows []db.Workout
		sets []db.WorkoutSet
	)
	err := store.ReadSnapshotBatch(ctx, func(batch *pgx.Batch) {
		postgres.QueueRows(batch, &rows, db.GetWorkout, workoutID)
		postgres.QueueRows(batch, &sets, db.ListWorkoutSets, workoutID)
	})
	if err != nil {
		return api.Workout{}, fmt.Errorf("get workout %s: %w", workoutID, err)
	}
	if len(rows) == 0 || rows[0].UserID != owner.ID {
		return api.Workout{}, problem.ErrNotFound
	}
	return toWorkout(rows[0], sets), nil
}

// ListFinished returns one page of owner's history, newest first.
func ListFinished(ctx context.Context, store *record.Store, owner member.Member, page keyset.Page) (api.WorkoutPage, error) {
	rows, nextCursor, err := keyset.ListOwnedRows(ctx, store.ListFinishedWorkouts, owner.ID, page, func(row db.ListFinishedWorkoutsRow) keyset.Position {
		return keyset.Position{Time: row.StartedAt, ID: row.ID}
	})
	return api.WorkoutPage{Items: convert.Slice(rows, toSummary), NextCursor: nextCursor}, err
}

// Delete removes a workout with its sets and the records that it held. Its day stays done.
func Delete(ctx context.Context, store *record.Store, owner member.Member, workoutID uuid.UUID) error {
	return record.Delete(ctx, store, owner, api.CollectionWorkouts, workoutID, func(tx *record.Tx) (int64, error) {
		if err := notification.DeleteForTarget(ctx, tx, owner.ID, workoutID.String()); err != nil {
			return 0, err
		}
		tx.AddSignal(record.SignalActivityChanged, owner.ID)
		startedAt, err := tx.DeleteWorkout(ctx, db.DeleteWorkoutParams{ID: workoutID, UserID: owner.ID})
		if err != nil {
			return 0, err
		}
		personalrecord.RecountRecordsSince(tx, startedAt)
		return 1, nil
	})
}

// ListChanged returns the workouts of one sync page, each with all of its sets.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.Workout, error) {
	rows, err := queries.ListChangedWorkouts(ctx, db.ListChangedWorkoutsParams(revisions))
	if err != nil {
		return nil, err
	}
	sets, err := queries.ListSetsOfWorkouts(ctx, convert.Slice(rows, func(row db.Workout) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	setsByWorkoutID := map[uuid.UUID][]db.WorkoutSet{}
	for _, set := range sets {
		setsByWorkoutID[set.WorkoutID] = append(setsByWorkoutID[set.WorkoutID], set)
	}
	return convert.Slice(rows, func(row db.Workout) api.Workout { return toWorkout(row, setsByWorkoutID[row.ID]) }), nil
}

func toWorkout(row db.Workout, sets []db.WorkoutSet) api.Workout {
	return api.Workout{
		ID:            row.ID,
		LocalDate:     row.LocalDate,
		StartedAt:     row.StartedAt,
		EndedAt:       row.EndedAt,
		TimeZone:      row.TimeZone,
		Source:        api.WorkoutSource(row.Source),
		Status:        api.WorkoutStatus(row.Status),
		Muscles:       convert.Strings[api.MuscleGroup](row.Muscles),
		Modes:         convert.Strings[api.Mode](row.Modes),
		Title:         row.Title,
		ExerciseNotes: row.ExerciseNotes,
		Sets:          convert.Slice(sets, toSet),
		RemovedSetIds: row.RemovedSetIds,
		HeartRate:     row.HeartRate,
		IsWatchLinked: convert.OmitZero(row.IsWatchLinked),
		Revision:      row.Revision,
	}
}

func toSummary(row db.ListFinishedWorkoutsRow) api.WorkoutSummary {
	return api.WorkoutSummary{
		ID:        row.ID,
		LocalDate: row.LocalDate,
		StartedAt: row.StartedAt,
		EndedAt:   row.EndedAt,
		Source:    api.WorkoutSource(row.Source),
		Muscles:   convert.Strings[api.MuscleGroup](row.Muscles),
		Modes:     convert.Strings[api.Mode](row.Modes),
		Title:     row.Title,
	}
}
