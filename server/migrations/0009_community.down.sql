DROP FUNCTION is_visible, list_hidden_ids;
DROP TABLE blocks, reports, likes, comments, posts;
