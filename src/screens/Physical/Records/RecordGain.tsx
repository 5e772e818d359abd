import { formatDistanceStrict } from 'date-fns';

import { StatusLabel } from '@/components/ui/StatusLabel';
import type { ExerciseRecord } from '@/database/training/personalRecords';
import { computeRecordGain, type ProgressPoint } from '@/rules/training/progress';
import type { TrainingContext } from '@/rules/training/workoutPlan';

import { formatRecordValue } from './recordLabels';

/** A smaller gain would show as 0 kg. */
const MIN_GAIN = 0.5;

interface RecordGainProps {
  record: ExerciseRecord;
  baseline: ProgressPoint;
  context: TrainingContext;
}

/** Says by how much `record` beats `baseline`, if it does. */
export function RecordGain({ record, baseline, context }: RecordGainProps) {
  const { loadType } = context.getExercise(record.exerciseId);
  const gain = computeRecordGain(record, baseline, loadType);
  const period = formatDistanceStrict(new Date(record.localDate), new Date(baseline.localDate));
  const sign = loadType === 'assisted' ? '−' : '+';
  return (
    gain >= MIN_GAIN && (
      <StatusLabel
        icon={loadType === 'assisted' ? 'trending-down' : 'trending-up'}
        color="achievement"
        label={`${sign}${formatRecordValue(gain, loadType, context.unit)} in ${period}`}
      />
    )
  );
}
