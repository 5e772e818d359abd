import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/useStore';
import { formatMeasure, getDisplayUnit, MEASURES, type Measure } from '@/rules/body/measures';
import { formatDate } from '@/rules/format';
import type { BodyMetric } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';

const SUFFIXES: Record<Measure, string> = { weightKg: '', bodyFatPct: ' fat', waistCm: ' waist' };

export function MetricRow({ metric, onPress }: { metric: BodyMetric; onPress: () => void }) {
  const { weightUnit } = useAppSelector(selectUser);
  const values = MEASURES.flatMap((measure) => {
    const value = metric[measure];
    const unit = getDisplayUnit(measure, weightUnit);
    return value === undefined ? [] : formatMeasure(value / unit.factor, unit) + SUFFIXES[measure];
  });
  return (
    <ListRow
      leading={<IconTile icon="scale-outline" />}
      title={formatDate(metric.date, 'medium')}
      subtitle={values.join(' · ')}
      onPress={onPress}
    >
      <SyncMarker collection="bodyMetrics" recordId={metric.id} />
    </ListRow>
  );
}
