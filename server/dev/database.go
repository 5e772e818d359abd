package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"tercet/dev/seed"
	"tercet/internal/postgres"
)

// prepareDatabase creates the database if it is missing, claims it and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) (*postgres.Database, error) {
	database, err := postgres.Open(ctx, databaseURL)
	if cause, isPostgres := errors.AsType[*pgconn.PgError](err); isPostgres && cause.Code == pgerrcode.InvalidCatalogName {
		if err := createDatabase(ctx, databaseURL); err != nil {
			return nil, fmt.Errorf("create the database of DATABASE_URL: %w", err)
		}
		database, err = postgres.Open(ctx, databaseURL)
	}
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL, or set DATABASE_URL as in postgres://user:password@localhost:5432/tercet_dev\n%w", err)
	}
	if err = seed.ClaimDatabase(ctx, database); err == nil {
		err = postgres.Migrate(databaseURL)
	}
	if err != nil {
		database.Close()
		return nil, err
	}
	return database, nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := config.ConnConfig.Database
	config.ConnConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	return err
}
