package workout

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// draft is a workout with all of its sets while a write changes it.
type draft struct {
	db.Workout
	sets  []db.WorkoutSet
	isNew bool
	// stored is the workout as it was before the write.
	stored db.Workout
	// editedSetIDs is nil for a write whose every set and removal is deliberate.
	editedSetIDs *[]uuid.UUID
}

// Save creates or edits a workout, and merges the sets that input lists into the stored ones.
func Save(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, idempotencyKey *string,
	input api.WorkoutInput,
) (api.Workout, error) {
	return record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (api.Workout, error) {
		workout, err := loadDraft(ctx, tx, input.ID)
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
	return record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (api.Workout, error) {
		workout, err := loadDraft(ctx, tx, workoutID)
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
	workout, err := loadDraft(ctx, tx, workoutID)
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

// loadDraft reads the workout, its sets and its tombstone in one round trip.
func loadDraft(ctx context.Context, tx *record.Tx, workoutID uuid.UUID) (draft, error) {
	var (
		batch     pgx.Batch
		rows      []db.Workout
		sets      []db.WorkoutSet
		isDeleted bool
	)
	postgres.QueueRows(&batch, &rows, db.GetWorkout, workoutID)
	postgres.QueueRows(&batch, &sets, db.ListWorkoutSets, workoutID)
	postgres.QueueValue(&batch, &isDeleted, db.IsRecordDeleted, tx.Member.ID, workoutID, string(api.CollectionWorkouts))
	switch err := tx.SendBatch(ctx, &batch); {
	case err != nil:
		return draft{}, fmt.Errorf("get workout %s: %w", workoutID, err)
	case isDeleted:
		return draft{}, record.ErrDeleted
	case len(rows) == 0 && !tx.IsReplay:
		return draft{isNew: true, Workout: db.Workout{
			ID:            workoutID,
			UserID:        tx.Member.ID,
			Source:        string(api.WorkoutSourceApp),
			ExerciseNotes: api.ExerciseNotes{},
			RemovedSetIds: []uuid.UUID{},
		}}, nil
	case len(rows) == 0 || rows[0].UserID != tx.Member.ID:
		return draft{}, problem.ErrNotFound
	default:
		return draft{Workout: rows[0], sets: sets, stored: rows[0]}, nil
	}
}

func (d *draft) isFinished() bool {
	return d.Status == string(api.WorkoutStatusDone)
}

func (d *draft) wasFinished() bool {
	return d.stored.Status == string(api.WorkoutStatusDone)
}

// getEarliestStart returns the time after which the write can change other workouts' records.
func (d *draft) getEarliestStart() time.Time {
	if d.wasFinished() && d.stored.StartedAt.Before(d.StartedAt) {
		return d.stored.StartedAt
	}
	return d.StartedAt
}

func (d *draft) applyInput(tx *record.Tx, input api.WorkoutInput) error {
	day, err := tx.ResolveLocalDay(input.StartedAt, input.TimeZone)
	if err != nil {
		return err
	}
	if err := checkEndedAt(tx, input); err != nil {
		return err
	}
	if d.isNew {
		d.LocalDate, d.TimeZone = day.Date, day.TimeZone
	}
	// A finished workout takes new times only from a request that also knows its end.
	if !d.isFinished() || (input.Status == api.WorkoutStatusDone && input.EndedAt != nil) {
		d.Status, d.StartedAt, d.EndedAt = string(input.Status), input.StartedAt, input.EndedAt
	}
	if !d.isFinished() || input.Status == api.WorkoutStatusDone {
		d.Muscles, d.Modes, d.Title = convert.Strings[string](input.Muscles), convert.Strings[string](input.Modes), input.Title
	}
	d.HeartRate = cmp.Or(input.HeartRate, d.HeartRate)
	maps.Copy(d.ExerciseNotes, convert.ValueOrZero(input.ExerciseNotes))
	if len(d.ExerciseNotes) > MaxNoteCount {
		return problem.NewInvalidField("exerciseNotes", "must total at most %d per workout, got %d", MaxNoteCount, len(d.ExerciseNotes))
	}
	d.editedSetIDs = input.EditedSetIds
	return d.addRemovedSetIDs(convert.ValueOrZero(input.RemovedSetIds))
}

func checkEndedAt(tx *record.Tx, input api.WorkoutInput) error {
	switch {
	case input.EndedAt == nil:
		return nil
	case input.EndedAt.Before(input.StartedAt):
		return problem.NewInvalidField("endedAt", "must not be before startedAt, got %s", input.EndedAt.Format(time.RFC3339))
	case tx.Member.Zones.DateAt(*input.EndedAt) > tx.Member.Zones.DateAt(tx.Now)+1:
		return problem.NewInvalidField("endedAt", "must not be after the member's tomorrow, got %s", input.EndedAt.Format(time.RFC3339))
	default:
		return nil
	}
}
