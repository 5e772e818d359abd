package achievement

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// AnnounceRecords makes a finished workout's record count and its one notification match records.
func AnnounceRecords(ctx context.Context, tx *record.Tx, content *catalog.Catalog, row db.Workout, records []db.ListWorkoutRecordsRow) error {
	if len(records) == 0 && row.RecordCount == 0 {
		return nil
	}
	tx.Defer(db.SetWorkoutRecordCount, row.ID, len(records))
	if len(records) == 0 {
		return notification.DeleteForTarget(ctx, tx, row.UserID, row.ID.String())
	}
	notification.NotifyUser(tx, row.UserID, describeRecords(content, row.ID, records))
	return nil
}

func describeRecords(content *catalog.Catalog, workoutID uuid.UUID, records []db.ListWorkoutRecordsRow) notification.Message {
	names := convert.Slice(records, func(row db.ListWorkoutRecordsRow) string {
		return cmp.Or(convert.ValueOrZero(row.CustomName), content.GetExerciseName(row.ExerciseID))
	})
	message := notification.Message{
		Kind:   api.NotificationKindPersonalRecord,
		Target: api.NotificationTarget{Type: api.NotificationTargetTypeWorkout, ID: workoutID.String()},
		Title:  "New personal record",
		Body:   convert.JoinWithAnd(names),
	}
	if len(names) > 1 {
		message.Title = fmt.Sprintf("%d new personal records", len(names))
	}
	return message
}
