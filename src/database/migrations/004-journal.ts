export const JOURNAL_MIGRATION = `
  CREATE TABLE journal_entries (
    id TEXT PRIMARY KEY,
    local_date TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX journal_entries_by_time ON journal_entries (local_date, created_at_ms, id)`;
