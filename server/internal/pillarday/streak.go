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
	return convert.Slice(pillars, func(pillar api.Pillar) api.Streak {
		state := findStreak(rows, pillar)
		return api.Streak{Pillar: pillar, Current: state.CurrentOn(today), Best: state.Best, LastDate: convert.OmitZero(state.LastDate)}
	})
}

func findStreak(rows []db.Streak, pillar api.Pillar) streak.Streak {
	for _, row := range rows {
		if row.Pillar == string(pillar) {
			return streak.FromRow(row)
		}
	}
	return streak.Streak{}
}

// updateStreak extends the stored streak by a new latest date, and recomputes it from the
// member's days when an earlier date arrives late.
func updateStreak(ctx context.Context, tx *record.Tx, pillar api.Pillar, state streak.Streak, doneDate calendar.Date) error {
	switch {
	case state.RunLength == 0 || doneDate > state.LastDate:
		state = state.AppendDate(doneDate)
	case doneDate < state.LastDate:
		doneDates, err := tx.ListDoneDates(ctx, db.ListDoneDatesParams{UserID: tx.Member.ID, Pillar: string(pillar)})
		if err != nil {
			return fmt.Errorf("list %s dates: %w", pillar, err)
		}
		state = streak.Compute(doneDates)
	default:
		return nil
	}
	tx.Defer(db.UpsertStreak, tx.Member.ID, string(pillar), state.RunLength, state.Best, state.LastDate)
	return nil
}
