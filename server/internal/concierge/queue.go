package concierge

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/coaching"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// ListEscalations returns the open escalations of coach's members.
func ListEscalations(ctx context.Context, store *record.Store, coach member.Member) ([]api.Escalation, error) {
	return loadEscalations(ctx, store.Queries, db.ListOpenEscalationsParams{CoachID: coach.ID})
}

// GetEscalation returns an open escalation of one of coach's members.
func GetEscalation(ctx context.Context, queries *db.Queries, coach member.Member, escalationID uuid.UUID) (api.Escalation, error) {
	escalations, err := loadEscalations(ctx, queries, db.ListOpenEscalationsParams{CoachID: coach.ID, ID: &escalationID})
	if err := problem.RequireRows(int64(len(escalations)), err); err != nil {
		return api.Escalation{}, err
	}
	return escalations[0], nil
}

// ReplyToEscalation adds coach's message to the member's thread. A repeated id changes nothing.
func ReplyToEscalation(
	ctx context.Context, store *record.Store, coach member.Member, escalationID uuid.UUID, input api.ChatMessageInput,
) (api.Escalation, error) {
	if err := problem.CheckNotBlank("text", input.Text); err != nil {
		return api.Escalation{}, err
	}
	memberID, err := store.GetEscalatedMemberID(ctx, escalationID)
	if err != nil {
		return api.Escalation{}, fmt.Errorf("get escalation %s: %w", escalationID, err)
	}
	return coaching.WriteAsCoach(ctx, store, coach, memberID, new(input.ID.String()), func(tx *record.Tx, coachName string) (api.Escalation, error) {
		if tx.IsReplay {
			return GetEscalation(ctx, tx.Queries, coach, escalationID)
		}
		err := insertMessage(ctx, tx, db.CreateChatMessageParams{
			ID: input.ID, Role: string(api.ChatRoleCoach), Text: input.Text, CoachID: &coach.ID, EscalationID: &escalationID,
		})
		if err != nil {
			return api.Escalation{}, fmt.Errorf("store reply %s: %w", input.ID, err)
		}
		notification.NotifyUser(tx, memberID, notification.Message{
			Kind:   api.NotificationKindCoachReply,
			Target: api.NotificationTarget{Type: api.NotificationTargetTypeChatMessage, ID: input.ID.String()},
			Title:  "Your coach replied",
			Body:   coachName + " wrote to you in the concierge.",
		})
		// A resolved escalation is not found, which rolls the reply back.
		return GetEscalation(ctx, tx.Queries, coach, escalationID)
	})
}

// ResolveEscalation ends coach's access to the shared messages. Resolving again succeeds.
func ResolveEscalation(ctx context.Context, store *record.Store, coach member.Member, escalationID uuid.UUID) error {
	memberID, err := store.GetEscalatedMemberID(ctx, escalationID)
	if err != nil {
		return fmt.Errorf("get escalation %s: %w", escalationID, err)
	}
	_, err = coaching.WriteAsCoach(ctx, store, coach, memberID, nil, func(tx *record.Tx, _ string) (struct{}, error) {
		if err := notification.DeleteForTarget(ctx, tx, coach.ID, escalationID.String()); err != nil {
			return struct{}{}, err
		}
		tx.AddSignal(record.SignalThreadChanged, memberID)
		return struct{}{}, tx.ResolveEscalation(ctx, db.ResolveEscalationParams{ID: escalationID, ResolvedAt: &tx.Now})
	})
	return err
}

func loadEscalations(ctx context.Context, queries *db.Queries, filter db.ListOpenEscalationsParams) ([]api.Escalation, error) {
	rows, err := queries.ListOpenEscalations(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list open escalations: %w", err)
	}
	messages, err := queries.ListEscalatedMessages(ctx, convert.Slice(rows, func(row db.ListOpenEscalationsRow) uuid.UUID { return row.Escalation.ID }))
	if err != nil {
		return nil, fmt.Errorf("list escalated messages: %w", err)
	}
	messagesByEscalationID := map[uuid.UUID][]db.ChatMessageDetail{}
	for _, message := range messages {
		messagesByEscalationID[*message.EscalationID] = append(messagesByEscalationID[*message.EscalationID], message)
	}
	return convert.Slice(rows, func(row db.ListOpenEscalationsRow) api.Escalation {
		return api.Escalation{
			ID:        row.Escalation.ID,
			Member:    api.Author{ID: row.Escalation.UserID, DisplayName: row.DisplayName},
			Reason:    api.EscalationReason(row.Escalation.Reason),
			CreatedAt: row.Escalation.CreatedAt,
			Messages:  convert.Slice(messagesByEscalationID[row.Escalation.ID], toMessage),
		}
	}), nil
}
