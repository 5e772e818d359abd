package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/challenge"
)

func (s *Server) SaveChallengeCompletion(ctx context.Context, request api.SaveChallengeCompletionRequestObject) (api.SaveChallengeCompletionResponseObject, error) {
	completion, err := challenge.SaveCompletion(ctx, s.Store, s.Catalog, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveChallengeCompletion200JSONResponse(completion), err
}
