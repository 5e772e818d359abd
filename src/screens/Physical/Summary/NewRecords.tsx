import type { WorkoutProps } from '@/components/domain/training/workoutProps';
import { Entrance } from '@/components/ui/Entrance';
import { Text } from '@/components/ui/Text';
import { formatList } from '@/rules/format';
import { useListWorkoutRecordsQuery } from '@/store/training/queries';

import { RecordCard } from '../Records/RecordCard';

/** A card for each beaten record, and one line for the exercises logged for the first time. */
export function NewRecords({ workout, context }: WorkoutProps) {
  const { data: records = [] } = useListWorkoutRecordsQuery(workout);
  const firstNames = records
    .filter(({ isFirst }) => isFirst)
    .map(({ exerciseId }) => context.getExercise(exerciseId).name);
  return (
    <>
      {records
        .filter(({ isFirst }) => !isFirst)
        .map((record) => (
          <Entrance key={record.exerciseId} index={2}>
            <RecordCard
              title={`New record: ${context.getExercise(record.exerciseId).name}`}
              record={record}
              context={context}
            />
          </Entrance>
        ))}
      {firstNames.length > 0 && (
        <Text variant="caption" isCentered>
          First time logged: {formatList(firstNames)}.
        </Text>
      )}
    </>
  );
}
