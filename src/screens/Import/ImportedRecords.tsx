import { describeRecord } from '@/components/domain/training/descriptions';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ImportResult } from '@/store/api/generated';
import { useListExerciseRecordsQuery } from '@/store/training/queries';

const VISIBLE_RECORD_COUNT = 3;

/** The heaviest records within the dates of an import. */
export function ImportedRecords({
  result: { firstDate = '', lastDate = '' },
}: {
  result: ImportResult;
}) {
  const context = useTrainingContext();
  const { data: records = [] } = useListExerciseRecordsQuery();
  const heaviestRecords = records
    .filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate)
    .filter(({ exerciseId }) => context.getExercise(exerciseId).loadType === 'external')
    .sort((left, right) => right.score - left.score)
    .slice(0, VISIBLE_RECORD_COUNT);
  return (
    heaviestRecords.length > 0 && (
      <RowGroup label="Records to beat">
        {heaviestRecords.map((record) => (
          <ListRow
            key={record.exerciseId}
            leading={<IconTile icon="trophy" color="achievement" />}
            title={context.getExercise(record.exerciseId).name}
            subtitle={describeRecord(record, context)}
          />
        ))}
      </RowGroup>
    )
  );
}
