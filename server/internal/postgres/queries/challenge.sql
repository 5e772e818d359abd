-- name: GetChallengeCompletion :one
SELECT * FROM challenge_completions WHERE id = $1 AND user_id = $2;

-- name: UpsertChallengeCompletion :one
INSERT INTO challenge_completions AS stored
    (id, user_id, challenge_id, is_gentle, local_date, completed_at, time_zone, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO UPDATE SET is_gentle = excluded.is_gentle, revision = excluded.revision
WHERE stored.user_id = excluded.user_id
RETURNING *;

-- name: ListChangedChallengeCompletions :many
SELECT * FROM challenge_completions
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;
