package changefeed

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/bodymetric"
	"tercet/internal/challenge"
	"tercet/internal/checkin"
	"tercet/internal/customexercise"
	"tercet/internal/journal"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/recovery"
	"tercet/internal/routine"
	"tercet/internal/spiritpractice"
	"tercet/internal/workout"
)

// listChangedRecords reads every synced collection. GetChangePageEnd must list the same tables.
func listChangedRecords(
	ctx context.Context, queries *db.Queries, revisions record.RevisionRange,
) (records api.ChangedRecords, err error) {
	if records.PillarDays, err = pillarday.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.CheckIns, err = checkin.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.JournalEntries, err = journal.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.Workouts, err = workout.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.Routines, err = routine.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.CustomExercises, err = customexercise.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.ChallengeCompletions, err = challenge.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.SpiritPractices, err = spiritpractice.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.BodyMetrics, err = bodymetric.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	if records.RecoveryDays, err = recovery.ListChanged(ctx, queries, revisions); err != nil {
		return records, err
	}
	return records, nil
}
