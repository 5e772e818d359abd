package httpapi

import (
	"context"
	"strings"

	"tercet/internal/api"
	"tercet/internal/convert"
)

func (s *Server) GetCatalog(_ context.Context, request api.GetCatalogRequestObject) (api.GetCatalogResponseObject, error) {
	// The header can list several tags, and a compressing proxy marks them as weak.
	if strings.Contains(convert.ValueOrZero(request.Params.IfNoneMatch), s.Catalog.ETag) {
		return api.GetCatalog304Response{}, nil
	}
	return api.GetCatalog200JSONResponse{
		Body:    s.Catalog.Catalog,
		Headers: api.GetCatalog200ResponseHeaders{ETag: s.Catalog.ETag},
	}, nil
}
