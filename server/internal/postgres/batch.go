package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// QueueRows adds a generated query to batch. Closing the batch's results fills destination.
func QueueRows[Row any](batch *pgx.Batch, destination *[]Row, query string, arguments ...any) {
	batch.Queue(query, arguments...).Query(func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
}

// QueueValue is QueueRows for a query that returns one row of one column.
func QueueValue[Value any](batch *pgx.Batch, destination *Value, query string, arguments ...any) {
	batch.Queue(query, arguments...).QueryRow(func(row pgx.Row) error { return row.Scan(destination) })
}

// ReadSnapshotBatch is ReadSnapshot in one round trip, for queries that do not depend on each other.
func (d *Database) ReadSnapshotBatch(ctx context.Context, queueQueries func(batch *pgx.Batch)) error {
	var batch pgx.Batch
	batch.Queue("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
	queueQueries(&batch)
	batch.Queue("COMMIT")
	return d.Pool.SendBatch(ctx, &batch).Close()
}
