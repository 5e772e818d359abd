CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash bytea NOT NULL,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'coach', 'admin')),
    tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'aligned', 'elite')),
    display_name text NOT NULL DEFAULT '',
    -- NULL until the member's first zone, which takes effect at once.
    time_zone text,
    next_time_zone text,
    next_time_zone_at timestamptz,
    goals text[] NOT NULL DEFAULT '{}',
    experience text NOT NULL DEFAULT 'beginner',
    injuries text[] NOT NULL DEFAULT '{}',
    equipment text[] NOT NULL DEFAULT '{}',
    weight_unit text NOT NULL DEFAULT 'kg',
    voice text NOT NULL DEFAULT 'guide',
    is_onboarded boolean NOT NULL DEFAULT false,
    max_heart_rate integer,
    is_wearable_data_shared boolean NOT NULL DEFAULT true,
    has_accepted_guidelines boolean NOT NULL DEFAULT false,
    muted_notification_kinds text[] NOT NULL DEFAULT '{}',
    -- Set only while this member is elite and that user is a coach.
    coach_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    -- The sync cursor. Every write increments it, which also locks this row until the commit.
    revision bigint NOT NULL DEFAULT 0,
    CHECK ((next_time_zone IS NULL) = (next_time_zone_at IS NULL))
);
CREATE INDEX users_by_coach ON users (coach_id) WHERE coach_id IS NOT NULL;
CREATE INDEX coaches ON users (id) WHERE role = 'coach';
CREATE INDEX waiting_members ON users (created_at) WHERE tier = 'elite' AND coach_id IS NULL;

CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The generation of the newest refresh token that was used. Older generations are refused.
    used_generation bigint NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_by_user ON auth_sessions (user_id);

-- The sessions of deleted accounts. They tell the member's other phones to erase their copy.
CREATE TABLE deleted_account_sessions (id uuid PRIMARY KEY, expires_at timestamptz NOT NULL);

CREATE TABLE verification_codes (
    email text NOT NULL,
    purpose text NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE rate_limit_windows (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
