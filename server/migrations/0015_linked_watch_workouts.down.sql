DROP TABLE linked_watch_workouts;
