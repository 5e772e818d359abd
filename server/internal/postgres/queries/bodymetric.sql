-- name: GetBodyMetric :one
SELECT * FROM body_metrics WHERE id = $1 AND user_id = $2;

-- name: UpsertBodyMetric :one
INSERT INTO body_metrics AS stored (id, user_id, date, weight_kg, body_fat_pct, waist_cm, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE SET
    date = excluded.date,
    weight_kg = excluded.weight_kg,
    body_fat_pct = excluded.body_fat_pct,
    waist_cm = excluded.waist_cm,
    revision = excluded.revision
WHERE stored.user_id = excluded.user_id
RETURNING *;

-- name: DeleteBodyMetric :execrows
DELETE FROM body_metrics WHERE id = $1 AND user_id = $2;

-- name: ListChangedBodyMetrics :many
SELECT * FROM body_metrics
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: ListBodyMetrics :many
SELECT * FROM body_metrics WHERE user_id = $1 AND date >= $2 ORDER BY date, revision;
