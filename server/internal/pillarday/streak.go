package pillarday

import (
	"context"
	"fmt"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/streak"
)

// ToStreaks returns the streak of each pillar as of today, with zeros for pillars without a row.
func ToStreaks(rows []db.Streak, today calendar.Date) []api.Streak {
	streaks := streak.GroupByPillar(rows)
	return convert.Slice(pillars, func(pillar api.Pillar) api.Streak {
		state := streaks[pillar]
		return api.Streak{Pillar: pillar, Current: state.CurrentOn(today), Best: state.Best, LastDate: convert.OmitZero(state.LastDate)}
	})
}

// updateStreak extends the stored streak by a new latest date, and recomputes it from the
// member's days when an earlier date arrives late.
func updateStreak(ctx context.Context, tx *record.Tx, pillar api.Pillar, state streak.Streak, doneDate calendar.Date) (streak.Streak, error) {
	switch {
	case state.RunLength == 0 || doneDate > state.LastDate:
		state = state.AppendDate(doneDate)
	case doneDate < state.LastDate:
		doneDates, err := tx.ListDoneDates(ctx, db.ListDoneDatesParams{UserID: tx.Member.ID, Pillar: string(pillar)})
		if err != nil {
			return streak.Streak{}, fmt.Errorf("list %s dates: %w", pillar, err)
		}
		state = streak.Compute(doneDates)
	default:
		return state, nil
	}
	tx.Defer(db.UpsertStreak, tx.Member.ID, string(pillar), state.RunLength, state.Best, state.LastDate)
	return state, nil
}
