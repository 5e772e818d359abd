-- name: CreateImport :one
INSERT INTO imports (user_id, format, workout_count, set_count, first_date, last_date, custom_exercise_ids, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING id;

-- name: ListImports :many
SELECT * FROM imports WHERE user_id = $1 ORDER BY created_at DESC, id;

-- name: DeleteImport :one
DELETE FROM imports WHERE id = $1 AND user_id = $2 RETURNING custom_exercise_ids;

-- name: ListImportedWorkouts :many
SELECT imported_workouts.* FROM imported_workouts JOIN imports ON imports.id = import_id
WHERE user_id = $1
ORDER BY imported_workouts.set_count;

-- name: CopyImportedWorkouts :copyfrom
INSERT INTO imported_workouts (import_id, source_key, workout_id, set_count, appended_set_ids) VALUES ($1, $2, $3, $4, $5);

-- name: CopyWorkouts :copyfrom
INSERT INTO workouts (
    id, user_id, local_date, started_at, ended_at, time_zone, source, status, muscles, modes, title,
    exercise_notes, removed_set_ids, is_counted, revision
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15);

-- name: CopyWorkoutSets :copyfrom
INSERT INTO workout_sets
    (id, workout_id, exercise_id, set_order, weight_kg, reps, duration_sec, done, is_warmup, mode, target_reps, rest_sec)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: DeleteImportedWorkouts :exec
WITH deleted_entries AS (
    DELETE FROM imported_workouts USING imports
    WHERE imports.id = import_id AND imports.user_id = sqlc.arg(user_id) AND workout_id IN (SELECT unnest(sqlc.arg(workout_ids)::uuid[]))
), deleted AS (
    DELETE FROM workouts WHERE workouts.user_id = sqlc.arg(user_id) AND workouts.id IN (SELECT unnest(sqlc.arg(workout_ids)::uuid[]))
    RETURNING workouts.id
)
INSERT INTO deletions (user_id, record_id, collection, revision)
SELECT sqlc.arg(user_id), deleted.id, 'workouts', sqlc.arg(first_revision)::bigint + row_number() OVER () - 1 FROM deleted;

-- name: ArchiveUnusedCustomExercises :exec
UPDATE custom_exercises SET is_archived = true, revision = @revision
WHERE custom_exercises.user_id = @user_id AND custom_exercises.id = ANY(@ids::uuid[]) AND custom_exercises.id::text NOT IN (
    SELECT DISTINCT exercise_id FROM workout_sets JOIN workouts ON workouts.id = workout_id WHERE workouts.user_id = @user_id
);
