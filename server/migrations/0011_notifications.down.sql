DROP TABLE device_tokens, notifications, badges;
