package workout

import (
	"cmp"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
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

// draftQuery reads a workout, its sets and its tombstone. Sending batch fills the fields after workoutID.
type draftQuery struct {
	batch     pgx.Batch
	workoutID uuid.UUID
	rows      []db.Workout
	sets      []db.WorkoutSet
	isDeleted bool
}

func newDraftQuery(userID, workoutID uuid.UUID) *draftQuery {
	query := &draftQuery{workoutID: workoutID}
	postgres.QueueRows(&query.batch, &query.rows, db.GetWorkout, workoutID)
	postgres.QueueRows(&query.batch, &query.sets, db.ListWorkoutSets, workoutID)
	postgres.QueueValue(&query.batch, &query.isDeleted, db.IsRecordDeleted, userID, workoutID, string(api.CollectionWorkouts))
	return query
}

func (q *draftQuery) toDraft(tx *record.Tx) (draft, error) {
	switch {
	case q.isDeleted:
		return draft{}, record.ErrDeleted
	case len(q.rows) == 0 && !tx.IsReplay:
		return draft{isNew: true, Workout: db.Workout{
			ID:            q.workoutID,
			UserID:        tx.Member.ID,
			Source:        string(api.WorkoutSourceApp),
			ExerciseNotes: api.ExerciseNotes{},
			RemovedSetIds: []uuid.UUID{},
		}}, nil
	case len(q.rows) == 0 || q.rows[0].UserID != tx.Member.ID:
		return draft{}, problem.ErrNotFound
	default:
		return draft{Workout: q.rows[0], sets: q.sets, stored: q.rows[0]}, nil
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
