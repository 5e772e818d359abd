import type {
  BodyPart,
  CustomExerciseInput,
  Exercise,
  MovementPattern,
  Muscle,
} from '@/store/api/generated';

const ARM: BodyPart[] = ['shoulder', 'upperArm', 'elbow', 'wrist'];
const PUSH: BodyPart[] = [...ARM, 'chest'];
const PULL: BodyPart[] = [...ARM, 'upperBack'];
const TRUNK: BodyPart[] = ['lowerBack', 'abdomen'];
const LEG: BodyPart[] = ['hip', 'thigh', 'hamstring', 'knee', 'calf', 'ankle'];
const WHOLE_BODY: BodyPart[] = ['neck', 'chest', ...PULL, ...TRUNK, ...LEG];

const DEFAULT_LOADS_PARTS: Record<MovementPattern, readonly BodyPart[]> = {
  horizontalPush: PUSH,
  inclinePush: PUSH,
  verticalPush: [...PULL, ...TRUNK, 'neck'],
  dip: PUSH,
  horizontalPull: [...PULL, 'lowerBack'],
  verticalPull: PULL,
  pullover: [...PULL, ...TRUNK, 'chest'],
  squat: [...LEG, ...TRUNK],
  hinge: [...LEG, ...TRUNK, ...PULL],
  lunge: [...LEG, 'lowerBack'],
  bridge: [...TRUNK, 'hip', 'thigh', 'hamstring', 'knee'],
  jump: [...LEG, 'lowerBack'],
  carry: WHOLE_BODY,
  fly: PUSH,
  raise: [...PULL, 'neck'],
  reverseFly: [...PULL, 'neck'],
  shrug: [...PULL, 'neck', 'lowerBack'],
  shoulderRotation: ARM,
  elbowFlexion: ARM,
  elbowExtension: ARM,
  grip: ['elbow', 'wrist'],
  kneeExtension: ['thigh', 'knee'],
  kneeFlexion: ['hamstring', 'knee', 'calf'],
  hipExtension: ['lowerBack', 'hip', 'hamstring', 'knee'],
  hipAbduction: ['hip', 'thigh', 'knee'],
  hipAdduction: ['hip', 'thigh', 'knee'],
  calfRaise: ['calf', 'ankle'],
  trunkFlexion: [...TRUNK, 'neck', 'hip'],
  trunkExtension: ['neck', 'upperBack', 'lowerBack', 'hip', 'hamstring'],
  trunkRotation: [...TRUNK, 'upperBack', 'hip'],
  trunkStability: [...TRUNK, ...ARM, 'hip'],
  locomotion: [...LEG, 'lowerBack'],
  // These patterns imply no particular joint, so every part is assumed to be loaded.
  conditioning: WHOLE_BODY,
  mobility: WHOLE_BODY,
  stretch: WHOLE_BODY,
};

const COMPOUND_PATTERNS: readonly MovementPattern[] = [
  'horizontalPush',
  'inclinePush',
  'verticalPush',
  'dip',
  'horizontalPull',
  'verticalPull',
  'squat',
  'hinge',
  'lunge',
  'bridge',
  'jump',
  'locomotion',
  'conditioning',
];

export const BLANK_CUSTOM_EXERCISE: Omit<CustomExerciseInput, 'id'> = {
  name: '',
  muscles: [],
  mode: 'strength',
  loadType: 'external',
  equipment: [],
  movementPattern: 'conditioning',
  loadsParts: WHOLE_BODY,
  isArchived: false,
};

/** Returns the conservative initial `loadsParts` for the custom exercise form. */
export function getDefaultLoadsParts(pattern: MovementPattern): BodyPart[] {
  return [...DEFAULT_LOADS_PARTS[pattern]];
}

function getSetTiming({ mode, movementPattern }: CustomExerciseInput, isolation: boolean) {
  if (movementPattern === 'locomotion') return { estMinutesPerSet: 6, durationSec: 300 };
  if (mode === 'strength') return { estMinutesPerSet: isolation ? 1.75 : 2.5, durationSec: 30 };
  return { estMinutesPerSet: mode === 'cardio' ? 1.5 : 0.75, durationSec: 30 };
}

/** Completes a member's own exercise with the fields that the form does not ask for. */
export function convertCustomExercise(custom: CustomExerciseInput): Exercise {
  const { id, name, muscles, mode, equipment, loadsParts, movementPattern, loadType } = custom;
  const isolation = !COMPOUND_PATTERNS.includes(movementPattern);
  const { estMinutesPerSet, durationSec } = getSetTiming(custom, isolation);
  return {
    id,
    name,
    muscles,
    mode,
    equipment,
    loadsParts,
    movementPattern,
    loadType,
    isolation,
    estMinutesPerSet,
    ...(loadType === 'timed' && { durationSec }),
    secondaryMuscles: [],
    difficulty: 'beginner',
    isUnilateral: false,
    cues: [],
  };
}

/** Represents an id whose exercise has not reached this phone, so that its sets still show. */
export function createUnknownExercise(id: string): Exercise {
  return convertCustomExercise({ ...BLANK_CUSTOM_EXERCISE, id, name: 'Unknown exercise' });
}

/** Lists the movement patterns with which `exercises` train any of `muscles`. */
export function listPatternsForMuscles(
  muscles: readonly Muscle[],
  exercises: readonly Exercise[],
): MovementPattern[] {
  const matches = exercises.filter((exercise) =>
    exercise.muscles.some((muscle) => muscles.includes(muscle)),
  );
  return [...new Set(matches.map(({ movementPattern }) => movementPattern))];
}
