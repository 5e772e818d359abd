-- As plain SQL that names hidden_ids once, it is inlined into the queries that call it.
CREATE OR REPLACE FUNCTION is_visible(item_id uuid, author_id uuid, report_count integer, hidden_ids uuid[])
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT report_count < 3 AND NOT ARRAY[item_id, author_id] && hidden_ids
$$;

-- Only the row type of list_post_details: sqlc reads the columns of a view, but not of a composite type.
CREATE VIEW post_details AS
SELECT posts.id, posts.user_id, body, photo_key, workout, badge_type, report_count, posts.created_at,
    display_name, width, height, 0::integer AS like_count, false::boolean AS is_liked, 0::integer AS comment_count
FROM posts JOIN users ON false LEFT JOIN uploads ON false;

-- It is inlined too, so the caller's conditions and order use the indexes of posts.
CREATE FUNCTION list_post_details(viewer_id uuid) RETURNS SETOF post_details LANGUAGE sql STABLE AS $$
    SELECT posts.id, posts.user_id, body, photo_key, workout, badge_type, report_count, posts.created_at,
        display_name, width, height, like_count, is_liked,
        (
            SELECT count(*) FROM comments
            WHERE post_id = posts.id AND NOT comments.is_deleted
                AND is_visible(comments.id, comments.user_id, comments.report_count, (SELECT list_hidden_ids(viewer_id, 'comment')))
        )::integer
    FROM posts
    JOIN users ON users.id = posts.user_id
    LEFT JOIN uploads ON uploads.storage_key = photo_key
    CROSS JOIN LATERAL (
        SELECT count(*)::integer AS like_count, coalesce(bool_or(likes.user_id = viewer_id), false) AS is_liked
        FROM likes WHERE post_id = posts.id
    ) AS like_totals
    WHERE NOT posts.is_deleted
$$;
