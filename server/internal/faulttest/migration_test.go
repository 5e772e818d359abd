//go:build integration

package faulttest_test

import (
	"fmt"
	"io/fs"
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
	"tercet/internal/postgres"
	"tercet/migrations"
)

func TestEachMigrationKeepsTheExistingRows(t *testing.T) {
	t.Parallel()
	source := apitest.NewServer(t)
	seedAccount(t, source)
	var sourceSchema string
	require.NoError(t, source.Database.Pool.QueryRow(t.Context(), "SELECT current_schema()").Scan(&sourceSchema))
	database, err := postgres.Open(t.Context(), apitest.CreateDatabaseURL(t))
	require.NoError(t, err)
	defer database.Close()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)

	for _, fileName := range fileNames {
		tables := listTables(t, database)
		expected := hashTables(t, database, tables)
		statements, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)

		_, err = database.Pool.Exec(t.Context(), string(statements))

		require.NoError(t, err, fileName)
		require.Equal(t, expected, hashTables(t, database, tables), fileName)
		copyRows(t, database, sourceSchema, listTables(t, database)[len(tables):])
	}
}

// copyRows fills tables from the same-named tables in sourceSchema, as input for the next migration.
func copyRows(t *testing.T, database *postgres.Database, sourceSchema string, tables []table) {
	t.Helper()
	for _, copied := range tables {
		_, err := database.Pool.Exec(t.Context(), fmt.Sprintf(
			"INSERT INTO %[1]s (%[2]s) OVERRIDING SYSTEM VALUE SELECT %[2]s FROM %[3]s.%[1]s", copied.Name, copied.ColumnList, sourceSchema))
		require.NoError(t, err, copied.Name)
	}
}
