// Package purchase sets a member's tier from an app store receipt.
package purchase

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// ErrInvalidReceipt is a verifier's error for a receipt that proves no purchase by the member.
var ErrInvalidReceipt = problem.NewInvalidField("receipt", "does not prove a purchase by this member")

// ReceiptVerifier returns the tier that a receipt proves for userID.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (api.Tier, error)
}

// RedeemReceipt gives owner the tier of receipt. A nil verifier means that purchases are closed.
func RedeemReceipt(
	ctx context.Context, store *record.Store, verifier ReceiptVerifier, owner member.Member, receipt string,
) (api.User, error) {
	if verifier == nil {
		return api.User{}, problem.New(api.ProblemCodePurchasesClosed, "purchases are not open")
	}
	purchasedTier, err := verifier.VerifyReceipt(ctx, owner.ID, receipt)
	if err != nil {
		return api.User{}, fmt.Errorf("verify receipt: %w", err)
	}
	return account.UpdateAccess(ctx, store, owner.ID, account.Access{Tier: &purchasedTier})
}
