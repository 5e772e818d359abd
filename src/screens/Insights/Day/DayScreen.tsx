import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { PracticeRow } from '@/components/domain/spirit/PracticeRow';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate } from '@/rules/format';
import { addLocalDays } from '@/rules/localDate';
import { describeReadings, ENERGY_LABELS } from '@/rules/recovery/energy';
import { useGetDayRecordsQuery } from '@/store/insights/queries';
import { selectLocalDate } from '@/store/member/selectors';
import { ThemeScope } from '@/theme/ThemeScope';

import { DayCheckIn } from './DayCheckIn';
import { DayEntries } from './DayEntries';
import { DayScoreCard } from './DayScoreCard';
import { DayTraining } from './DayTraining';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  const today = useAppSelector(selectLocalDate);
  const query = useGetDayRecordsQuery(route.params.localDate);
  if (!query.data || query.isError) {
    return <PendingScreen query={query} />;
  }
  const { pillarDay, workouts, challengeCompletion, entries, practices, checkIn, recoveryDay } =
    query.data;
  const { localDate } = pillarDay;
  const hasPhysical = workouts.length > 0 || challengeCompletion !== null;
  const hasRecords =
    hasPhysical || entries.length > 0 || practices.length > 0 || checkIn || recoveryDay;
  const shiftDate = (dayCount: number) =>
    navigation.setParams({ localDate: addLocalDays(route.params.localDate, dayCount) });
  const pager = (
    <Row gap={0} style={{ marginRight: -12 }}>
      <IconButton
        icon="arrow-back"
        label="Previous day"
        color="accent"
        onPress={() => shiftDate(-1)}
      />
      <IconButton
        icon="arrow-forward"
        label="Next day"
        color="accent"
        isDisabled={route.params.localDate >= today}
        onPress={() => shiftDate(1)}
      />
    </Row>
  );

  return (
    <Screen header={<TopBar actions={pager} />}>
      <ScreenTitle
        overline={localDate === today ? 'Today' : formatDate(localDate, 'weekday')}
        title={formatDate(localDate, 'medium')}
      />
      <DayScoreCard day={pillarDay} />
      {hasPhysical && <DayTraining workouts={workouts} challengeCompletion={challengeCompletion} />}
      {entries.length > 0 && <DayEntries entries={entries} />}
      {practices.length > 0 && (
        <ThemeScope accent="spirit">
          <RowGroup label="Spirit">
            {practices.map((practice) => (
              <PracticeRow key={practice.id} practice={practice} />
            ))}
          </RowGroup>
        </ThemeScope>
      )}
      {checkIn && <DayCheckIn checkIn={checkIn} />}
      {recoveryDay && (
        <RowGroup label="Recovery">
          <ListRow
            leading={<IconTile icon="pulse" />}
            title={recoveryDay.energy ? ENERGY_LABELS[recoveryDay.energy.state] : 'Readings'}
            subtitle={describeReadings(recoveryDay)}
          />
        </RowGroup>
      )}
      {!hasRecords && (
        <EmptyView
          title={localDate === today ? 'Nothing here yet' : 'A quiet day'}
          message="Workouts, entries, sessions and check-ins appear on their day."
        />
      )}
    </Screen>
  );
}
