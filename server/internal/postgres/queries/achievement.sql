-- name: CountWorkouts :one
-- Like the other totals of user $1, it is exact up to $2, which bounds the index entries that it reads.
SELECT count(*)::integer FROM (SELECT FROM workouts WHERE user_id = $1 AND is_counted LIMIT $2::integer) AS counted;

-- name: GetProgramWeek :one
SELECT least(coalesce((max(local_date) - min(local_date)) / 7 + 1, 0), $2::integer)::integer
FROM workouts WHERE user_id = $1 AND is_counted;

-- name: CountRecords :one
SELECT coalesce(sum(record_count), 0)::integer FROM (
    SELECT record_count FROM workouts WHERE user_id = $1 AND is_counted AND record_count > 0 LIMIT $2::integer
) AS with_records;

-- name: CountCompleteDays :one
SELECT count(*)::integer FROM (
    SELECT FROM pillar_days WHERE user_id = $1 AND physical_done AND mental_done AND spirit_done LIMIT $2::integer
) AS complete;

-- name: ListBadgeTypes :one
SELECT ARRAY(SELECT type FROM badges WHERE user_id = $1)::text[];

-- name: ListBadges :many
SELECT * FROM badges WHERE user_id = $1;

-- name: GetBadge :one
SELECT * FROM badges WHERE user_id = $1 AND type = $2;

-- name: CreateBadge :exec
INSERT INTO badges (user_id, type, earned_at, workout_id) VALUES ($1, $2, $3, $4);

-- name: SetWorkoutRecordCount :exec
UPDATE workouts SET record_count = $2 WHERE id = $1;
