package httpapi

import (
	"context"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/datarights"
)

func (s *Server) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := account.GetUser(ctx, s.Store.Queries, getMember(ctx).ID, s.Store.Now())
	return api.GetUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (s *Server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := account.UpdateUser(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.UpdateUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, s.Auth.ChangePassword(ctx, getMember(ctx), *request.Body)
}

func (s *Server) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if _, err := s.Auth.ConfirmPassword(ctx, getMember(ctx), "password", request.Body.Password); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, datarights.DeleteAccount(ctx, s.Wearables, getMember(ctx).ID)
}

func (s *Server) DeleteRecoveryData(ctx context.Context, _ api.DeleteRecoveryDataRequestObject) (api.DeleteRecoveryDataResponseObject, error) {
	return api.DeleteRecoveryData204Response{}, datarights.DeleteRecoveryData(ctx, s.Wearables, getMember(ctx))
}
