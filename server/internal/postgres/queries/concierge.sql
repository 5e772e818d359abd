-- name: ListLastExerciseSets :many
SELECT workout_id, local_date, weight_kg, reps, duration_sec
FROM workout_sets JOIN workouts ON workouts.id = workout_id
WHERE workout_sets.exercise_id = @exercise_id AND done AND NOT is_warmup AND workouts.id = (
    SELECT finished.id FROM workouts AS finished JOIN workout_sets AS sets ON sets.workout_id = finished.id
    WHERE finished.user_id = @user_id AND finished.status = 'done'
        AND sets.exercise_id = @exercise_id AND sets.done AND NOT sets.is_warmup
    ORDER BY finished.started_at DESC
    LIMIT 1
)
ORDER BY set_order;

-- name: GetPracticeTotals :one
SELECT
    (
        SELECT count(*) FROM workouts WHERE workouts.user_id = $1 AND status = 'done' AND workouts.local_date >= $2
    )::integer AS workout_count,
    (
        SELECT coalesce(sum(played_sec), 0) / 60 FROM spirit_practices
        WHERE spirit_practices.user_id = $1 AND spirit_practices.local_date >= $2
    )::integer AS spirit_min;
