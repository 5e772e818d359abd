-- name: CreateAuthSession :one
-- The hash comparison and lock stop a sign-in that raced with a password reset.
INSERT INTO auth_sessions (user_id, expires_at)
SELECT users.id, @expires_at FROM users
WHERE users.id = @user_id AND users.password_hash = @password_hash
FOR SHARE
RETURNING id;

-- name: ListAuthSessionMembers :many
-- The subquery hides the number of ids from the planner, which would otherwise plan each call anew.
SELECT auth_sessions.id AS session_id, users.id, role, tier, time_zone, next_time_zone, next_time_zone_at, created_at
FROM auth_sessions JOIN users ON users.id = auth_sessions.user_id
WHERE auth_sessions.id = ANY((SELECT sqlc.arg(session_ids)::uuid[])::uuid[]);

-- name: RotateAuthSession :one
UPDATE auth_sessions SET used_generation = @generation, expires_at = @expires_at
WHERE id = @id AND used_generation <= @generation
RETURNING user_id;

-- name: IsSessionOfDeletedAccount :one
SELECT EXISTS (SELECT FROM deleted_account_sessions WHERE id = $1);

-- name: DeleteAuthSession :exec
DELETE FROM auth_sessions WHERE id = $1;

-- name: DeleteUserAuthSessions :exec
DELETE FROM auth_sessions WHERE user_id = $1;

-- name: UpdateUserPassword :one
UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING *;

-- name: UpsertVerificationCode :exec
INSERT INTO verification_codes (email, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (email, purpose) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountVerificationAttempt :one
UPDATE verification_codes SET attempt_count = attempt_count + 1
WHERE email = @email AND purpose = @purpose
    AND expires_at > @now AND attempt_count < @max_attempt_count
RETURNING code_hash;

-- name: DeleteVerificationCode :execrows
DELETE FROM verification_codes WHERE email = $1 AND purpose = $2 AND code_hash = $3;

-- name: ListRevokedSessionIDs :many
SELECT unnest(sqlc.arg(ids)::uuid[])::uuid AS id
EXCEPT SELECT auth_sessions.id FROM auth_sessions WHERE auth_sessions.id = ANY(sqlc.arg(ids)::uuid[]);

-- name: ReplaceUserPassword :execrows
UPDATE users SET password_hash = @new_hash WHERE id = @id AND password_hash = @current_hash;

-- name: DeleteOtherAuthSessions :exec
DELETE FROM auth_sessions WHERE user_id = @user_id AND id <> @kept_id;
