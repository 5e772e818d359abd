-- name: GetJournalEntry :one
SELECT * FROM journal_entries WHERE id = $1;

-- name: CreateJournalEntry :one
INSERT INTO journal_entries
    (id, user_id, kind, local_date, created_at, time_zone, title, body, prompt_id, copy_of_id, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: UpdateJournalEntry :one
UPDATE journal_entries SET title = $2, body = $3, revision = $4 WHERE id = $1 RETURNING *;

-- name: DeleteJournalEntry :execrows
DELETE FROM journal_entries WHERE id = $1 AND user_id = $2;

-- name: ListJournalEntries :many
SELECT * FROM journal_entries
WHERE user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListChangedJournalEntries :many
SELECT * FROM journal_entries
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;
