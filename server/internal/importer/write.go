package importer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/personalrecord"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/workout"
)

// applyChanges stores the plan and sets the id of its result.
func (p *plan) applyChanges(ctx context.Context, tx *record.Tx, content *catalog.Catalog) error {
	var batch pgx.Batch
	for _, row := range p.exercises.addedRows {
		batch.Queue(db.UpsertCustomExercise,
			row.ID, p.owner.ID, row.Name, row.Muscles, row.Mode, row.Equipment, row.LoadsParts, row.MovementPattern, row.LoadType, false, tx.Revision)
	}
	if err := tx.SendBatch(ctx, &batch); err != nil {
		return fmt.Errorf("save custom exercises: %w", err)
	}
	for _, sets := range p.appendedSets {
		if err := workout.AmendSets(ctx, tx, content, sets[0].WorkoutID, sets, nil); err != nil {
			return err
		}
	}
	if err := p.copyWorkouts(ctx, tx); err != nil {
		return fmt.Errorf("copy workouts: %w", err)
	}
	personalrecord.RecountAllRecords(tx)
	if err := workout.LinkImportedWorkouts(ctx, tx); err != nil {
		return err
	}

	importID, err := tx.CreateImport(ctx, db.CreateImportParams{
		UserID:            p.owner.ID,
		Format:            string(p.result.Format),
		WorkoutCount:      p.result.WorkoutCount,
		SetCount:          p.result.SetCount,
		FirstDate:         *p.result.FirstDate,
		LastDate:          *p.result.LastDate,
		CustomExerciseIds: convert.Slice(p.exercises.addedRows, func(row db.CustomExercise) uuid.UUID { return row.ID }),
		CreatedAt:         tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create import: %w", err)
	}
	p.result.ID = &importID
	for index := range p.entries {
		p.entries[index].ImportID = importID
	}
	_, err = tx.CopyImportedWorkouts(ctx, p.entries)
	return err
}

func (p *plan) copyWorkouts(ctx context.Context, tx *record.Tx) error {
	firstRevision, err := tx.ReserveRevisions(ctx, len(p.workouts))
	if err != nil {
		return err
	}
	startTimes := make(map[uuid.UUID]time.Time, len(p.workouts))
	for index, row := range p.workouts {
		p.workouts[index].Revision, startTimes[row.ID] = firstRevision+int64(index), row.StartedAt
	}
	if _, err := tx.CopyWorkouts(ctx, p.workouts); err != nil {
		return err
	}
	setRows := convert.Slice(p.sets, func(set db.WorkoutSet) db.CopyWorkoutSetsParams { return db.CopyWorkoutSetsParams(set) })
	if _, err := tx.CopyWorkoutSets(ctx, setRows); err != nil {
		return err
	}
	return personalrecord.AddWorkouts(ctx, tx, p.sets, startTimes, p.loadTypeByExerciseID)
}
