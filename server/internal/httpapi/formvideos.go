package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/keyset"
)

func (s *Server) ListFormVideos(ctx context.Context, request api.ListFormVideosRequestObject) (api.ListFormVideosResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	videos, err := s.FormVideos.List(ctx, getMember(ctx).ID, page)
	return api.ListFormVideos200JSONResponse(videos), err
}

func (s *Server) CreateFormVideo(ctx context.Context, request api.CreateFormVideoRequestObject) (api.CreateFormVideoResponseObject, error) {
	video, err := s.FormVideos.Create(ctx, getMember(ctx), *request.Body)
	return api.CreateFormVideo200JSONResponse(video), err
}

func (s *Server) GetFormVideo(ctx context.Context, request api.GetFormVideoRequestObject) (api.GetFormVideoResponseObject, error) {
	video, err := s.FormVideos.Get(ctx, getMember(ctx), request.ID)
	return api.GetFormVideo200JSONResponse(video), err
}

func (s *Server) DeleteFormVideo(ctx context.Context, request api.DeleteFormVideoRequestObject) (api.DeleteFormVideoResponseObject, error) {
	return api.DeleteFormVideo204Response{}, s.FormVideos.Delete(ctx, getMember(ctx), request.ID)
}

func (s *Server) ListPendingFormVideos(ctx context.Context, _ api.ListPendingFormVideosRequestObject) (api.ListPendingFormVideosResponseObject, error) {
	videos, err := s.FormVideos.ListPending(ctx, getMember(ctx))
	return api.ListPendingFormVideos200JSONResponse(videos), err
}

func (s *Server) GetCoachedFormVideo(ctx context.Context, request api.GetCoachedFormVideoRequestObject) (api.GetCoachedFormVideoResponseObject, error) {
	video, err := s.FormVideos.GetForCoach(ctx, getMember(ctx), request.ID)
	return api.GetCoachedFormVideo200JSONResponse(video), err
}

func (s *Server) SaveFormFeedback(ctx context.Context, request api.SaveFormFeedbackRequestObject) (api.SaveFormFeedbackResponseObject, error) {
	video, err := s.FormVideos.SaveFeedback(ctx, getMember(ctx), request.ID, request.Body.Feedback)
	return api.SaveFormFeedback200JSONResponse(video), err
}
