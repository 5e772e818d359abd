// Package assistant writes the concierge's replies: the safety check first, then the model if one is
// configured, and otherwise the built-in responder. It only reads, and never reads a journal.
package assistant

import (
	"context"
	"log/slog"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/catalog"
	"tercet/internal/member"
	"tercet/internal/record"
)

// SuggestedQuestions are questions that both responders answer.
var SuggestedQuestions = []string{
	"What is left for today?",
	"How is my energy?",
	"What did I bench last time?",
	"How was my week?",
	"How are my streaks?",
	"Suggest a session to unwind",
}

// Assistant holds the dependencies of a reply.
type Assistant struct {
	Store   *record.Store
	Catalog *catalog.Catalog
	// Model is nil when only the built-in responder answers.
	Model  Model
	Logger *slog.Logger
}

// Reply is the answer to one message.
type Reply struct {
	Text      string
	Actions   []api.ChatAction
	Responder api.Responder
	// AlertReason is empty unless the message must be shared with the coach.
	AlertReason api.EscalationReason
}

// inquiry is one message of one member. Its methods read only that member's data.
type inquiry struct {
	*Assistant
	owner   member.Member
	message api.ChatMessageInput
}

// ComposeReply answers a message that is not yet in owner's thread.
func (a *Assistant) ComposeReply(ctx context.Context, owner member.Member, message api.ChatMessageInput) (Reply, error) {
	if reply, isEmergency := CheckSafety(message.Text); isEmergency {
		return reply, nil
	}
	question := inquiry{Assistant: a, owner: owner, message: message}
	var alertReason api.EscalationReason
	if a.Model != nil {
		reply, err := question.askModel(ctx)
		if err == nil {
			return reply, nil
		}
		a.Logger.WarnContext(ctx, "the chat model failed, so the built-in responder answered", "error", err)
		alertReason = reply.AlertReason
	}
	reply, err := question.askBuiltInResponder(ctx)
	reply.Responder, reply.AlertReason = api.ResponderBuiltIn, alertReason
	return reply, err
}

func (q inquiry) getLocalDate() calendar.Date {
	return q.owner.Zones.DateAt(q.Store.Now())
}

func (q inquiry) newCoachAction() api.ChatAction {
	return api.ChatAction{Type: api.ChatActionTypeAskCoach, Label: "Ask coach", TargetID: new(q.message.ID.String())}
}

func newReply(text string, actions ...api.ChatAction) Reply {
	return Reply{Text: text, Actions: actions}
}
