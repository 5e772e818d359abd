//go:build integration

package faulttest_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tercet/dev/seed"
	"tercet/internal/apitest"
	"tercet/internal/postgres"
)

type table struct {
	Name       string
	ColumnList string
}

// seedAccount fills the server's database with one dev account and its history.
func seedAccount(t *testing.T, server *apitest.Server) {
	t.Helper()
	accounts, err := seed.ReadAccounts("../../../dev/accounts.json")
	require.NoError(t, err)
	accounts = slices.DeleteFunc(accounts, func(account seed.Account) bool { return account.Key != "aligned" })
	require.NoError(t, seed.ClaimDatabase(t.Context(), server.Database))
	require.NoError(t, seed.CreateAccounts(t.Context(), server.App, server.WearableProvider, accounts))
}

// listTables returns the tables in order of creation, so each follows those that it references.
func listTables(t *testing.T, database *postgres.Database) []table {
	t.Helper()
	rows, err := database.Pool.Query(t.Context(), `
		SELECT table_name::text, string_agg(quote_ident(column_name), ', ' ORDER BY ordinal_position)
		FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'
			AND table_name <> 'schema_migrations' AND is_generated = 'NEVER'
		GROUP BY table_name ORDER BY table_name::text::regclass`)
	require.NoError(t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowToStructByPos[table])
	require.NoError(t, err)
	return tables
}

// hashTables returns a digest of each table's rows, by table name.
func hashTables(t *testing.T, database *postgres.Database, tables []table) map[string]string {
	t.Helper()
	digests := map[string]string{}
	for _, hashed := range tables {
		query := fmt.Sprintf(
			"SELECT md5(coalesce(string_agg(item::text, '' ORDER BY item::text), '')) FROM (SELECT %s FROM %s) AS item",
			hashed.ColumnList, hashed.Name)
		var digest string
		require.NoError(t, database.Pool.QueryRow(t.Context(), query).Scan(&digest))
		digests[hashed.Name] = digest
	}
	return digests
}
