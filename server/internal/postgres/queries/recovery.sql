-- name: DeleteHealthSamples :many
DELETE FROM health_samples
WHERE user_id = @user_id AND source = @source AND external_id = ANY(@external_ids::text[])
RETURNING *;

-- name: CreateHealthSample :exec
INSERT INTO health_samples (user_id, source, external_id, kind, started_at, ended_at, time_zone, value)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT DO NOTHING;

-- name: ListHealthSamples :many
SELECT * FROM health_samples
WHERE user_id = @user_id AND source = @source AND started_at >= @first_start AND started_at <= @last_start
ORDER BY started_at, ended_at;

-- name: DeleteRecoveryReading :exec
DELETE FROM recovery_readings WHERE user_id = $1 AND local_date = $2 AND source = $3;

-- name: CreateRecoveryReading :exec
INSERT INTO recovery_readings
    (user_id, local_date, source, hrv_ms, hrv_method, resting_hr, sleep_min, recovery_pct)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: ListRecoveryReadings :many
SELECT * FROM recovery_readings WHERE user_id = $1 AND local_date >= $2
ORDER BY array_position(ARRAY['provider', 'healthKit', 'healthConnect'], source), local_date;

-- name: ListRecoveryDays :many
SELECT * FROM recovery_days WHERE user_id = $1 AND local_date >= $2 ORDER BY local_date;

-- name: GetRecoveryDay :one
SELECT * FROM recovery_days WHERE user_id = $1 AND local_date = $2;

-- name: UpsertRecoveryDay :exec
INSERT INTO recovery_days
    (user_id, local_date, source, hrv_ms, hrv_method, resting_hr, sleep_min, recovery_pct, energy, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (user_id, local_date) DO UPDATE SET
    source = excluded.source,
    hrv_ms = excluded.hrv_ms,
    hrv_method = excluded.hrv_method,
    resting_hr = excluded.resting_hr,
    sleep_min = excluded.sleep_min,
    recovery_pct = excluded.recovery_pct,
    energy = excluded.energy,
    revision = excluded.revision;

-- name: ListChangedRecoveryDays :many
SELECT * FROM recovery_days
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: DeleteRecoveryData :exec
-- The emptied days stay, since they carry the deletion to the member's devices.
WITH deleted_samples AS (
    DELETE FROM health_samples WHERE health_samples.user_id = $1
), deleted_readings AS (
    DELETE FROM recovery_readings WHERE recovery_readings.user_id = $1
), rescored_days AS (
    UPDATE pillar_days SET recovery_pct = NULL, revision = $2 WHERE pillar_days.user_id = $1 AND pillar_days.recovery_pct IS NOT NULL
)
UPDATE recovery_days SET
    source = NULL, hrv_ms = NULL, hrv_method = NULL, resting_hr = NULL, sleep_min = NULL, recovery_pct = NULL, energy = NULL, revision = $2
WHERE recovery_days.user_id = $1 AND recovery_days.source IS NOT NULL;
