import { ErrorView } from '@/components/domain/status/ErrorView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import {
  COMPARISON_DAY_COUNT,
  hasEnoughDays,
  listComparisons,
  MIN_SAMPLE_DAY_COUNT,
} from '@/rules/insights/comparisons';
import { addLocalDays } from '@/rules/localDate';
import type { LocalDate, PillarDay } from '@/store/api/generated';
import { useGetMeasurementsQuery } from '@/store/insights/queries';

import { ComparisonCard } from './ComparisonCard';
import { COMPARISON_LABELS, describeMissingDays } from './comparisonLabels';
import { Section } from './Section';

interface ComparisonsProps {
  days: PillarDay[];
  today: LocalDate;
}

export function ComparisonsSection(props: ComparisonsProps) {
  return (
    <Section
      title="Patterns"
      description="Averages from the last six months. They show what went together, not what caused it."
    >
      <Comparisons {...props} />
    </Section>
  );
}

function Comparisons({ days, today }: ComparisonsProps) {
  const { getExercise, unit } = useTrainingContext();
  const firstDate = addLocalDays(today, -COMPARISON_DAY_COUNT);
  const {
    data: measurements,
    error,
    refetch,
  } = useGetMeasurementsQuery({ firstDate, lastDate: today });
  if (!measurements) {
    return error ? <ErrorView error={error} onRetry={refetch} /> : <SkeletonRows />;
  }
  const comparisons = listComparisons(days.slice(-COMPARISON_DAY_COUNT), measurements, getExercise);
  const pending = comparisons.filter((comparison) => !hasEnoughDays(comparison));

  return (
    <>
      {comparisons.filter(hasEnoughDays).map((comparison) => (
        <ComparisonCard key={comparison.kind} comparison={comparison} unit={unit} />
      ))}
      {pending.length > 0 && (
        <RowGroup label={`Shown with ${MIN_SAMPLE_DAY_COUNT} days on each side`}>
          {pending.map((comparison) => {
            const { title, icon, color } = COMPARISON_LABELS[comparison.kind];
            return (
              <ListRow
                key={comparison.kind}
                leading={<IconTile icon={icon} color={color} />}
                title={title}
                subtitle={describeMissingDays(comparison)}
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
