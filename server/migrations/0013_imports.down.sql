DROP TABLE imported_workouts, imports;
