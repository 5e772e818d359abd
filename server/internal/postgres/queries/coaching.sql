-- name: ListCoachedMembers :many
SELECT sqlc.embed(users), escalations.id AS escalation_id, escalations.reason AS escalation_reason,
    (SELECT count(*) FROM form_videos WHERE form_videos.user_id = users.id AND reviewed_at IS NULL)::integer AS pending_video_count,
    coalesce((
        SELECT max(local_date) FROM pillar_days
        WHERE pillar_days.user_id = users.id AND (physical_done OR mental_done OR spirit_done)
    ), 'epoch')::date AS last_active_date,
    coalesce((
        SELECT max(local_date) FROM check_ins WHERE check_ins.user_id = users.id AND kind = 'daily' AND soreness >= 4
    ), 'epoch')::date AS last_pain_date
FROM users LEFT JOIN escalations ON escalations.user_id = users.id AND resolved_at IS NULL
WHERE users.coach_id = sqlc.arg(coach_id)::uuid AND users.id = coalesce(sqlc.narg(member_id), users.id);

-- name: ListPillarDaysOfMembers :many
SELECT * FROM pillar_days WHERE user_id = ANY(@user_ids::uuid[]) AND local_date >= @first_date;

-- name: ListLastHRVDays :many
SELECT recovery_days.* FROM users
JOIN recovery_days ON recovery_days.user_id = users.id AND recovery_days.local_date = (
    SELECT max(local_date) FROM recovery_days AS measured WHERE measured.user_id = users.id AND measured.hrv_ms IS NOT NULL
)
WHERE users.id = ANY(@user_ids::uuid[]) AND is_wearable_data_shared;

-- name: ListCheckInRatings :many
SELECT energy, local_date, mood, soreness FROM check_ins
WHERE user_id = $1 AND kind = 'daily' AND local_date >= $2
ORDER BY local_date;
