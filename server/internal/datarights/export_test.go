package datarights_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestExportHoldsARowOfEveryTableInTheSchema(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := strings.ToLower(getExport(server.CreateRecords().Owner))

	for _, table := range listTables(t, server) {
		isExported := strings.Contains(actual, fmt.Sprintf("\n%q:[\n{", strings.ReplaceAll(table, "_", "")))
		assert.Equal(t, reasonByUnexportedTable[table] == "", isExported, table)
	}
}

func TestExportHoldsNothingOfAnotherMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateRecords().Owner
	expected := getExport(owner)

	server.CreateRecords()

	assert.Equal(t, expected, getExport(owner))
}

func TestExportHoldsNoSecret(t *testing.T) {
	t.Parallel()

	actual := getExport(apitest.NewServer(t).CreateRecords().Owner)

	assert.NotRegexp(t, `(?i)"\w*(password|token)\w*":`, actual)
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
