package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tercet/internal/postgres"
)

const defaultDatabaseURL = "postgres:///postgres"

// CreateDatabaseURL creates an empty schema that ends with the test, and returns a URL whose
// connections see only that schema.
func CreateDatabaseURL(t testing.TB) string {
	t.Helper()
	baseURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
	connection, err := pgx.Connect(t.Context(), baseURL)
	require.NoError(t, err, "the tests need PostgreSQL; set TEST_DATABASE_URL if it is not at %s", defaultDatabaseURL)

	schemaName := "tercet_test_" + strings.ToLower(rand.Text())
	_, err = connection.Exec(t.Context(), "CREATE SCHEMA "+schemaName)
	require.NoError(t, err)
	t.Cleanup(func() {
		_, err := connection.Exec(context.Background(), "DROP SCHEMA "+schemaName+" CASCADE")
		require.NoError(t, err)
		require.NoError(t, connection.Close(context.Background()))
	})

	schemaURL, err := url.Parse(baseURL)
	require.NoError(t, err)
	query := schemaURL.Query()
	query.Set("search_path", schemaName)
	query.Set("synchronous_commit", "off")
	// Parallel tests share PostgreSQL's connection limit.
	query.Set("pool_max_conns", "4")
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String()
}

// OpenDatabase returns a migrated database that no other test sees.
func OpenDatabase(t testing.TB) *postgres.Database {
	t.Helper()
	databaseURL := CreateDatabaseURL(t)
	require.NoError(t, postgres.Migrate(databaseURL))
	database, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(database.Close)
	return database
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(tableName string) (rowCount int) {
	s.t.Helper()
	query := "SELECT count(*) FROM " + pgx.Identifier{tableName}.Sanitize()
	require.NoError(s.t, s.Database.Pool.QueryRow(s.t.Context(), query).Scan(&rowCount))
	return rowCount
}
