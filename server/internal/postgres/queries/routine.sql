-- name: GetRoutine :one
SELECT * FROM routines WHERE id = $1 AND user_id = $2;

-- name: UpsertRoutine :one
INSERT INTO routines AS stored (id, user_id, name, muscles, modes, prescriptions, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    muscles = excluded.muscles,
    modes = excluded.modes,
    prescriptions = excluded.prescriptions,
    revision = excluded.revision
WHERE stored.user_id = excluded.user_id
RETURNING *;

-- name: DeleteRoutine :execrows
DELETE FROM routines WHERE id = $1 AND user_id = $2;

-- name: ListChangedRoutines :many
SELECT * FROM routines
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: CreateAssignedRoutine :one
INSERT INTO routines (id, user_id, name, muscles, modes, prescriptions, coach_name, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: ListAssignedRoutines :many
SELECT * FROM routines WHERE user_id = $1 AND coach_name IS NOT NULL ORDER BY revision DESC;
