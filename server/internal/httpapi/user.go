package httpapi

import (
	"context"

	"tercet/internal/account"
	"tercet/internal/api"
)

func (s *Server) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := account.GetUser(ctx, s.Store.Queries, getMember(ctx).ID, s.Store.Now())
	return api.GetUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (s *Server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := account.UpdateUser(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.UpdateUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}
