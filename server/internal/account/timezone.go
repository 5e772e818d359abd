package account

import (
	"context"
	"fmt"
	"time"

	"tercet/internal/calendar"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// updateTimeZone applies the member's first zone at once, and schedules a later one for the old
// zone's first midnight after observedAt.
func updateTimeZone(ctx context.Context, tx *record.Tx, zoneName string, observedAt *time.Time) error {
	zone, err := record.ParseTimeZone(zoneName)
	if err != nil {
		return err
	}
	user, err := tx.GetUser(ctx, tx.Member.ID)
	if err != nil {
		return fmt.Errorf("get user %s: %w", tx.Member.ID, err)
	}
	if observedAt == nil || observedAt.After(tx.Now) {
		observedAt = &tx.Now
	}
	schedule := calendar.ZoneSchedule{Zone: zone}
	if user.TimeZone != nil {
		storedSchedule, err := calendar.LoadZoneSchedule(user.TimeZone, user.NextTimeZone, user.NextTimeZoneAt)
		if err != nil {
			return err
		}
		schedule = storedSchedule.ScheduleChange(zone, *observedAt)
	}
	params := db.UpdateUserTimeZoneParams{ID: user.ID, TimeZone: new(schedule.Zone.String())}
	if schedule.NextZone != nil {
		params.NextTimeZone = new(schedule.NextZone.String())
		params.NextTimeZoneAt = &schedule.NextZoneAt
	}
	return tx.UpdateUserTimeZone(ctx, params)
}
