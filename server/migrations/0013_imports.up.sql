CREATE TABLE imports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    format text NOT NULL,
    workout_count integer NOT NULL,
    set_count integer NOT NULL,
    first_date date NOT NULL,
    last_date date NOT NULL,
    custom_exercise_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX imports_by_user ON imports (user_id);

-- These rows outlive their workouts, so no later file brings back one that the member deleted.
CREATE TABLE imported_workouts (
    import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
    -- Identifies the workout in every export of the other app.
    source_key text NOT NULL,
    workout_id uuid NOT NULL,
    -- The number of sets that the file listed.
    set_count integer NOT NULL,
    -- NULL when this import created the workout.
    appended_set_ids uuid[],
    PRIMARY KEY (import_id, source_key)
);
