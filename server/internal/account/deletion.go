package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// DeleteUser deletes an account, and with it every row that the schema cascades to. A coach's
// members get another coach first.
func DeleteUser(ctx context.Context, store *record.Store, userID uuid.UUID) error {
	var signals []record.Signal
	err := store.RunTransaction(ctx, func(queries *db.Queries) (err error) {
		// The coach's inbox is not among the member's rows.
		if _, err := queries.DeleteThreadNotifications(ctx, userID); err != nil {
			return err
		}
		if signals, err = applyAccess(ctx, queries, userID, Access{Role: new(api.RoleMember), Tier: new(api.TierFree)}, store.Now()); err != nil {
			return err
		}
		teamIDs, err := queries.ListUserTeamIDs(ctx, userID)
		if err != nil {
			return err
		}
		for _, teamID := range teamIDs {
			signals = append(signals, record.Signal{Kind: record.SignalTeamChanged, ID: teamID})
		}
		return queries.DeleteUser(ctx, userID)
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	store.Signals.Add(signals...)
	return nil
}
