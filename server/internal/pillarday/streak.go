package pillarday

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// Streak is the state of one pillar after a sequence of done dates. The zero value has none.
type Streak struct {
	// RunLength is the number of consecutive days that end on LastDate.
	RunLength int
	Best      int
	LastDate  calendar.Date
}

// ComputeStreak returns the streak of doneDates, which must be ascending and distinct.
func ComputeStreak(doneDates []calendar.Date) Streak {
	var streak Streak
	for _, date := range doneDates {
		streak = streak.appendDate(date)
	}
	return streak
}

// CurrentOn returns the count shown on today. A run stays current through the day after it ends.
func (s Streak) CurrentOn(today calendar.Date) int {
	if s.LastDate < today-1 {
		return 0
	}
	return s.RunLength
}

func (s Streak) appendDate(date calendar.Date) Streak {
	runLength := 1
	if date == s.LastDate+1 {
		runLength = s.RunLength + 1
	}
	return Streak{RunLength: runLength, Best: max(s.Best, runLength), LastDate: date}
}

// ToStreaks returns the streak of each pillar as of today, with zeros for pillars without a row.
func ToStreaks(rows []db.Streak, today calendar.Date) []api.Streak {
	return convert.Slice(pillars, func(pillar api.Pillar) api.Streak {
		for _, row := range rows {
			if row.Pillar == string(pillar) {
				return api.Streak{Pillar: pillar, Current: toStreak(row).CurrentOn(today), Best: row.Best, LastDate: &row.LastDate}
			}
		}
		return api.Streak{Pillar: pillar}
	})
}

func toStreak(row db.Streak) Streak {
	return Streak{RunLength: row.RunLength, Best: row.Best, LastDate: row.LastDate}
}

// updateStreak extends the stored streak by a new latest date, and recomputes it from the
// member's days when an earlier date arrives late.
func updateStreak(ctx context.Context, tx *record.Tx, pillar api.Pillar, doneDate calendar.Date) error {
	row, err := tx.GetStreak(ctx, db.GetStreakParams{UserID: tx.Member.ID, Pillar: string(pillar)})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("get %s streak: %w", pillar, err)
	}
	streak := toStreak(row)
	switch {
	case streak.RunLength == 0 || doneDate > streak.LastDate:
		streak = streak.appendDate(doneDate)
	case doneDate < streak.LastDate:
		doneDates, err := tx.ListDoneDates(ctx, db.ListDoneDatesParams{UserID: tx.Member.ID, Pillar: string(pillar)})
		if err != nil {
			return fmt.Errorf("list %s dates: %w", pillar, err)
		}
		streak = ComputeStreak(doneDates)
	default:
		return nil
	}
	return tx.UpsertStreak(ctx, db.UpsertStreakParams{
		UserID: tx.Member.ID, Pillar: string(pillar), RunLength: streak.RunLength, Best: streak.Best, LastDate: streak.LastDate,
	})
}
