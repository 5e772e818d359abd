package achievement

import (
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/streak"
)

var streakCategoryByPillar = map[api.Pillar]api.BadgeCategory{
	api.PillarPhysical: api.BadgeCategoryPhysicalStreak,
	api.PillarMental:   api.BadgeCategoryMentalStreak,
	api.PillarSpirit:   api.BadgeCategorySpiritStreak,
}

// totalQueryByCategory covers every category but the streaks. Each query takes the member's id and maxTarget.
var totalQueryByCategory = map[api.BadgeCategory]string{
	api.BadgeCategoryWorkouts:     db.CountWorkouts,
	api.BadgeCategoryProgramWeeks: db.GetProgramWeek,
	api.BadgeCategoryRecords:      db.CountRecords,
	api.BadgeCategoryCompleteDays: db.CountCompleteDays,
}

// progress holds a member's current value in each badge category.
type progress map[api.BadgeCategory]int

// queueTotals adds to batch the queries that read the totals behind badges.
func (p progress) queueTotals(batch *pgx.Batch, userID uuid.UUID, badges []api.BadgeDefinition) {
	for category, query := range totalQueryByCategory {
		if !slices.ContainsFunc(badges, func(badge api.BadgeDefinition) bool { return badge.Category == category }) {
			continue
		}
		batch.Queue(query, userID, maxTarget).QueryRow(func(row pgx.Row) error {
			var total int
			err := row.Scan(&total)
			p[category] = total
			return err
		})
	}
}

func (p progress) addStreaks(streaks map[api.Pillar]streak.Streak, measureStreak func(streak.Streak) int) {
	for pillar, state := range streaks {
		p[streakCategoryByPillar[pillar]] = measureStreak(state)
	}
}
