// Package personalrecord keeps the best set of each exercise in each finished workout, and derives
// the member's records from them.
package personalrecord

import (
	"context"
	"fmt"
	"time"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// ListRecords returns owner's record of each exercise, newest first.
func ListRecords(ctx context.Context, store *record.Store, owner member.Member) ([]api.PersonalRecord, error) {
	rows, err := store.ListPersonalRecords(ctx, owner.ID)
	if err != nil {
		return nil, fmt.Errorf("list personal records: %w", err)
	}
	return convert.Slice(rows, toRecord), nil
}

// RecountRecordsSince corrects how many records each workout set, after a change to the results at changedAt.
func RecountRecordsSince(tx *record.Tx, changedAt time.Time) {
	tx.Defer(db.RecountRecords, tx.Member.ID, changedAt)
}

// RecountAllRecords is RecountRecordsSince for changes throughout the member's history.
func RecountAllRecords(tx *record.Tx) {
	RecountRecordsSince(tx, time.Time{})
}

func toRecord(row db.ListPersonalRecordsRow) api.PersonalRecord {
	personalRecord := api.PersonalRecord{
		ExerciseID: row.ExerciseID, WorkoutID: row.WorkoutID, Date: row.LocalDate, WeightKg: row.WeightKg, Reps: row.Reps,
	}
	if api.LoadType(row.LoadType) == api.LoadTypeExternal {
		personalRecord.E1RmKg = new(computeE1RMKg(*row.WeightKg, row.Reps))
	}
	return personalRecord
}
