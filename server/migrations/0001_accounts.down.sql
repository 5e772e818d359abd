DROP TABLE rate_limit_windows, verification_codes, auth_sessions, users;
