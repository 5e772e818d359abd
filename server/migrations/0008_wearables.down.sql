DROP FUNCTION is_same_session;
DROP TABLE wearable_authorizations, wearable_links, received_watch_workouts, recovery_days, recovery_readings, health_samples;
