export const DAYS_MIGRATION = `
  -- id is the local date.
  CREATE TABLE pillar_days (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE check_ins (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    local_date TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX check_ins_by_date ON check_ins (kind, local_date)`;
