-- name: LockCoachAssignments :exec
SELECT pg_advisory_xact_lock('users'::regclass::oid::bigint);

-- name: ReleaseInvalidAssignments :many
-- Ends the assignments of and to a user that the tier or the role no longer allows.
UPDATE users AS members SET coach_id = NULL, revision = members.revision + 1
FROM users AS coaches
WHERE coaches.id = members.coach_id AND (members.id = @user_id OR members.coach_id = @user_id)
    AND (members.tier <> 'elite' OR coaches.role <> 'coach')
RETURNING members.id;

-- name: ListWaitingMemberIDs :many
SELECT id FROM users
WHERE tier = 'elite' AND coach_id IS NULL AND EXISTS (SELECT FROM users AS coaches WHERE coaches.role = 'coach')
ORDER BY created_at, id;

-- name: GetCoachWithFewestMembers :one
SELECT coaches.id FROM users AS coaches
WHERE coaches.role = 'coach' AND coaches.id <> @member_id
ORDER BY (SELECT count(*) FROM users WHERE users.coach_id = coaches.id), coaches.created_at, coaches.id
LIMIT 1;

-- name: GetCoach :one
SELECT coaches.display_name, coaches.id FROM users JOIN users AS coaches ON coaches.id = users.coach_id
WHERE users.id = $1;

-- name: ListCoachIDs :many
SELECT id FROM users WHERE role = 'coach';
