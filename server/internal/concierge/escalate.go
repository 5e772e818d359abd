package concierge

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/assistant"
	"tercet/internal/coaching"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
	"tercet/internal/tier"
)

var escalationLimit = ratelimit.Limit{Name: "requests to the coach per member", MaxAttemptCount: 30, Window: time.Hour}

// AskCoach shares one of owner's messages, a new note or both with the coach. A repeated id changes nothing.
func AskCoach(ctx context.Context, store *record.Store, owner member.Member, input api.EscalationInput) error {
	if err := tier.RequireFeature(owner.Tier, api.FeatureConcierge); err != nil {
		return err
	}
	note := api.ChatMessageInput{ID: input.ID, Text: strings.TrimSpace(convert.ValueOrZero(input.Note))}
	if input.MessageID == nil && note.Text == "" {
		return problem.NewInvalidField("note", "must not be blank without a messageId")
	}
	if err := escalationLimit.CountAttempt(ctx, store, owner.ID.String()); err != nil {
		return err
	}
	return record.WriteWithoutResult(ctx, store, owner, new(input.ID.String()), func(tx *record.Tx) error {
		if tx.IsReplay {
			return nil
		}
		var messageIDs []uuid.UUID
		if input.MessageID != nil {
			messageIDs = append(messageIDs, *input.MessageID)
		}
		if note.Text != "" {
			if err := insertNote(ctx, tx, note); err != nil {
				return fmt.Errorf("store note %s: %w", note.ID, err)
			}
			messageIDs = append(messageIDs, note.ID)
		}
		_, err := escalateMessages(ctx, tx, api.EscalationReasonMemberRequest, messageIDs...)
		return err
	})
}

// insertNote adds no reply, unless the note describes an emergency.
func insertNote(ctx context.Context, tx *record.Tx, note api.ChatMessageInput) error {
	if reply, isEmergency := assistant.CheckSafety(note.Text); isEmergency {
		return insertExchange(ctx, tx, note, reply)
	}
	return insertMessage(ctx, tx, db.CreateChatMessageParams{ID: note.ID, Role: string(api.ChatRoleUser), Text: note.Text})
}

// escalateMessages adds messages to the member's open escalation. It returns the coach whom it
// notified, or nil when the escalation waits for one.
func escalateMessages(ctx context.Context, tx *record.Tx, reason api.EscalationReason, messageIDs ...uuid.UUID) (*api.Author, error) {
	escalation, err := tx.OpenEscalation(ctx, db.OpenEscalationParams{UserID: tx.Member.ID, Reason: string(reason), CreatedAt: tx.Now})
	if err != nil {
		return nil, fmt.Errorf("open escalation: %w", err)
	}
	rowCount, err := tx.ShareChatMessages(ctx, db.ShareChatMessagesParams{EscalationID: &escalation.ID, UserID: tx.Member.ID, Ids: messageIDs})
	if err != nil {
		return nil, fmt.Errorf("share messages: %w", err)
	}
	if rowCount < int64(len(messageIDs)) {
		return nil, problem.ErrNotFound
	}
	tx.AddSignal(record.SignalThreadChanged, tx.Member.ID)
	coach, err := coaching.SignalCoach(ctx, tx)
	if coach == nil {
		return nil, err
	}
	signals, err := notification.NotifyEscalation(ctx, tx.Queries, coach.ID, escalation, tx.Now)
	for _, signal := range signals {
		tx.AddSignal(signal.Kind, signal.ID)
	}
	return coach, err
}
