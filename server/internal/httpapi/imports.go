package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/importer"
)

func (s *Server) ListImports(ctx context.Context, _ api.ListImportsRequestObject) (api.ListImportsResponseObject, error) {
	imports, err := importer.ListImports(ctx, s.Store, getMember(ctx))
	return api.ListImports200JSONResponse(imports), err
}

func (s *Server) ImportWorkouts(ctx context.Context, request api.ImportWorkoutsRequestObject) (api.ImportWorkoutsResponseObject, error) {
	defer discardParts(request.Body)
	file, err := openPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportFile(ctx, s.Store, s.Catalog, getMember(ctx), file, request.Params)
	return api.ImportWorkouts200JSONResponse(result), err
}

func (s *Server) UndoImport(ctx context.Context, request api.UndoImportRequestObject) (api.UndoImportResponseObject, error) {
	return api.UndoImport204Response{}, importer.UndoImport(ctx, s.Store, s.Catalog, getMember(ctx), request.ID)
}
