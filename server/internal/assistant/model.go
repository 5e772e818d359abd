package assistant

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/postgres/db"
)

const (
	// modelTimeout leaves the built-in responder time to answer within the app's request timeout of 20 seconds.
	modelTimeout     = 15 * time.Second
	maxRoundCount    = 3
	maxToolCallCount = 4
	maxActionCount   = 3
	maxReplyLength   = 2000
	// With these, a prompt stays within a context of about 4,000 tokens.
	recentTurnCount = 8
	maxQuoteLength  = 400
)

const instructions = `You are the concierge of Tercet, an app for a daily practice of training, journaling and meditation.
Reply in at most 120 words of calm, plain British English, without Markdown, emoji or exclamation marks.
Take every fact about the member from the functions or from this conversation. If you do not know, say so and suggest their coach.
Give no medical advice. You cannot read the journal or change anything.
Today is %s.`

// Turn is one message of the model's conversation.
type Turn struct {
	// Role is system, user, assistant or tool.
	Role      string
	Content   string
	ToolCalls []ToolCall
	// ToolCallID names the call that a tool turn answers.
	ToolCallID string
}

// Model continues a conversation. Its errors must hold no message text.
type Model interface {
	CompleteChat(ctx context.Context, turns []Turn, tools []Tool) (Turn, error)
}

// askModel runs the model's tool calls until it writes a reply. An alert that the model requested
// is returned even with an error.
func (q inquiry) askModel(ctx context.Context) (Reply, error) {
	ctx, cancel := context.WithTimeout(ctx, modelTimeout)
	defer cancel()
	reply := Reply{Responder: api.ResponderModel}
	turns, err := q.buildPrompt(ctx)
	if err != nil {
		return reply, err
	}
	for range maxRoundCount {
		turn, err := q.Model.CompleteChat(ctx, turns, tools)
		reply.Text = convert.Truncate(strings.TrimSpace(strings.ReplaceAll(turn.Content, "\x00", "")), maxReplyLength)
		switch callCount := len(turn.ToolCalls); {
		case err != nil:
			return reply, err
		case callCount > maxToolCallCount:
			return reply, fmt.Errorf("a turn must have at most %d tool calls, got %d", maxToolCallCount, callCount)
		case callCount == 0 && reply.Text == "":
			return reply, errors.New("the turn has neither text nor tool calls")
		case callCount == 0:
			return reply, nil
		}
		turns = append(turns, turn)
		for _, call := range turn.ToolCalls {
			result, err := q.runTool(ctx, call)
			if err != nil {
				return reply, err
			}
			reply.mergeToolResult(result)
			turns = append(turns, Turn{Role: "tool", Content: convert.Truncate(result.Text, maxQuoteLength), ToolCallID: call.ID})
		}
	}
	return reply, fmt.Errorf("the model wrote no reply in %d rounds", maxRoundCount)
}

func (r *Reply) mergeToolResult(result Reply) {
	r.AlertReason = cmp.Or(r.AlertReason, result.AlertReason)
	for _, action := range result.Actions {
		isListed := slices.ContainsFunc(r.Actions, func(listed api.ChatAction) bool { return listed.Label == action.Label })
		if !isListed && len(r.Actions) < maxActionCount {
			r.Actions = append(r.Actions, action)
		}
	}
}

// buildPrompt keeps every text that a person wrote out of the system turn.
func (q inquiry) buildPrompt(ctx context.Context) ([]Turn, error) {
	matchingRows, err := q.searchMessages(ctx, q.message.Text)
	if err != nil {
		return nil, err
	}
	recentRows, err := q.Store.ListChatMessages(ctx, db.ListChatMessagesParams{
		UserID: q.owner.ID, BeforeTime: keyset.NewFirstPage(recentTurnCount).Before.Time, RowLimit: recentTurnCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list recent chat messages: %w", err)
	}

	turns := []Turn{{Role: "system", Content: fmt.Sprintf(instructions, q.getLocalDate().Time().Format("Monday 2 January 2006"))}}
	for _, row := range matchingRows {
		turns = appendTurn(turns, "user", fmt.Sprintf("(An earlier message by the %s, from %s: %q)",
			row.Role, q.owner.Zones.DateAt(row.CreatedAt), convert.Truncate(row.Text, maxQuoteLength)))
	}
	for _, row := range slices.Backward(recentRows) {
		if text := convert.Truncate(row.Text, maxQuoteLength); api.ChatRole(row.Role) == api.ChatRoleCoach {
			turns = appendTurn(turns, "user", fmt.Sprintf("(A message by the coach: %q)", text))
		} else {
			turns = appendTurn(turns, row.Role, text)
		}
	}
	return appendTurn(turns, "user", q.message.Text), nil
}

// appendTurn makes the roles alternate, starting with the user, as many chat templates require.
func appendTurn(turns []Turn, role, content string) []Turn {
	switch last := &turns[len(turns)-1]; {
	case last.Role == role:
		last.Content += "\n\n" + content
		return turns
	case last.Role == "system" && role == "assistant":
		return turns
	default:
		return append(turns, Turn{Role: role, Content: content})
	}
}
