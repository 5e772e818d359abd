-- name: GetBadgeTotals :one
-- Each total reads at most row_limit index entries, so it is exact up to that number.
SELECT
    (
        SELECT count(*) FROM (
            SELECT FROM workouts WHERE workouts.user_id = sqlc.arg(user_id) AND is_counted LIMIT sqlc.arg(row_limit)::integer
        ) AS counted
    )::integer AS workout_count,
    (
        SELECT coalesce((max(local_date) - min(local_date)) / 7 + 1, 0)
        FROM workouts WHERE workouts.user_id = sqlc.arg(user_id) AND is_counted
    )::integer AS program_week,
    (
        SELECT coalesce(sum(with_records.record_count), 0) FROM (
            SELECT workouts.record_count FROM workouts
            WHERE workouts.user_id = sqlc.arg(user_id) AND is_counted AND workouts.record_count > 0
            LIMIT sqlc.arg(row_limit)::integer
        ) AS with_records
    )::integer AS record_count,
    (
        SELECT count(*) FROM (
            SELECT FROM pillar_days
            WHERE pillar_days.user_id = sqlc.arg(user_id) AND physical_done AND mental_done AND spirit_done
            LIMIT sqlc.arg(row_limit)::integer
        ) AS complete
    )::integer AS complete_day_count;

-- name: ListBadges :many
SELECT * FROM badges WHERE user_id = $1;

-- name: GetBadge :one
SELECT * FROM badges WHERE user_id = $1 AND type = $2;

-- name: CreateBadge :exec
INSERT INTO badges (user_id, type, earned_at, workout_id) VALUES ($1, $2, $3, $4);

-- name: SetWorkoutRecordCount :exec
UPDATE workouts SET record_count = $2 WHERE id = $1;
