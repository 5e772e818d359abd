-- name: CountRateLimitAttempt :one
INSERT INTO rate_limit_windows AS stored (key_hash, attempt_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
    attempt_count = CASE WHEN stored.expires_at > @now::timestamptz THEN stored.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > @now::timestamptz THEN stored.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, expires_at;

-- name: RefundRateLimitAttempt :exec
UPDATE rate_limit_windows SET attempt_count = attempt_count - 1
WHERE key_hash = $1 AND attempt_count > 0;
