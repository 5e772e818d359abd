-- name: StartWrite :one
-- Locks the member's row and takes the next revision. For a repeated idempotency key,
-- write_revision is the revision of the first request instead.
WITH counter AS (
    UPDATE users SET revision = users.revision + 1 WHERE id = @user_id RETURNING id, revision
), stored_key AS (
    INSERT INTO idempotency_keys (user_id, key, revision, created_at)
    SELECT counter.id, sqlc.narg(key)::text, counter.revision, @now FROM counter
    WHERE sqlc.narg(key)::text IS NOT NULL
    ON CONFLICT (user_id, key) DO UPDATE SET created_at = excluded.created_at
    RETURNING revision
)
SELECT counter.revision AS next_revision,
    coalesce(stored_key.revision, counter.revision)::bigint AS write_revision
FROM counter LEFT JOIN stored_key ON true;

-- name: IsRecordDeleted :one
SELECT EXISTS (SELECT FROM deletions WHERE user_id = $1 AND record_id = $2 AND collection = $3);

-- name: CreateDeletion :exec
INSERT INTO deletions (user_id, record_id, collection, revision) VALUES ($1, $2, $3, $4);

-- name: AdvanceRevision :one
UPDATE users SET revision = revision + sqlc.arg(count)::bigint WHERE id = @user_id RETURNING revision;
