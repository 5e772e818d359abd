-- Finishing a workout and syncing a wearable look up only the member's watch workouts.
CREATE INDEX watch_workouts_by_time ON workouts (user_id, started_at) WHERE source = 'watch';
