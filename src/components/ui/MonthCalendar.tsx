import { addMonths, eachWeekOfInterval, endOfMonth, parseISO, startOfMonth } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@/rules/format';
import { listWeekDates, toLocalDate } from '@/rules/localDate';
import type { LocalDate } from '@/store/api/generated';
import { TOUCH_TARGET } from '@/theme/metrics';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface MonthCalendarProps {
  /** Any date of the month to show. */
  month: LocalDate;
  /** Paging stops at the month of this date. */
  maxDate: LocalDate;
  /** Receives the first date of the new month. */
  onMonthChange: (month: LocalDate) => void;
  /** Returns the content of a day's cell, which centers it. */
  renderDay: (localDate: LocalDate, dayOfMonth: number) => ReactNode;
}

/** Returns the first and last date of the month that holds `localDate`. */
export function getMonthRange(localDate: LocalDate) {
  const date = parseISO(localDate);
  return { firstDate: toLocalDate(startOfMonth(date)), lastDate: toLocalDate(endOfMonth(date)) };
}

/** A card with one month's days in weeks from Monday. */
export function MonthCalendar({ month, maxDate, onMonthChange, renderDay }: MonthCalendarProps) {
  const { firstDate, lastDate } = getMonthRange(month);
  const start = parseISO(firstDate);
  const mondays = eachWeekOfInterval({ start, end: parseISO(lastDate) }, { weekStartsOn: 1 });
  const shiftMonth = (offset: number) => onMonthChange(toLocalDate(addMonths(start, offset)));

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => shiftMonth(-1)} />
        <Text variant="row" role="heading" aria-live="polite" isCentered style={styles.flexible}>
          {formatDate(firstDate, 'month')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={lastDate >= maxDate}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {listWeekDates(firstDate).map((date) => (
          <Text key={date} variant="overline" isCentered style={styles.flexible}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      {mondays.map(toLocalDate).map((monday) => (
        <Row key={monday} gap={0}>
          {listWeekDates(monday).map((date) => (
            <View key={date} style={styles.cell}>
              {date >= firstDate && date <= lastDate && renderDay(date, parseISO(date).getDate())}
            </View>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  flexible: { flex: 1 },
  cell: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
