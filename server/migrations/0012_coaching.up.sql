CREATE TABLE form_videos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exercise_id text NOT NULL,
    question text,
    storage_key text NOT NULL UNIQUE REFERENCES uploads,
    created_at timestamptz NOT NULL,
    feedback text,
    reviewer_id uuid REFERENCES users ON DELETE SET NULL,
    reviewed_at timestamptz
);
CREATE INDEX form_videos_by_time ON form_videos (user_id, created_at, id);
CREATE INDEX form_videos_by_reviewer ON form_videos (reviewer_id);

CREATE VIEW form_video_details AS
SELECT form_videos.*, uploads.duration_sec, owners.display_name, owners.coach_id,
    reviewers.display_name AS reviewer_name, custom_exercises.name AS custom_name
FROM form_videos
JOIN uploads ON uploads.storage_key = form_videos.storage_key
JOIN users AS owners ON owners.id = form_videos.user_id
LEFT JOIN users AS reviewers ON reviewers.id = form_videos.reviewer_id
LEFT JOIN custom_exercises
    ON custom_exercises.user_id = form_videos.user_id AND custom_exercises.id::text = form_videos.exercise_id;

CREATE TABLE escalations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL CHECK (reason IN ('memberRequest', 'modelAlert', 'safety')),
    created_at timestamptz NOT NULL,
    resolved_at timestamptz
);
CREATE INDEX escalations_by_user ON escalations (user_id);
CREATE UNIQUE INDEX open_escalations ON escalations (user_id) WHERE resolved_at IS NULL;

CREATE TABLE chat_messages (
    id uuid PRIMARY KEY,
    -- The member whose thread it is in, whoever wrote it.
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('user', 'assistant', 'coach')),
    text text NOT NULL,
    responder text,
    actions jsonb,
    reply_to_id uuid UNIQUE,
    coach_id uuid REFERENCES users ON DELETE SET NULL,
    -- The coach reads the message while this escalation is open.
    escalation_id uuid REFERENCES escalations ON DELETE SET NULL,
    report_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
CREATE INDEX chat_messages_by_time ON chat_messages (user_id, created_at, id);
CREATE INDEX chat_messages_by_text ON chat_messages USING gin (to_tsvector('english', text)) WHERE role <> 'assistant';
CREATE INDEX chat_messages_by_coach ON chat_messages (coach_id) WHERE coach_id IS NOT NULL;
CREATE INDEX chat_messages_by_escalation ON chat_messages (escalation_id) WHERE escalation_id IS NOT NULL;
CREATE INDEX reported_chat_messages ON chat_messages (id) WHERE report_count > 0;

CREATE VIEW chat_message_details AS
SELECT chat_messages.*, users.display_name AS coach_name,
    EXISTS (SELECT FROM escalations WHERE escalations.id = escalation_id AND resolved_at IS NULL) AS is_escalated,
    EXISTS (SELECT FROM reports WHERE content_id = chat_messages.id AND kind = 'conciergeReply') AS is_reported
FROM chat_messages LEFT JOIN users ON users.id = chat_messages.coach_id;

-- Everything that awaits a moderator's decision.
CREATE VIEW reported_contents AS
SELECT 'post'::text AS kind, id, user_id, body, photo_key, report_count FROM posts WHERE report_count > 0 AND NOT is_deleted
UNION ALL SELECT 'comment', id, user_id, body, NULL, report_count FROM comments WHERE report_count > 0 AND NOT is_deleted
UNION ALL SELECT 'conciergeReply', id, user_id, text, NULL, report_count FROM chat_messages WHERE report_count > 0;
