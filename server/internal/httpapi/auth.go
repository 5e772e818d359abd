package httpapi

import (
	"context"

	"tercet/internal/api"
)

func (s *Server) SendVerificationCode(ctx context.Context, request api.SendVerificationCodeRequestObject) (api.SendVerificationCodeResponseObject, error) {
	return api.SendVerificationCode204Response{}, s.Auth.SendVerificationCode(ctx, *request.Body, s.resolveClientAddress(ctx))
}

func (s *Server) CreateAccount(ctx context.Context, request api.CreateAccountRequestObject) (api.CreateAccountResponseObject, error) {
	session, err := s.Auth.CreateAccount(ctx, *request.Body)
	return api.CreateAccount200JSONResponse{AuthSessionJSONResponse: api.AuthSessionJSONResponse(session)}, err
}

func (s *Server) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	session, err := s.Auth.ResetPassword(ctx, *request.Body)
	return api.ResetPassword200JSONResponse{AuthSessionJSONResponse: api.AuthSessionJSONResponse(session)}, err
}

func (s *Server) CreateAuthSession(ctx context.Context, request api.CreateAuthSessionRequestObject) (api.CreateAuthSessionResponseObject, error) {
	session, err := s.Auth.SignIn(ctx, *request.Body, s.resolveClientAddress(ctx))
	return api.CreateAuthSession200JSONResponse{AuthSessionJSONResponse: api.AuthSessionJSONResponse(session)}, err
}

func (s *Server) RefreshAuthSession(ctx context.Context, request api.RefreshAuthSessionRequestObject) (api.RefreshAuthSessionResponseObject, error) {
	session, err := s.Auth.RotateRefreshToken(ctx, request.Body.RefreshToken)
	return api.RefreshAuthSession200JSONResponse{AuthSessionJSONResponse: api.AuthSessionJSONResponse(session)}, err
}

func (s *Server) RevokeAuthSession(ctx context.Context, request api.RevokeAuthSessionRequestObject) (api.RevokeAuthSessionResponseObject, error) {
	return api.RevokeAuthSession204Response{}, s.Auth.SignOut(ctx, request.Body.RefreshToken)
}
