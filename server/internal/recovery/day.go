package recovery

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

const (
	baselineDayCount        = 14
	minBaselineReadingCount = 3
)

// ListChanged returns the recovery days of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.RecoveryDay, error) {
	rows, err := queries.ListChangedRecoveryDays(ctx, db.ListChangedRecoveryDaysParams(revisions))
	return convert.Slice(rows, ToRecoveryDay), err
}

// ToRecoveryDay converts a row.
func ToRecoveryDay(row db.RecoveryDay) api.RecoveryDay {
	return api.RecoveryDay{
		LocalDate:   row.LocalDate,
		Source:      (*api.RecoverySource)(row.Source),
		HrvMs:       row.HrvMs,
		HrvMethod:   (*api.HrvMethod)(row.HrvMethod),
		RestingHr:   row.RestingHr,
		SleepMin:    row.SleepMin,
		RecoveryPct: row.RecoveryPct,
		Energy:      row.Energy,
		Revision:    row.Revision,
	}
}

// updateDays derives every day from firstDate on, since a reading is also in later days' baselines,
// and writes those that differ.
func updateDays(ctx context.Context, tx *record.Tx, firstDate calendar.Date) error {
	var (
		readBatch, writeBatch pgx.Batch
		readings              []db.RecoveryReading
		storedDays            []db.RecoveryDay
	)
	postgres.QueueRows(&readBatch, &readings, db.ListRecoveryReadings, tx.Member.ID, firstDate-baselineDayCount)
	postgres.QueueRows(&readBatch, &storedDays, db.ListRecoveryDays, tx.Member.ID, firstDate)
	if err := tx.SendBatch(ctx, &readBatch); err != nil {
		return fmt.Errorf("list recovery readings from %s: %w", firstDate, err)
	}
	storedDayByDate := map[calendar.Date]db.RecoveryDay{}
	for _, day := range storedDays {
		storedDayByDate[day.LocalDate] = day
	}
	for date := firstDate; date <= tx.Member.Zones.DateAt(tx.Now)+1; date++ {
		day, storedDay := deriveDay(readings, date), storedDayByDate[date]
		day.UserID, day.LocalDate, day.Revision = storedDay.UserID, storedDay.LocalDate, storedDay.Revision
		if reflect.DeepEqual(day, storedDay) {
			continue
		}
		writeBatch.Queue(db.UpsertRecoveryDay,
			tx.Member.ID, date, day.Source, day.HrvMs, day.HrvMethod, day.RestingHr, day.SleepMin, day.RecoveryPct, day.Energy, tx.Revision)
		if date >= tx.Member.SignUpDate() && !reflect.DeepEqual(day.RecoveryPct, storedDay.RecoveryPct) {
			writeBatch.Queue(db.SetPillarDayRecovery, tx.Member.ID, date, day.RecoveryPct, tx.Revision)
		}
	}
	return tx.SendBatch(ctx, &writeBatch)
}

// deriveDay takes each value of date from the first of readings that has it. readings must be in
// the order of their sources' precedence.
func deriveDay(readings []db.RecoveryReading, date calendar.Date) db.RecoveryDay {
	var (
		day                              db.RecoveryDay
		baselineHRVMs, baselineRestingHR *float64
	)
	for _, reading := range readings {
		if reading.LocalDate != date {
			continue
		}
		meanHRVMs, meanRestingHR := computeBaselines(readings, reading)
		if day.HrvMs == nil && reading.HrvMs != nil {
			day.HrvMs, day.HrvMethod, baselineHRVMs = reading.HrvMs, &reading.HrvMethod, meanHRVMs
		}
		if day.RestingHr == nil && reading.RestingHr != nil {
			day.RestingHr, baselineRestingHR = reading.RestingHr, meanRestingHR
		}
		day.Source = cmp.Or(day.Source, &reading.Source)
		day.SleepMin = cmp.Or(day.SleepMin, reading.SleepMin)
		day.RecoveryPct = cmp.Or(day.RecoveryPct, reading.RecoveryPct)
	}
	if day.Source != nil {
		day.Energy = new(computeEnergy(day, baselineHRVMs, baselineRestingHR))
	}
	return day
}

// computeBaselines averages the days before current, from its source and its HRV method only.
func computeBaselines(readings []db.RecoveryReading, current db.RecoveryReading) (hrvMs, restingHR *float64) {
	var hrvValues, restingHRValues []float64
	for _, reading := range readings {
		if ageDays := current.LocalDate - reading.LocalDate; reading.Source != current.Source || ageDays < 1 || ageDays > baselineDayCount {
			continue
		}
		if reading.HrvMs != nil && reading.HrvMethod == current.HrvMethod {
			hrvValues = append(hrvValues, *reading.HrvMs)
		}
		if reading.RestingHr != nil {
			restingHRValues = append(restingHRValues, float64(*reading.RestingHr))
		}
	}
	return computeMean(hrvValues, minBaselineReadingCount), computeMean(restingHRValues, minBaselineReadingCount)
}
