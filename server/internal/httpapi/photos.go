package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/keyset"
	"tercet/internal/photo"
)

func (s *Server) ListPhotos(ctx context.Context, request api.ListPhotosRequestObject) (api.ListPhotosResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	photos, err := photo.List(ctx, s.Media, getMember(ctx), request.Params.Pose, page)
	return api.ListPhotos200JSONResponse(photos), err
}

func (s *Server) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	stored, err := photo.Get(ctx, s.Store.Queries, s.Media, getMember(ctx), request.ID)
	return api.GetPhoto200JSONResponse(stored), err
}

func (s *Server) SavePhoto(ctx context.Context, request api.SavePhotoRequestObject) (api.SavePhotoResponseObject, error) {
	stored, err := photo.Save(ctx, s.Media, getMember(ctx), *request.Body)
	return api.SavePhoto200JSONResponse(stored), err
}

func (s *Server) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	return api.DeletePhoto204Response{}, photo.Delete(ctx, s.Store, getMember(ctx), request.ID)
}
