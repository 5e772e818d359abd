package workout

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

const (
	maxWatchDuration = 24 * time.Hour
	maxTitleLength   = 80
	minBPM           = 20
	maxBPM           = 250
)

// SaveWatchWorkouts adds each new workout to the history, or links it to the app or imported workout
// of the same session. It skips the impossible ones and those before firstDate, and returns their number.
func SaveWatchWorkouts(
	ctx context.Context, tx *record.Tx, source api.RecoverySource, firstDate calendar.Date, inputs []api.WatchWorkout,
) (skippedCount int, err error) {
	for _, input := range inputs {
		if !isPossible(input) || tx.CheckDateRange(tx.Member.Zones.DateAt(input.StartedAt), firstDate) != nil {
			skippedCount++
		} else if err := saveWatchWorkout(ctx, tx, source, input); err != nil {
			return 0, fmt.Errorf("save watch workout: %w", err)
		}
	}
	if len(inputs) == skippedCount {
		return skippedCount, nil
	}
	return skippedCount, LinkImportedWorkouts(ctx, tx)
}

// LinkImportedWorkouts replaces each watch workout with the imported workout of the same session, which
// then counts as the watch workout did.
func LinkImportedWorkouts(ctx context.Context, tx *record.Tx) error {
	if err := tx.LinkImportedWorkouts(ctx, db.LinkImportedWorkoutsParams{UserID: tx.Member.ID, Revision: tx.Revision}); err != nil {
		return fmt.Errorf("link imported workouts: %w", err)
	}
	return nil
}

// isPossible also rejects U+0000, which PostgreSQL cannot store and which would fail every later sync.
func isPossible(input api.WatchWorkout) bool {
	duration := input.EndedAt.Sub(input.StartedAt)
	return duration > 0 && duration <= maxWatchDuration && !strings.ContainsRune(input.ID+convert.ValueOrZero(input.Title), 0)
}

func saveWatchWorkout(ctx context.Context, tx *record.Tx, source api.RecoverySource, input api.WatchWorkout) error {
	rowCount, err := tx.ReceiveWatchWorkout(ctx, db.ReceiveWatchWorkoutParams{
		UserID: tx.Member.ID, Source: string(source), ExternalID: input.ID, StartedAt: input.StartedAt, EndedAt: input.EndedAt,
	})
	if err != nil || rowCount == 0 {
		return err
	}
	linkedRows, err := tx.LinkAppWorkouts(ctx, db.LinkAppWorkoutsParams{
		UserID: tx.Member.ID, StartedAt: input.StartedAt, EndedAt: input.EndedAt, HeartRate: toHeartRate(input), Revision: tx.Revision,
	})
	if err != nil {
		return err
	}
	if len(linkedRows) > 0 {
		return pillarday.CreditWorkout(ctx, tx, linkedRows[0])
	}
	row, err := tx.UpsertWorkout(ctx, toWatchRow(tx, input))
	if err != nil {
		return err
	}
	return pillarday.CreditWorkout(ctx, tx, row)
}

func toWatchRow(tx *record.Tx, input api.WatchWorkout) db.UpsertWorkoutParams {
	localDate := tx.Member.Zones.DateAt(input.StartedAt)
	modes := []string{}
	if input.Mode != nil && input.Mode.Valid() {
		modes = append(modes, string(*input.Mode))
	}
	return db.UpsertWorkoutParams{
		ID:            uuid.New(),
		UserID:        tx.Member.ID,
		LocalDate:     localDate,
		StartedAt:     input.StartedAt,
		EndedAt:       &input.EndedAt,
		TimeZone:      tx.Member.Zones.ZoneAt(input.StartedAt).String(),
		Source:        string(api.WorkoutSourceWatch),
		Status:        string(api.WorkoutStatusDone),
		Muscles:       []string{},
		Modes:         modes,
		Title:         convert.OmitZero(convert.Truncate(convert.ValueOrZero(input.Title), maxTitleLength)),
		ExerciseNotes: api.ExerciseNotes{},
		RemovedSetIds: []uuid.UUID{},
		HeartRate:     toHeartRate(input),
		IsCounted:     localDate >= tx.Member.SignUpDate(),
		Revision:      tx.Revision,
	}
}

func toHeartRate(input api.WatchWorkout) *api.HeartRateSummary {
	averageBPM := convert.RoundWithin(input.AverageBpm, minBPM, maxBPM)
	if averageBPM == nil {
		return nil
	}
	return &api.HeartRateSummary{AverageBpm: *averageBPM, MaxBpm: convert.RoundWithin(input.MaxBpm, minBPM, maxBPM)}
}
