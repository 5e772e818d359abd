-- name: GetPost :one
SELECT sqlc.embed(posts), display_name FROM posts JOIN users ON users.id = posts.user_id
WHERE posts.id = $1 AND user_id = $2;

-- name: CreatePost :exec
INSERT INTO posts (id, user_id, body, created_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (id) DO NOTHING;

-- name: DeletePost :execrows
UPDATE posts SET is_deleted = true, body = '' WHERE id = $1 AND user_id = $2;

-- name: ListPosts :many
SELECT sqlc.embed(posts), display_name FROM posts JOIN users ON users.id = posts.user_id
WHERE NOT is_deleted AND (posts.created_at, posts.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY posts.created_at DESC, posts.id DESC
LIMIT @row_limit::integer;
