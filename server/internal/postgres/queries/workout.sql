-- name: GetWorkout :one
SELECT * FROM workouts WHERE id = $1;

-- name: UpsertWorkout :one
INSERT INTO workouts AS stored (
    id, user_id, local_date, started_at, ended_at, time_zone, source, status, muscles, modes, title,
    exercise_notes, removed_set_ids, heart_rate, is_counted, revision
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
ON CONFLICT (id) DO UPDATE SET
    started_at = excluded.started_at,
    ended_at = excluded.ended_at,
    status = excluded.status,
    muscles = excluded.muscles,
    modes = excluded.modes,
    title = excluded.title,
    exercise_notes = excluded.exercise_notes,
    removed_set_ids = excluded.removed_set_ids,
    heart_rate = excluded.heart_rate,
    is_counted = excluded.is_counted,
    revision = excluded.revision
WHERE stored.user_id = excluded.user_id
RETURNING *;

-- name: DeleteWorkout :one
DELETE FROM workouts WHERE id = $1 AND user_id = $2 RETURNING started_at;

-- name: ListFinishedWorkouts :many
SELECT id, local_date, started_at, ended_at, source, muscles, modes, title FROM workouts
WHERE user_id = @user_id AND status = 'done'
    AND (started_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY started_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: HasLaterWorkout :one
SELECT EXISTS (SELECT FROM workouts WHERE user_id = $1 AND status = 'done' AND started_at > $2);

-- name: ListChangedWorkouts :many
SELECT * FROM workouts
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: ListWorkoutSets :many
SELECT * FROM workout_sets WHERE workout_id = $1 ORDER BY set_order, id;

-- name: ListSetsOfWorkouts :many
SELECT * FROM workout_sets WHERE workout_id = ANY(@workout_ids::uuid[]) ORDER BY set_order, id;

-- name: CreateWorkoutSets :exec
INSERT INTO workout_sets (
    workout_id, id, exercise_id, set_order, weight_kg, reps, duration_sec, done, is_warmup, mode,
    target_reps, rest_sec
)
SELECT
    $1::uuid, unnest($2::uuid[]), unnest($3::text[]), unnest($4::integer[]),
    unnest($5::double precision[]), unnest($6::integer[]), unnest($7::integer[]),
    unnest($8::boolean[]), unnest($9::boolean[]), unnest($10::text[]), unnest($11::integer[]),
    unnest($12::integer[]);

-- name: DeleteWorkoutSets :exec
DELETE FROM workout_sets WHERE workout_id = $1 AND id = ANY($2::uuid[]);
