-- name: ListPersonalRecords :many
-- Reads the first index entry of each exercise and skips to the next exercise. Of equal scores, the
-- earliest holds the record.
WITH RECURSIVE records AS (
    (
        SELECT best_sets.* FROM best_sets WHERE best_sets.user_id = $1
        ORDER BY best_sets.exercise_id, best_sets.score DESC, best_sets.started_at LIMIT 1
    )
    UNION ALL
    SELECT next_record.* FROM records, LATERAL (
        SELECT best_sets.* FROM best_sets WHERE best_sets.user_id = $1 AND best_sets.exercise_id > records.exercise_id
        ORDER BY best_sets.exercise_id, best_sets.score DESC, best_sets.started_at LIMIT 1
    ) AS next_record
)
SELECT exercise_id, workout_id, load_type, weight_kg, reps, local_date
FROM records JOIN workouts ON workouts.id = records.workout_id
ORDER BY records.started_at DESC, exercise_id;

-- name: CreateBestSets :exec
INSERT INTO best_sets (user_id, workout_id, started_at, exercise_id, load_type, weight_kg, reps, score)
SELECT $1::uuid, unnest($2::uuid[]), unnest($3::timestamptz[]), unnest($4::text[]), unnest($5::text[]),
    unnest($6::double precision[]), unnest($7::integer[]), unnest($8::bigint[]);

-- name: DeleteWorkoutBestSets :exec
DELETE FROM best_sets WHERE workout_id = $1;

-- name: DeleteExerciseBestSets :exec
DELETE FROM best_sets WHERE user_id = $1 AND exercise_id = $2;

-- name: ListFinishedExerciseSets :many
-- Takes the id of a custom exercise. The length condition selects the custom_exercise_sets index.
SELECT sqlc.embed(workout_sets), started_at FROM workout_sets JOIN workouts ON workouts.id = workout_sets.workout_id
WHERE user_id = $1 AND status = 'done' AND exercise_id = $2 AND length(exercise_id) = 36
ORDER BY set_order, workout_sets.id;

-- name: ListWorkoutRecords :many
-- An exercise's first workout has no best to beat, and so sets no record here.
SELECT best_sets.exercise_id, custom_exercises.name AS custom_name
FROM best_sets
LEFT JOIN custom_exercises
    ON custom_exercises.user_id = best_sets.user_id AND custom_exercises.id::text = best_sets.exercise_id
WHERE best_sets.workout_id = $1 AND best_sets.score > (
    SELECT earlier.score FROM best_sets AS earlier
    WHERE earlier.user_id = best_sets.user_id AND earlier.exercise_id = best_sets.exercise_id
        AND earlier.started_at < best_sets.started_at
    ORDER BY earlier.score DESC
    LIMIT 1
)
ORDER BY best_sets.exercise_id;

-- name: RecountRecords :exec
UPDATE workouts SET record_count = counts.record_count
FROM (
    SELECT logged.id, count(*) FILTER (WHERE score > earlier_best) AS record_count
    FROM workouts AS logged LEFT JOIN (
        SELECT workout_id, score, max(score) OVER (
            PARTITION BY exercise_id ORDER BY started_at GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
        ) AS earlier_best
        FROM best_sets WHERE best_sets.user_id = $1
    ) AS results ON results.workout_id = logged.id
    WHERE logged.user_id = $1 AND logged.source = 'app'
    GROUP BY logged.id
) AS counts
WHERE workouts.id = counts.id AND workouts.record_count <> counts.record_count;
