CREATE TABLE posts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    -- A deleted post keeps its id and loses its body, so a retried request cannot restore it.
    is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX posts_by_time ON posts (created_at, id) WHERE NOT is_deleted;
CREATE INDEX posts_by_user ON posts (user_id);
