-- name: UpsertWearableAuthorization :exec
INSERT INTO wearable_authorizations (user_id, provider, state, code_verifier, expires_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (user_id, provider) DO UPDATE
SET state = excluded.state, code_verifier = excluded.code_verifier, expires_at = excluded.expires_at;

-- name: ConsumeWearableAuthorization :one
DELETE FROM wearable_authorizations
WHERE user_id = @user_id AND provider = @provider AND state = @state AND expires_at > @now
RETURNING code_verifier;

-- name: ConnectWearableLink :exec
INSERT INTO wearable_links (user_id, provider, status, encrypted_token, sync_due_at, sync_allowed_at)
VALUES (@user_id, @provider, 'connected', @encrypted_token, @now, @now)
ON CONFLICT (user_id, provider) DO UPDATE SET
    status = excluded.status,
    encrypted_token = excluded.encrypted_token,
    sync_due_at = excluded.sync_due_at,
    sync_allowed_at = excluded.sync_allowed_at,
    last_sync_at = NULL,
    failure_count = 0;

-- name: GetWearableLink :one
SELECT status, last_sync_at FROM wearable_links WHERE user_id = $1 AND provider = $2;

-- name: LockWearableToken :one
SELECT encrypted_token FROM wearable_links
WHERE user_id = $1 AND provider = $2 AND status <> 'revoked'
FOR UPDATE;

-- name: UpdateWearableToken :exec
UPDATE wearable_links SET encrypted_token = $3 WHERE user_id = $1 AND provider = $2;

-- name: RevokeWearableLink :exec
UPDATE wearable_links SET status = 'revoked', encrypted_token = NULL WHERE user_id = $1 AND provider = $2;

-- name: ClaimWearableSync :one
UPDATE wearable_links SET sync_allowed_at = @next_allowed_at
WHERE user_id = @user_id AND provider = @provider AND status = 'connected' AND sync_allowed_at <= @now
RETURNING *;

-- name: FinishWearableSync :execrows
UPDATE wearable_links
SET status = $3, last_sync_at = $4, sync_due_at = $5, sync_allowed_at = $6, failure_count = $7
WHERE user_id = $1 AND provider = $2 AND status = 'connected';

-- name: ListUsersDueForWearableSync :many
SELECT user_id FROM wearable_links JOIN users ON users.id = user_id
WHERE status = 'connected' AND sync_due_at <= @now AND sync_allowed_at <= @now
    AND tier = ANY(@tiers::text[]) AND provider = ANY(@providers::text[])
ORDER BY sync_due_at
LIMIT 1000;
