package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/journal"
	"tercet/internal/keyset"
)

func (s *Server) ListJournalEntries(ctx context.Context, request api.ListJournalEntriesRequestObject) (api.ListJournalEntriesResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	entries, err := journal.ListEntries(ctx, s.Store, getMember(ctx), page)
	return api.ListJournalEntries200JSONResponse(entries), err
}

func (s *Server) SaveJournalEntry(ctx context.Context, request api.SaveJournalEntryRequestObject) (api.SaveJournalEntryResponseObject, error) {
	entry, err := journal.SaveEntry(ctx, s.Store, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveJournalEntry200JSONResponse(entry), err
}

func (s *Server) DeleteJournalEntry(ctx context.Context, request api.DeleteJournalEntryRequestObject) (api.DeleteJournalEntryResponseObject, error) {
	return api.DeleteJournalEntry204Response{}, journal.DeleteEntry(ctx, s.Store, getMember(ctx), request.ID)
}
