import { StatRow } from '@/components/ui/StatRow';
import type { ImportResult } from '@/store/api/generated';

export function ImportStats({ result }: { result: ImportResult }) {
  return (
    <StatRow
      stats={[
        { label: 'Workouts', value: result.workoutCount.toLocaleString() },
        { label: 'Sets', value: result.setCount.toLocaleString() },
        { label: 'Skipped', value: result.skippedRows.length.toLocaleString() },
      ]}
    />
  );
}
