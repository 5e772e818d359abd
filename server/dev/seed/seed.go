package seed

import (
	"context"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"

	"tercet/dev/fake"
	"tercet/internal/app"
)

// CreateAccounts seeds the accounts that a claimed database lacks, and leaves the others as they are.
func CreateAccounts(ctx context.Context, application *app.App, wearableProvider *fake.WearableProvider, accounts []Account) error {
	seededEmails, err := queryStrings(ctx, application.Store.Database, "SELECT email FROM "+markerTable)
	if err != nil {
		return fmt.Errorf("list seeded accounts: %w", err)
	}
	texts, err := loadTexts()
	if err != nil {
		return err
	}
	group, groupContext := errgroup.WithContext(ctx)
	for accountIndex, definition := range accounts {
		if !slices.Contains(seededEmails, definition.Email) {
			group.Go(func() error {
				return seedAccount(groupContext, newHistory(application, wearableProvider, texts, accountIndex), definition, application.Auth.BcryptCost)
			})
		}
	}
	if err := group.Wait(); err != nil || slices.Contains(seededEmails, colleagueDomain) {
		return err
	}
	return seedCommunity(ctx, application, texts, accounts)
}

func seedAccount(ctx context.Context, memberHistory *history, definition Account, bcryptCost int) error {
	pool := memberHistory.store.Pool
	// An interrupted run can have left the account with part of its history.
	if _, err := pool.Exec(ctx, "DELETE FROM users WHERE email = $1", definition.Email); err != nil {
		return fmt.Errorf("delete incomplete account %s: %w", definition.Key, err)
	}
	user, err := CreateMember(ctx, memberHistory.store, definition, bcryptCost)
	if err != nil {
		return err
	}
	if user.IsOnboarded {
		if err := memberHistory.saveHistory(ctx, user); err != nil {
			return fmt.Errorf("seed history of account %s: %w", definition.Key, err)
		}
	}
	_, err = pool.Exec(ctx, "INSERT INTO "+markerTable+" VALUES ($1)", definition.Email)
	return err
}
