import { LineChart } from '@/components/ui/LineChart';
import { formatDate } from '@/rules/format';
import type { ProgressPoint } from '@/rules/training/progress';
import type { LoadType, WeightUnit } from '@/store/api/generated';

import { formatRecordValue } from './recordLabels';

interface ProgressChartProps {
  points: ProgressPoint[];
  loadType: LoadType;
  unit: WeightUnit;
}

export function ProgressChart({ points, loadType, unit }: ProgressChartProps) {
  return (
    <LineChart
      label={loadType === 'external' ? 'Estimated max' : 'Best set'}
      points={points}
      color="achievement"
      height={104}
      formatX={({ localDate }) => formatDate(localDate, 'short')}
      formatY={(value) => formatRecordValue(value, loadType, unit)}
    />
  );
}
