import { useState } from 'react';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { WorkoutRow } from '@/components/domain/training/WorkoutRow';
import { EmptyView } from '@/components/ui/EmptyView';
import { getMonthRange, MonthCalendar } from '@/components/ui/MonthCalendar';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { formatDate } from '@/rules/format';
import type { LocalDate } from '@/store/api/generated';
import { selectLocalDate } from '@/store/member/selectors';
import { requestSync } from '@/store/sync/synchronize';
import {
  useListWorkoutHistoryInfiniteQuery,
  useListWorkoutsInRangeQuery,
} from '@/store/training/queries';

import { ImportButton } from '../ImportButton';
import { CalendarDay } from './CalendarDay';
import { MonthTotals } from './MonthTotals';

export function WorkoutHistoryScreen() {
  const dispatch = useAppDispatch();
  const context = useTrainingContext();
  const today = useAppSelector(selectLocalDate);
  const [month, setMonth] = useState(today);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const monthRange = getMonthRange(month);
  const history = useListWorkoutHistoryInfiniteQuery();
  const monthQuery = useListWorkoutsInRangeQuery(monthRange);
  const monthWorkouts = monthQuery.currentData ?? [];
  if (!history.data) {
    return <PendingScreen query={history} />;
  }

  const listWorkoutsOn = (date: LocalDate) =>
    monthWorkouts.filter(({ localDate }) => localDate === date);
  const pastMonthFilter =
    monthRange.lastDate < today
      ? { label: formatDate(month, 'month'), workouts: monthWorkouts }
      : null;
  const filter = selectedDate
    ? { label: formatDate(selectedDate, 'long'), workouts: listWorkoutsOn(selectedDate) }
    : pastMonthFilter;

  return (
    <RowListScreen
      header={<TopBar />}
      data={filter?.workouts ?? history.data.pages.flat()}
      renderRow={(workout) => <WorkoutRow workout={workout} context={context} />}
      onEndReached={!filter && history.hasNextPage ? history.fetchNextPage : undefined}
      onRefresh={() => dispatch(requestSync())}
      ListEmptyComponent={
        monthQuery.currentData ? (
          <EmptyView
            title="No workouts here"
            message="Finished workouts are marked on the calendar."
            action={<ImportButton />}
          />
        ) : (
          <QueryStatus query={monthQuery} hasContent={false} />
        )
      }
    >
      <ScreenTitle title="History" />
      <MonthCalendar
        month={month}
        maxDate={today}
        onMonthChange={(newMonth) => {
          setMonth(newMonth);
          setSelectedDate(null);
        }}
        renderDay={(date, dayOfMonth) => (
          <CalendarDay
            localDate={date}
            dayOfMonth={dayOfMonth}
            workoutCount={listWorkoutsOn(date).length}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date === selectedDate ? null : date)}
          />
        )}
      />
      {monthWorkouts.length > 0 && <MonthTotals workouts={monthWorkouts} context={context} />}
      <Text variant="overline" role="heading">
        {filter?.label ?? 'All workouts'}
      </Text>
    </RowListScreen>
  );
}
