-- name: CreateUser :one
INSERT INTO users (email, password_hash, created_at) VALUES ($1, $2, $3)
ON CONFLICT (email) DO NOTHING
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: UpdateUserProfile :one
UPDATE users SET
    display_name = coalesce(sqlc.narg(display_name), display_name),
    goals = coalesce(sqlc.narg(goals), goals),
    experience = coalesce(sqlc.narg(experience), experience),
    injuries = coalesce(sqlc.narg(injuries), injuries),
    equipment = coalesce(sqlc.narg(equipment), equipment),
    weight_unit = coalesce(sqlc.narg(weight_unit), weight_unit),
    voice = coalesce(sqlc.narg(voice), voice),
    max_heart_rate = coalesce(sqlc.narg(max_heart_rate), max_heart_rate),
    is_wearable_data_shared = coalesce(sqlc.narg(is_wearable_data_shared), is_wearable_data_shared),
    has_accepted_guidelines = coalesce(sqlc.narg(has_accepted_guidelines), has_accepted_guidelines),
    muted_notification_kinds = coalesce(sqlc.narg(muted_notification_kinds), muted_notification_kinds),
    is_onboarded = coalesce(sqlc.narg(is_onboarded), is_onboarded)
WHERE id = @id
RETURNING *;

-- name: UpdateUserTimeZone :exec
UPDATE users SET time_zone = $2, next_time_zone = $3, next_time_zone_at = $4 WHERE id = $1;

-- name: UpdateUserAccess :exec
UPDATE users SET
    role = coalesce(sqlc.narg(role), role),
    tier = coalesce(sqlc.narg(tier), tier),
    coach_id = coalesce(sqlc.narg(coach_id), coach_id),
    revision = revision + 1
WHERE id = @id;

-- name: DeleteUser :exec
WITH deleted AS (
    DELETE FROM users WHERE users.id = $1 RETURNING email
), ended_sessions AS (
    INSERT INTO deleted_account_sessions SELECT auth_sessions.id, auth_sessions.expires_at FROM auth_sessions WHERE user_id = $1
)
DELETE FROM verification_codes WHERE email IN (SELECT email FROM deleted);
