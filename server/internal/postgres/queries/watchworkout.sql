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
