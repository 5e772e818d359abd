-- name: GetSpiritPractice :one
SELECT * FROM spirit_practices WHERE id = $1 AND user_id = $2;

-- name: UpsertSpiritPractice :one
INSERT INTO spirit_practices AS stored
    (id, user_id, audio_session_id, local_date, started_at, time_zone, duration_sec, played_sec, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (id) DO UPDATE
SET played_sec = greatest(stored.played_sec, excluded.played_sec), revision = excluded.revision
WHERE stored.user_id = excluded.user_id
RETURNING *;

-- name: ListChangedSpiritPractices :many
SELECT * FROM spirit_practices
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;
