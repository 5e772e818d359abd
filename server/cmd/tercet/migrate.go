package main

import (
	"context"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"

	"tercet/internal/app"
	"tercet/internal/postgres"
)

func migrateDatabase(context.Context, *cli.Command) error {
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	return postgres.Migrate(config.DatabaseURL)
}
