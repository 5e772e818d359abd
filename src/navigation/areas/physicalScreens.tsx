import type { PlanSource } from '@/rules/training/workoutPlan';
import { ActiveWorkoutScreen } from '@/screens/Physical/Active/ActiveWorkoutScreen';
import { AddExerciseScreen } from '@/screens/Physical/Active/AddExerciseScreen';
import { ExerciseNoteScreen } from '@/screens/Physical/Active/ExerciseNoteScreen';
import { DailyChallengeScreen } from '@/screens/Physical/Challenge/DailyChallengeScreen';
import { SetCorrectionScreen } from '@/screens/Physical/History/SetCorrectionScreen';
import { WorkoutDetailScreen } from '@/screens/Physical/History/WorkoutDetailScreen';
import { WorkoutHistoryScreen } from '@/screens/Physical/History/WorkoutHistoryScreen';
import { BodyPartPickerScreen } from '@/screens/Physical/Injury/BodyPartPickerScreen';
import { CustomExerciseScreen } from '@/screens/Physical/Library/CustomExerciseScreen';
import { ExerciseLibraryScreen } from '@/screens/Physical/Library/ExerciseLibraryScreen';
import { ExerciseScreen } from '@/screens/Physical/Library/ExerciseScreen';
import { WorkoutPreviewScreen } from '@/screens/Physical/Preview/WorkoutPreviewScreen';
import { RecordsScreen } from '@/screens/Physical/Records/RecordsScreen';
import { RoutineEditorScreen } from '@/screens/Physical/Routines/RoutineEditorScreen';
import { RoutineExercisePickerScreen } from '@/screens/Physical/Routines/RoutineExercisePickerScreen';
import { RoutinesScreen } from '@/screens/Physical/Routines/RoutinesScreen';
import { WorkoutSummaryScreen } from '@/screens/Physical/Summary/WorkoutSummaryScreen';
import type { CustomExerciseInput, RoutineInput, WorkoutSet } from '@/store/api/generated';
import type { Draft } from '@/store/training/library';

import { createScreenLayout, FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';

export type PhysicalRoutes = {
  WorkoutPreview: { source: PlanSource };
  ActiveWorkout: undefined;
  AddExercise: undefined;
  BodyPartPicker: undefined;
  ExerciseNote: { workoutId: string; exerciseId: string; note: string };
  WorkoutSummary: { workoutId: string };
  WorkoutHistory: undefined;
  WorkoutDetail: { workoutId: string };
  SetCorrection: { workoutId: string; set: WorkoutSet; setName: string };
  ExerciseLibrary: undefined;
  Exercise: { exerciseId: string };
  CustomExercise: { exercise: Draft<CustomExerciseInput> };
  Routines: undefined;
  /** `addedExerciseId` is the result of `RoutineExercisePicker`. */
  RoutineEditor: { routine: Draft<RoutineInput>; addedExerciseId?: string };
  RoutineExercisePicker: { routine: Draft<RoutineInput>; excludedIds: string[] };
  Records: undefined;
  DailyChallenge: undefined;
};

export const physicalScreens = (
  <Stack.Group screenLayout={createScreenLayout('physical')}>
    <Stack.Screen name="WorkoutPreview" component={WorkoutPreviewScreen} />
    <Stack.Screen name="ActiveWorkout" component={ActiveWorkoutScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="AddExercise" component={AddExerciseScreen} />
    <Stack.Screen name="BodyPartPicker" component={BodyPartPickerScreen} />
    <Stack.Screen name="ExerciseNote" component={ExerciseNoteScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} options={FADE_OPTIONS} />
    <Stack.Screen name="WorkoutHistory" component={WorkoutHistoryScreen} />
    <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
    <Stack.Screen name="SetCorrection" component={SetCorrectionScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="ExerciseLibrary" component={ExerciseLibraryScreen} />
    <Stack.Screen name="Exercise" component={ExerciseScreen} />
    <Stack.Screen name="CustomExercise" component={CustomExerciseScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="Routines" component={RoutinesScreen} />
    <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="RoutineExercisePicker" component={RoutineExercisePickerScreen} />
    <Stack.Screen name="Records" component={RecordsScreen} />
    <Stack.Screen name="DailyChallenge" component={DailyChallengeScreen} />
  </Stack.Group>
);
