CREATE TABLE badges (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    earned_at timestamptz NOT NULL,
    workout_id uuid REFERENCES workouts ON DELETE SET NULL,
    PRIMARY KEY (user_id, type)
);
CREATE INDEX badges_by_workout ON badges (workout_id);

CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    target_type text NOT NULL,
    target_id text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    is_read boolean NOT NULL DEFAULT false,
    is_push_pending boolean NOT NULL,
    UNIQUE (user_id, target_id, kind)
);
CREATE INDEX notifications_by_time ON notifications (user_id, created_at, id);
CREATE INDEX pending_pushes ON notifications (created_at) WHERE is_push_pending;

CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX device_tokens_by_session ON device_tokens (auth_session_id);
