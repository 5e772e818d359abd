// Package record runs writes to a member's synced records: one transaction under the member's
// row lock, with a new revision, idempotency and tombstones.
package record

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
)

// Store is the database together with the server's clock.
type Store struct {
	*postgres.Database
	Now     func() time.Time
	Signals SignalBuffer
}

// Tx is one write of one member.
type Tx struct {
	*db.Queries
	Member member.Member
	Now    time.Time
	// Revision goes into every row that the write changes. In a replay it is the original write's.
	Revision int64
	// IsReplay is true for a repeated idempotency key. The write must then only read its response.
	IsReplay bool

	transaction *postgres.Transaction
	signals     []Signal
}

// SendBatch runs the queued queries in one round trip.
func (tx *Tx) SendBatch(ctx context.Context, batch *pgx.Batch) error {
	return tx.transaction.SendBatch(ctx, batch)
}

// Defer adds a statement whose result the write does not need to its next round trip.
func (tx *Tx) Defer(query string, arguments ...any) *pgx.QueuedQuery {
	return tx.transaction.Defer(query, arguments...)
}

// ReserveRevisions takes count further revisions and returns the first. A large write spreads its rows
// over them, since a sync page never splits a revision.
func (tx *Tx) ReserveRevisions(ctx context.Context, count int) (int64, error) {
	lastRevision, err := tx.AdvanceRevision(ctx, db.AdvanceRevisionParams{UserID: tx.Member.ID, Count: int64(count)})
	if err != nil {
		return 0, fmt.Errorf("reserve %d revisions: %w", count, err)
	}
	return lastRevision - int64(count) + 1, nil
}

// RevisionRange selects the rows of one sync page. It converts to the parameters of each
// ListChanged query.
type RevisionRange struct {
	UserID          uuid.UUID
	AfterRevision   int64
	ThroughRevision int64
}

// Write runs apply in a transaction that holds owner's row lock. idempotencyKey may be nil.
// A replay is always rolled back.
func Write[T any](
	ctx context.Context, store *Store, owner member.Member, idempotencyKey *string, apply func(tx *Tx) (T, error),
) (T, error) {
	return ReadAndWrite(ctx, store, owner, idempotencyKey, &pgx.Batch{}, apply)
}

// ReadAndWrite is Write for an apply that needs the results of reads. They run once the lock is held, in
// the round trip that takes it.
func ReadAndWrite[T any](
	ctx context.Context, store *Store, owner member.Member, idempotencyKey *string, reads *pgx.Batch, apply func(tx *Tx) (T, error),
) (T, error) {
	var zero T
	transaction, err := store.Begin(ctx)
	if err != nil {
		return zero, fmt.Errorf("begin write: %w", err)
	}
	defer transaction.Close(ctx)

	tx := &Tx{Queries: db.New(transaction), Member: owner, Now: store.Now(), transaction: transaction}
	var nextRevision int64
	tx.Defer(db.StartWrite, owner.ID, idempotencyKey, tx.Now).
		QueryRow(func(row pgx.Row) error { return row.Scan(&nextRevision, &tx.Revision) })
	if err := tx.SendBatch(ctx, reads); err != nil {
		return zero, fmt.Errorf("start write of user %s: %w", owner.ID, err)
	}
	tx.IsReplay = tx.Revision != nextRevision

	result, err := apply(tx)
	if err != nil || tx.IsReplay {
		return result, err
	}
	if err := transaction.Commit(ctx); err != nil {
		return zero, fmt.Errorf("commit write: %w", err)
	}
	store.Signals.Add(tx.signals...)
	return result, nil
}

// WriteWithoutResult is Write for an apply that returns only an error.
func WriteWithoutResult(ctx context.Context, store *Store, owner member.Member, idempotencyKey *string, apply func(tx *Tx) error) error {
	_, err := Write(ctx, store, owner, idempotencyKey, func(tx *Tx) (struct{}, error) { return struct{}{}, apply(tx) })
	return err
}
