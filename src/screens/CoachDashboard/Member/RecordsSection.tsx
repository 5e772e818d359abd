import { useNavigation } from '@react-navigation/native';

import { describeRecord, describeSet } from '@/components/domain/training/descriptions';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/rules/format';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { CoachedMemberDetail } from '@/store/api/generated';

interface RecordsSectionProps {
  detail: CoachedMemberDetail;
  context: TrainingContext;
}

export function RecordsSection({
  detail: { member, personalRecords },
  context,
}: RecordsSectionProps) {
  const navigation = useNavigation();
  if (personalRecords.length === 0) {
    return <EmptyView title="No records yet" message="Their best set of each lift appears here." />;
  }
  return (
    <RowGroup>
      {personalRecords.map(({ workoutId, date, e1rmKg, ...values }) => {
        const set = { ...values, id: workoutId, order: 0, done: true, isWarmup: false };
        return (
          <ListRow
            key={set.exerciseId}
            leading={<IconTile icon="trophy" color="achievement" />}
            title={context.getExercise(set.exerciseId).name}
            onPress={() => navigation.navigate('CoachedWorkout', { member, workoutId })}
          >
            <Text variant="captionStrong" color="achievement">
              {e1rmKg
                ? describeRecord({ ...set, score: e1rmKg }, context)
                : describeSet(set, context)}
            </Text>
            <Text variant="caption">{formatDate(date, 'medium')}</Text>
          </ListRow>
        );
      })}
    </RowGroup>
  );
}
