package coaching

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/bodymetric"
	"tercet/internal/convert"
	"tercet/internal/customexercise"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/personalrecord"
	"tercet/internal/pillarday"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/recovery"
	"tercet/internal/routine"
	"tercet/internal/workout"
)

const (
	trendDayCount      = 28
	bodyMetricDayCount = 365
)

// GetMemberDetail returns what coach may see of one of their members, apart from the form videos.
func GetMemberDetail(ctx context.Context, store *record.Store, coach member.Member, memberID uuid.UUID) (api.CoachedMemberDetail, error) {
	coached, err := loadMember(ctx, store, coach, memberID)
	if err != nil {
		return api.CoachedMemberDetail{}, err
	}
	var (
		batch        pgx.Batch
		streaks      []db.Streak
		days         []db.PillarDay
		recoveryDays []db.RecoveryDay
		checkIns     []db.ListCheckInRatingsRow
		bodyMetrics  []db.BodyMetric
		exercises    []db.CustomExercise
		routines     []db.Routine
	)
	localDate := coached.Today.LocalDate
	firstDate := localDate - trendDayCount + 1
	postgres.QueueRows(&batch, &streaks, db.ListStreaks, memberID)
	postgres.QueueRows(&batch, &days, db.ListPillarDays, memberID, firstDate, localDate)
	postgres.QueueRows(&batch, &checkIns, db.ListCheckInRatings, memberID, firstDate)
	postgres.QueueRows(&batch, &bodyMetrics, db.ListBodyMetrics, memberID, localDate-bodyMetricDayCount+1)
	postgres.QueueRows(&batch, &exercises, db.ListCustomExercises, memberID)
	postgres.QueueRows(&batch, &routines, db.ListAssignedRoutines, memberID)
	if coached.IsWearableDataShared {
		postgres.QueueRows(&batch, &recoveryDays, db.ListRecoveryDays, memberID, firstDate)
	}
	if err := store.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return api.CoachedMemberDetail{}, fmt.Errorf("read member %s: %w", memberID, err)
	}
	records, err := personalrecord.ListRecords(ctx, store, member.Member{ID: memberID})

	return api.CoachedMemberDetail{
		Member:           coached.CoachedMember,
		Goals:            convert.Strings[api.Goal](coached.user.Goals),
		Experience:       api.Experience(coached.user.Experience),
		Injuries:         convert.Strings[api.BodyPart](coached.user.Injuries),
		Equipment:        convert.Strings[api.Equipment](coached.user.Equipment),
		WeightUnit:       api.WeightUnit(coached.user.WeightUnit),
		Streaks:          pillarday.ToStreaks(streaks, localDate),
		PillarDays:       toVisibleDays(coached.user, days),
		RecoveryDays:     convert.Slice(recoveryDays, recovery.ToRecoveryDay),
		CheckIns:         convert.Slice(checkIns, func(row db.ListCheckInRatingsRow) api.CheckInRatings { return api.CheckInRatings(row) }),
		BodyMetrics:      convert.Slice(bodyMetrics, bodymetric.ToBodyMetric),
		PersonalRecords:  records,
		CustomExercises:  convert.Slice(exercises, customexercise.ToExercise),
		AssignedRoutines: convert.Slice(routines, routine.ToRoutine),
	}, err
}

// ListWorkouts returns one page of the history of one of coach's members.
func ListWorkouts(ctx context.Context, store *record.Store, coach member.Member, memberID uuid.UUID, page keyset.Page) (api.WorkoutPage, error) {
	if _, err := loadMember(ctx, store, coach, memberID); err != nil {
		return api.WorkoutPage{}, err
	}
	return workout.ListFinished(ctx, store, member.Member{ID: memberID}, page)
}

// GetWorkout returns a workout of one of coach's members.
func GetWorkout(ctx context.Context, store *record.Store, coach member.Member, memberID, workoutID uuid.UUID) (api.CoachedWorkout, error) {
	coached, err := loadMember(ctx, store, coach, memberID)
	if err != nil {
		return api.CoachedWorkout{}, err
	}
	stored, err := workout.Get(ctx, store, member.Member{ID: memberID}, workoutID)
	if err != nil {
		return api.CoachedWorkout{}, err
	}
	if !coached.IsWearableDataShared {
		stored.HeartRate = nil
	}
	exercises, err := store.ListCustomExercises(ctx, memberID)
	return api.CoachedWorkout{Workout: stored, CustomExercises: convert.Slice(exercises, customexercise.ToExercise)}, err
}
