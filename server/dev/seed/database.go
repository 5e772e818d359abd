package seed

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"tercet/internal/postgres"
)

// markerTable marks a development database, and lists the accounts whose seed is complete.
const markerTable = "dev_seeded_accounts"

// ClaimDatabase marks an empty database as a development one. It rejects an unmarked database
// that holds any row, since the dev entry would add public logins and free purchases to it.
func ClaimDatabase(ctx context.Context, database *postgres.Database) error {
	tableNames, err := queryStrings(ctx, database,
		"SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename NOT IN ('schema_migrations', 'database_epoch')")
	if err != nil || slices.Contains(tableNames, markerTable) {
		return err
	}
	for _, tableName := range tableNames {
		var hasRows bool
		query := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{tableName}.Sanitize() + ")"
		if err := database.Pool.QueryRow(ctx, query).Scan(&hasRows); err != nil {
			return fmt.Errorf("read table %s: %w", tableName, err)
		}
		if hasRows {
			return fmt.Errorf("DATABASE_URL must name an empty database or one that the dev server seeded, but table %s has other rows", tableName)
		}
	}
	_, err = database.Pool.Exec(ctx, "CREATE TABLE "+markerTable+" (email text PRIMARY KEY)")
	return err
}

func queryStrings(ctx context.Context, database *postgres.Database, query string) ([]string, error) {
	rows, err := database.Pool.Query(ctx, query)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[string])
}
