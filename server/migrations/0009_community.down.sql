DROP FUNCTION is_visible_to;
DROP TABLE blocks, reports, likes, comments, posts;
