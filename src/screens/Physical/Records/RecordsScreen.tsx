import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { describeRecord } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate } from '@/rules/format';
import { useListExerciseRecordsQuery } from '@/store/training/queries';

export function RecordsScreen({ navigation }: ScreenProps<'Records'>) {
  const context = useTrainingContext();
  const query = useListExerciseRecordsQuery();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  return (
    <RowListScreen
      header={<TopBar />}
      data={query.data}
      renderRow={(record) => (
        <ListRow
          leading={<IconTile icon="trophy" color="achievement" />}
          title={context.getExercise(record.exerciseId).name}
          onPress={() => navigation.navigate('Exercise', { exerciseId: record.exerciseId })}
        >
          <Text variant="captionStrong" color="achievement">
            {describeRecord(record, context)}
          </Text>
          <Text variant="caption">{formatDate(record.localDate, 'medium')}</Text>
        </ListRow>
      )}
      ListEmptyComponent={
        <EmptyView
          title="No records yet"
          message="Finish a workout, and your best set of each lift appears here."
          action={<Button label="Plan a workout" onPress={navigation.goBack} />}
        />
      }
    >
      <ScreenTitle overline="Your best sets" title="Records" />
    </RowListScreen>
  );
}
