package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/checkin"
	"tercet/internal/pillarday"
	"tercet/internal/today"
)

func (s *Server) GetToday(ctx context.Context, _ api.GetTodayRequestObject) (api.GetTodayResponseObject, error) {
	day, err := today.Get(ctx, s.Store, getMember(ctx), s.Catalog.Quotes)
	return api.GetToday200JSONResponse(day), err
}

func (s *Server) MergePillarDay(ctx context.Context, request api.MergePillarDayRequestObject) (api.MergePillarDayResponseObject, error) {
	day, err := pillarday.MergeFlags(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, request.Date, *request.Body)
	return api.MergePillarDay200JSONResponse(day), err
}

func (s *Server) SaveCheckIn(ctx context.Context, request api.SaveCheckInRequestObject) (api.SaveCheckInResponseObject, error) {
	checkIn, err := checkin.Save(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveCheckIn200JSONResponse(checkIn), err
}
