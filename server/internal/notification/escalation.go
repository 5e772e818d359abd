package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// NotifyEscalation tells coachID about escalation in the transaction of queries, and returns the signals
// to add after the commit. It replaces an earlier notification, so that each call is pushed. The text
// names no member, because the inbox outlives the assignment.
func NotifyEscalation(ctx context.Context, queries *db.Queries, coachID uuid.UUID, escalation db.Escalation, now time.Time) ([]record.Signal, error) {
	params := db.UpsertNotificationParams{
		UserID:     coachID,
		Kind:       string(api.NotificationKindEscalation),
		TargetType: string(api.NotificationTargetTypeEscalation),
		TargetID:   escalation.ID.String(),
		Title:      "A member is asking for you",
		Body:       "Read their message and reply.",
		CreatedAt:  now,
	}
	if api.EscalationReason(escalation.Reason) == api.EscalationReasonSafety {
		params.Title = "A member needs you urgently"
	}
	if _, err := queries.DeleteTargetNotifications(ctx, db.DeleteTargetNotificationsParams{UserID: coachID, TargetID: params.TargetID}); err != nil {
		return nil, fmt.Errorf("delete notifications of escalation %s: %w", escalation.ID, err)
	}
	stored, err := queries.UpsertNotification(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("store notification of escalation %s: %w", escalation.ID, err)
	}
	signals := []record.Signal{{Kind: record.SignalNotificationsChanged, ID: coachID}}
	if stored.IsPushPending {
		signals = append(signals, record.Signal{Kind: record.SignalPushPending, ID: stored.ID})
	}
	return signals, nil
}
