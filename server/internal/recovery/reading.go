// Package recovery turns wearable readings into recovery days, and those into each day's energy.
package recovery

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// The ranges outside which a reading is impossible.
const (
	minHRVMs     = 1
	maxHRVMs     = 500
	minRestingHR = 20
	maxRestingHR = 200
	maxSleepMin  = 20 * 60
)

// Reading is what one source reports for one wake date. Its values are unchecked, and any can be nil.
type Reading struct {
	Date  calendar.Date `json:"date"`
	HRVMs *float64      `json:"hrvMs"`
	// HRVMethod is taken as RMSSD unless it is SDNN.
	HRVMethod   api.HrvMethod `json:"hrvMethod"`
	RestingHR   *float64      `json:"restingHr"`
	SleepMin    *float64      `json:"sleepMin"`
	RecoveryPct *float64      `json:"recoveryPct"`
}

// SaveReadings replaces what source reported on the dates of readings, leaving out impossible
// values, and updates the recovery days and scores that depend on them.
func SaveReadings(ctx context.Context, tx *record.Tx, source api.RecoverySource, readings []Reading) error {
	if len(readings) == 0 {
		return nil
	}
	var batch pgx.Batch
	firstDate := readings[0].Date
	for _, reading := range readings {
		firstDate = min(firstDate, reading.Date)
		batch.Queue(db.DeleteRecoveryReading, tx.Member.ID, reading.Date, string(source))
		if row := toReadingRow(reading); row.HrvMs != nil || cmp.Or(row.RestingHr, row.SleepMin, row.RecoveryPct) != nil {
			batch.Queue(db.CreateRecoveryReading,
				tx.Member.ID, reading.Date, string(source), row.HrvMs, row.HrvMethod, row.RestingHr, row.SleepMin, row.RecoveryPct)
		}
	}
	if err := tx.SendBatch(ctx, &batch); err != nil {
		return fmt.Errorf("save %s readings: %w", source, err)
	}
	return updateDays(ctx, tx, firstDate)
}

func toReadingRow(reading Reading) db.RecoveryReading {
	row := db.RecoveryReading{
		HrvMethod:   string(api.HrvMethodRmssd),
		RestingHr:   convert.RoundWithin(reading.RestingHR, minRestingHR, maxRestingHR),
		SleepMin:    convert.RoundWithin(reading.SleepMin, 1, maxSleepMin),
		RecoveryPct: convert.RoundWithin(reading.RecoveryPct, 0, 100),
	}
	if reading.HRVMethod == api.HrvMethodSdnn {
		row.HrvMethod = string(api.HrvMethodSdnn)
	}
	if convert.RoundWithin(reading.HRVMs, minHRVMs, maxHRVMs) != nil {
		row.HrvMs = new(roundToTenth(*reading.HRVMs))
	}
	return row
}

// computeMean rounds to a tenth, so that the values that are compared are the ones shown. It is nil
// for fewer than minCount values.
func computeMean(values []float64, minCount int) *float64 {
	if len(values) < minCount {
		return nil
	}
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return new(roundToTenth(sum / float64(len(values))))
}

func roundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}
