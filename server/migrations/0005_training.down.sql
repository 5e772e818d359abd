DROP TABLE challenge_completions, custom_exercises, routines, best_sets, workout_sets, workouts;
