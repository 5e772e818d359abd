-- name: CreateReport :execrows
INSERT INTO reports (user_id, kind, content_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT DO NOTHING;

-- name: CountPostReport :execrows
UPDATE posts SET report_count = report_count + 1 WHERE id = @id AND user_id <> @reporter_id;

-- name: CountCommentReport :execrows
UPDATE comments SET report_count = report_count + 1 WHERE id = @id AND user_id <> @reporter_id;

-- name: CreateBlock :execrows
INSERT INTO blocks (user_id, blocked_id)
SELECT sqlc.arg(user_id)::uuid, users.id FROM users WHERE users.id = sqlc.arg(blocked_id) AND users.id <> sqlc.arg(user_id)::uuid
ON CONFLICT (user_id, blocked_id) DO UPDATE SET blocked_id = excluded.blocked_id;

-- name: DeleteBlock :execrows
DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2;

-- name: ListBlockedUsers :many
SELECT display_name, id FROM blocks JOIN users ON users.id = blocked_id
WHERE user_id = $1
ORDER BY display_name, id;

-- name: CountReplyReport :execrows
UPDATE chat_messages SET report_count = report_count + 1 WHERE id = @id AND user_id = @reporter_id AND role = 'assistant';

-- name: ListReportedContents :many
SELECT reported_contents.*, display_name, width, height,
    ARRAY(SELECT DISTINCT reason FROM reports WHERE content_id = reported_contents.id ORDER BY reason)::text[] AS reasons,
    coalesce((SELECT min(created_at) FROM reports WHERE content_id = reported_contents.id), sqlc.arg(now)::timestamptz)::timestamptz AS reported_at
FROM reported_contents
JOIN users ON users.id = reported_contents.user_id
LEFT JOIN uploads ON uploads.storage_key = photo_key
WHERE users.id <> sqlc.arg(coach_id) AND (kind <> 'conciergeReply' OR users.coach_id = sqlc.arg(coach_id))
    AND reported_contents.id = coalesce(sqlc.narg(content_id), reported_contents.id)
ORDER BY reported_at, reported_contents.id
LIMIT 100;

-- name: RestorePost :exec
UPDATE posts SET report_count = 0 WHERE id = $1;

-- name: RestoreComment :exec
UPDATE comments SET report_count = 0 WHERE id = $1;

-- name: RestoreReply :exec
UPDATE chat_messages SET report_count = 0 WHERE id = $1;

-- name: DeleteReply :exec
DELETE FROM chat_messages WHERE id = $1;
