-- name: DeleteExpiredRows :exec
WITH expired_sessions AS (
    DELETE FROM auth_sessions WHERE auth_sessions.expires_at <= sqlc.arg(now)::timestamptz
), expired_deleted_account_sessions AS (
    DELETE FROM deleted_account_sessions WHERE deleted_account_sessions.expires_at <= sqlc.arg(now)::timestamptz
), expired_codes AS (
    DELETE FROM verification_codes WHERE verification_codes.expires_at <= sqlc.arg(now)::timestamptz
), expired_windows AS (
    DELETE FROM rate_limit_windows WHERE rate_limit_windows.expires_at <= sqlc.arg(now)::timestamptz
)
DELETE FROM idempotency_keys WHERE created_at <= sqlc.arg(now)::timestamptz - interval '180 days';
