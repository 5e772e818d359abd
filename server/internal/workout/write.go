package workout

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/personalrecord"
	"tercet/internal/pillarday"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// writeDraft merges inputSets into workout, and stores it with its best sets in one round trip.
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
	isFinishedInApp := workout.isFinished() && workout.Source == string(api.WorkoutSourceApp)
	if isFinishedInApp {
		workout.IsCounted = workout.IsWatchLinked || slices.ContainsFunc(workout.sets, personalrecord.IsDoneWorkingSet)
	}
	var (
		batch            pgx.Batch
		rows, linkedRows []db.Workout
	)
	postgres.QueueRows(&batch, &rows, db.UpsertWorkout,
		workout.ID, workout.UserID, workout.LocalDate, workout.StartedAt, workout.EndedAt, workout.TimeZone, workout.Source,
		workout.Status, workout.Muscles, workout.Modes, workout.Title, workout.ExerciseNotes, workout.RemovedSetIds,
		workout.HeartRate, workout.IsCounted, tx.Revision)
	if len(workout.RemovedSetIds) > 0 {
		batch.Queue(db.DeleteWorkoutSets, workout.ID, workout.RemovedSetIds)
	}
	queueSetUpsert(&batch, workout.ID, changedSets)
	if workout.isFinished() {
		if err := personalrecord.QueueWorkoutUpdate(ctx, tx, &batch, content, workout.ID, workout.sets); err != nil {
			return api.Workout{}, err
		}
	}
	if isFinishedInApp && workout.EndedAt != nil {
		postgres.QueueRows(&batch, &linkedRows, db.ReplaceWatchWorkouts, workout.UserID, workout.ID, workout.StartedAt, workout.EndedAt, tx.Revision)
	}
	if err := tx.SendBatch(ctx, &batch); err != nil {
		return api.Workout{}, fmt.Errorf("save workout %s: %w", workout.ID, err)
	}
	if len(rows) == 0 {
		// Another member created a workout with this id after loadDraft.
		return api.Workout{}, problem.ErrNotFound
	}
	if len(linkedRows) > 0 {
		rows = linkedRows
	}
	return toWorkout(rows[0], workout.sets), creditWorkout(ctx, tx, rows[0])
}

// creditWorkout completes the physical pillar for a workout that counts.
func creditWorkout(ctx context.Context, tx *record.Tx, row db.Workout) error {
	if !row.IsCounted {
		return nil
	}
	return pillarday.MarkDone(ctx, tx, api.PillarPhysical, row.LocalDate)
}
