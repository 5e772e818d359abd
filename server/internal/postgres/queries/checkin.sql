-- name: GetCheckIn :one
SELECT * FROM check_ins WHERE id = $1;

-- name: GetCheckInByDate :one
SELECT * FROM check_ins WHERE user_id = $1 AND kind = $2 AND local_date = $3;

-- name: UpsertCheckIn :one
INSERT INTO check_ins
    (id, user_id, kind, local_date, logged_at, time_zone, mood, energy, soreness, note, intention, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
ON CONFLICT (user_id, kind, local_date) DO UPDATE SET
    mood = excluded.mood,
    energy = excluded.energy,
    soreness = excluded.soreness,
    note = excluded.note,
    intention = excluded.intention,
    revision = excluded.revision
RETURNING *;

-- name: ListChangedCheckIns :many
SELECT * FROM check_ins
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;
