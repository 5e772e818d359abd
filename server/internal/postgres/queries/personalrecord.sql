-- name: ListPersonalRecords :many
-- Of equal scores, the earliest holds the record.
SELECT * FROM (
    SELECT DISTINCT ON (exercise_id)
        exercise_id, workout_id, load_type, weight_kg, reps, local_date, started_at
    FROM best_sets JOIN workouts ON workouts.id = best_sets.workout_id
    WHERE best_sets.user_id = $1
    ORDER BY exercise_id, score DESC, started_at, workout_id
) AS records
ORDER BY started_at DESC, exercise_id;

-- name: CreateBestSets :exec
INSERT INTO best_sets (user_id, workout_id, exercise_id, load_type, weight_kg, reps, score)
SELECT
    $1::uuid, unnest($2::uuid[]), unnest($3::text[]), unnest($4::text[]),
    unnest($5::double precision[]), unnest($6::integer[]), unnest($7::bigint[]);

-- name: DeleteWorkoutBestSets :exec
DELETE FROM best_sets WHERE workout_id = $1;

-- name: DeleteExerciseBestSets :exec
DELETE FROM best_sets WHERE user_id = $1 AND exercise_id = $2;

-- name: ListFinishedExerciseSets :many
SELECT workout_sets.* FROM workout_sets JOIN workouts ON workouts.id = workout_sets.workout_id
WHERE user_id = $1 AND status = 'done' AND exercise_id = $2
ORDER BY set_order, workout_sets.id;

-- name: ListWorkoutRecords :many
-- An exercise's first workout has no best to beat, and so sets no record here.
SELECT best_sets.exercise_id, custom_exercises.name AS custom_name
FROM best_sets
JOIN workouts ON workouts.id = best_sets.workout_id
LEFT JOIN custom_exercises
    ON custom_exercises.user_id = workouts.user_id AND custom_exercises.id::text = best_sets.exercise_id
WHERE best_sets.workout_id = $1 AND best_sets.score > (
    SELECT earlier_sets.score
    FROM best_sets AS earlier_sets JOIN workouts AS earlier ON earlier.id = earlier_sets.workout_id
    WHERE earlier_sets.user_id = best_sets.user_id AND earlier_sets.exercise_id = best_sets.exercise_id
        AND earlier.started_at < workouts.started_at
    ORDER BY earlier_sets.score DESC
    LIMIT 1
)
ORDER BY best_sets.exercise_id;
