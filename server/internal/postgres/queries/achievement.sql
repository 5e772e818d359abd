-- name: GetBadgeTotals :one
SELECT
    count(*)::integer AS workout_count,
    coalesce((max(local_date) - min(local_date)) / 7 + 1, 0)::integer AS program_week,
    coalesce(sum(record_count), 0)::integer AS record_count,
    (
        SELECT count(*) FROM pillar_days
        WHERE pillar_days.user_id = $1 AND physical_done AND mental_done AND spirit_done
    )::integer AS complete_day_count
FROM workouts WHERE workouts.user_id = $1 AND is_counted;

-- name: ListBadges :many
SELECT * FROM badges WHERE user_id = $1;

-- name: GetBadge :one
SELECT * FROM badges WHERE user_id = $1 AND type = $2;

-- name: CreateBadge :exec
INSERT INTO badges (user_id, type, earned_at, workout_id) VALUES ($1, $2, $3, $4);

-- name: SetWorkoutRecordCount :exec
UPDATE workouts SET record_count = $2 WHERE id = $1;
