// Package postgres opens the connection pool, runs transactions and applies migrations.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgconn/ctxwatch"
	"github.com/jackc/pgx/v5/pgxpool"

	"tercet/internal/postgres/db"
)

const (
	connectTimeout = 5 * time.Second
	// cancellationDelay lets a short statement finish after its client has disconnected. Interrupting it
	// would close the connection, and with it the prepared statements.
	cancellationDelay = time.Second
	// defaultPoolSize lets concurrent commits share one disk flush. pgx's default is one connection per core.
	defaultPoolSize = 16
)

// SnapshotOptions start a read-only transaction whose queries all see the same committed state.
var SnapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}

// Database runs the generated queries on a connection pool.
type Database struct {
	*db.Queries
	Pool *pgxpool.Pool
}

// Open connects to databaseURL and verifies the connection. Its pool_max_conns parameter sets the pool size.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns=") {
		config.MaxConns = defaultPoolSize
	}
	config.AfterConnect = configureConnection
	config.ConnConfig.BuildContextWatcherHandler = func(connection *pgconn.PgConn) ctxwatch.Handler {
		return &pgconn.DeadlineContextWatcherHandler{Conn: connection.Conn(), DeadlineDelay: cancellationDelay}
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	pingContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(pingContext); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return &Database{Queries: db.New(pool), Pool: pool}, nil
}

// configureConnection turns off JIT compilation and memoized joins. Setting either up takes longer than
// the short queries that they would speed up.
func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	registerCodecs(connection.TypeMap())
	return connection.PgConn().Exec(ctx, "SET jit = off; SET enable_memoize = off").Close()
}

// Close waits for the connections in use and closes the pool.
func (d *Database) Close() {
	d.Pool.Close()
}

// RunTransaction commits when run returns nil, and rolls back otherwise.
func (d *Database) RunTransaction(ctx context.Context, run func(queries *db.Queries) error) error {
	return pgx.BeginFunc(ctx, d.Pool, func(tx pgx.Tx) error { return run(db.New(tx)) })
}

// ReadSnapshot runs read-only queries that all see the same committed state.
func (d *Database) ReadSnapshot(ctx context.Context, read func(queries *db.Queries) error) error {
	return pgx.BeginTxFunc(ctx, d.Pool, SnapshotOptions, func(tx pgx.Tx) error { return read(db.New(tx)) })
}

// IsUniqueViolation reports whether a unique index rejected the statement that returned err.
func IsUniqueViolation(err error) bool {
	cause, isPostgres := errors.AsType[*pgconn.PgError](err)
	return isPostgres && cause.Code == pgerrcode.UniqueViolation
}
