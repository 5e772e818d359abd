DROP VIEW reported_contents, chat_message_details, form_video_details;
DROP TABLE chat_messages, escalations, form_videos;
