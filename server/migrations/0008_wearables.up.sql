-- Raw samples are kept because one night can arrive in several batches.
CREATE TABLE health_samples (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source text NOT NULL,
    -- The stages of one sleep session can share an id.
    external_id text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('hrv', 'restingHr', 'sleep')),
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    value double precision NOT NULL,
    PRIMARY KEY (user_id, source, external_id, kind, started_at, ended_at)
);
CREATE INDEX health_samples_by_time ON health_samples (user_id, source, started_at);

-- What one source reports for one wake date.
CREATE TABLE recovery_readings (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    source text NOT NULL CHECK (source IN ('provider', 'healthKit', 'healthConnect')),
    hrv_ms double precision,
    hrv_method text NOT NULL CHECK (hrv_method IN ('sdnn', 'rmssd')),
    resting_hr integer,
    sleep_min integer,
    recovery_pct integer,
    PRIMARY KEY (user_id, local_date, source)
);

-- Derived from recovery_readings whenever they change.
CREATE TABLE recovery_days (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    source text,
    hrv_ms double precision,
    hrv_method text,
    resting_hr integer,
    sleep_min integer,
    recovery_pct integer,
    energy jsonb,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, local_date)
);
CREATE INDEX recovery_days_by_revision ON recovery_days (user_id, revision);

-- These rows outlive their workouts, so no source brings back one that was deleted or linked.
CREATE TABLE received_watch_workouts (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source text NOT NULL,
    external_id text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, source, external_id)
);

-- Two workouts are one session when they share half of the shorter one. The limit on their starts
-- keeps a workout that was left running from matching the next morning's run.
CREATE FUNCTION is_same_session(first_start timestamptz, first_end timestamptz, second_start timestamptz, second_end timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE STRICT AS $$
    SELECT first_start - second_start BETWEEN interval '-2 hours' AND interval '2 hours'
        AND least(first_end, second_end) - greatest(first_start, second_start)
            >= least(first_end - first_start, second_end - second_start) / 2
$$;

CREATE TABLE wearable_links (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider text NOT NULL,
    status text NOT NULL CHECK (status IN ('connected', 'revoked', 'error')),
    encrypted_token bytea,
    last_sync_at timestamptz,
    -- The job syncs from sync_due_at, and nothing syncs before sync_allowed_at.
    sync_due_at timestamptz NOT NULL,
    sync_allowed_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, provider),
    CHECK ((status = 'revoked') = (encrypted_token IS NULL))
);
CREATE INDEX connected_wearable_links ON wearable_links (sync_due_at) WHERE status = 'connected';

CREATE TABLE wearable_authorizations (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider text NOT NULL,
    state text NOT NULL,
    code_verifier text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, provider)
);
