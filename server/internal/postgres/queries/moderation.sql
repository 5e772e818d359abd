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

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2;

-- name: ListBlockedUsers :many
SELECT display_name, id FROM blocks JOIN users ON users.id = blocked_id
WHERE user_id = $1
ORDER BY display_name, id;
