package httpapi

import (
	"context"
	"errors"

	"tercet/internal/api"
	"tercet/internal/problem"
)

func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := s.Store.Pool.Ping(ctx); err != nil {
		return nil, errors.Join(problem.New(api.ProblemCodeUnavailable, "the database is unreachable"), err)
	}
	return api.GetReadiness200Response{}, nil
}
