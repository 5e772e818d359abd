package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// createHiddenPost returns a post that three members have reported.
func createHiddenPost(server *apitest.Server, author *apitest.Member) api.Post {
	author.UpdateProfile(api.UserPatch{HasAcceptedGuidelines: new(true)})
	post := apitest.Decode[api.Post](author.Send(http.MethodPost, "/community/posts", api.PostInput{ID: uuid.New(), Body: "Buy now"}))
	for range 3 {
		server.CreateMember().Report(api.ContentKindPost, post.ID)
	}
	return post
}

func sendDecision(coach *apitest.Member, kind api.ContentKind, contentID uuid.UUID, decision api.ModerationDecision) apitest.Response {
	return coach.Send(http.MethodPost, "/coach/reports/decisions", api.ModerationInput{Kind: kind, ContentID: contentID, Decision: decision})
}

func TestDecisionRestoresOrRemovesAHiddenPost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	coach := server.CreateCoach()
	for decision, expectedStatus := range map[api.ModerationDecision]int{
		api.ModerationDecisionRestore: http.StatusOK, api.ModerationDecisionRemove: http.StatusNotFound,
	} {
		post := createHiddenPost(server, server.CreateMember())

		sendDecision(coach, api.ContentKindPost, post.ID, decision).RequireStatus(http.StatusNoContent)

		server.CreateMember().Send(http.MethodGet, "/community/posts/"+post.ID.String(), nil).RequireStatus(expectedStatus)
		assert.Empty(t, apitest.Get[api.ReportedContents](coach, "/coach/reports"))
	}
}

func TestCoachCannotRestoreTheirOwnPost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	coach := server.CreateCoach()

	sendDecision(coach, api.ContentKindPost, createHiddenPost(server, coach).ID, api.ModerationDecisionRestore).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheAssignedCoachSeesAReportedReply(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, coach := server.CreateCoachedMember()
	reply := owner.SendChatMessage("Hello").Reply

	owner.Report(api.ContentKindConciergeReply, reply.ID)

	assert.Equal(t, reply.Text, apitest.Get[api.ReportedContents](coach, "/coach/reports")[0].Text)
	assert.Empty(t, apitest.Get[api.ReportedContents](server.CreateCoach(), "/coach/reports"))
}

func TestRemovedReplyIsDeletedFromTheThread(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	exchange := owner.SendChatMessage("Hello")
	owner.Report(api.ContentKindConciergeReply, exchange.Reply.ID)

	sendDecision(coach, api.ContentKindConciergeReply, exchange.Reply.ID, api.ModerationDecisionRemove).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.ChatMessage{exchange.Message}, apitest.Get[api.ChatMessagePage](owner, "/concierge/messages").Items)
}
