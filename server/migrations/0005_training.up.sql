CREATE TABLE workouts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz CHECK (ended_at >= started_at),
    time_zone text NOT NULL,
    source text NOT NULL CHECK (source IN ('app', 'watch', 'import')),
    status text NOT NULL CHECK (status IN ('planned', 'active', 'done')),
    muscles text[] NOT NULL,
    modes text[] NOT NULL,
    title text,
    exercise_notes jsonb NOT NULL,
    removed_set_ids uuid[] NOT NULL,
    heart_rate jsonb,
    is_watch_linked boolean NOT NULL DEFAULT false,
    -- Whether it completes the physical pillar and counts toward milestones and leaderboards.
    is_counted boolean NOT NULL,
    -- The number of exercises in which it beat an earlier best when it was last saved.
    record_count integer NOT NULL DEFAULT 0,
    -- A change to a set raises the revision of its workout.
    revision bigint NOT NULL
);
CREATE INDEX workouts_by_revision ON workouts (user_id, revision);
CREATE INDEX finished_workouts_by_time ON workouts (user_id, started_at, id) WHERE status = 'done';
CREATE INDEX counted_workouts ON workouts (user_id, local_date) WHERE is_counted;
CREATE INDEX workouts_with_records ON workouts (user_id, record_count) WHERE is_counted AND record_count > 0;

CREATE TABLE workout_sets (
    id uuid PRIMARY KEY,
    workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
    -- A catalog slug, or the id of a custom exercise that may arrive later.
    exercise_id text NOT NULL,
    set_order integer NOT NULL,
    weight_kg double precision CHECK (weight_kg BETWEEN 0 AND 500),
    reps integer CHECK (reps BETWEEN 1 AND 100),
    duration_sec integer,
    done boolean NOT NULL,
    is_warmup boolean NOT NULL,
    mode text,
    target_reps integer,
    rest_sec integer
);
CREATE INDEX workout_sets_by_workout ON workout_sets (workout_id);
-- A custom exercise's id is a UUID of 36 characters.
CREATE INDEX custom_exercise_sets ON workout_sets (exercise_id) WHERE length(exercise_id) = 36;

-- The best working set of each exercise in each finished workout. A personal record is the
-- exercise's highest score, so editing or deleting a workout touches only that workout's rows.
CREATE TABLE best_sets (
    workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
    exercise_id text NOT NULL,
    -- Copies of the workout's columns, so that one index orders a member's results.
    user_id uuid NOT NULL,
    started_at timestamptz NOT NULL,
    load_type text NOT NULL,
    weight_kg double precision,
    reps integer NOT NULL,
    score bigint NOT NULL,
    PRIMARY KEY (workout_id, exercise_id)
);
CREATE INDEX best_sets_by_score ON best_sets (user_id, exercise_id, score DESC, started_at);

CREATE TABLE routines (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    muscles text[] NOT NULL,
    modes text[] NOT NULL,
    prescriptions jsonb NOT NULL,
    coach_name text,
    revision bigint NOT NULL
);
CREATE INDEX routines_by_revision ON routines (user_id, revision);

CREATE TABLE custom_exercises (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    muscles text[] NOT NULL,
    mode text NOT NULL,
    equipment text[] NOT NULL,
    loads_parts text[] NOT NULL,
    movement_pattern text NOT NULL,
    load_type text NOT NULL,
    is_archived boolean NOT NULL,
    revision bigint NOT NULL
);
CREATE INDEX custom_exercises_by_revision ON custom_exercises (user_id, revision);

CREATE TABLE challenge_completions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    challenge_id text NOT NULL,
    is_gentle boolean NOT NULL,
    local_date date NOT NULL,
    completed_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    revision bigint NOT NULL
);
CREATE INDEX challenge_completions_by_revision ON challenge_completions (user_id, revision);
