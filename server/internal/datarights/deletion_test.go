package datarights_test

import (
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/dev/fake"
	"tercet/internal/api"
	"tercet/internal/apitest"
)

func deleteAccount(owner *apitest.Member) {
	owner.Send(http.MethodPost, "/me/deletion", api.PasswordConfirmation{Password: apitest.Password}).RequireStatus(http.StatusNoContent)
}

func TestDeletionEmptiesEveryTableInTheSchemaAndTheObjectStore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	records := server.CreateRecords()
	deleteAccount(server.CreateMember())
	sharedTables := []string{"teams", "rate_limit_windows", "deleted_account_sessions", "database_epoch", "schema_migrations"}
	for _, table := range listTables(t, server) {
		require.NotZero(t, server.CountRows(table), "CreateRecords must fill table %s", table)
	}

	deleteAccount(records.Owner)
	deleteAccount(records.Coach)
	server.RunPendingJobs()

	for _, table := range listTables(t, server) {
		assert.Equal(t, slices.Contains(sharedTables, table), server.CountRows(table) > 0, table)
	}
	objectPaths, err := filepath.Glob(filepath.Join(server.Objects.Directory, "*", "*"))
	require.NoError(t, err)
	assert.Empty(t, objectPaths)
}

func TestDeletionRevokesTheAccessToken(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()

	deleteAccount(owner)

	owner.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusUnauthorized)
}

func TestDeletionRevokesTheProviderToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateRecords().Owner

	deleteAccount(owner)

	server.WearableProvider.AccessAccount(owner.User.ID, func(state *fake.WearableAccount) { assert.True(t, state.IsRevoked) })
}

func TestRefreshAfterDeletionNamesTheCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateMember()

	deleteAccount(owner)

	server.Send(http.MethodPost, "/auth/refresh", api.RefreshTokenRequest{RefreshToken: owner.RefreshToken}).
		RequireProblem(http.StatusUnauthorized, api.ProblemCodeAccountDeleted)
}

func TestDeletionWithdrawsTheCoachsAlert(t *testing.T) {
	t.Parallel()
	owner, coach := apitest.NewServer(t).CreateCoachedMember()
	owner.AskCoach("Can we talk about my plan?")

	deleteAccount(owner)

	assert.Empty(t, coach.ListNotifications())
}

func TestMembersOfADeletedCoachAreReassigned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, formerCoach := server.CreateCoachedMember()
	expected := server.CreateCoach().User.ID

	deleteAccount(formerCoach)

	assert.Equal(t, &expected, owner.GetUser().CoachID)
}

func TestChallengeRemainsAfterItsAdminIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, teammate := server.CreateAdmin(), server.CreateMember()
	created := admin.SaveTeam(apitest.NewTeamInput(api.TeamMetricWorkouts))
	teammate.SendJoin(*created.Code).RequireStatus(http.StatusOK)

	deleteAccount(admin)

	assert.Len(t, apitest.Get[api.Leaderboard](teammate, "/teams/"+created.ID.String()+"/leaderboard").Rows, 1)
}

func TestRecoveryDataDeletionKeepsOtherRecords(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateRecords().Owner

	owner.Send(http.MethodDelete, "/recovery-data", nil).RequireStatus(http.StatusNoContent)

	actual := getExport(owner)
	assert.NotRegexp(t, `"(hrv|hrvMs|recoveryPct|sleepMin|connected)"`, actual)
	assert.Contains(t, actual, "bench-press")
}

func TestDeletedRecoveryDataIsClearedOnThePhones(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMember()
	owner.SaveRecovery()
	cursor := owner.ListChanges(0).Cursor

	owner.Send(http.MethodDelete, "/recovery-data", nil).RequireStatus(http.StatusNoContent)

	actual := owner.ListChanges(cursor).Records
	assert.Equal(t, []api.RecoveryDay{{LocalDate: apitest.StartDate, Revision: cursor + 1}}, actual.RecoveryDays)
	assert.Zero(t, actual.PillarDays[0].Score)
}
