// Package today assembles the member's current day.
package today

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/checkin"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/pillarday"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/recovery"
)

// Get reads the day in one round trip.
func Get(ctx context.Context, store *record.Store, owner member.Member, quotes []api.Quote) (api.Today, error) {
	localDate := owner.Zones.DateAt(store.Now())
	monday := localDate.StartOfWeek(time.Monday)

	var (
		batch        pgx.Batch
		days         []db.PillarDay
		streaks      []db.Streak
		checkIns     []db.CheckIn
		recoveryDays []db.RecoveryDay
	)
	postgres.QueueRows(&batch, &days, db.ListPillarDays, owner.ID, monday, monday+6)
	postgres.QueueRows(&batch, &streaks, db.ListStreaks, owner.ID)
	postgres.QueueRows(&batch, &checkIns, db.GetCheckInByDate, owner.ID, string(api.CheckInKindDaily), localDate)
	postgres.QueueRows(&batch, &recoveryDays, db.GetRecoveryDay, owner.ID, localDate)
	if err := store.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return api.Today{}, fmt.Errorf("read day %s: %w", localDate, err)
	}

	today := api.Today{
		LocalDate: localDate,
		PillarDay: api.PillarDay{LocalDate: localDate},
		Week:      convert.Slice(days, pillarday.ToPillarDay),
		Streaks:   pillarday.ToStreaks(streaks, localDate),
		Quote:     quotes[catalog.GetDailyIndex(localDate, len(quotes))],
	}
	for _, day := range today.Week {
		if day.LocalDate == localDate {
			today.PillarDay = day
		}
	}
	if len(checkIns) > 0 {
		today.CheckIn = new(checkin.ToCheckIn(checkIns[0]))
	}
	if len(recoveryDays) > 0 {
		today.RecoveryDay = new(recovery.ToRecoveryDay(recoveryDays[0]))
	}
	return today, nil
}
