package datarights

import "tercet/internal/postgres/db"

const uploadsTable = "uploads"

// sections lists the exported tables. Each query takes the member's id, and most select every column,
// so that a new column is exported unless omittedColumns names it.
var sections = []struct{ table, query string }{
	{"users", `SELECT * FROM users WHERE id = $1`},
	{"pillar_days", `SELECT * FROM pillar_days WHERE user_id = $1 ORDER BY local_date`},
	{"streaks", `SELECT * FROM streaks WHERE user_id = $1 ORDER BY pillar`},
	{"check_ins", `SELECT * FROM check_ins WHERE user_id = $1 ORDER BY logged_at`},
	{"journal_entries", `SELECT * FROM journal_entries WHERE user_id = $1 ORDER BY created_at`},
	{"spirit_practices", `SELECT * FROM spirit_practices WHERE user_id = $1 ORDER BY started_at`},
	{"workouts", `SELECT * FROM workouts WHERE user_id = $1 ORDER BY started_at`},
	{"workout_sets", `
		SELECT workout_sets.* FROM workout_sets JOIN workouts ON workouts.id = workout_id
		WHERE user_id = $1 ORDER BY started_at, workout_id, set_order`},
	{"best_sets", db.ListPersonalRecords},
	{"routines", `SELECT * FROM routines WHERE user_id = $1 ORDER BY name`},
	{"custom_exercises", `SELECT * FROM custom_exercises WHERE user_id = $1 ORDER BY name`},
	{"challenge_completions", `SELECT * FROM challenge_completions WHERE user_id = $1 ORDER BY completed_at`},
	{"imports", `SELECT * FROM imports WHERE user_id = $1 ORDER BY created_at`},
	{"body_metrics", `SELECT * FROM body_metrics WHERE user_id = $1 ORDER BY date`},
	{"photos", `SELECT * FROM photos WHERE user_id = $1 ORDER BY taken_on`},
	{uploadsTable, `
		SELECT storage_key, purpose, content_type, size_bytes, width, height, duration_sec, created_at FROM uploads
		WHERE user_id = $1 AND status IN ('stored', 'attached') ORDER BY created_at`},
	{"health_samples", `SELECT * FROM health_samples WHERE user_id = $1 ORDER BY started_at`},
	{"recovery_readings", `SELECT * FROM recovery_readings WHERE user_id = $1 ORDER BY local_date`},
	{"recovery_days", `SELECT * FROM recovery_days WHERE user_id = $1 AND source IS NOT NULL ORDER BY local_date`},
	{"received_watch_workouts", `SELECT * FROM received_watch_workouts WHERE user_id = $1 ORDER BY started_at`},
	{"linked_watch_workouts", `SELECT * FROM linked_watch_workouts WHERE user_id = $1 ORDER BY started_at`},
	{"wearable_links", `SELECT provider, status, last_sync_at FROM wearable_links WHERE user_id = $1`},
	{"posts", `SELECT * FROM posts WHERE user_id = $1 AND NOT is_deleted ORDER BY created_at`},
	{"comments", `SELECT * FROM comments WHERE user_id = $1 AND NOT is_deleted ORDER BY created_at`},
	{"likes", `SELECT * FROM likes WHERE user_id = $1`},
	{"reports", `SELECT * FROM reports WHERE user_id = $1 ORDER BY created_at`},
	{"blocks", `SELECT * FROM blocks WHERE user_id = $1`},
	{"teams", `
		SELECT id, name, metric, start_date, end_date, admin_id IS NOT DISTINCT FROM $1 AS is_admin FROM teams
		WHERE id IN (` + db.ListUserTeamIDs + `) ORDER BY start_date`},
	{"team_members", `SELECT * FROM team_members WHERE user_id = $1`},
	{"badges", `SELECT * FROM badges WHERE user_id = $1 ORDER BY earned_at`},
	{"notifications", `SELECT * FROM notifications WHERE user_id = $1 ORDER BY created_at`},
	{"form_videos", `SELECT * FROM form_videos WHERE user_id = $1 ORDER BY created_at`},
	{"chat_messages", `SELECT * FROM chat_messages WHERE user_id = $1 ORDER BY created_at`},
	{"escalations", `SELECT * FROM escalations WHERE user_id = $1 ORDER BY created_at`},
}

// omittedColumns hold secrets or the server's own bookkeeping.
var omittedColumns = []string{"password_hash", "user_id", "revision", "removed_set_ids", "report_count", "is_deleted", "is_push_pending"}
