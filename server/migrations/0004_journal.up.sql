CREATE TABLE journal_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('journal', 'gratitude', 'mindset')),
    local_date date NOT NULL,
    created_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    title text,
    body text NOT NULL,
    prompt_id text,
    copy_of_id uuid,
    revision bigint NOT NULL
);
CREATE INDEX journal_entries_by_revision ON journal_entries (user_id, revision);
CREATE INDEX journal_entries_by_time ON journal_entries (user_id, created_at, id);
