// Package pillarday keeps each day's done flags, and the score and streaks that follow from them.
package pillarday

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tercet/internal/achievement"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

var pillars = []api.Pillar{api.PillarPhysical, api.PillarMental, api.PillarSpirit}

// MarkDone completes pillar on localDate, within the transaction that saves the activity.
func MarkDone(ctx context.Context, tx *record.Tx, pillar api.Pillar, localDate calendar.Date) error {
	return mergeDayAndAwardBadges(ctx, tx, db.PillarDay{
		LocalDate:    localDate,
		PhysicalDone: pillar == api.PillarPhysical,
		MentalDone:   pillar == api.PillarMental,
		SpiritDone:   pillar == api.PillarSpirit,
	})
}

// CreditWorkout completes the physical pillar and awards the badges of a workout that counts.
func CreditWorkout(ctx context.Context, tx *record.Tx, row db.Workout) error {
	tx.AddSignal(record.SignalActivityChanged, tx.Member.ID)
	if !row.IsCounted {
		return nil
	}
	if _, err := mergeDay(ctx, tx, db.PillarDay{LocalDate: row.LocalDate, PhysicalDone: true}); err != nil {
		return err
	}
	return achievement.AwardBadges(ctx, tx, &row.ID)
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
			err := mergeDayAndAwardBadges(ctx, tx, db.PillarDay{
				LocalDate:    localDate,
				PhysicalDone: convert.ValueOrZero(flags.PhysicalDone),
				MentalDone:   convert.ValueOrZero(flags.MentalDone),
				SpiritDone:   convert.ValueOrZero(flags.SpiritDone),
				Celebrated:   convert.ValueOrZero(flags.Celebrated),
			})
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

func mergeDayAndAwardBadges(ctx context.Context, tx *record.Tx, day db.PillarDay) error {
	if isChanged, err := mergeDay(ctx, tx, day); err != nil || !isChanged {
		return err
	}
	tx.AddSignal(record.SignalActivityChanged, tx.Member.ID)
	return achievement.AwardBadges(ctx, tx, nil)
}

func mergeDay(ctx context.Context, tx *record.Tx, day db.PillarDay) (isChanged bool, err error) {
	var (
		batch       pgx.Batch
		changedDays []db.PillarDay
		streaks     []db.Streak
	)
	postgres.QueueRows(&batch, &changedDays, db.MergePillarDay,
		tx.Member.ID, day.LocalDate, day.PhysicalDone, day.MentalDone, day.SpiritDone, day.Celebrated, tx.Revision)
	postgres.QueueRows(&batch, &streaks, db.ListStreaks, tx.Member.ID)
	if err := tx.SendBatch(ctx, &batch); err != nil {
		return false, fmt.Errorf("merge pillar day %s: %w", day.LocalDate, err)
	}
	if len(changedDays) == 0 {
		return false, nil
	}
	for _, pillar := range listDonePillars(day) {
		if err := updateStreak(ctx, tx, pillar, findStreak(streaks, pillar), day.LocalDate); err != nil {
			return false, err
		}
	}
	return true, nil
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
