import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { getMonthRange, MonthCalendar } from '@/components/ui/MonthCalendar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate, formatList } from '@/rules/format';
import { createEmptyPillarDay, listDonePillars } from '@/rules/pillarDay';
import type { LocalDate, PillarDay } from '@/store/api/generated';
import { useListPillarDaysQuery } from '@/store/days/pillarDays';
import { useTheme } from '@/theme/ThemeScope';

const RING_SIZE = 34;

/** A month of three-arc rings. Every date up to `today` opens its day. */
export function RingCalendar({ today }: { today: LocalDate }) {
  const [month, setMonth] = useState(today);
  const { data: storedDays = [] } = useListPillarDaysQuery(getMonthRange(month));
  return (
    <MonthCalendar
      month={month}
      maxDate={today}
      onMonthChange={setMonth}
      renderDay={(date, dayOfMonth) =>
        date > today ? (
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {dayOfMonth}
          </Text>
        ) : (
          <RingDay
            day={
              storedDays.find(({ localDate }) => localDate === date) ?? createEmptyPillarDay(date)
            }
            dayOfMonth={dayOfMonth}
            isToday={date === today}
          />
        )
      }
    />
  );
}

interface RingDayProps {
  day: PillarDay;
  dayOfMonth: number;
  isToday: boolean;
}

function RingDay({ day, dayOfMonth, isToday }: RingDayProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { localDate } = day;
  const donePillars = listDonePillars(day);
  const dateLabel = isToday ? 'Today' : formatDate(localDate, 'long');
  return (
    <Touchable
      aria-label={`${dateLabel}: ${formatList(donePillars) || 'nothing'} done`}
      haptic="light"
      onPress={() => navigation.navigate('Day', { localDate })}
      style={[StyleSheet.absoluteFill, styles.cell]}
    >
      {isToday && <View style={[styles.todayDisc, { backgroundColor: colors.brand }]} />}
      <PillarRing size={RING_SIZE} donePillars={donePillars}>
        <Text
          variant="captionStrong"
          color={isToday ? 'onAccent' : 'foreground'}
          maxFontSizeMultiplier={1.2}
        >
          {dayOfMonth}
        </Text>
      </PillarRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  todayDisc: { position: 'absolute', width: 22, height: 22, borderRadius: 11 },
});
