package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/urfave/cli/v3"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/auth"
	"tercet/internal/record"
)

func setUserTier(ctx context.Context, command *cli.Command) error {
	return runWithStore(ctx, func(store *record.Store) error {
		return updateUserAccess(ctx, command, store, account.Access{Tier: new(api.Tier(command.Args().Get(1)))})
	})
}

func setUserRole(ctx context.Context, command *cli.Command) error {
	return runWithStore(ctx, func(store *record.Store) error {
		return updateUserAccess(ctx, command, store, account.Access{Role: new(api.Role(command.Args().Get(1)))})
	})
}

func setUserCoach(ctx context.Context, command *cli.Command) error {
	return runWithStore(ctx, func(store *record.Store) error {
		coachID, err := findUserID(ctx, store, command.Args().Get(1))
		if err != nil {
			return err
		}
		return updateUserAccess(ctx, command, store, account.Access{CoachID: &coachID})
	})
}

func findUserID(ctx context.Context, store *record.Store, rawEmail string) (uuid.UUID, error) {
	email, err := auth.NormalizeEmail(rawEmail)
	if err != nil {
		return uuid.Nil, err
	}
	row, err := store.GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("no account has the email %s", email)
	}
	return row.ID, err
}

func updateUserAccess(ctx context.Context, command *cli.Command, store *record.Store, access account.Access) error {
	userID, err := findUserID(ctx, store, command.Args().First())
	if err != nil {
		return err
	}
	user, err := account.UpdateAccess(ctx, store, userID, access)
	if err != nil {
		return err
	}
	summary := fmt.Sprintf("%s: role %s, tier %s", user.Email, user.Role, user.Tier)
	if user.CoachID != nil {
		coach, err := store.GetUser(ctx, *user.CoachID)
		if err != nil {
			return fmt.Errorf("get coach %s: %w", user.CoachID, err)
		}
		summary += ", coach " + coach.Email
	}
	_, err = fmt.Fprintln(command.Root().Writer, summary)
	return err
}
