package fake

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/purchase"
)

// ReceiptVerifier accepts the receipts "fake:free", "fake:aligned" and "fake:elite".
type ReceiptVerifier struct{}

// VerifyReceipt implements purchase.ReceiptVerifier.
func (ReceiptVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (api.Tier, error) {
	tierName, hasPrefix := strings.CutPrefix(receipt, "fake:")
	if !hasPrefix || !api.Tier(tierName).Valid() {
		return "", purchase.ErrInvalidReceipt
	}
	return api.Tier(tierName), nil
}
