DROP INDEX watch_workouts_by_time;
