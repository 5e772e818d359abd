// Package pillarday keeps each day's done flags, and the score and streaks that follow from them.
package pillarday

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/achievement"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/streak"
)

var pillars = []api.Pillar{api.PillarPhysical, api.PillarMental, api.PillarSpirit}

// MarkDone completes pillar on localDate, within the transaction that saves the activity.
func MarkDone(ctx context.Context, tx *record.Tx, pillar api.Pillar, localDate calendar.Date) error {
	return mergeDay(ctx, tx, db.PillarDay{
		LocalDate:    localDate,
		PhysicalDone: pillar == api.PillarPhysical,
		MentalDone:   pillar == api.PillarMental,
		SpiritDone:   pillar == api.PillarSpirit,
	}, nil)
}

// CreditWorkout completes the physical pillar and awards the badges of a workout that counts.
func CreditWorkout(ctx context.Context, tx *record.Tx, row db.Workout) error {
	tx.AddSignal(record.SignalActivityChanged, tx.Member.ID)
	if !row.IsCounted {
		return nil
	}
	return mergeDay(ctx, tx, db.PillarDay{LocalDate: row.LocalDate, PhysicalDone: true}, &row.ID)
}

// MergeFlags sets the flags that are true and leaves the others as they are.
func MergeFlags(
	ctx context.Context, store *record.Store, owner member.Member, idempotencyKey *string,
	localDate calendar.Date, flags api.PillarDayFlags,
) (api.PillarDay, error) {
	return record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (api.PillarDay, error) {
		if err := tx.CheckDateRange(localDate, owner.SignUpDate()); err != nil {
			return api.PillarDay{}, err
		}
		if !tx.IsReplay {
			err := mergeDay(ctx, tx, db.PillarDay{
				LocalDate:    localDate,
				PhysicalDone: convert.ValueOrZero(flags.PhysicalDone),
				MentalDone:   convert.ValueOrZero(flags.MentalDone),
				SpiritDone:   convert.ValueOrZero(flags.SpiritDone),
				Celebrated:   convert.ValueOrZero(flags.Celebrated),
			}, nil)
			if err != nil {
				return api.PillarDay{}, err
			}
		}
		row, err := tx.GetPillarDay(ctx, db.GetPillarDayParams{UserID: owner.ID, LocalDate: localDate})
		return ToPillarDay(row), err
	})
}

// ListChanged returns the days of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.PillarDay, error) {
	rows, err := queries.ListChangedPillarDays(ctx, db.ListChangedPillarDaysParams(revisions))
	return convert.Slice(rows, ToPillarDay), err
}

// ToPillarDay converts a row and computes its score.
func ToPillarDay(row db.PillarDay) api.PillarDay {
	return api.PillarDay{
		LocalDate:    row.LocalDate,
		PhysicalDone: row.PhysicalDone,
		MentalDone:   row.MentalDone,
		SpiritDone:   row.SpiritDone,
		Celebrated:   row.Celebrated,
		Score:        ComputeScore(len(listDonePillars(row)), row.RecoveryPct),
		RecoveryPct:  row.RecoveryPct,
		Revision:     row.Revision,
	}
}

// mergeDay stores the done flags of day, and updates the streaks and badges. workoutID is nil unless a
// workout caused the write; a workout can earn a badge on a day that is already done.
func mergeDay(ctx context.Context, tx *record.Tx, day db.PillarDay, workoutID *uuid.UUID) error {
	var (
		batch            pgx.Batch
		changedDays      []db.PillarDay
		streakRows       []db.Streak
		earnedBadgeTypes []string
	)
	postgres.QueueRows(&batch, &changedDays, db.MergePillarDay,
		tx.Member.ID, day.LocalDate, day.PhysicalDone, day.MentalDone, day.SpiritDone, day.Celebrated, tx.Revision)
	postgres.QueueRows(&batch, &streakRows, db.ListStreaks, tx.Member.ID)
	postgres.QueueValue(&batch, &earnedBadgeTypes, db.ListBadgeTypes, tx.Member.ID)
	if err := tx.SendBatch(ctx, &batch); err != nil {
		return fmt.Errorf("merge pillar day %s: %w", day.LocalDate, err)
	}
	streaks := streak.GroupByPillar(streakRows)
	if len(changedDays) > 0 {
		tx.AddSignal(record.SignalActivityChanged, tx.Member.ID)
		for _, pillar := range listDonePillars(day) {
			updated, err := updateStreak(ctx, tx, pillar, streaks[pillar], day.LocalDate)
			if err != nil {
				return err
			}
			streaks[pillar] = updated
		}
	} else if workoutID == nil {
		return nil
	}
	return achievement.AwardBadges(ctx, tx, earnedBadgeTypes, streaks, workoutID)
}

func listDonePillars(day db.PillarDay) []api.Pillar {
	donePillars := make([]api.Pillar, 0, len(pillars))
	for index, isDone := range []bool{day.PhysicalDone, day.MentalDone, day.SpiritDone} {
		if isDone {
			donePillars = append(donePillars, pillars[index])
		}
	}
	return donePillars
}
