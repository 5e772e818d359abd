-- name: MergePillarDay :one
-- Returns no row when the stored day already has every given flag.
INSERT INTO pillar_days AS stored
    (user_id, local_date, physical_done, mental_done, spirit_done, celebrated, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (user_id, local_date) DO UPDATE SET
    physical_done = stored.physical_done OR excluded.physical_done,
    mental_done = stored.mental_done OR excluded.mental_done,
    spirit_done = stored.spirit_done OR excluded.spirit_done,
    celebrated = stored.celebrated OR excluded.celebrated,
    revision = excluded.revision
WHERE excluded.physical_done > stored.physical_done
    OR excluded.mental_done > stored.mental_done
    OR excluded.spirit_done > stored.spirit_done
    OR excluded.celebrated > stored.celebrated
RETURNING *;

-- name: GetPillarDay :one
SELECT * FROM pillar_days WHERE user_id = $1 AND local_date = $2;

-- name: ListPillarDays :many
SELECT * FROM pillar_days
WHERE user_id = @user_id AND local_date >= @first_date AND local_date <= @last_date
ORDER BY local_date;

-- name: ListChangedPillarDays :many
SELECT * FROM pillar_days
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: ListDoneDates :many
SELECT local_date FROM pillar_days
WHERE user_id = @user_id AND CASE @pillar::text
    WHEN 'physical' THEN physical_done
    WHEN 'mental' THEN mental_done
    WHEN 'spirit' THEN spirit_done
END
ORDER BY local_date;

-- name: ListStreaks :many
SELECT * FROM streaks WHERE user_id = $1;

-- name: UpsertStreak :exec
INSERT INTO streaks (user_id, pillar, run_length, best, last_date) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (user_id, pillar) DO UPDATE
SET run_length = excluded.run_length, best = excluded.best, last_date = excluded.last_date;

-- name: SetPillarDayRecovery :exec
INSERT INTO pillar_days
    (user_id, local_date, physical_done, mental_done, spirit_done, celebrated, recovery_pct, revision)
VALUES ($1, $2, false, false, false, false, $3, $4)
ON CONFLICT (user_id, local_date) DO UPDATE
SET recovery_pct = excluded.recovery_pct, revision = excluded.revision;
