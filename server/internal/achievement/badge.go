// Package achievement awards badges and announces milestones and personal records.
package achievement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/streak"
)

var streakCategoryByPillar = map[api.Pillar]api.BadgeCategory{
	api.PillarPhysical: api.BadgeCategoryPhysicalStreak,
	api.PillarMental:   api.BadgeCategoryMentalStreak,
	api.PillarSpirit:   api.BadgeCategorySpiritStreak,
}

// memberState is what a member's badges are derived from.
type memberState struct {
	totals  []db.GetBadgeTotalsRow
	streaks []db.Streak
	badges  []db.Badge
}

// AwardBadges stores the badges that tx's member has newly earned. The member's row lock makes each
// fire once. workoutID is nil unless a workout caused the write.
func AwardBadges(ctx context.Context, tx *record.Tx, workoutID *uuid.UUID) error {
	var state memberState
	if err := tx.SendBatch(ctx, state.newReadBatch(tx.Member.ID)); err != nil {
		return fmt.Errorf("read badge progress: %w", err)
	}
	progressByCategory := state.computeProgress(func(row db.Streak) int { return row.Best })
	var batch pgx.Batch
	for _, definition := range definitions {
		if progressByCategory[definition.Category] < definition.Target || state.findBadge(definition.Type) != nil {
			continue
		}
		batch.Queue(db.CreateBadge, tx.Member.ID, string(definition.Type), tx.Now, workoutID)
		if message, isMilestone := describeMilestone(definition); isMilestone {
			notification.QueueUpsert(tx, &batch, message)
		}
	}
	if batch.Len() == 0 {
		return nil
	}
	tx.AddSignal(record.SignalBadgeEarned, tx.Member.ID)
	return tx.SendBatch(ctx, &batch)
}

// ListBadges returns every badge with owner's progress toward it.
func ListBadges(ctx context.Context, store *record.Store, owner member.Member) ([]api.Badge, error) {
	var state memberState
	if err := store.Pool.SendBatch(ctx, state.newReadBatch(owner.ID)).Close(); err != nil {
		return nil, fmt.Errorf("read badge progress: %w", err)
	}
	localDate := owner.Zones.DateAt(store.Now())
	progressByCategory := state.computeProgress(func(row db.Streak) int { return streak.FromRow(row).CurrentOn(localDate) })
	return convert.Slice(definitions, func(definition api.BadgeDefinition) api.Badge {
		badge := api.Badge{
			Type:        definition.Type,
			Category:    definition.Category,
			Target:      definition.Target,
			Title:       definition.Title,
			Description: definition.Description,
			Progress:    min(progressByCategory[definition.Category], definition.Target),
		}
		if earned := state.findBadge(definition.Type); earned != nil {
			badge.Progress, badge.EarnedAt, badge.WorkoutID = definition.Target, &earned.EarnedAt, earned.WorkoutID
		}
		return badge
	}), nil
}

func (s *memberState) newReadBatch(userID uuid.UUID) *pgx.Batch {
	var batch pgx.Batch
	postgres.QueueRows(&batch, &s.totals, db.GetBadgeTotals, userID, maxTarget)
	postgres.QueueRows(&batch, &s.streaks, db.ListStreaks, userID)
	postgres.QueueRows(&batch, &s.badges, db.ListBadges, userID)
	return &batch
}

func (s *memberState) computeProgress(measureStreak func(db.Streak) int) map[api.BadgeCategory]int {
	progressByCategory := map[api.BadgeCategory]int{
		api.BadgeCategoryWorkouts:     s.totals[0].WorkoutCount,
		api.BadgeCategoryProgramWeeks: s.totals[0].ProgramWeek,
		api.BadgeCategoryRecords:      s.totals[0].RecordCount,
		api.BadgeCategoryCompleteDays: s.totals[0].CompleteDayCount,
	}
	for _, row := range s.streaks {
		progressByCategory[streakCategoryByPillar[api.Pillar(row.Pillar)]] = measureStreak(row)
	}
	return progressByCategory
}

func (s *memberState) findBadge(badgeType api.BadgeType) *db.Badge {
	for index, badge := range s.badges {
		if badge.Type == string(badgeType) {
			return &s.badges[index]
		}
	}
	return nil
}
