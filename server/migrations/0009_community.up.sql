CREATE TABLE posts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    photo_key text UNIQUE REFERENCES uploads,
    workout jsonb,
    badge_type text,
    report_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    -- A deleted post keeps its id and loses its body, so a retried request cannot restore it.
    is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX posts_by_time ON posts (created_at, id) WHERE NOT is_deleted;
CREATE INDEX posts_by_user ON posts (user_id);
CREATE INDEX reported_posts ON posts (id) WHERE report_count > 0;

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    report_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
CREATE INDEX comments_by_user ON comments (user_id);
CREATE INDEX reported_comments ON comments (id) WHERE report_count > 0;

CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_by_user ON likes (user_id);

CREATE TABLE reports (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('post', 'comment', 'conciergeReply')),
    content_id uuid NOT NULL,
    reason text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, kind, content_id)
);
CREATE INDEX reports_by_content ON reports (content_id);

CREATE TABLE blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- The ids of the items that a viewer reported, and of the authors across a block. Queries call it in a
-- subquery, which runs once instead of once per row.
CREATE FUNCTION list_hidden_ids(viewer_id uuid, item_kind text) RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN ARRAY(
        SELECT content_id FROM reports WHERE user_id = viewer_id AND kind = item_kind
        UNION ALL SELECT blocked_id FROM blocks WHERE user_id = viewer_id
        UNION ALL SELECT user_id FROM blocks WHERE blocked_id = viewer_id
    );
END
$$;

-- Content is hidden from its reporters, from everyone after 3 reports, and across a block.
CREATE FUNCTION is_visible(item_id uuid, author_id uuid, report_count integer, hidden_ids uuid[])
RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN report_count < 3 AND item_id <> ALL(hidden_ids) AND author_id <> ALL(hidden_ids);
END
$$;
