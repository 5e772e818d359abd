-- name: GetCustomExercise :one
SELECT * FROM custom_exercises WHERE id = $1 AND user_id = $2;

-- name: UpsertCustomExercise :one
INSERT INTO custom_exercises AS stored (
    id, user_id, name, muscles, mode, equipment, loads_parts, movement_pattern, load_type,
    is_archived, revision
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    muscles = excluded.muscles,
    mode = excluded.mode,
    equipment = excluded.equipment,
    loads_parts = excluded.loads_parts,
    movement_pattern = excluded.movement_pattern,
    load_type = excluded.load_type,
    is_archived = excluded.is_archived,
    revision = excluded.revision
WHERE stored.user_id = excluded.user_id
RETURNING *;

-- name: ListCustomLoadTypes :many
SELECT id, load_type FROM custom_exercises
WHERE user_id = @user_id AND id::text = ANY(@exercise_ids::text[]);

-- name: ListChangedCustomExercises :many
SELECT * FROM custom_exercises
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: ListCustomExercises :many
SELECT * FROM custom_exercises WHERE user_id = $1 ORDER BY is_archived, revision;

-- name: CopyCustomExercise :exec
INSERT INTO custom_exercises
    (id, user_id, name, muscles, mode, equipment, loads_parts, movement_pattern, load_type, is_archived, revision)
SELECT @copy_id, @user_id, name, muscles, mode, equipment, loads_parts, movement_pattern, load_type, false, @revision
FROM custom_exercises AS original WHERE original.id = @original_id
ON CONFLICT (id) DO NOTHING;
