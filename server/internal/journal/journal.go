// Package journal stores journal, gratitude and mindset entries.
package journal

import (
	"context"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// ListEntries returns one page of owner's entries, newest first.
func ListEntries(ctx context.Context, store *record.Store, owner member.Member, page keyset.Page) (api.JournalEntryPage, error) {
	rows, nextCursor, err := keyset.ListOwnedRows(ctx, store.ListJournalEntries, owner.ID, page, func(row db.JournalEntry) keyset.Position {
		return keyset.Position{Time: row.CreatedAt, ID: row.ID}
	})
	return api.JournalEntryPage{Items: convert.Slice(rows, toEntry), NextCursor: nextCursor}, err
}

// DeleteEntry removes an entry. Its day stays done.
func DeleteEntry(ctx context.Context, store *record.Store, owner member.Member, entryID uuid.UUID) error {
	return record.Delete(ctx, store, owner, api.CollectionJournalEntries, entryID, func(tx *record.Tx) (int64, error) {
		return tx.DeleteJournalEntry(ctx, db.DeleteJournalEntryParams{ID: entryID, UserID: owner.ID})
	})
}

// ListChanged returns the entries of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.JournalEntry, error) {
	rows, err := queries.ListChangedJournalEntries(ctx, db.ListChangedJournalEntriesParams(revisions))
	return convert.Slice(rows, toEntry), err
}

func toEntry(row db.JournalEntry) api.JournalEntry {
	return api.JournalEntry{
		ID:        row.ID,
		Kind:      api.JournalKind(row.Kind),
		LocalDate: row.LocalDate,
		CreatedAt: row.CreatedAt,
		TimeZone:  &row.TimeZone,
		Title:     row.Title,
		Body:      row.Body,
		PromptID:  row.PromptID,
		CopyOfID:  row.CopyOfID,
		Revision:  row.Revision,
	}
}
