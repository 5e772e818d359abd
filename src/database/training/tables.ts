const getId = (record: { id: string }) => record.id;

export const trainingTables = {
  customExercises: { name: 'custom_exercises', getId },
  workouts: { name: 'workouts', getId },
  routines: { name: 'routines', getId },
  challengeCompletions: { name: 'challenge_completions', getId },
};
