package concierge

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/assistant"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
	"tercet/internal/tier"
)

// Emergencies have their own rate limit, so exhausting messageLimit does not block the safety guidance.
var (
	messageLimit   = ratelimit.Limit{Name: "concierge messages per member", MaxAttemptCount: 120, Window: time.Hour}
	emergencyLimit = ratelimit.Limit{Name: "emergency messages per member", MaxAttemptCount: 120, Window: time.Hour}
)

// SendMessage stores owner's message together with its reply. A repeated id returns the stored pair.
func SendMessage(ctx context.Context, responder *assistant.Assistant, owner member.Member, input api.ChatMessageInput) (api.ChatExchange, error) {
	store := responder.Store
	if stored, err := getExchange(ctx, store.Queries, owner, input.ID); !errors.Is(err, problem.ErrNotFound) {
		return stored, err
	}
	if err := authorizeMessage(ctx, store, owner, input.Text); err != nil {
		return api.ChatExchange{}, err
	}
	reply, err := responder.ComposeReply(ctx, owner, input)
	if err != nil {
		return api.ChatExchange{}, fmt.Errorf("compose reply to message %s: %w", input.ID, err)
	}
	return record.Write(ctx, store, owner, nil, func(tx *record.Tx) (api.ChatExchange, error) {
		// A concurrent retry can have finished while the reply was composed.
		if stored, err := getExchange(ctx, tx.Queries, owner, input.ID); !errors.Is(err, problem.ErrNotFound) {
			return stored, err
		}
		if err := insertExchange(ctx, tx, input, reply); err != nil {
			return api.ChatExchange{}, fmt.Errorf("store message %s: %w", input.ID, err)
		}
		return getExchange(ctx, tx.Queries, owner, input.ID)
	})
}

func authorizeMessage(ctx context.Context, store *record.Store, owner member.Member, text string) error {
	if err := cmp.Or(tier.RequireFeature(owner.Tier, api.FeatureConcierge), problem.CheckNotBlank("text", text)); err != nil {
		return err
	}
	if _, isEmergency := assistant.CheckSafety(text); isEmergency {
		return emergencyLimit.CountAttempt(ctx, store, owner.ID.String())
	}
	return messageLimit.CountAttempt(ctx, store, owner.ID.String())
}

func insertExchange(ctx context.Context, tx *record.Tx, input api.ChatMessageInput, reply assistant.Reply) error {
	if err := insertMessage(ctx, tx, db.CreateChatMessageParams{ID: input.ID, Role: string(api.ChatRoleUser), Text: input.Text}); err != nil {
		return err
	}
	if reply.AlertReason != "" {
		coach, err := escalateMessages(ctx, tx, reply.AlertReason, input.ID)
		if err != nil {
			return err
		}
		if coach != nil {
			reply.Text += "\n\nI have alerted your coach and shared this message with them. They may not see it straight away."
		}
	}
	return insertMessage(ctx, tx, db.CreateChatMessageParams{
		ID:        uuid.New(),
		Role:      string(api.ChatRoleAssistant),
		Text:      reply.Text,
		Responder: new(string(reply.Responder)),
		Actions:   reply.Actions,
		ReplyToID: &input.ID,
	})
}

func getExchange(ctx context.Context, queries *db.Queries, owner member.Member, messageID uuid.UUID) (api.ChatExchange, error) {
	rows, err := queries.ListChatExchange(ctx, db.ListChatExchangeParams{UserID: owner.ID, ID: messageID})
	if err := problem.RequireRows(int64(len(rows)), err); err != nil {
		return api.ChatExchange{}, err
	}
	if len(rows) == 1 {
		// A coach has removed the reply.
		return api.ChatExchange{}, record.ErrDeleted
	}
	return api.ChatExchange{Message: toMessage(rows[0]), Reply: toMessage(rows[1])}, nil
}
