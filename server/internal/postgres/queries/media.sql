-- name: CreateUpload :exec
INSERT INTO uploads (
    storage_key, user_id, purpose, idempotency_key, content_type, size_bytes, width, height,
    duration_sec, created_at
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: CompleteUpload :one
UPDATE uploads SET status = 'stored' WHERE storage_key = $1 AND status = 'pending' RETURNING *;

-- name: GetUploadByIdempotencyKey :one
SELECT * FROM uploads
WHERE user_id = $1 AND purpose = $2 AND idempotency_key = $3 AND status IN ('stored', 'attached');

-- name: AttachUpload :execrows
UPDATE uploads SET status = 'attached'
WHERE storage_key = $1 AND user_id = $2 AND purpose = $3 AND status = 'stored';

-- name: DiscardUpload :exec
UPDATE uploads SET status = 'discarded' WHERE storage_key = $1;

-- name: DiscardAbandonedUploads :exec
UPDATE uploads SET status = 'discarded'
WHERE (status IN ('pending', 'stored') AND created_at < @created_before)
    OR (status IN ('stored', 'attached') AND user_id IS NULL);

-- name: ListDiscardedUploads :many
SELECT storage_key FROM uploads WHERE status = 'discarded' ORDER BY created_at LIMIT 1000;

-- name: DeleteUpload :exec
DELETE FROM uploads WHERE storage_key = $1;
