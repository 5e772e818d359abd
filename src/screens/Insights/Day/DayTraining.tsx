import { WorkoutRow } from '@/components/domain/training/WorkoutRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { DayRecords } from '@/database/insights/insights';
import { useAppSelector } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { selectCatalog } from '@/store/member/selectors';
import { ThemeScope } from '@/theme/ThemeScope';

export function DayTraining({
  workouts,
  challengeCompletion,
}: Pick<DayRecords, 'workouts' | 'challengeCompletion'>) {
  const context = useTrainingContext();
  const challenge = useAppSelector(selectCatalog).challenges.find(
    ({ id }) => id === challengeCompletion?.challengeId,
  );
  return (
    <ThemeScope accent="physical">
      <RowGroup label="Physical">
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} context={context} />
        ))}
        {challengeCompletion && (
          <ListRow
            leading={<IconTile icon="flash" />}
            title="Daily challenge"
            subtitle={challenge?.title}
          />
        )}
      </RowGroup>
    </ThemeScope>
  );
}
