import { MODE_LABELS } from '@/components/domain/training/trainingLabels';
import type { ExerciseMode, LoadType, MovementPattern } from '@/store/api/generated';

const { strength, cardio, mobility, flex } = MODE_LABELS;

export const EXERCISE_MODE_LABELS: Record<ExerciseMode, string> = {
  strength,
  cardio,
  mobility,
  flex,
};

export const LOAD_TYPE_LABELS: Record<LoadType, string> = {
  external: 'Weight and reps',
  bodyweight: 'Reps only',
  assisted: 'Assistance and reps',
  timed: 'Time',
};

export const MOVEMENT_LABELS: Record<MovementPattern, string> = {
  horizontalPush: 'Flat press',
  inclinePush: 'Incline press',
  verticalPush: 'Overhead press',
  dip: 'Dip',
  horizontalPull: 'Row',
  verticalPull: 'Pull-down',
  pullover: 'Pullover',
  squat: 'Squat',
  hinge: 'Hinge',
  lunge: 'Lunge',
  bridge: 'Bridge',
  jump: 'Jump',
  carry: 'Carry',
  fly: 'Fly',
  raise: 'Raise',
  reverseFly: 'Reverse fly',
  shrug: 'Shrug',
  shoulderRotation: 'Shoulder rotation',
  elbowFlexion: 'Arm curl',
  elbowExtension: 'Arm extension',
  grip: 'Grip',
  kneeExtension: 'Leg extension',
  kneeFlexion: 'Leg curl',
  hipExtension: 'Kickback',
  hipAbduction: 'Leg out',
  hipAdduction: 'Leg in',
  calfRaise: 'Calf raise',
  trunkFlexion: 'Crunch',
  trunkExtension: 'Back extension',
  trunkRotation: 'Twist',
  trunkStability: 'Plank',
  locomotion: 'Run or ride',
  mobility: 'Drill',
  stretch: 'Stretch',
  conditioning: 'Other',
};
