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

// writeResult is what storeDraft reads back.
type writeResult struct {
	row             db.Workout
	records         []db.ListWorkoutRecordsRow
	hasLaterWorkout bool
}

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
	result, err := storeDraft(ctx, tx, content, workout, changedSets)
	if err != nil {
		return api.Workout{}, err
	}
	if result.hasLaterWorkout {
		personalrecord.RecountRecordsSince(tx, workout.getEarliestStart())
	}
	saved := toWorkout(result.row, workout.sets)
	if !workout.isFinished() || workout.Source == string(api.WorkoutSourceImport) {
		return saved, nil
	}
	if err := achievement.AnnounceRecords(ctx, tx, content, result.row, result.records); err != nil {
		return api.Workout{}, err
	}
	return saved, pillarday.CreditWorkout(ctx, tx, result.row)
}

// storeDraft writes workout with its sets, best sets and watch link in one round trip.
func storeDraft(ctx context.Context, tx *record.Tx, content *catalog.Catalog, workout draft, changedSets []db.WorkoutSet) (writeResult, error) {
	isFinishedInApp := workout.isFinished() && workout.Source == string(api.WorkoutSourceApp)
	if isFinishedInApp {
		workout.IsCounted = workout.IsWatchLinked || slices.ContainsFunc(workout.sets, personalrecord.IsDoneWorkingSet)
	}
	var (
		batch            pgx.Batch
		rows, linkedRows []db.Workout
		result           writeResult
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
			return writeResult{}, err
		}
		postgres.QueueRows(&batch, &result.records, db.ListWorkoutRecords, workout.ID)
		postgres.QueueValue(&batch, &result.hasLaterWorkout, db.HasLaterWorkout, workout.UserID, workout.getEarliestStart())
	}
	if isFinishedInApp && workout.EndedAt != nil {
		postgres.QueueRows(&batch, &linkedRows, db.ReplaceWatchWorkouts, workout.UserID, workout.ID, workout.StartedAt, workout.EndedAt, tx.Revision)
	}
	err := tx.SendBatch(ctx, &batch)
	// A set belongs to another workout, or another member created a workout with this id after the draft was read.
	if postgres.IsUniqueViolation(err) || (err == nil && len(rows) == 0) {
		err = problem.ErrNotFound
	}
	if err != nil {
		return writeResult{}, fmt.Errorf("save workout %s: %w", workout.ID, err)
	}
	result.row = rows[0]
	if len(linkedRows) > 0 {
		result.row = linkedRows[0]
	}
	return result, nil
}
