package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Transaction saves round trips: a deferred statement is sent with the next batch, or with COMMIT.
// Statements always run in the order in which they were given.
type Transaction struct {
	deferred   *pgx.Batch
	connection *pgxpool.Conn
}

// Begin takes a connection from the pool, and defers BEGIN. The caller must call Close.
func (d *Database) Begin(ctx context.Context) (*Transaction, error) {
	connection, err := d.Pool.Acquire(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire connection: %w", err)
	}
	transaction := &Transaction{deferred: &pgx.Batch{}, connection: connection}
	transaction.Defer("BEGIN")
	return transaction, nil
}

// Defer queues a statement. A callback on it may run after the commit, so it must not decide
// whether the transaction succeeds.
func (t *Transaction) Defer(query string, arguments ...any) *pgx.QueuedQuery {
	return t.deferred.Queue(query, arguments...)
}

// SendBatch runs the deferred statements and then batch, in one round trip.
func (t *Transaction) SendBatch(ctx context.Context, batch *pgx.Batch) error {
	t.deferred.QueuedQueries = append(t.deferred.QueuedQueries, batch.QueuedQueries...)
	return t.sendDeferred(ctx)
}

// Commit runs the deferred statements and commits, in one round trip.
func (t *Transaction) Commit(ctx context.Context) error {
	t.Defer("COMMIT").Exec(func(tag pgconn.CommandTag) error {
		if tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	return t.sendDeferred(ctx)
}

// Close rolls back what was not committed, and returns the connection to the pool.
func (t *Transaction) Close(ctx context.Context) {
	const idleStatus = 'I'
	if t.connection.Conn().PgConn().TxStatus() != idleStatus {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cancellationDelay)
		defer cancel()
		// After a failure the pool closes the connection, which also rolls back.
		_, _ = t.connection.Exec(ctx, "ROLLBACK")
	}
	t.connection.Release()
}

// Exec implements db.DBTX.
func (t *Transaction) Exec(ctx context.Context, query string, arguments ...any) (pgconn.CommandTag, error) {
	if err := t.sendDeferred(ctx); err != nil {
		return pgconn.CommandTag{}, err
	}
	return t.connection.Exec(ctx, query, arguments...)
}

// Query implements db.DBTX.
func (t *Transaction) Query(ctx context.Context, query string, arguments ...any) (pgx.Rows, error) {
	if err := t.sendDeferred(ctx); err != nil {
		return nil, err
	}
	return t.connection.Query(ctx, query, arguments...)
}

// QueryRow implements db.DBTX.
func (t *Transaction) QueryRow(ctx context.Context, query string, arguments ...any) pgx.Row {
	if err := t.sendDeferred(ctx); err != nil {
		return failedRow{err}
	}
	return t.connection.QueryRow(ctx, query, arguments...)
}

// CopyFrom implements db.DBTX.
func (t *Transaction) CopyFrom(ctx context.Context, table pgx.Identifier, columnNames []string, rows pgx.CopyFromSource) (int64, error) {
	if err := t.sendDeferred(ctx); err != nil {
		return 0, err
	}
	return t.connection.CopyFrom(ctx, table, columnNames, rows)
}

func (t *Transaction) sendDeferred(ctx context.Context) error {
	if t.deferred.Len() == 0 {
		return nil
	}
	batch := t.deferred
	t.deferred = &pgx.Batch{}
	return t.connection.SendBatch(ctx, batch).Close()
}

type failedRow struct{ err error }

func (r failedRow) Scan(...any) error {
	return r.err
}
