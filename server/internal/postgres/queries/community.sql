-- name: GetOwnPost :one
SELECT * FROM posts WHERE id = $1 AND user_id = $2;

-- name: GetVisiblePostID :one
SELECT id FROM posts
WHERE id = @id AND NOT is_deleted
    AND is_visible(id, user_id, report_count, (SELECT list_hidden_ids(sqlc.arg(viewer_id)::uuid, 'post')));

-- name: CreatePost :execrows
INSERT INTO posts (id, user_id, body, photo_key, workout, badge_type, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO NOTHING;

-- name: DeletePost :exec
WITH deleted_comments AS (
    DELETE FROM comments WHERE comments.post_id = $1
), deleted_likes AS (
    DELETE FROM likes WHERE likes.post_id = $1
)
UPDATE posts SET is_deleted = true, body = '', photo_key = NULL, workout = NULL, badge_type = NULL
WHERE posts.id = $1;

-- name: ListFeedPosts :many
-- The subquery hides the limit from the planner, which would otherwise plan each call anew.
SELECT * FROM list_post_details(sqlc.arg(viewer_id)::uuid)
WHERE (created_at, id) < (sqlc.arg(before_time)::timestamptz, sqlc.arg(before_id)::uuid)
    AND is_visible(id, user_id, report_count, (SELECT list_hidden_ids(sqlc.arg(viewer_id)::uuid, 'post')))
ORDER BY created_at DESC, id DESC
LIMIT (SELECT sqlc.arg(row_limit)::integer);

-- name: GetPostDetails :one
SELECT * FROM list_post_details(sqlc.arg(viewer_id)::uuid) WHERE id = sqlc.arg(id)::uuid;

-- name: GetWorkoutTotals :one
SELECT sqlc.embed(workouts),
    count(DISTINCT workout_sets.exercise_id)::integer AS exercise_count,
    count(workout_sets.id)::integer AS set_count,
    coalesce(
        sum(workout_sets.weight_kg * workout_sets.reps) FILTER (WHERE load_type IS DISTINCT FROM 'assisted'), 0
    )::double precision AS volume_kg
FROM workouts
LEFT JOIN workout_sets ON workout_sets.workout_id = workouts.id AND done AND NOT is_warmup
LEFT JOIN best_sets ON best_sets.workout_id = workouts.id AND best_sets.exercise_id = workout_sets.exercise_id
WHERE workouts.id = $1 AND workouts.user_id = $2 AND status = 'done'
GROUP BY workouts.id;

-- name: CreateLike :exec
INSERT INTO likes (post_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: DeleteLike :exec
DELETE FROM likes WHERE post_id = $1 AND user_id = $2;

-- name: GetOwnComment :one
SELECT sqlc.embed(comments), display_name FROM comments JOIN users ON users.id = comments.user_id
WHERE comments.id = $1 AND user_id = $2;

-- name: CreateComment :exec
INSERT INTO comments (id, post_id, user_id, body, created_at) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (id) DO NOTHING;

-- name: DeleteComment :execrows
UPDATE comments SET is_deleted = true, body = '' WHERE id = $1 AND user_id = $2;

-- name: ListComments :many
SELECT sqlc.embed(comments), display_name FROM comments JOIN users ON users.id = comments.user_id
WHERE post_id = sqlc.arg(post_id) AND NOT is_deleted
    AND (comments.created_at, comments.id) < (sqlc.arg(before_time)::timestamptz, sqlc.arg(before_id)::uuid)
    AND is_visible(comments.id, user_id, report_count, (SELECT list_hidden_ids(sqlc.arg(viewer_id)::uuid, 'comment')))
ORDER BY comments.created_at DESC, comments.id DESC
LIMIT sqlc.arg(row_limit)::integer;
