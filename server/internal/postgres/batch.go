package postgres

import "github.com/jackc/pgx/v5"

// QueueRows adds a generated query to batch. Closing the batch's results fills destination.
func QueueRows[Row any](batch *pgx.Batch, destination *[]Row, query string, arguments ...any) {
	batch.Queue(query, arguments...).Query(func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
}
