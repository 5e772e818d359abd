package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tercet/dev/fake"
	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/record"
	"tercet/internal/recovery"
)

// connectWearable stores a reading for every day through today, and connects the fake provider.
func (h *history) connectWearable(ctx context.Context) error {
	if err := h.saveReadings(ctx, historyDayCount, 1); err != nil {
		return err
	}
	authorization, err := h.wearables.StartAuthorization(ctx, h.owner, oauthprovider.ID)
	if err != nil {
		return err
	}
	result, err := h.wearableProvider.ApproveAuthorization(h.owner.ID, authorization.AuthorizationURL)
	if err != nil {
		return err
	}
	_, err = h.wearables.CompleteAuthorization(ctx, h.owner, oauthprovider.ID, result)
	return err
}

func (h *history) saveWatchRun(ctx context.Context) error {
	run := api.WatchWorkout{
		ID:         uuid.NewString(),
		StartedAt:  h.now,
		EndedAt:    h.now.Add(time.Duration(26+h.random.IntN(15)) * time.Minute),
		Title:      new("Run"),
		Mode:       new(api.ModeCardio),
		AverageBpm: new(142 + 12*h.random.Float64()),
		MaxBpm:     new(165 + 12*h.random.Float64()),
	}
	_, err := recovery.SaveHealthBatch(ctx, h.store, h.owner, api.HealthBatch{Source: api.HealthStoreHealthKit, Workouts: &[]api.WatchWorkout{run}})
	return err
}

// saveReadings stores today, with its HRV and recovery scaled by hrvFactor, and the dayCount days before it.
func (h *history) saveReadings(ctx context.Context, dayCount calendar.Date, hrvFactor float64) error {
	lastDate := h.owner.Zones.DateAt(h.wearables.Store.Now())
	var readings []recovery.Reading
	for date := lastDate - dayCount; date <= lastDate; date++ {
		readings = append(readings, fake.GenerateReading(date, lastDate))
	}
	*readings[dayCount].HRVMs *= hrvFactor
	*readings[dayCount].RecoveryPct *= hrvFactor
	return record.WriteWithoutResult(ctx, h.store, h.owner, nil, func(tx *record.Tx) error {
		return recovery.SaveReadings(ctx, tx, api.RecoverySourceProvider, readings)
	})
}
