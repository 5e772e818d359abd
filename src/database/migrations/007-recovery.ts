export const RECOVERY_MIGRATION = `
  -- id is the local date.
  CREATE TABLE recovery_days (id TEXT PRIMARY KEY, data TEXT NOT NULL)`;
