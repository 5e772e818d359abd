package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/urfave/cli/v3"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/app"
	"tercet/internal/auth"
	"tercet/internal/postgres"
	"tercet/internal/record"
)

func setUserTier(ctx context.Context, command *cli.Command) error {
	return updateUserAccess(ctx, command, account.Access{Tier: new(api.Tier(command.Args().Get(1)))})
}

func setUserRole(ctx context.Context, command *cli.Command) error {
	return updateUserAccess(ctx, command, account.Access{Role: new(api.Role(command.Args().Get(1)))})
}

func updateUserAccess(ctx context.Context, command *cli.Command, access account.Access) error {
	email, err := auth.NormalizeEmail(command.Args().First())
	if err != nil {
		return err
	}
	config, err := env.ParseAs[app.DatabaseConfig]()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()

	row, err := database.GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("no account has the email %s", email)
	}
	if err != nil {
		return fmt.Errorf("get user by email: %w", err)
	}
	user, err := account.UpdateAccess(ctx, &record.Store{Database: database, Now: time.Now}, row.ID, access)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Root().Writer, "%s: role %s, tier %s\n", user.Email, user.Role, user.Tier)
	return err
}
