package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/recovery"
)

func (s *Server) SaveHealthReadings(ctx context.Context, request api.SaveHealthReadingsRequestObject) (api.SaveHealthReadingsResponseObject, error) {
	result, err := recovery.SaveHealthBatch(ctx, s.Store, getMember(ctx), *request.Body)
	return api.SaveHealthReadings200JSONResponse(result), err
}

func (s *Server) ListWearableLinks(ctx context.Context, _ api.ListWearableLinksRequestObject) (api.ListWearableLinksResponseObject, error) {
	links, err := s.Wearables.ListLinks(ctx, getMember(ctx))
	return api.ListWearableLinks200JSONResponse(links), err
}

func (s *Server) StartWearableAuthorization(ctx context.Context, request api.StartWearableAuthorizationRequestObject) (api.StartWearableAuthorizationResponseObject, error) {
	authorization, err := s.Wearables.StartAuthorization(ctx, getMember(ctx), request.Provider)
	return api.StartWearableAuthorization200JSONResponse(authorization), err
}

func (s *Server) CompleteWearableAuthorization(ctx context.Context, request api.CompleteWearableAuthorizationRequestObject) (api.CompleteWearableAuthorizationResponseObject, error) {
	link, err := s.Wearables.CompleteAuthorization(ctx, getMember(ctx), request.Provider, *request.Body)
	return api.CompleteWearableAuthorization200JSONResponse(link), err
}

func (s *Server) SyncWearableLink(ctx context.Context, request api.SyncWearableLinkRequestObject) (api.SyncWearableLinkResponseObject, error) {
	link, err := s.Wearables.SyncLink(ctx, getMember(ctx), request.Provider)
	return api.SyncWearableLink200JSONResponse(link), err
}

func (s *Server) RevokeWearableLink(ctx context.Context, request api.RevokeWearableLinkRequestObject) (api.RevokeWearableLinkResponseObject, error) {
	return api.RevokeWearableLink204Response{}, s.Wearables.RevokeLink(ctx, getMember(ctx).ID, request.Provider)
}
