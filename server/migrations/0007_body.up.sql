-- A row exists before its objects do and until they are removed, so no object is ever untracked.
CREATE TABLE uploads (
    storage_key text PRIMARY KEY,
    -- NULL after the account is deleted, which discards the upload.
    user_id uuid REFERENCES users ON DELETE SET NULL,
    purpose text NOT NULL,
    idempotency_key text,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'stored', 'attached', 'discarded')),
    content_type text NOT NULL,
    size_bytes bigint NOT NULL,
    width integer,
    height integer,
    duration_sec integer,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX uploads_by_idempotency_key ON uploads (user_id, purpose, idempotency_key)
    WHERE status IN ('stored', 'attached');
CREATE INDEX uploads_by_user ON uploads (user_id);
CREATE INDEX unattached_uploads ON uploads (created_at) WHERE status <> 'attached';

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    taken_on date NOT NULL,
    pose text NOT NULL CHECK (pose IN ('front', 'side', 'back')),
    storage_key text NOT NULL UNIQUE REFERENCES uploads
);
CREATE INDEX photos_by_date ON photos (user_id, taken_on, id);

CREATE TABLE body_metrics (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date date NOT NULL,
    weight_kg double precision,
    body_fat_pct double precision,
    waist_cm double precision,
    revision bigint NOT NULL
);
CREATE INDEX body_metrics_by_revision ON body_metrics (user_id, revision);
