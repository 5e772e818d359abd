package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/purchase"
)

func (s *Server) RedeemPurchase(ctx context.Context, request api.RedeemPurchaseRequestObject) (api.RedeemPurchaseResponseObject, error) {
	user, err := purchase.RedeemReceipt(ctx, s.Store, s.ReceiptVerifier, getMember(ctx), request.Body.Receipt)
	return api.RedeemPurchase200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}
