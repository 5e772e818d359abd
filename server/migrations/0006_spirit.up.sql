CREATE TABLE spirit_practices (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL for an unguided timer.
    audio_session_id text,
    local_date date NOT NULL,
    started_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    duration_sec integer NOT NULL CHECK (duration_sec > 0),
    played_sec integer NOT NULL CHECK (played_sec >= 0),
    revision bigint NOT NULL
);
CREATE INDEX spirit_practices_by_revision ON spirit_practices (user_id, revision);
