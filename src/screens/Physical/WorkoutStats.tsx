import { StatRow } from '@/components/ui/StatRow';

import { describeTotals } from './descriptions';
import type { WorkoutProps } from './workoutProps';

export function WorkoutStats({ workout, context }: WorkoutProps) {
  const { duration, volume, setCount } = describeTotals(workout, context);
  return (
    <StatRow
      stats={[
        { label: 'Time', value: duration },
        ...(volume ? [{ label: 'Lifted', value: volume }] : []),
        { label: 'Sets', value: String(setCount) },
      ]}
    />
  );
}
