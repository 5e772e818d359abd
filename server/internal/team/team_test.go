package team_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// fixture is a challenge with its admin and one other member.
type fixture struct {
	*apitest.Server
	api.Team
	admin, teammate *apitest.Member
	path            string
}

func newFixture(t *testing.T, metric api.TeamMetric) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	f := fixture{Server: server, admin: server.CreateAdmin(), teammate: server.CreateMember()}
	f.Team = f.admin.SaveTeam(apitest.NewTeamInput(metric))
	f.path = "/teams/" + f.ID.String()
	f.teammate.SendJoin(*f.Code).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) sendRemoval(caller, removed *apitest.Member) apitest.Response {
	return caller.Send(http.MethodDelete, f.path+"/members/"+removed.User.ID.String(), nil)
}

func listTeams(viewer *apitest.Member) api.Teams {
	return apitest.Decode[api.Teams](viewer.Send(http.MethodGet, "/teams", nil))
}

func TestOnlyAnAdminCreatesAChallenge(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).CreateMember().Send(http.MethodPost, "/teams", apitest.NewTeamInput(api.TeamMetricWorkouts))

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeRoleRequired)
}

func TestEndBeforeStartHasItsOwnProblem(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.EndDate = f.StartDate - 1

	f.admin.Send(http.MethodPost, "/teams", f.Team).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeEndBeforeStart)
}

func TestEditKeepsTheCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.Name, f.MemberCount = "Renamed", 2

	assert.Equal(t, f.Team, apitest.Decode[api.Team](f.admin.Send(http.MethodPost, "/teams", f.Team)))
}

func TestAnotherAdminsChallengeReturnsNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	otherAdmin := f.CreateAdmin()

	otherAdmin.Send(http.MethodPost, "/teams", f.Team).RequireStatus(http.StatusNotFound)
	otherAdmin.Send(http.MethodPost, f.path+"/code", nil).RequireStatus(http.StatusNotFound)
	otherAdmin.Send(http.MethodGet, f.path+"/leaderboard", nil).RequireStatus(http.StatusNotFound)
	f.sendRemoval(otherAdmin, f.teammate).RequireStatus(http.StatusNotFound)
}

func TestTeammateDoesNotSeeTheCode(t *testing.T) {
	t.Parallel()

	assert.Nil(t, listTeams(newFixture(t, api.TeamMetricWorkouts).teammate)[0].Code)
}

func TestPreviewDoesNotJoin(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	viewer := f.CreateMember()

	preview := apitest.Decode[api.Team](viewer.Send(http.MethodPost, "/teams/preview", api.TeamCodeInput{Code: *f.Code}))

	assert.Equal(t, f.ID, preview.ID)
	assert.Empty(t, listTeams(viewer))
}

func TestCodeIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	code := strings.ToLower(*f.Code)

	assert.True(t, apitest.Decode[api.Team](f.CreateMember().SendJoin(" "+code[:3]+" "+code[3:])).IsMember)
}

func TestReplacedCodeStopsWorking(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)

	newCode := apitest.Decode[api.Team](f.admin.Send(http.MethodPost, f.path+"/code", nil)).Code

	f.teammate.SendJoin(*f.Code).RequireProblem(http.StatusNotFound, api.ProblemCodeTeamCodeNotFound)
	f.teammate.SendJoin(*newCode).RequireStatus(http.StatusOK)
}

func TestChallengeCanBeJoinedThroughItsEndDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)

	f.Clock.Set("2026-11-01T23:59:00Z")
	f.CreateMember().SendJoin(*f.Code).RequireStatus(http.StatusOK)
	f.Clock.Advance(time.Minute)
	f.CreateMember().SendJoin(*f.Code).RequireProblem(http.StatusConflict, api.ProblemCodeChallengeEnded)
}

func TestTenInvalidCodesThrottleJoining(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	for range 10 {
		f.teammate.SendJoin("000000").RequireStatus(http.StatusNotFound)
	}

	f.teammate.SendJoin(*f.Code).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestMemberLeaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)

	f.sendRemoval(f.teammate, f.teammate).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTeams(f.teammate))
}

func TestOnlyTheAdminRemovesAnotherMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)

	f.sendRemoval(f.teammate, f.admin).RequireStatus(http.StatusNotFound)
	f.sendRemoval(f.admin, f.teammate).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTeams(f.teammate))
}
