import type { Exercise, Muscle, MuscleGroup } from '@/store/api/generated';

/** In the order of the muscle chips. */
export const MUSCLE_GROUPS: readonly MuscleGroup[] = [
  'chest',
  'back',
  'shoulders',
  'arms',
  'legs',
  'glutes',
  'core',
];

export const GROUP_BY_MUSCLE: Record<Muscle, MuscleGroup> = {
  chest: 'chest',
  lats: 'back',
  upperBack: 'back',
  traps: 'back',
  lowerBack: 'back',
  frontDelts: 'shoulders',
  sideDelts: 'shoulders',
  rearDelts: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  quads: 'legs',
  hamstrings: 'legs',
  adductors: 'legs',
  hipFlexors: 'legs',
  calves: 'legs',
  glutes: 'glutes',
  abs: 'core',
  obliques: 'core',
};

type MuscleTargets = Pick<Exercise, 'muscles'>;

/** Glutes belong to both `glutes` and `legs`. Secondary muscles do not count. */
export function targetsGroup({ muscles }: MuscleTargets, group: MuscleGroup): boolean {
  return muscles.some(
    (muscle) => GROUP_BY_MUSCLE[muscle] === group || (muscle === 'glutes' && group === 'legs'),
  );
}

export function targetsAnyGroup(exercise: MuscleTargets, groups: readonly MuscleGroup[]): boolean {
  return groups.some((group) => targetsGroup(exercise, group));
}

export function getPrimaryGroup({ muscles: [muscle] }: MuscleTargets): MuscleGroup | undefined {
  return muscle && GROUP_BY_MUSCLE[muscle];
}

/** Lists the distinct primary groups of `exercises`, in chip order. */
export function listPrimaryGroups(exercises: readonly MuscleTargets[]): MuscleGroup[] {
  const groups = exercises.map(getPrimaryGroup);
  return MUSCLE_GROUPS.filter((group) => groups.includes(group));
}

const SECONDARY_MUSCLE_FACTOR = 0.3;

/** Rates each muscle from 0 to 1 against the most worked one. `exercises` has one item per set. */
export function computeMuscleIntensities(
  exercises: readonly Exercise[],
): Partial<Record<Muscle, number>> {
  const loads = new Map<Muscle, number>();
  const addLoad = (muscle: Muscle, load: number) =>
    loads.set(muscle, (loads.get(muscle) ?? 0) + load);
  for (const { muscles, secondaryMuscles } of exercises) {
    muscles.forEach((muscle) => addLoad(muscle, 1));
    secondaryMuscles.forEach((muscle) => addLoad(muscle, SECONDARY_MUSCLE_FACTOR));
  }
  const maxLoad = Math.max(...loads.values());
  return Object.fromEntries([...loads].map(([muscle, load]) => [muscle, load / maxLoad]));
}
