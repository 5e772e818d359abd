// Package achievement awards badges and announces milestones and personal records.
package achievement

import (
	"context"
	"fmt"
	"slices"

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

// AwardBadges stores the badges that tx's member has earned besides earnedTypes. The member's row lock
// makes each fire once. workoutID is nil unless a workout caused the write.
func AwardBadges(ctx context.Context, tx *record.Tx, earnedTypes []string, streaks map[api.Pillar]streak.Streak, workoutID *uuid.UUID) error {
	lockedBadges := slices.DeleteFunc(slices.Clone(definitions), func(badge api.BadgeDefinition) bool {
		return slices.Contains(earnedTypes, string(badge.Type))
	})
	var batch pgx.Batch
	progressByCategory := progress{}
	progressByCategory.addStreaks(streaks, func(state streak.Streak) int { return state.Best })
	progressByCategory.queueTotals(&batch, tx.Member.ID, lockedBadges)
	if err := tx.SendBatch(ctx, &batch); err != nil {
		return fmt.Errorf("read badge progress: %w", err)
	}
	for _, badge := range lockedBadges {
		if progressByCategory[badge.Category] < badge.Target {
			continue
		}
		tx.Defer(db.CreateBadge, tx.Member.ID, string(badge.Type), tx.Now, workoutID)
		tx.AddSignal(record.SignalBadgeEarned, tx.Member.ID)
		if message, isMilestone := describeMilestone(badge); isMilestone {
			notification.NotifyUser(tx, tx.Member.ID, message)
		}
	}
	return nil
}

// ListBadges returns every badge with owner's progress toward it.
func ListBadges(ctx context.Context, store *record.Store, owner member.Member) ([]api.Badge, error) {
	var (
		batch        pgx.Batch
		earnedBadges []db.Badge
		streaks      []db.Streak
	)
	progressByCategory := progress{}
	postgres.QueueRows(&batch, &earnedBadges, db.ListBadges, owner.ID)
	postgres.QueueRows(&batch, &streaks, db.ListStreaks, owner.ID)
	progressByCategory.queueTotals(&batch, owner.ID, definitions)
	if err := store.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("read badge progress: %w", err)
	}
	localDate := owner.Zones.DateAt(store.Now())
	progressByCategory.addStreaks(streak.GroupByPillar(streaks), func(state streak.Streak) int { return state.CurrentOn(localDate) })
	return convert.Slice(definitions, func(definition api.BadgeDefinition) api.Badge {
		badge := api.Badge{
			Type:        definition.Type,
			Category:    definition.Category,
			Target:      definition.Target,
			Title:       definition.Title,
			Description: definition.Description,
			Progress:    min(progressByCategory[definition.Category], definition.Target),
		}
		if index := slices.IndexFunc(earnedBadges, func(row db.Badge) bool { return row.Type == string(definition.Type) }); index >= 0 {
			badge.Progress, badge.EarnedAt, badge.WorkoutID = definition.Target, &earnedBadges[index].EarnedAt, earnedBadges[index].WorkoutID
		}
		return badge
	}), nil
}
