package datarights_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/dev/fake"
	"tercet/internal/api"
	"tercet/internal/apitest"
)

// reasonByUnexportedTable must explain every table that the export lacks.
var reasonByUnexportedTable = map[string]string{
	"auth_sessions":            "credentials",
	"device_tokens":            "credentials",
	"verification_codes":       "credentials",
	"wearable_authorizations":  "credentials",
	"deletions":                "ids that carry deletions to the phones",
	"idempotency_keys":         "ids that detect retries",
	"imported_workouts":        "ids that detect duplicates",
	"rate_limit_windows":       "counters under hashed keys",
	"deleted_account_sessions": "no member data",
	"database_epoch":           "no member data",
	"schema_migrations":        "no member data",
}

func listTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	rows, err := server.Database.Pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return tables
}

func getExport(owner *apitest.Member) string {
	return string(apitest.Get[json.RawMessage](owner, "/export"))
}

func deleteAccount(owner *apitest.Member) {
	owner.Send(http.MethodPost, "/me/deletion", api.PasswordConfirmation{Password: apitest.Password}).RequireStatus(http.StatusNoContent)
}

func TestExportHoldsARowOfEveryTableInTheSchema(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := strings.ToLower(getExport(server.CreateRecords().Owner))

	for _, table := range listTables(t, server) {
		isExported := strings.Contains(actual, fmt.Sprintf("\n%q:[\n{", strings.ReplaceAll(table, "_", "")))
		assert.Equal(t, reasonByUnexportedTable[table] == "", isExported, table)
	}
}

func TestExportHoldsNoSecretAndNothingOfAnotherMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateRecords().Owner
	expected := getExport(owner)

	server.CreateRecords()

	assert.Equal(t, expected, getExport(owner))
	assert.NotRegexp(t, `(?i)"\w*(password|token)\w*":`, expected)
}

func TestExportLinksToTheMembersFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Get[struct{ Uploads []struct{ URL string } }](server.CreateRecords().Owner, "/export")

	require.Len(t, actual.Uploads, 2)
	for _, upload := range actual.Uploads {
		signedPath, isAbsolute := strings.CutPrefix(upload.URL, server.URL)
		require.True(t, isAbsolute)
		server.Send(http.MethodGet, signedPath, nil).RequireStatus(http.StatusOK)
	}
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

func TestDeletionRevokesTheAccessAndProviderTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateRecords().Owner

	deleteAccount(owner)

	owner.Send(http.MethodGet, "/me", nil).RequireStatus(http.StatusUnauthorized)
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

func TestChallengeOfADeletedAdminGoesOn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, teammate := server.CreateAdmin(), server.CreateMember()
	created := admin.SaveTeam(apitest.NewTeamInput(api.TeamMetricWorkouts))
	teammate.SendJoin(*created.Code).RequireStatus(http.StatusOK)

	deleteAccount(admin)

	assert.Len(t, apitest.Get[api.Leaderboard](teammate, "/teams/"+created.ID.String()+"/leaderboard").Rows, 1)
}

func TestRecoveryDataIsDeletedOnItsOwn(t *testing.T) {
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
