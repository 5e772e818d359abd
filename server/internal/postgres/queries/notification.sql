-- name: UpsertNotification :one
INSERT INTO notifications (user_id, kind, target_type, target_id, title, body, created_at, is_push_pending)
VALUES ($1, $2, $3, $4, $5, $6, $7, EXISTS (
    SELECT FROM device_tokens JOIN auth_sessions ON auth_sessions.id = auth_session_id
    WHERE auth_sessions.user_id = $1
))
ON CONFLICT (user_id, target_id, kind) DO UPDATE SET title = excluded.title, body = excluded.body
RETURNING id, is_push_pending;

-- name: DeleteTargetNotifications :execrows
DELETE FROM notifications WHERE user_id = $1 AND target_id = $2;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: CountUnreadNotifications :one
SELECT count(*)::integer FROM notifications WHERE user_id = $1 AND NOT is_read;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET is_read = true, is_push_pending = false
WHERE user_id = sqlc.arg(user_id) AND NOT is_read AND (sqlc.narg(ids)::uuid[] IS NULL OR id = ANY(sqlc.narg(ids)::uuid[]));

-- name: ListPendingPushIDs :many
SELECT id FROM notifications WHERE is_push_pending AND created_at > @created_after ORDER BY created_at DESC LIMIT 1000;

-- name: ListPendingPushes :many
SELECT sqlc.embed(notifications), token, platform
FROM notifications
JOIN users ON users.id = notifications.user_id
JOIN auth_sessions ON auth_sessions.user_id = users.id
JOIN device_tokens ON device_tokens.auth_session_id = auth_sessions.id
WHERE notifications.id = $1 AND is_push_pending AND kind <> ALL(muted_notification_kinds);

-- name: CompletePush :exec
UPDATE notifications SET is_push_pending = false WHERE id = $1;

-- name: UpsertDeviceToken :exec
-- A session has one token, and a token moves to the session that registered it last.
WITH replaced AS (
    DELETE FROM device_tokens AS earlier WHERE earlier.auth_session_id = $2 AND earlier.token <> $1
)
INSERT INTO device_tokens (token, auth_session_id, platform) VALUES ($1, $2, $3)
ON CONFLICT (token) DO UPDATE SET auth_session_id = excluded.auth_session_id, platform = excluded.platform;

-- name: DeleteDeviceToken :exec
DELETE FROM device_tokens WHERE token = $1;

-- name: DeleteSessionDeviceToken :exec
DELETE FROM device_tokens WHERE auth_session_id = $1;
