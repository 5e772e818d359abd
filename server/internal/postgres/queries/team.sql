-- name: CreateTeam :execrows
INSERT INTO teams (id, admin_id, name, metric, start_date, end_date, code) VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateTeam :execrows
UPDATE teams SET name = $3, metric = $4, start_date = $5, end_date = $6 WHERE id = $1 AND admin_id = $2;

-- name: UpdateTeamCode :execrows
UPDATE teams SET code = $3 WHERE id = $1 AND admin_id = $2;

-- name: GetTeamIDByCode :one
SELECT id FROM teams WHERE code = $1;

-- name: ListUserTeamIDs :many
SELECT team_id FROM team_members WHERE user_id = $1
UNION SELECT id FROM teams WHERE admin_id = $1;

-- name: ListTeamDetails :many
SELECT sqlc.embed(teams), users.display_name AS admin_name,
    (SELECT count(*) FROM team_members WHERE team_id = teams.id)::integer AS member_count,
    EXISTS (SELECT FROM team_members WHERE team_id = teams.id AND team_members.user_id = sqlc.arg(viewer_id)) AS is_member
FROM teams LEFT JOIN users ON users.id = teams.admin_id AND NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocks.user_id = sqlc.arg(viewer_id) AND blocked_id = teams.admin_id)
        OR (blocks.user_id = teams.admin_id AND blocked_id = sqlc.arg(viewer_id))
)
WHERE teams.id = ANY(sqlc.arg(team_ids)::uuid[])
ORDER BY end_date DESC, teams.id;

-- name: CreateTeamMember :exec
INSERT INTO team_members (team_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: DeleteTeamMember :execrows
DELETE FROM team_members WHERE team_id = $1 AND user_id = $2;

-- name: ListLeaderboardRows :many
-- Returns one page and the viewer's row. day_scores holds the score for 0 to 3 done pillars.
-- is_blocked marks a block in either direction. It changes no rank and no row_index.
WITH totals AS (
    SELECT team_members.user_id, CASE teams.metric
        WHEN 'workouts' THEN (
            SELECT count(*) FROM workouts
            WHERE workouts.user_id = team_members.user_id AND is_counted
                AND workouts.local_date BETWEEN teams.start_date AND teams.end_date
        )
        ELSE (
            SELECT coalesce(sum(
                (sqlc.arg(day_scores)::integer[])[1 + physical_done::integer + mental_done::integer + spirit_done::integer]
            ), 0)
            FROM pillar_days
            WHERE pillar_days.user_id = team_members.user_id
                AND pillar_days.local_date BETWEEN teams.start_date AND teams.end_date
        )
    END::integer AS total
    FROM teams JOIN team_members ON team_members.team_id = teams.id
    WHERE teams.id = sqlc.arg(team_id)
), ranks AS (
    -- The members who share a rank fill the positions from rank to last_position.
    SELECT totals.user_id, total,
        rank() OVER (ORDER BY total DESC)::integer AS rank, count(*) OVER (ORDER BY total DESC)::integer AS last_position
    FROM totals
), ranking AS (
    -- Names order a tie, so they are read only for the ranks that reach the page.
    SELECT ranks.user_id, display_name, total, ranks.rank,
        (ranks.rank - 1 + row_number() OVER (PARTITION BY ranks.rank ORDER BY display_name, ranks.user_id) - 1)::integer AS row_index
    FROM ranks JOIN users ON users.id = ranks.user_id
    WHERE (ranks.rank <= sqlc.arg(end_index)::integer AND last_position > sqlc.arg(start_index)::integer)
        OR ranks.user_id = sqlc.arg(viewer_id)::uuid
)
SELECT ranking.*, (ranking.user_id IN (
    SELECT blocked_id FROM blocks WHERE blocks.user_id = sqlc.arg(viewer_id)::uuid
    UNION ALL SELECT blocks.user_id FROM blocks WHERE blocked_id = sqlc.arg(viewer_id)::uuid
))::boolean AS is_blocked
FROM ranking
WHERE (row_index >= sqlc.arg(start_index)::integer AND row_index < sqlc.arg(end_index)::integer)
    OR ranking.user_id = sqlc.arg(viewer_id)::uuid
ORDER BY row_index;

-- name: ListRecentTeamIDs :many
SELECT DISTINCT team_id FROM team_members JOIN teams ON teams.id = team_id
WHERE user_id = ANY(@user_ids::uuid[]) AND end_date >= @min_end_date;

-- name: ListTeamViewerIDs :many
SELECT user_id FROM team_members WHERE team_id = $1
UNION SELECT admin_id FROM teams WHERE id = $1 AND admin_id IS NOT NULL;
