export const TRAINING_MIGRATION = `
  CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    local_date TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX workouts_by_time ON workouts (status, local_date, started_at_ms, id);

  -- The done working sets of one exercise in one finished workout. The exercise's load type can be
  -- unknown when a row is written, so a row holds the record score for each load type.
  CREATE TABLE performances (
    workout_id TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    exercise_id TEXT NOT NULL,
    is_endurance INTEGER NOT NULL,
    started_at_ms INTEGER NOT NULL,
    external_score REAL,
    bodyweight_score REAL,
    assisted_score REAL,
    data TEXT NOT NULL,
    PRIMARY KEY (workout_id, exercise_id, is_endurance)
  );
  CREATE INDEX performances_by_time ON performances (exercise_id, started_at_ms);
  CREATE INDEX performances_by_mode ON performances (exercise_id, is_endurance, started_at_ms);
  CREATE INDEX performances_by_external_score
    ON performances (exercise_id, external_score DESC, started_at_ms);
  CREATE INDEX performances_by_bodyweight_score
    ON performances (exercise_id, bodyweight_score DESC, started_at_ms);
  CREATE INDEX performances_by_assisted_score
    ON performances (exercise_id, assisted_score DESC, started_at_ms);

  CREATE TABLE routines (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE custom_exercises (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE challenge_completions (
    id TEXT PRIMARY KEY,
    local_date TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX challenge_completions_by_date ON challenge_completions (local_date)`;
