export const TRAINING_MIGRATION = `
  CREATE TABLE workouts (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE routines (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE custom_exercises (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE challenge_completions (id TEXT PRIMARY KEY, data TEXT NOT NULL)`;
