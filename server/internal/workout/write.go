package workout

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"tercet/internal/achievement"
	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/personalrecord"
	"tercet/internal/pillarday"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// writeDraft merges inputSets into workout and stores it. A finished one also updates the day,
// the records and the badges, and an imported one only the records.
func writeDraft(
	ctx context.Context, tx *record.Tx, content *catalog.Catalog, workout draft, inputSets []api.WorkoutSet,
) (api.Workout, error) {
	if err := validateSets(content, inputSets); err != nil {
		return api.Workout{}, err
	}
	changedSets, err := workout.mergeSets(inputSets)
	if err != nil {
		return api.Workout{}, err
	}
	row, records, err := storeDraft(ctx, tx, content, workout, changedSets)
	if err != nil {
		return api.Workout{}, fmt.Errorf("save workout %s: %w", workout.ID, err)
	}
	if !workout.isFinished() || workout.Source == string(api.WorkoutSourceImport) {
		return toWorkout(row, workout.sets), nil
	}
	if err := achievement.AnnounceRecords(ctx, tx, content, row, records); err != nil {
		return api.Workout{}, err
	}
	return toWorkout(row, workout.sets), pillarday.CreditWorkout(ctx, tx, row)
}

// storeDraft writes workout with its sets, best sets and watch link in one round trip, and returns
// the stored row and the records that it set.
func storeDraft(
	ctx context.Context, tx *record.Tx, content *catalog.Catalog, workout draft, changedSets []db.WorkoutSet,
) (db.Workout, []db.ListWorkoutRecordsRow, error) {
	isFinishedInApp := workout.isFinished() && workout.Source == string(api.WorkoutSourceApp)
	if isFinishedInApp {
		workout.IsCounted = workout.IsWatchLinked || slices.ContainsFunc(workout.sets, personalrecord.IsDoneWorkingSet)
	}
	var (
		batch            pgx.Batch
		rows, linkedRows []db.Workout
		records          []db.ListWorkoutRecordsRow
		hasLaterWorkout  bool
	)
	postgres.QueueRows(&batch, &rows, db.UpsertWorkout,
		workout.ID, workout.UserID, workout.LocalDate, workout.StartedAt, workout.EndedAt, workout.TimeZone, workout.Source,
		workout.Status, workout.Muscles, workout.Modes, workout.Title, workout.ExerciseNotes, workout.RemovedSetIds,
		workout.HeartRate, workout.IsCounted, tx.Revision)
	queueSetChanges(&batch, workout, changedSets)
	if workout.wasFinished() {
		batch.Queue(db.DeleteWorkoutBestSets, workout.ID)
	}
	if workout.isFinished() {
		if err := personalrecord.QueueWorkout(ctx, tx, &batch, content, workout.Workout, workout.sets); err != nil {
			return db.Workout{}, nil, err
		}
		postgres.QueueRows(&batch, &records, db.ListWorkoutRecords, workout.ID)
		postgres.QueueValue(&batch, &hasLaterWorkout, db.HasLaterWorkout, workout.UserID, workout.getEarliestStart())
	}
	if isFinishedInApp && workout.EndedAt != nil {
		postgres.QueueRows(&batch, &linkedRows, db.ReplaceWatchWorkouts, workout.UserID, workout.ID, workout.StartedAt, workout.EndedAt, tx.Revision)
	}
	err := tx.SendBatch(ctx, &batch)
	// A set belongs to another workout, or another member created a workout with this id after loadDraft.
	if postgres.IsUniqueViolation(err) || (err == nil && len(rows) == 0) {
		err = problem.ErrNotFound
	}
	if err != nil {
		return db.Workout{}, nil, err
	}
	if hasLaterWorkout {
		personalrecord.RecountRecords(tx)
	}
	if len(linkedRows) > 0 {
		return linkedRows[0], records, nil
	}
	return rows[0], records, nil
}
