import { useState } from 'react';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { MUSCLE_GROUP_LABELS } from '@/components/domain/training/trainingLabels';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EdgeScroller } from '@/components/ui/EdgeScroller';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/rules/format';
import { countDaysBetween } from '@/rules/localDate';
import { getPrimaryGroup, listPrimaryGroups } from '@/rules/training/muscles';
import { selectLocalDate } from '@/store/member/selectors';
import { requestSync } from '@/store/sync/synchronize';
import { useListExerciseRecordsQuery } from '@/store/training/queries';

import { LatestRecordCard } from './LatestRecordCard';
import { RecordRow } from './RecordRow';

const RECENT_DAY_COUNT = 30;

export function RecordsScreen({ navigation }: ScreenProps<'Records'>) {
  const dispatch = useAppDispatch();
  const context = useTrainingContext();
  const today = useAppSelector(selectLocalDate);
  const query = useListExerciseRecordsQuery();
  const [chosenGroup, setChosenGroup] = useState<string>();
  const records = query.data;
  if (!records) {
    return <PendingScreen query={query} />;
  }

  const groups = listPrimaryGroups(records.map((record) => context.getExercise(record.exerciseId)));
  const group = groups.find((candidate) => candidate === chosenGroup);
  const groupLabels = Object.fromEntries(groups.map((key) => [key, MUSCLE_GROUP_LABELS[key]]));
  const matches = records.filter(
    ({ exerciseId }) => !group || getPrimaryGroup(context.getExercise(exerciseId)) === group,
  );
  const recentCount = matches.filter(
    ({ localDate }) => countDaysBetween(localDate, today) < RECENT_DAY_COUNT,
  ).length;
  const [latestRecord] = matches;
  const recentText = recentCount > 0 ? ` · ${recentCount} new in ${RECENT_DAY_COUNT} days` : '';

  return (
    <RowListScreen
      header={<TopBar />}
      data={matches}
      onRefresh={() => dispatch(requestSync())}
      renderRow={(record) => <RecordRow record={record} context={context} />}
      ListEmptyComponent={
        <EmptyView
          title="No records yet"
          message="Finish a workout, and your best set of each lift appears here."
          action={<Button label="Plan a workout" onPress={navigation.goBack} />}
        />
      }
    >
      <ScreenTitle
        overline={
          latestRecord ? formatCount(matches.length, 'lift') + recentText : 'Your best sets'
        }
        title="Records"
      />
      {groups.length > 1 && (
        <EdgeScroller>
          <SingleChoiceChips<string>
            label="Muscles"
            options={{ all: 'All', ...groupLabels }}
            value={group ?? 'all'}
            onChange={setChosenGroup}
          />
        </EdgeScroller>
      )}
      {latestRecord && <LatestRecordCard record={latestRecord} context={context} />}
    </RowListScreen>
  );
}
