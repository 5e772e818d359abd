package main

import (
	"context"
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"tercet/internal/app"
	"tercet/internal/postgres"
	"tercet/internal/record"
)

func migrateDatabase(context.Context, *cli.Command) error {
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	return postgres.Migrate(config.DatabaseURL)
}

func finishRestore(ctx context.Context, command *cli.Command) error {
	return runWithStore(ctx, func(store *record.Store) error {
		if err := store.FinishRestore(ctx); err != nil {
			return fmt.Errorf("finish restore: %w", err)
		}
		_, err := fmt.Fprintln(command.Root().Writer, "Epoch replaced and sessions revoked")
		return err
	})
}

func runWithStore(ctx context.Context, run func(store *record.Store) error) error {
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	return run(&record.Store{Database: database, Now: time.Now})
}
