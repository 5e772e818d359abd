package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
)

// ErrDeleted is the error for a write to a record that has a tombstone.
var ErrDeleted = problem.New(api.ProblemCodeRecordDeleted, "the record was deleted")

// IsDeleted reports whether the member deleted recordID from collection.
func (tx *Tx) IsDeleted(ctx context.Context, collection api.Collection, recordID uuid.UUID) (bool, error) {
	isDeleted, err := tx.IsRecordDeleted(ctx, db.IsRecordDeletedParams{
		UserID: tx.Member.ID, RecordID: recordID, Collection: string(collection),
	})
	if err != nil {
		return false, fmt.Errorf("look up tombstone of %s: %w", recordID, err)
	}
	return isDeleted, nil
}

// CheckNotDeleted returns ErrDeleted when the member deleted recordID from collection.
func (tx *Tx) CheckNotDeleted(ctx context.Context, collection api.Collection, recordID uuid.UUID) error {
	isDeleted, err := tx.IsDeleted(ctx, collection, recordID)
	if isDeleted {
		return ErrDeleted
	}
	return err
}

// Delete runs deleteRow, which returns the number of rows that it deleted, and leaves a tombstone.
// Deleting a record again succeeds; an unknown or foreign recordID is problem.ErrNotFound.
func Delete(
	ctx context.Context, store *Store, owner member.Member, collection api.Collection, recordID uuid.UUID,
	deleteRow func(tx *Tx) (int64, error),
) error {
	return WriteWithoutResult(ctx, store, owner, nil, func(tx *Tx) error { return tx.deleteRecord(ctx, collection, recordID, deleteRow) })
}

func (tx *Tx) deleteRecord(
	ctx context.Context, collection api.Collection, recordID uuid.UUID, deleteRow func(tx *Tx) (int64, error),
) error {
	if isDeleted, err := tx.IsDeleted(ctx, collection, recordID); err != nil || isDeleted {
		return err
	}
	rowCount, err := deleteRow(tx)
	if err != nil {
		return fmt.Errorf("delete %s from %s: %w", recordID, collection, err)
	}
	if rowCount == 0 {
		return problem.ErrNotFound
	}
	return tx.CreateDeletion(ctx, db.CreateDeletionParams{
		UserID: tx.Member.ID, RecordID: recordID, Collection: string(collection), Revision: tx.Revision,
	})
}
