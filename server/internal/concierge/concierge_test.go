package concierge_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
)

func listMessages(owner *apitest.Member) []api.ChatMessage {
	return apitest.Get[api.ChatMessagePage](owner, "/concierge/messages").Items
}

func getEscalationPath(coach *apitest.Member) string {
	return "/coach/escalations/" + coach.ListEscalations()[0].ID.String()
}

func TestConcurrentRetriesStoreOneExchange(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierElite)
	input := api.ChatMessageInput{ID: uuid.New(), Text: "Hello"}

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			assert.Equal(t, http.StatusOK, owner.Send(http.MethodPost, "/concierge/messages", input).Status)
		})
	}
	group.Wait()

	assert.Len(t, listMessages(owner), 2)
}

func TestEscalationSharesOnlyTheFlaggedMessageAndTheNote(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.SendChatMessage("Something private")
	input := api.EscalationInput{ID: uuid.New(), MessageID: new(owner.SendChatMessage("Is a belt useful?").Message.ID), Note: new("For squats")}

	for range 2 {
		owner.Send(http.MethodPost, "/concierge/escalations", input).RequireStatus(http.StatusOK)
	}
	owner.SendChatMessage("Something else private")

	actual := convert.Slice(coach.ListEscalations()[0].Messages, func(message api.ChatMessage) string { return message.Text })
	assert.Equal(t, []string{"Is a belt useful?", "For squats"}, actual)
}

func TestCoachReplyJoinsTheThreadUnderTheirName(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Is a belt useful?")
	input := api.ChatMessageInput{ID: uuid.New(), Text: "For your top sets."}

	coach.Send(http.MethodPost, getEscalationPath(coach)+"/replies", input).RequireStatus(http.StatusOK)

	assert.Equal(t, new("Daniel"), listMessages(owner)[0].CoachName)
}

func TestCoachReplyNotifiesTheMember(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Is a belt useful?")
	input := api.ChatMessageInput{ID: uuid.New(), Text: "For your top sets."}

	coach.Send(http.MethodPost, getEscalationPath(coach)+"/replies", input).RequireStatus(http.StatusOK)

	assert.Equal(t, api.NotificationKindCoachReply, owner.ListNotifications()[0].Kind)
}

func TestRepeatedCoachReplyIsStoredOnce(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Is a belt useful?")
	input := api.ChatMessageInput{ID: uuid.New(), Text: "For your top sets."}

	for range 2 {
		coach.Send(http.MethodPost, getEscalationPath(coach)+"/replies", input).RequireStatus(http.StatusOK)
	}

	assert.Len(t, listMessages(owner), 2)
}

func TestResolvingEndsTheCoachsAccess(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Is a belt useful?")
	path := getEscalationPath(coach)

	coach.Send(http.MethodPut, path+"/resolution", nil).RequireStatus(http.StatusNoContent)

	coach.Send(http.MethodGet, path, nil).RequireStatus(http.StatusNotFound)
	coach.Send(http.MethodPost, path+"/replies", api.ChatMessageInput{ID: uuid.New(), Text: "Late"}).RequireStatus(http.StatusNotFound)
	assert.False(t, listMessages(owner)[0].Escalated)
}

func TestClearingDeletesTheThreadAndWithdrawsItsEscalation(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Is a belt useful?")

	owner.Send(http.MethodDelete, "/concierge/messages", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listMessages(owner))
	assert.Empty(t, coach.ListEscalations())
	assert.Empty(t, coach.ListNotifications())
}

func TestEmergencyGetsGuidanceAndAlertsTheCoach(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()

	reply := owner.SendChatMessage("I have chest pain").Reply

	assert.Regexp(t, `(?s)^[^.]*emergency number.*alerted your coach`, reply.Text)
	assert.Equal(t, api.EscalationReasonSafety, coach.ListEscalations()[0].Reason)
	assert.Equal(t, "A member needs you urgently", coach.ListNotifications()[0].Title)
}

func TestEmergencyWithoutACoachClaimsNoAlert(t *testing.T) {
	t.Parallel()
	reply := apitest.NewServer(t).CreateMemberInTier(api.TierElite).SendChatMessage("I have chest pain").Reply

	assert.Equal(t, new(api.ResponderSafety), reply.Responder)
	assert.NotContains(t, reply.Text, "coach")
}

func TestEmergencyInANoteToTheCoachGetsGuidance(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()

	owner.AskCoach("I heard a pop in my knee")

	assert.Equal(t, new(api.ResponderSafety), listMessages(owner)[0].Responder)
	assert.Equal(t, api.EscalationReasonSafety, coach.ListEscalations()[0].Reason)
}
