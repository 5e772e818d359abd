-- name: GetFormVideo :one
SELECT * FROM form_video_details WHERE id = $1 AND user_id = $2;

-- name: GetCoachedFormVideo :one
SELECT * FROM form_video_details WHERE id = @id AND coach_id = sqlc.arg(coach_id)::uuid;

-- name: ListFormVideos :many
SELECT * FROM form_video_details
WHERE user_id = @user_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListPendingFormVideos :many
SELECT * FROM form_video_details WHERE coach_id = sqlc.arg(coach_id)::uuid AND reviewed_at IS NULL
ORDER BY created_at, id
LIMIT 100;

-- name: CreateFormVideo :exec
INSERT INTO form_videos (id, user_id, exercise_id, question, storage_key, created_at) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO NOTHING;

-- name: ReviewFormVideo :exec
UPDATE form_videos SET feedback = $2, reviewer_id = $3, reviewed_at = $4 WHERE id = $1;

-- name: DeleteFormVideo :one
DELETE FROM form_videos WHERE id = $1 AND user_id = $2 RETURNING storage_key;
