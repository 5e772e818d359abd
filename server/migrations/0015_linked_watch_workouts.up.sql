-- A watch workout that an imported workout replaced. Undoing the import restores it.
CREATE TABLE linked_watch_workouts (
    -- The id that it takes when it is restored, since its earlier one has a tombstone.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    workout_id uuid NOT NULL REFERENCES workouts ON DELETE CASCADE,
    local_date date NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz,
    time_zone text NOT NULL,
    modes text[] NOT NULL,
    title text,
    heart_rate jsonb,
    is_counted boolean NOT NULL
);
CREATE INDEX linked_watch_workouts_by_user ON linked_watch_workouts (user_id);
CREATE INDEX linked_watch_workouts_by_workout ON linked_watch_workouts (workout_id);
