export const JOURNAL_MIGRATION = `
  -- search_text holds the title and the body without case and accents.
  CREATE TABLE journal_entries (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    prompt_id TEXT,
    local_date TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX journal_entries_by_time ON journal_entries (local_date, created_at_ms, id);
  CREATE INDEX journal_entries_by_prompt ON journal_entries (kind, prompt_id)`;
