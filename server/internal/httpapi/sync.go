package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/changefeed"
	"tercet/internal/convert"
)

func (s *Server) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	page, err := changefeed.ListChanges(ctx, s.Store, getMember(ctx).ID, convert.ValueOrZero(request.Params.Cursor))
	return api.ListChanges200JSONResponse(page), err
}
