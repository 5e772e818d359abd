// Package concierge keeps each member's chat thread, and the escalations that share part of it with the coach.
package concierge

import (
	"context"
	"fmt"

	"tercet/internal/api"
	"tercet/internal/assistant"
	"tercet/internal/coaching"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// GetState returns what the chat screen shows around owner's messages.
func GetState(ctx context.Context, responder *assistant.Assistant, owner member.Member) (api.Concierge, error) {
	coach, err := coaching.FindCoach(ctx, responder.Store.Queries, owner.ID)
	if err != nil {
		return api.Concierge{}, err
	}
	isEscalated, err := responder.Store.HasOpenEscalation(ctx, owner.ID)
	return api.Concierge{
		HasModel: responder.Model != nil, IsEscalated: isEscalated, Coach: coach, SuggestedQuestions: assistant.SuggestedQuestions,
	}, err
}

// ListMessages returns one page of owner's thread, newest first.
func ListMessages(ctx context.Context, store *record.Store, owner member.Member, page keyset.Page) (api.ChatMessagePage, error) {
	rows, nextCursor, err := keyset.ListOwnedRows(ctx, store.ListChatMessages, owner.ID, page, func(row db.ChatMessageDetail) keyset.Position {
		return keyset.Position{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ChatMessagePage{Items: convert.Slice(rows, toMessage), NextCursor: nextCursor}, err
}

// ClearMessages deletes owner's thread with its escalations, reports and notifications.
func ClearMessages(ctx context.Context, store *record.Store, owner member.Member) error {
	return record.WriteWithoutResult(ctx, store, owner, nil, func(tx *record.Tx) error {
		if _, err := coaching.SignalCoach(ctx, tx); err != nil {
			return err
		}
		notifiedUserIDs, err := tx.DeleteThreadNotifications(ctx, owner.ID)
		if err != nil {
			return fmt.Errorf("delete notifications of thread: %w", err)
		}
		for _, userID := range notifiedUserIDs {
			tx.AddSignal(record.SignalNotificationsChanged, userID)
		}
		tx.AddSignal(record.SignalThreadChanged, owner.ID)
		return tx.DeleteThread(ctx, owner.ID)
	})
}

// insertMessage appends to the thread of tx's member. An id that is in use is problem.ErrNotFound.
func insertMessage(ctx context.Context, tx *record.Tx, message db.CreateChatMessageParams) error {
	message.UserID, message.Now = tx.Member.ID, tx.Now
	tx.AddSignal(record.SignalThreadChanged, tx.Member.ID)
	return problem.RequireRows(tx.CreateChatMessage(ctx, message))
}

func toMessage(row db.ChatMessageDetail) api.ChatMessage {
	return api.ChatMessage{
		ID:         row.ID,
		Role:       api.ChatRole(row.Role),
		Text:       row.Text,
		Responder:  (*api.Responder)(row.Responder),
		CoachName:  row.CoachName,
		Actions:    append([]api.ChatAction{}, row.Actions...),
		Escalated:  row.IsEscalated,
		IsReported: row.IsReported,
		CreatedAt:  row.CreatedAt,
	}
}
