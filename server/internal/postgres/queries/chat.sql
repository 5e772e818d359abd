-- name: CreateChatMessage :execrows
-- created_at always rises within a thread, so it orders a message and its reply.
INSERT INTO chat_messages (id, user_id, role, text, responder, actions, reply_to_id, coach_id, escalation_id, created_at)
VALUES (@id, @user_id, @role, @text, @responder, @actions, @reply_to_id, @coach_id, @escalation_id, greatest(
    sqlc.arg(now)::timestamptz,
    (SELECT max(earlier.created_at) + interval '1 millisecond' FROM chat_messages AS earlier WHERE earlier.user_id = @user_id)
))
ON CONFLICT (id) DO NOTHING;

-- name: ListChatExchange :many
SELECT * FROM chat_message_details WHERE user_id = @user_id AND (id = @id OR reply_to_id = @id) ORDER BY created_at;

-- name: ListChatMessages :many
SELECT * FROM chat_message_details
WHERE user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: SearchChatMessages :many
-- Finds what the member or a coach wrote that shares any word with the query, best match first.
SELECT role, text, created_at
FROM chat_messages, CAST(replace(plainto_tsquery('english', sqlc.arg(query)::text)::text, ' & ', ' | ') AS tsquery) AS words
WHERE user_id = sqlc.arg(user_id) AND role <> 'assistant' AND to_tsvector('english', text) @@ words
    AND (role = 'coach' OR text !~* sqlc.arg(excluded_pattern)::text)
ORDER BY ts_rank(to_tsvector('english', text), words) DESC, created_at DESC
LIMIT 3;

-- name: DeleteThreadNotifications :many
DELETE FROM notifications
WHERE notifications.user_id = ANY(ARRAY[sqlc.arg(member_id)::uuid, (SELECT coach_id FROM users WHERE users.id = sqlc.arg(member_id))])
    AND target_id IN (
        SELECT escalations.id::text FROM escalations WHERE escalations.user_id = sqlc.arg(member_id)
        UNION ALL SELECT chat_messages.id::text FROM chat_messages WHERE chat_messages.user_id = sqlc.arg(member_id)
    )
RETURNING user_id;

-- name: DeleteThread :exec
WITH deleted_reports AS (
    DELETE FROM reports WHERE reports.user_id = $1 AND kind = 'conciergeReply'
), deleted_escalations AS (
    DELETE FROM escalations WHERE escalations.user_id = $1
)
DELETE FROM chat_messages WHERE chat_messages.user_id = $1;
