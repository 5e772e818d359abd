export const BODY_MIGRATION = `
  CREATE TABLE body_metrics (id TEXT PRIMARY KEY, date TEXT NOT NULL, data TEXT NOT NULL);
  CREATE INDEX body_metrics_by_date ON body_metrics (date);

  CREATE TABLE uploads (id TEXT PRIMARY KEY, data TEXT NOT NULL)`;
