package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/bodymetric"
)

func (s *Server) SaveBodyMetric(ctx context.Context, request api.SaveBodyMetricRequestObject) (api.SaveBodyMetricResponseObject, error) {
	stored, err := bodymetric.Save(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveBodyMetric200JSONResponse(stored), err
}

func (s *Server) DeleteBodyMetric(ctx context.Context, request api.DeleteBodyMetricRequestObject) (api.DeleteBodyMetricResponseObject, error) {
	return api.DeleteBodyMetric204Response{}, bodymetric.Delete(ctx, s.Store, getMember(ctx), request.ID)
}
