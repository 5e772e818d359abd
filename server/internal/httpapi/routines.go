package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/routine"
)

func (s *Server) SaveRoutine(ctx context.Context, request api.SaveRoutineRequestObject) (api.SaveRoutineResponseObject, error) {
	stored, err := routine.Save(ctx, s.Store, s.Catalog, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveRoutine200JSONResponse(stored), err
}

func (s *Server) DeleteRoutine(ctx context.Context, request api.DeleteRoutineRequestObject) (api.DeleteRoutineResponseObject, error) {
	return api.DeleteRoutine204Response{}, routine.Delete(ctx, s.Store, getMember(ctx), request.ID)
}
