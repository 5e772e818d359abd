package postgres_test

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
	"tercet/internal/postgres"
)

const (
	insertItem = "INSERT INTO items VALUES ($1)"
	countItems = "SELECT count(*) FROM items"
)

func beginTransaction(t *testing.T) (*postgres.Database, *postgres.Transaction) {
	t.Helper()
	database, err := postgres.Open(t.Context(), apitest.CreateDatabaseURL(t))
	require.NoError(t, err)
	t.Cleanup(database.Close)
	_, err = database.Pool.Exec(t.Context(), "CREATE TABLE items (id integer PRIMARY KEY)")
	require.NoError(t, err)
	transaction, err := database.Begin(t.Context())
	require.NoError(t, err)
	return database, transaction
}

func scanCount(t *testing.T, row pgx.Row) (rowCount int) {
	t.Helper()
	require.NoError(t, row.Scan(&rowCount))
	return rowCount
}

func TestQuerySeesDeferredStatements(t *testing.T) {
	t.Parallel()
	_, transaction := beginTransaction(t)
	defer transaction.Close(t.Context())

	transaction.Defer(insertItem, 1)

	assert.Equal(t, 1, scanCount(t, transaction.QueryRow(t.Context(), countItems)))
}

func TestCommitRunsDeferredStatements(t *testing.T) {
	t.Parallel()
	database, transaction := beginTransaction(t)
	transaction.Defer(insertItem, 1)

	err := transaction.Commit(t.Context())
	transaction.Close(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 1, scanCount(t, database.Pool.QueryRow(t.Context(), countItems)))
}

func TestFailedDeferredStatementFailsTheCommit(t *testing.T) {
	t.Parallel()
	database, transaction := beginTransaction(t)
	transaction.Defer(insertItem, 1)
	transaction.Defer(insertItem, 1)

	err := transaction.Commit(t.Context())
	transaction.Close(t.Context())

	assert.True(t, postgres.IsUniqueViolation(err))
	assert.Zero(t, scanCount(t, database.Pool.QueryRow(t.Context(), countItems)))
}

func TestCommitAfterAnIgnoredErrorFails(t *testing.T) {
	t.Parallel()
	_, transaction := beginTransaction(t)
	defer transaction.Close(t.Context())
	_, _ = transaction.Exec(t.Context(), "SELECT 1 / 0")

	assert.ErrorIs(t, transaction.Commit(t.Context()), pgx.ErrTxCommitRollback)
}

func TestCloseRollsBack(t *testing.T) {
	t.Parallel()
	database, transaction := beginTransaction(t)
	_, err := transaction.Exec(t.Context(), insertItem, 1)
	require.NoError(t, err)

	transaction.Close(t.Context())

	assert.Zero(t, scanCount(t, database.Pool.QueryRow(t.Context(), countItems)))
}

func TestCloseWithACanceledContextKeepsTheConnection(t *testing.T) {
	t.Parallel()
	database, transaction := beginTransaction(t)
	ctx, cancel := context.WithCancel(t.Context())
	_, err := transaction.Exec(ctx, insertItem, 1)
	require.NoError(t, err)
	cancel()

	transaction.Close(ctx)

	require.NoError(t, database.Pool.Ping(t.Context()))
	assert.EqualValues(t, 1, database.Pool.Stat().NewConnsCount())
}
