package team_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
)

func (f fixture) getLeaderboard(viewer *apitest.Member, query string) api.Leaderboard {
	return apitest.Decode[api.Leaderboard](viewer.Send(http.MethodGet, f.path+"/leaderboard?"+query, nil))
}

func TestEqualTotalsShareARank(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.CreateMember().SendJoin(*f.Code).RequireStatus(http.StatusOK)
	f.admin.FinishWorkouts(2, apitest.StartTime)
	f.teammate.FinishWorkouts(2, apitest.StartTime)

	actual := convert.Slice(f.getLeaderboard(f.admin, "").Rows, func(row api.LeaderboardRow) int { return row.Rank })

	assert.Equal(t, []int{1, 1, 3}, actual)
}

func TestOwnRowIsPresentOutsideThePage(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.admin.FinishWorkouts(1, apitest.StartTime)

	firstPage := f.getLeaderboard(f.teammate, "limit=1")
	lastPage := f.getLeaderboard(f.teammate, fmt.Sprint("limit=1&offset=", *firstPage.NextOffset))

	assert.Len(t, firstPage.Rows, 1)
	assert.Equal(t, []api.LeaderboardRow{*firstPage.OwnRow}, lastPage.Rows)
	assert.Nil(t, lastPage.NextOffset)
}

func TestPagesThatSplitATieListEachMemberOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	f.CreateMember().SendJoin(*f.Code).RequireStatus(http.StatusOK)
	f.admin.FinishWorkouts(1, apitest.StartTime)
	expected := f.getLeaderboard(f.teammate, "").Rows

	var actual []api.LeaderboardRow
	for offset := range 3 {
		actual = append(actual, f.getLeaderboard(f.teammate, fmt.Sprint("limit=1&offset=", offset)).Rows...)
	}

	require.Len(t, actual, 3)
	assert.Equal(t, expected, actual)
}

func TestLateJoinersWorkoutsCountOnTheirInclusiveLocalDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricWorkouts)
	joiner := f.CreateMember()
	joiner.UpdateProfile(api.UserPatch{TimeZone: new("America/Phoenix")})
	f.Clock.Set("2026-11-01T23:30:00-07:00")
	for _, startedAt := range []string{"2026-10-25T10:00", "2026-10-26T00:00", "2026-11-01T23:00", "2026-11-02T00:00"} {
		joiner.FinishWorkouts(1, startedAt+":00-07:00")
	}

	joiner.SendJoin(*f.Code).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, f.getLeaderboard(joiner, "").OwnRow.Total)
}

func TestAlignmentSumsScoresWithoutTheRecoveryBonus(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.TeamMetricAlignment)
	require.NoError(t, f.Database.SetPillarDayRecovery(t.Context(), db.SetPillarDayRecoveryParams{
		UserID: f.teammate.User.ID, LocalDate: apitest.StartDate, RecoveryPct: new(74),
	}))
	flags := api.PillarDayFlags{PhysicalDone: new(true), MentalDone: new(true), SpiritDone: new(true)}
	f.teammate.Send(http.MethodPut, "/pillar-days/2026-10-26", flags).RequireStatus(http.StatusOK)
	f.teammate.FinishWorkouts(1, "2026-10-27T06:00:00Z")

	assert.Equal(t, 90+20, f.getLeaderboard(f.teammate, "").OwnRow.Total)
}
