CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key text NOT NULL,
    -- The revision of the write that first used the key.
    revision bigint NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- Tombstones: they carry deletions to other devices and stop later writes from restoring a row.
CREATE TABLE deletions (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id uuid NOT NULL,
    collection text NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, record_id, collection)
);
CREATE INDEX deletions_by_revision ON deletions (user_id, revision);

-- One row. The operator replaces its id after a restore, which tells the phones to sync from the start.
CREATE TABLE database_epoch (id uuid PRIMARY KEY);
INSERT INTO database_epoch VALUES (gen_random_uuid());
