package coaching

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/routine"
)

// AssignRoutine gives one of coach's members their own copy of one of coach's routines.
func AssignRoutine(
	ctx context.Context, store *record.Store, coach member.Member, memberID uuid.UUID, input api.RoutineAssignment,
) (api.Routine, error) {
	row, err := WriteAsCoach(ctx, store, coach, memberID, new(input.ID.String()), func(tx *record.Tx, coachName string) (db.Routine, error) {
		if err := tx.CheckNotDeleted(ctx, api.CollectionRoutines, input.ID); err != nil {
			return db.Routine{}, err
		}
		if tx.IsReplay {
			return tx.GetRoutine(ctx, db.GetRoutineParams{ID: input.ID, UserID: memberID})
		}
		copied, err := copyRoutine(ctx, tx, api.Author{ID: coach.ID, DisplayName: coachName}, input)
		if err != nil {
			return db.Routine{}, err
		}
		tx.AddSignal(record.SignalCoachingChanged, memberID)
		notification.NotifyUser(tx, memberID, notification.Message{
			Kind:   api.NotificationKindRoutineAssigned,
			Target: api.NotificationTarget{Type: api.NotificationTargetTypeRoutine, ID: copied.ID.String()},
			Title:  "New routine from your coach",
			Body:   fmt.Sprintf("%s added %s to your routines.", coachName, copied.Name),
		})
		return copied, nil
	})
	if err != nil {
		return api.Routine{}, fmt.Errorf("assign routine %s: %w", input.RoutineID, err)
	}
	return routine.ToRoutine(row), nil
}

func copyRoutine(ctx context.Context, tx *record.Tx, coach api.Author, input api.RoutineAssignment) (db.Routine, error) {
	original, err := tx.GetRoutine(ctx, db.GetRoutineParams{ID: input.RoutineID, UserID: coach.ID})
	if err != nil {
		return db.Routine{}, err
	}
	for index := range original.Prescriptions {
		prescription := &original.Prescriptions[index]
		if isCustom := uuid.Validate(prescription.ExerciseID) == nil; isCustom {
			copyID, err := copyCustomExercise(ctx, tx, coach.ID, uuid.MustParse(prescription.ExerciseID))
			if err != nil {
				return db.Routine{}, err
			}
			prescription.ExerciseID = copyID.String()
		}
	}
	return tx.CreateAssignedRoutine(ctx, db.CreateAssignedRoutineParams{
		ID:            input.ID,
		UserID:        tx.Member.ID,
		Name:          original.Name,
		Muscles:       original.Muscles,
		Modes:         original.Modes,
		Prescriptions: original.Prescriptions,
		CoachName:     &coach.DisplayName,
		Revision:      tx.Revision,
	})
}

// copyCustomExercise derives the copy's id, so that every assignment shares one copy and its history.
func copyCustomExercise(ctx context.Context, tx *record.Tx, coachID, exerciseID uuid.UUID) (uuid.UUID, error) {
	if _, err := tx.GetCustomExercise(ctx, db.GetCustomExerciseParams{ID: exerciseID, UserID: coachID}); err != nil {
		return uuid.Nil, fmt.Errorf("get custom exercise %s: %w", exerciseID, err)
	}
	copyID := uuid.NewSHA1(tx.Member.ID, exerciseID[:])
	return copyID, tx.CopyCustomExercise(ctx, db.CopyCustomExerciseParams{
		CopyID: copyID, UserID: tx.Member.ID, Revision: tx.Revision, OriginalID: exerciseID,
	})
}
