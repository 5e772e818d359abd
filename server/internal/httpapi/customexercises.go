package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/customexercise"
)

func (s *Server) SaveCustomExercise(ctx context.Context, request api.SaveCustomExerciseRequestObject) (api.SaveCustomExerciseResponseObject, error) {
	exercise, err := customexercise.Save(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveCustomExercise200JSONResponse(exercise), err
}
