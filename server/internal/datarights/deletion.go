// Package datarights exports and deletes everything that the server holds about a member.
package datarights

import (
	"context"

	"github.com/google/uuid"

	"tercet/internal/account"
	"tercet/internal/coaching"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/wearable"
)

// DeleteAccount revokes the provider tokens of userID and deletes every row. A job then removes the files.
func DeleteAccount(ctx context.Context, wearables *wearable.Service, userID uuid.UUID) error {
	if err := revokeLinks(ctx, wearables, userID); err != nil {
		return err
	}
	// A slow provider can have exhausted the request's timeout, and the deletion must still happen.
	return account.DeleteUser(context.WithoutCancel(ctx), wearables.Store, userID)
}

// DeleteRecoveryData deletes owner's readings, and revokes the links that would bring them back.
func DeleteRecoveryData(ctx context.Context, wearables *wearable.Service, owner member.Member) error {
	if err := revokeLinks(ctx, wearables, owner.ID); err != nil {
		return err
	}
	return record.WriteWithoutResult(ctx, wearables.Store, owner, nil, func(tx *record.Tx) error {
		if _, err := coaching.SignalCoach(ctx, tx); err != nil {
			return err
		}
		return tx.DeleteRecoveryData(ctx, db.DeleteRecoveryDataParams{UserID: owner.ID, Revision: tx.Revision})
	})
}

func revokeLinks(ctx context.Context, wearables *wearable.Service, userID uuid.UUID) error {
	for providerID := range wearables.Providers {
		if err := wearables.RevokeLink(ctx, userID, providerID); err != nil {
			return err
		}
	}
	return nil
}
