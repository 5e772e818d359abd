package coaching_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
)

func getMemberPath(owner *apitest.Member) string {
	return "/coach/members/" + owner.User.ID.String()
}

func TestNewEliteMemberGetsTheCoachWithTheFewestMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateCoachedMember()
	expected := server.CreateCoach().User.ID

	assert.Equal(t, &expected, server.CreateMemberInTier(api.TierElite).User.CoachID)
}

func TestEliteMemberWaitsUntilACoachAppears(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMemberInTier(api.TierElite)
	require.Equal(t, api.Coaching{Status: api.CoachingStatusWaiting}, apitest.Get[api.Coaching](owner, "/coaching"))

	coach := server.CreateCoach()

	expected := api.Coaching{Status: api.CoachingStatusAssigned, Coach: &api.Author{ID: coach.User.ID, DisplayName: "Daniel"}}
	assert.Equal(t, expected, apitest.Get[api.Coaching](owner, "/coaching"))
}

func TestEliteCoachIsNotTheirOwnCoach(t *testing.T) {
	t.Parallel()
	assert.Nil(t, apitest.NewServer(t).CreateCoach().PurchaseTier(api.TierElite).CoachID)
}

func TestReassignmentMovesAccessAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, formerCoach := server.CreateCoachedMember()
	newCoach := server.CreateCoach()

	owner.SetAccess(account.Access{CoachID: &newCoach.User.ID})

	formerCoach.Send(http.MethodGet, getMemberPath(owner), nil).RequireStatus(http.StatusNotFound)
	newCoach.Send(http.MethodGet, getMemberPath(owner), nil).RequireStatus(http.StatusOK)
}

func TestDowngradeEndsTheCoachsAccess(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()

	owner.PurchaseTier(api.TierAligned)

	coach.Send(http.MethodGet, getMemberPath(owner), nil).RequireStatus(http.StatusNotFound)
}

func TestMembersOfAFormerCoachAreReassigned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, formerCoach := server.CreateCoachedMember()
	expected := server.CreateCoach().User.ID

	formerCoach.SetAccess(account.Access{Role: new(api.RoleMember)})

	assert.Equal(t, &expected, owner.GetUser().CoachID)
}

func listNotificationTitles(coach *apitest.Member) []string {
	return convert.Slice(coach.ListNotifications(), func(notification api.Notification) string { return notification.Title })
}

func TestFirstCoachIsNotifiedOfAWaitingSafetyAlert(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMemberInTier(api.TierElite).SendChatMessage("I have chest pain")

	coach := server.CreateCoach()

	assert.Equal(t, []string{"A member needs you urgently"}, listNotificationTitles(coach))
}

func TestReassignmentNotifiesTheNewCoachOfAnOpenEscalation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, _ := server.CreateCoachedMember()
	newCoach := server.CreateCoach()
	owner.AskCoach("Is a belt useful?")

	owner.SetAccess(account.Access{CoachID: &newCoach.User.ID})

	assert.Equal(t, []string{"A member is asking for you"}, listNotificationTitles(newCoach))
}

func TestAssigningTheSameCoachAgainNotifiesNobody(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Is a belt useful?")
	expected := coach.ListNotifications()

	owner.SetAccess(account.Access{CoachID: &coach.User.ID})

	assert.Equal(t, expected, coach.ListNotifications())
}
