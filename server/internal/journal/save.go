package journal

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// SaveEntry creates or edits an entry. An edit that conflicts with another edit or with a deletion
// is stored as a copy, so no text is lost.
func SaveEntry(
	ctx context.Context, store *record.Store, owner member.Member, idempotencyKey *string, input api.JournalEntryInput,
) (api.JournalEntry, error) {
	if err := problem.CheckNotBlank("body", input.Body); err != nil {
		return api.JournalEntry{}, err
	}
	row, err := record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (db.JournalEntry, error) {
		if tx.IsReplay {
			return rebuildResponse(ctx, tx, input)
		}
		return upsertEntry(ctx, tx, input)
	})
	if err != nil {
		return api.JournalEntry{}, fmt.Errorf("save journal entry %s: %w", input.ID, err)
	}
	return toEntry(row), nil
}

func upsertEntry(ctx context.Context, tx *record.Tx, input api.JournalEntryInput) (db.JournalEntry, error) {
	stored, err := tx.GetJournalEntry(ctx, input.ID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return saveMissingEntry(ctx, tx, input)
	case err != nil:
		return db.JournalEntry{}, err
	case stored.UserID != tx.Member.ID:
		return db.JournalEntry{}, problem.ErrNotFound
	case convert.ValueOrZero(input.BaseRevision) != stored.Revision && !hasSameText(stored, input):
		return createCopy(ctx, tx, input)
	default:
		return tx.UpdateJournalEntry(ctx, db.UpdateJournalEntryParams{
			ID: input.ID, Title: input.Title, Body: input.Body, Revision: tx.Revision,
		})
	}
}

func saveMissingEntry(ctx context.Context, tx *record.Tx, input api.JournalEntryInput) (db.JournalEntry, error) {
	isDeleted, err := tx.IsDeleted(ctx, api.CollectionJournalEntries, input.ID)
	switch {
	case err != nil:
		return db.JournalEntry{}, err
	case !isDeleted:
		return createEntry(ctx, tx, input, nil)
	case convert.ValueOrZero(input.BaseRevision) > 0:
		return createCopy(ctx, tx, input)
	default:
		return db.JournalEntry{}, record.ErrDeleted
	}
}

func createCopy(ctx context.Context, tx *record.Tx, input api.JournalEntryInput) (db.JournalEntry, error) {
	originalID := input.ID
	input.ID = deriveCopyID(originalID, tx.Revision)
	return createEntry(ctx, tx, input, &originalID)
}

func createEntry(ctx context.Context, tx *record.Tx, input api.JournalEntryInput, copyOfID *uuid.UUID) (db.JournalEntry, error) {
	day, err := tx.ResolveLocalDay(input.CreatedAt, input.TimeZone)
	if err != nil {
		return db.JournalEntry{}, err
	}
	if err := pillarday.MarkDone(ctx, tx, api.PillarMental, day.Date); err != nil {
		return db.JournalEntry{}, err
	}
	return tx.CreateJournalEntry(ctx, db.CreateJournalEntryParams{
		ID:        input.ID,
		UserID:    tx.Member.ID,
		Kind:      string(input.Kind),
		LocalDate: day.Date,
		CreatedAt: input.CreatedAt,
		TimeZone:  day.TimeZone,
		Title:     input.Title,
		Body:      input.Body,
		PromptID:  input.PromptID,
		CopyOfID:  copyOfID,
		Revision:  tx.Revision,
	})
}

// rebuildResponse returns the entry as the original request stored it. Answering with a later
// revision would let the client base its next edit on text that it has never shown.
func rebuildResponse(ctx context.Context, tx *record.Tx, input api.JournalEntryInput) (db.JournalEntry, error) {
	row, err := tx.GetJournalEntry(ctx, deriveCopyID(input.ID, tx.Revision))
	if errors.Is(err, pgx.ErrNoRows) {
		row, err = tx.GetJournalEntry(ctx, input.ID)
	}
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return db.JournalEntry{}, record.ErrDeleted
	case err != nil:
		return db.JournalEntry{}, err
	case row.UserID != tx.Member.ID:
		return db.JournalEntry{}, problem.ErrNotFound
	case row.Revision < tx.Revision:
		// The request never changed this row: it made a copy, which has been deleted since.
		return db.JournalEntry{}, record.ErrDeleted
	}
	row.Title, row.Body, row.Revision = input.Title, input.Body, tx.Revision
	return row, nil
}

// deriveCopyID is deterministic, so a replay finds the copy that its original request made.
func deriveCopyID(originalID uuid.UUID, revision int64) uuid.UUID {
	return uuid.NewSHA1(originalID, []byte(strconv.FormatInt(revision, 10)))
}

func hasSameText(stored db.JournalEntry, input api.JournalEntryInput) bool {
	return stored.Body == input.Body && convert.ValueOrZero(stored.Title) == convert.ValueOrZero(input.Title)
}
