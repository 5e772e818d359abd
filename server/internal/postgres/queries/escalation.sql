-- name: OpenEscalation :one
INSERT INTO escalations AS stored (user_id, reason, created_at) VALUES ($1, $2, $3)
ON CONFLICT (user_id) WHERE resolved_at IS NULL DO UPDATE
SET reason = CASE excluded.reason WHEN 'safety' THEN excluded.reason ELSE stored.reason END
RETURNING *;

-- name: ShareChatMessages :execrows
UPDATE chat_messages SET escalation_id = @escalation_id WHERE user_id = @user_id AND id = ANY(@ids::uuid[]);

-- name: GetEscalatedMemberID :one
SELECT user_id FROM escalations WHERE id = $1;

-- name: ListOpenEscalations :many
SELECT sqlc.embed(escalations), display_name FROM escalations JOIN users ON users.id = user_id
WHERE coach_id = sqlc.arg(coach_id)::uuid AND resolved_at IS NULL AND escalations.id = coalesce(sqlc.narg(id), escalations.id)
ORDER BY reason <> 'safety', escalations.created_at, escalations.id;

-- name: ListEscalatedMessages :many
SELECT * FROM chat_message_details WHERE escalation_id = ANY(@escalation_ids::uuid[]) ORDER BY created_at;

-- name: GetOpenEscalation :one
SELECT * FROM escalations WHERE user_id = $1 AND resolved_at IS NULL;

-- name: HasOpenEscalation :one
SELECT EXISTS (SELECT FROM escalations WHERE user_id = $1 AND resolved_at IS NULL);

-- name: ResolveEscalation :exec
UPDATE escalations SET resolved_at = $2 WHERE id = $1 AND resolved_at IS NULL;
