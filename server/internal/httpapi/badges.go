package httpapi

import (
	"context"

	"tercet/internal/achievement"
	"tercet/internal/api"
)

func (s *Server) ListBadges(ctx context.Context, _ api.ListBadgesRequestObject) (api.ListBadgesResponseObject, error) {
	badges, err := achievement.ListBadges(ctx, s.Store, getMember(ctx))
	return api.ListBadges200JSONResponse(badges), err
}
