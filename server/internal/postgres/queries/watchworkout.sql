-- name: ReceiveWatchWorkout :execrows
-- Inserts no row when any source has reported the session before.
INSERT INTO received_watch_workouts (user_id, source, external_id, started_at, ended_at)
SELECT sqlc.arg(user_id)::uuid, sqlc.arg(source)::text, sqlc.arg(external_id)::text,
    sqlc.arg(started_at)::timestamptz, sqlc.arg(ended_at)::timestamptz
WHERE NOT EXISTS (
    SELECT FROM received_watch_workouts AS earlier
    WHERE earlier.user_id = sqlc.arg(user_id)
        AND earlier.ended_at >= sqlc.arg(started_at)
        AND is_same_session(earlier.started_at, earlier.ended_at, sqlc.arg(started_at), sqlc.arg(ended_at))
)
ON CONFLICT DO NOTHING;

-- name: LinkAppWorkouts :many
UPDATE workouts SET
    is_watch_linked = true,
    is_counted = true,
    heart_rate = coalesce(heart_rate, sqlc.narg(heart_rate)),
    revision = sqlc.arg(revision)
WHERE user_id = sqlc.arg(user_id) AND source = 'app' AND status = 'done'
    AND started_at >= sqlc.arg(started_at)::timestamptz - interval '1 day'
    AND is_same_session(started_at, ended_at, sqlc.arg(started_at)::timestamptz, sqlc.arg(ended_at)::timestamptz)
RETURNING *;

-- name: ReplaceWatchWorkouts :many
-- Deletes the watch workouts of user $1 that app workout $2, from $3 to $4, covers. It returns that
-- workout if there were any. $5 is the revision.
WITH replaced AS (
    DELETE FROM workouts AS watch
    WHERE watch.user_id = $1 AND watch.source = 'watch' AND watch.status = 'done'
        AND watch.started_at >= $3::timestamptz - interval '1 day' AND watch.started_at <= $4::timestamptz
        AND is_same_session(watch.started_at, watch.ended_at, $3::timestamptz, $4::timestamptz)
        AND NOT EXISTS (SELECT FROM workout_sets WHERE workout_id = watch.id)
    RETURNING watch.id, watch.heart_rate
), tombstones AS (
    INSERT INTO deletions (user_id, record_id, collection, revision)
    SELECT $1, replaced.id, 'workouts', $5::bigint FROM replaced
), moved_badges AS (
    UPDATE badges SET workout_id = $2 FROM replaced WHERE badges.workout_id = replaced.id
)
UPDATE workouts SET
    is_watch_linked = true,
    is_counted = true,
    heart_rate = coalesce(workouts.heart_rate, replaced.heart_rate)
FROM replaced WHERE workouts.id = $2
RETURNING workouts.*;

-- name: LinkImportedWorkouts :exec
-- Moves each watch workout that an imported workout covers to linked_watch_workouts. An imported
-- workout without an end covers those of its date and mode. A reserved revision is never lowered.
WITH matches AS (
    SELECT
        watch.id AS watch_id, watch.user_id, watch.local_date, watch.started_at, watch.ended_at, watch.time_zone, watch.modes,
        watch.title, watch.heart_rate, watch.is_counted,
        imported.id AS workout_id, greatest(imported.revision, sqlc.arg(revision)::bigint) AS revision
    FROM workouts AS watch, LATERAL (
        SELECT candidate.id, candidate.revision FROM workouts AS candidate
        WHERE candidate.user_id = watch.user_id AND candidate.source = 'import' AND candidate.status = 'done'
            AND candidate.started_at BETWEEN watch.started_at - interval '1 day' AND watch.started_at + interval '1 day'
            AND coalesce(
                is_same_session(candidate.started_at, candidate.ended_at, watch.started_at, watch.ended_at),
                candidate.local_date = watch.local_date AND candidate.modes && watch.modes
            )
        ORDER BY greatest(candidate.started_at - watch.started_at, watch.started_at - candidate.started_at)
        LIMIT 1
    ) AS imported
    WHERE watch.user_id = sqlc.arg(user_id) AND watch.source = 'watch' AND watch.status = 'done'
        AND NOT EXISTS (SELECT FROM workout_sets WHERE workout_sets.workout_id = watch.id)
), deleted AS (
    DELETE FROM workouts WHERE workouts.id IN (SELECT watch_id FROM matches)
), linked AS (
    INSERT INTO linked_watch_workouts (user_id, workout_id, local_date, started_at, ended_at, time_zone, modes, title, heart_rate, is_counted)
    SELECT user_id, workout_id, local_date, started_at, ended_at, time_zone, modes, title, heart_rate, is_counted FROM matches
), tombstones AS (
    INSERT INTO deletions (user_id, record_id, collection, revision)
    SELECT user_id, watch_id, 'workouts', revision FROM matches
), moved_badges AS (
    UPDATE badges SET workout_id = matches.workout_id FROM matches WHERE badges.workout_id = matches.watch_id
)
UPDATE workouts SET
    is_watch_linked = true,
    is_counted = workouts.is_counted OR matches.is_counted,
    heart_rate = coalesce(workouts.heart_rate, matches.heart_rate),
    revision = matches.revision
FROM matches WHERE workouts.id = matches.workout_id;

-- name: RestoreWatchWorkouts :exec
-- Restores the watch workouts that are linked to workout_ids, with one revision per item of that list.
INSERT INTO workouts (
    id, user_id, local_date, started_at, ended_at, time_zone, source, status, muscles, modes, title,
    exercise_notes, removed_set_ids, heart_rate, is_counted, revision
)
SELECT
    linked.id, linked.user_id, linked.local_date, linked.started_at, linked.ended_at, linked.time_zone, 'watch', 'done', '{}',
    linked.modes, linked.title, '{}', '{}', linked.heart_rate, linked.is_counted,
    sqlc.arg(first_revision)::bigint + array_position(sqlc.arg(workout_ids)::uuid[], linked.workout_id) - 1
FROM linked_watch_workouts AS linked
WHERE linked.user_id = sqlc.arg(user_id) AND linked.workout_id = ANY(sqlc.arg(workout_ids)::uuid[]);
