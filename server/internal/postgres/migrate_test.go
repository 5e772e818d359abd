package postgres_test

import (
	"io/fs"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
	"tercet/internal/postgres"
	"tercet/migrations"
)

func TestMigrateCanBeRepeated(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateDatabaseURL(t)
	require.NoError(t, postgres.Migrate(databaseURL))

	require.NoError(t, postgres.Migrate(databaseURL))
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	database := apitest.OpenDatabase(t)
	upFileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)

	for _, upFileName := range slices.Backward(upFileNames) {
		statements, err := migrations.Files.ReadFile(strings.Replace(upFileName, ".up.", ".down.", 1))
		require.NoError(t, err)
		_, err = database.Pool.Exec(t.Context(), string(statements))
		require.NoError(t, err, upFileName)
	}

	var tableNames []string
	query := "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = current_schema()"
	require.NoError(t, database.Pool.QueryRow(t.Context(), query).Scan(&tableNames))
	assert.Equal(t, []string{"schema_migrations"}, tableNames)
}
