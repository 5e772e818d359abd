export const SPIRIT_MIGRATION = `
  CREATE TABLE spirit_practices (
    id TEXT PRIMARY KEY,
    local_date TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    played_sec INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX spirit_practices_by_time ON spirit_practices (local_date, started_at_ms);

  -- id is the audio session's. A row exists only once all of its files are complete.
  CREATE TABLE audio_downloads (
    id TEXT PRIMARY KEY,
    size_bytes INTEGER NOT NULL,
    data TEXT NOT NULL
  )`;
