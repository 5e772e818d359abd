DROP FUNCTION list_post_details;
DROP VIEW post_details;

CREATE OR REPLACE FUNCTION is_visible(item_id uuid, author_id uuid, report_count integer, hidden_ids uuid[])
RETURNS boolean LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
    RETURN report_count < 3 AND item_id <> ALL(hidden_ids) AND author_id <> ALL(hidden_ids);
END
$$;
