export const SPIRIT_MIGRATION = `
  CREATE TABLE spirit_practices (id TEXT PRIMARY KEY, data TEXT NOT NULL)`;
