-- name: GetChangePageEnd :one
SELECT revision FROM (
    SELECT user_id, revision FROM deletions
    UNION ALL SELECT user_id, revision FROM pillar_days
    UNION ALL SELECT user_id, revision FROM check_ins
    UNION ALL SELECT user_id, revision FROM workouts
    UNION ALL SELECT user_id, revision FROM routines
    UNION ALL SELECT user_id, revision FROM custom_exercises
    UNION ALL SELECT user_id, revision FROM challenge_completions
    UNION ALL SELECT user_id, revision FROM journal_entries
    UNION ALL SELECT user_id, revision FROM spirit_practices
    UNION ALL SELECT user_id, revision FROM body_metrics
    UNION ALL SELECT user_id, revision FROM recovery_days
) AS changes
WHERE changes.user_id = @user_id::uuid AND changes.revision > @after_revision::bigint
ORDER BY revision
LIMIT 1 OFFSET sqlc.arg(page_size)::integer - 1;

-- name: ListDeletions :many
SELECT * FROM deletions
WHERE user_id = @user_id AND revision > @after_revision AND revision <= @through_revision;

-- name: GetDatabaseEpoch :one
SELECT id FROM database_epoch;

-- name: FinishRestore :exec
-- A backup holds sessions that were revoked later. Signing in again also makes each phone read the
-- new epoch before it sends anything.
WITH revoked_sessions AS (
    DELETE FROM auth_sessions
)
UPDATE database_epoch SET id = gen_random_uuid();
