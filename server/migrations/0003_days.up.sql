CREATE TABLE pillar_days (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_date date NOT NULL,
    physical_done boolean NOT NULL,
    mental_done boolean NOT NULL,
    spirit_done boolean NOT NULL,
    celebrated boolean NOT NULL,
    recovery_pct integer CHECK (recovery_pct BETWEEN 0 AND 100),
    revision bigint NOT NULL,
    -- Leaderboards read the flags from the index alone.
    PRIMARY KEY (user_id, local_date) INCLUDE (physical_done, mental_done, spirit_done)
);
CREATE INDEX pillar_days_by_revision ON pillar_days (user_id, revision);
CREATE INDEX complete_pillar_days ON pillar_days (user_id) WHERE physical_done AND mental_done AND spirit_done;

CREATE TABLE streaks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    pillar text NOT NULL,
    -- The length of the run that ends on last_date.
    run_length integer NOT NULL,
    best integer NOT NULL,
    last_date date NOT NULL,
    PRIMARY KEY (user_id, pillar)
);

CREATE TABLE check_ins (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('daily', 'weekly')),
    local_date date NOT NULL,
    logged_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    mood integer NOT NULL CHECK (mood BETWEEN 1 AND 5),
    energy integer NOT NULL CHECK (energy BETWEEN 1 AND 5),
    soreness integer NOT NULL CHECK (soreness BETWEEN 1 AND 5),
    note text,
    intention text,
    revision bigint NOT NULL,
    UNIQUE (user_id, kind, local_date)
);
CREATE INDEX check_ins_by_revision ON check_ins (user_id, revision);
