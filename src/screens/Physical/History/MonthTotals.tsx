import { StatRow } from '@/components/ui/StatRow';
import { formatMinutes } from '@/rules/format';
import { computeVolumeKg } from '@/rules/training/records';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import { formatRoundedWeight } from '@/rules/units';
import type { Workout } from '@/store/api/generated';

interface MonthTotalsProps {
  workouts: Workout[];
  context: TrainingContext;
}

/** Leaves out the time and the volume when `workouts` have none. */
export function MonthTotals({ workouts, context }: MonthTotalsProps) {
  const durationMs = workouts.reduce(
    (total, { startedAt, endedAt = startedAt }) =>
      total + Date.parse(endedAt) - Date.parse(startedAt),
    0,
  );
  const sets = workouts.flatMap((workout) => workout.sets);
  const volumeKg = computeVolumeKg(
    sets,
    sets.map(({ exerciseId }) => context.getExercise(exerciseId)),
  );
  return (
    <StatRow
      stats={[
        { label: workouts.length === 1 ? 'Workout' : 'Workouts', value: String(workouts.length) },
        ...(durationMs > 0
          ? [{ label: 'Trained', value: formatMinutes(Math.max(durationMs / 60_000, 1)) }]
          : []),
        ...(volumeKg > 0
          ? [{ label: 'Volume', value: formatRoundedWeight(volumeKg, context.unit) }]
          : []),
      ]}
    />
  );
}
