package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
)

// Upsert is the save of one record whose last write wins.
type Upsert[Row any] struct {
	Collection api.Collection
	RecordID   uuid.UUID
	// GetRow reads the stored row, for a replay.
	GetRow func(tx *Tx) (Row, error)
	// UpsertRow creates or replaces the row.
	UpsertRow func(tx *Tx) (Row, error)
}

// Save runs upsert in a Write and returns the stored row. A deleted record is ErrDeleted.
func Save[Row any](ctx context.Context, store *Store, owner member.Member, idempotencyKey *string, upsert Upsert[Row]) (Row, error) {
	var (
		reads     pgx.Batch
		isDeleted bool
	)
	postgres.QueueValue(&reads, &isDeleted, db.IsRecordDeleted, owner.ID, upsert.RecordID, string(upsert.Collection))
	row, err := ReadAndWrite(ctx, store, owner, idempotencyKey, &reads, func(tx *Tx) (row Row, err error) {
		if isDeleted {
			return row, ErrDeleted
		}
		if tx.IsReplay {
			return upsert.GetRow(tx)
		}
		return upsert.UpsertRow(tx)
	})
	if err != nil {
		return row, fmt.Errorf("save %s in %s: %w", upsert.RecordID, upsert.Collection, err)
	}
	return row, nil
}
