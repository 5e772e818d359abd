package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
)

// addTeammate returns a new member of the challenge with workoutCount workouts.
func (f fixture) addTeammate(workoutCount int) *apitest.Member {
	joiner := f.CreateMember()
	joiner.SendJoin(*f.Code).RequireStatus(http.StatusOK)
	joiner.FinishWorkouts(workoutCount, apitest.StartTime)
	return joiner
}

func (f fixture) listRankedMembers(viewer *apitest.Member) []api.Author {
	return convert.Slice(f.getLeaderboard(viewer, "").Rows, func(row api.LeaderboardRow) api.Author { return row.Member })
}

func toAuthor(author *apitest.Member) api.Author {
	return api.Author{ID: author.User.ID, DisplayName: author.User.DisplayName}
}

func TestBlockHidesBothMembersFromEachOthersLeaderboard(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	blocked := f.addTeammate(0)

	f.teammate.Block(blocked)

	assert.ElementsMatch(t, []api.Author{toAuthor(f.admin), toAuthor(f.teammate)}, f.listRankedMembers(f.teammate))
	assert.ElementsMatch(t, []api.Author{toAuthor(f.admin), toAuthor(blocked)}, f.listRankedMembers(blocked))
}

func TestBlockChangesNoRank(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	leader := f.addTeammate(2)
	f.teammate.FinishWorkouts(1, apitest.StartTime)

	f.teammate.Block(leader)

	assert.Equal(t, f.getLeaderboard(f.admin, "").Rows[1:], f.getLeaderboard(f.teammate, "").Rows)
}

func TestPagingContinuesPastAHiddenRow(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.teammate.Block(f.addTeammate(1))

	firstPage := f.getLeaderboard(f.teammate, "limit=1")

	assert.Empty(t, firstPage.Rows)
	assert.Equal(t, new(1), firstPage.NextOffset)
}

func TestAdminSeesNoNameAcrossABlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)

	f.teammate.Block(f.admin)

	expected := []api.Author{toAuthor(f.admin), {ID: f.teammate.User.ID, DisplayName: "Hidden member"}}
	assert.ElementsMatch(t, expected, f.listRankedMembers(f.admin))
}

func TestAdminRemovesAMemberAcrossABlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.teammate.Block(f.admin)

	f.sendRemoval(f.admin, f.teammate).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTeams(f.teammate))
}

func TestPreviewOmitsTheAdminsNameAcrossABlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	blocker, blocked := f.CreateMember(), f.CreateMember()
	getAdminName := func(viewer *apitest.Member) *string {
		return apitest.Decode[api.Team](viewer.Send(http.MethodPost, "/teams/preview", api.TeamCodeInput{Code: *f.Code})).AdminName
	}

	blocker.Block(f.admin)
	f.admin.Block(blocked)

	assert.Nil(t, getAdminName(blocker))
	assert.Nil(t, getAdminName(blocked))
	assert.NotNil(t, getAdminName(f.teammate))
}
