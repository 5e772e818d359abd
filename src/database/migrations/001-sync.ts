export const SYNC_MIGRATION = `
  CREATE TABLE users (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  -- Requests that the server has not answered yet, in the order in which they were made.
  CREATE TABLE operations (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    method TEXT NOT NULL,
    url TEXT NOT NULL,
    body TEXT,
    idempotency_key TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    is_attempted INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX operations_by_record ON operations (collection, record_id);

  -- One row per record with pending operations or a rejection. While it exists, the server's
  -- version goes to server_data (NULL when the server has none) instead of the record's table.
  CREATE TABLE unsynced_records (
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    server_data TEXT,
    server_revision INTEGER NOT NULL,
    rejection TEXT,
    PRIMARY KEY (collection, record_id)
  );

  CREATE TABLE stored_values (
    scope TEXT NOT NULL,
    name TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (scope, name)
  )`;
