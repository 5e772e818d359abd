DROP TABLE rate_limit_windows, verification_codes, deleted_account_sessions, auth_sessions, users;
