-- name: GetPhoto :one
SELECT sqlc.embed(photos), width, height FROM photos JOIN uploads USING (storage_key)
WHERE id = $1 AND photos.user_id = $2;

-- name: ListPhotos :many
SELECT sqlc.embed(photos), width, height FROM photos JOIN uploads USING (storage_key)
WHERE photos.user_id = @user_id AND pose = coalesce(sqlc.narg(pose), pose)
    AND (taken_on, id) < (@before_date::date, @before_id::uuid)
ORDER BY taken_on DESC, id DESC
LIMIT @row_limit::integer;

-- name: CreatePhoto :exec
INSERT INTO photos (id, user_id, taken_on, pose, storage_key) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (id) DO NOTHING;

-- name: UpdatePhoto :execrows
UPDATE photos SET taken_on = $3, pose = $4 WHERE id = $1 AND user_id = $2;

-- name: DeletePhoto :one
DELETE FROM photos WHERE id = $1 AND user_id = $2 RETURNING storage_key;
