package recovery

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/tier"
	"tercet/internal/workout"
)

const (
	maxSampleAgeDays = 90
	// nightMarginDays covers the UTC offset and the length of a night: a sample affects no wake date
	// that is further from its UTC date.
	nightMarginDays = 2
)

var hrvMethodByStore = map[api.HealthStore]api.HrvMethod{
	api.HealthStoreHealthKit:     api.HrvMethodSdnn,
	api.HealthStoreHealthConnect: api.HrvMethodRmssd,
}

// SaveHealthBatch stores the possible samples and workouts of input, and counts the others.
func SaveHealthBatch(ctx context.Context, store *record.Store, owner member.Member, input api.HealthBatch) (api.HealthBatchResult, error) {
	if err := tier.RequireFeature(owner.Tier, api.FeatureWearables); err != nil {
		return api.HealthBatchResult{}, err
	}
	return record.Write(ctx, store, owner, nil, func(tx *record.Tx) (api.HealthBatchResult, error) {
		firstDate := owner.Zones.DateAt(tx.Now) - maxSampleAgeDays
		allSamples := convert.ValueOrZero(input.Samples)
		samples := slices.DeleteFunc(slices.Clone(allSamples), func(sample api.HealthSample) bool {
			return !isPossible(sample) || tx.CheckDateRange(owner.Zones.DateAt(sample.StartedAt), firstDate) != nil
		})
		changedDates, err := replaceSamples(ctx, tx, input.Source, samples, convert.ValueOrZero(input.DeletedSampleIds))
		if err != nil {
			return api.HealthBatchResult{}, fmt.Errorf("replace health samples: %w", err)
		}
		if err := updateStoreReadings(ctx, tx, input.Source, changedDates); err != nil {
			return api.HealthBatchResult{}, err
		}
		skippedCount, err := workout.SaveWatchWorkouts(ctx, tx, api.RecoverySource(input.Source), firstDate, convert.ValueOrZero(input.Workouts))
		return api.HealthBatchResult{SkippedCount: skippedCount + len(allSamples) - len(samples)}, err
	})
}

func isPossible(sample api.HealthSample) bool {
	switch sample.Kind {
	case api.HealthSampleKindHrv:
		return convert.RoundWithin(sample.Value, minHRVMs, maxHRVMs) != nil
	case api.HealthSampleKindRestingHr:
		return convert.RoundWithin(sample.Value, minRestingHR, maxRestingHR) != nil
	default:
		return sample.EndedAt != nil && sample.EndedAt.After(sample.StartedAt) && sample.EndedAt.Sub(sample.StartedAt) <= maxSleepMin*time.Minute
	}
}

// replaceSamples returns the UTC start dates of the samples that it added or removed.
func replaceSamples(
	ctx context.Context, tx *record.Tx, source api.HealthStore, samples []api.HealthSample, deletedIDs []string,
) (changedDates []calendar.Date, err error) {
	sampleIDs := convert.Slice(samples, func(sample api.HealthSample) string { return sample.ID })
	removedRows, err := tx.DeleteHealthSamples(ctx, db.DeleteHealthSamplesParams{
		UserID: tx.Member.ID, Source: string(source), ExternalIds: slices.Concat(sampleIDs, deletedIDs),
	})
	if err != nil {
		return nil, err
	}
	// A sample that is sent again after travel keeps its zone, and so its date.
	storedZoneByID := map[string]string{}
	for _, row := range removedRows {
		storedZoneByID[row.ExternalID] = row.TimeZone
		changedDates = append(changedDates, calendar.DateOf(row.StartedAt))
	}
	var batch pgx.Batch
	for _, sample := range samples {
		batch.Queue(db.CreateHealthSample,
			tx.Member.ID, string(source), sample.ID, string(sample.Kind), sample.StartedAt, cmp.Or(sample.EndedAt, &sample.StartedAt),
			cmp.Or(storedZoneByID[sample.ID], tx.Member.Zones.ZoneAt(sample.StartedAt).String()), convert.ValueOrZero(sample.Value))
		changedDates = append(changedDates, calendar.DateOf(sample.StartedAt.UTC()))
	}
	return changedDates, tx.SendBatch(ctx, &batch)
}

// updateStoreReadings summarizes the stored samples again for every day near changedDates.
func updateStoreReadings(ctx context.Context, tx *record.Tx, source api.HealthStore, changedDates []calendar.Date) error {
	if len(changedDates) == 0 {
		return nil
	}
	firstDate, lastDate := slices.Min(changedDates)-nightMarginDays, slices.Max(changedDates)+nightMarginDays
	samples, err := tx.ListHealthSamples(ctx, db.ListHealthSamplesParams{
		UserID: tx.Member.ID, Source: string(source), FirstStart: (firstDate - nightMarginDays).Time(), LastStart: (lastDate + nightMarginDays).Time(),
	})
	if err != nil {
		return fmt.Errorf("list health samples: %w", err)
	}
	if samples, err = convert.TrySlice(samples, localizeSample); err != nil {
		return err
	}
	nightByWakeDate := findNights(samples)
	var readings []Reading
	for date := firstDate; date <= lastDate; date++ {
		reading := summarizeSamples(samples, date, nightByWakeDate[date])
		reading.HRVMethod = hrvMethodByStore[source]
		readings = append(readings, reading)
	}
	return SaveReadings(ctx, tx, api.RecoverySource(source), readings)
}

func localizeSample(sample db.HealthSample) (db.HealthSample, error) {
	zone, err := calendar.LoadZone(sample.TimeZone)
	if err != nil {
		return db.HealthSample{}, err
	}
	sample.StartedAt, sample.EndedAt = sample.StartedAt.In(zone), sample.EndedAt.In(zone)
	return sample, nil
}
