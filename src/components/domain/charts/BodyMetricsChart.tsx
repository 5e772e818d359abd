import { useState } from 'react';

import { SingleChoiceChips } from '@/components/ui/Chips';
import type { Measure } from '@/rules/body/measures';
import type { BodyMetric } from '@/store/api/generated';

import { MEASURE_LABELS } from './measureLabels';
import { MetricChartCard } from './MetricChartCard';

/** A choice of measure above its chart. */
export function BodyMetricsChart({ metrics }: { metrics: BodyMetric[] }) {
  const [measure, setMeasure] = useState<Measure>('weightKg');
  return (
    <>
      <SingleChoiceChips
        label="Measure"
        options={MEASURE_LABELS}
        value={measure}
        onChange={setMeasure}
      />
      <MetricChartCard metrics={metrics} measure={measure} />
    </>
  );
}
