import { StatRow } from '@/components/ui/StatRow';
import type { ImportResult } from '@/store/api/generated';

export function ImportStats({ result }: { result: ImportResult }) {
  return (
    <StatRow
      stats={[
        {
          label: result.workoutCount === 1 ? 'Workout' : 'Workouts',
          value: result.workoutCount.toLocaleString(),
        },
        { label: result.setCount === 1 ? 'Set' : 'Sets', value: result.setCount.toLocaleString() },
        { label: 'Skipped', value: result.skippedRows.length.toLocaleString() },
      ]}
    />
  );
}
