// Package streak counts runs of consecutive dates.
package streak

import (
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/postgres/db"
)

// Streak is the state of one pillar after a sequence of done dates. The zero value has none.
type Streak struct {
	// RunLength is the number of consecutive days that end on LastDate.
	RunLength int
	Best      int
	LastDate  calendar.Date
}

// Compute returns the streak of doneDates, which must be ascending and distinct.
func Compute(doneDates []calendar.Date) Streak {
	var streak Streak
	for _, date := range doneDates {
		streak = streak.AppendDate(date)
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

// AppendDate returns the streak after a done date that is later than LastDate.
func (s Streak) AppendDate(date calendar.Date) Streak {
	runLength := 1
	if date == s.LastDate+1 {
		runLength = s.RunLength + 1
	}
	return Streak{RunLength: runLength, Best: max(s.Best, runLength), LastDate: date}
}

// GroupByPillar converts a member's stored streaks. A pillar without a row has the zero Streak.
func GroupByPillar(rows []db.Streak) map[api.Pillar]Streak {
	streaks := make(map[api.Pillar]Streak, len(rows))
	for _, row := range rows {
		streaks[api.Pillar(row.Pillar)] = Streak{RunLength: row.RunLength, Best: row.Best, LastDate: row.LastDate}
	}
	return streaks
}
