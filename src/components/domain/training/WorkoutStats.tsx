import { StatRow } from '@/components/ui/StatRow';

import { describeTotals } from './descriptions';
import type { WorkoutProps } from './workoutProps';

export function WorkoutStats({ workout, context }: WorkoutProps) {
  const { duration, volume, setCount } = describeTotals(workout, context);
  const { averageBpm, maxBpm } = workout.heartRate ?? {};
  const isFromWatch = workout.source === 'watch';
  return (
    <StatRow
      stats={[
        ...(duration ? [{ label: 'Time', value: duration }] : []),
        ...(volume ? [{ label: 'Lifted', value: volume }] : []),
        ...(isFromWatch
          ? []
          : [{ label: setCount === 1 ? 'Set' : 'Sets', value: String(setCount) }]),
        ...(averageBpm ? [{ label: 'Avg bpm', value: String(averageBpm) }] : []),
        ...(isFromWatch && maxBpm ? [{ label: 'Highest bpm', value: String(maxBpm) }] : []),
      ]}
    />
  );
}
