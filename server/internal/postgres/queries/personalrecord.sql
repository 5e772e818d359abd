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
-- Applies the rule of ListWorkoutRecords, in one pass, to the workouts of user $1 that started at or after $2.
WITH earlier_bests AS (
    SELECT exercise_id, max(score) AS score FROM best_sets
    WHERE best_sets.user_id = $1 AND best_sets.started_at < $2
    GROUP BY exercise_id
), later_results AS (
    SELECT workouts.id, source, exercise_id, score, max(score) OVER (
        PARTITION BY exercise_id ORDER BY workouts.started_at GROUPS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
    ) AS preceding_score
    FROM workouts LEFT JOIN best_sets ON best_sets.workout_id = workouts.id AND best_sets.user_id = $1
    WHERE workouts.user_id = $1 AND status = 'done' AND workouts.started_at >= $2
), counts AS (
    SELECT id, count(*) FILTER (WHERE later_results.score > greatest(earlier_bests.score, preceding_score)) AS record_count
    FROM later_results LEFT JOIN earlier_bests USING (exercise_id)
    WHERE source = 'app'
    GROUP BY id
)
UPDATE workouts SET record_count = counts.record_count
FROM counts WHERE workouts.id = counts.id AND workouts.record_count <> counts.record_count;
