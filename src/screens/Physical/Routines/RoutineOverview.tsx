import type { ReactNode } from 'react';

import { MuscleMap } from '@/components/domain/training/MuscleMap';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { formatCount, formatMinutes } from '@/rules/format';
import { computeMuscleIntensities } from '@/rules/training/muscles';
import { estimateTotalMinutes } from '@/rules/training/prescription';
import { buildWarmUp } from '@/rules/training/warmUp';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { Prescription } from '@/store/api/generated';

interface RoutineOverviewProps {
  title: string;
  prescriptions: Prescription[];
  context: TrainingContext;
  /** Further lines below the totals. */
  children?: ReactNode;
}

/** A routine's length and set count, beside the muscles that it works. */
export function RoutineOverview({ title, prescriptions, context, children }: RoutineOverviewProps) {
  const isLargeText = useIsLargeText();
  const exercisePerSet = prescriptions.flatMap(({ exerciseId, setCount }) =>
    Array.from({ length: setCount }, () => context.getExercise(exerciseId)),
  );
  const warmUp = buildWarmUp([...new Set(exercisePerSet)], context);
  const totalMinutes = estimateTotalMinutes([...warmUp, ...prescriptions], context.exercises);
  const Layout = isLargeText ? Column : Row;
  return (
    <Layout gap={8}>
      <Column isFlexible={!isLargeText} gap={2}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption">
          {formatCount(exercisePerSet.length, 'set')} · {formatMinutes(Math.floor(totalMinutes))}
        </Text>
        {children}
      </Column>
      <MuscleMap intensities={computeMuscleIntensities(exercisePerSet)} height={92} />
    </Layout>
  );
}
