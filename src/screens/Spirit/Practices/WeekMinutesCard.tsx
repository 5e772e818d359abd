import { StyleSheet, View } from 'react-native';

import { formatPlayedTime } from '@/components/domain/spirit/trackLabels';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { selectLocalDate } from '@/store/member/selectors';
import { useSummarizePracticesQuery } from '@/store/spirit/practices';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

/** The bars scale to the longest day, or to this if it is longer. */
const MIN_SCALE_SEC = 600;

export function WeekMinutesCard() {
  const { colors } = useTheme();
  const today = useAppSelector(selectLocalDate);
  const { week = [], weekSec = 0 } = useSummarizePracticesQuery(today).data ?? {};
  const scaleSec = Math.max(MIN_SCALE_SEC, ...week.map((day) => day.playedSec));
  return (
    <Card>
      <Text variant="overline" color="accent">
        This week
      </Text>
      <Text variant="cardTitle">{formatPlayedTime(weekSec)}</Text>
      <Row gap={0} style={styles.week}>
        {week.map(({ localDate, playedSec }) => (
          <Column
            key={localDate}
            accessible
            role="img"
            aria-label={`${formatDate(localDate, 'long')}: ${formatPlayedTime(playedSec)}`}
            gap={4}
            style={styles.day}
          >
            <View style={[styles.bar, { backgroundColor: toTint(colors.accent) }]}>
              <View
                style={{
                  height: `${(playedSec / scaleSec) * 100}%`,
                  backgroundColor: colors.accent,
                }}
              />
            </View>
            <Text variant={localDate === today ? 'captionStrong' : 'caption'}>
              {formatDate(localDate, 'weekdayInitial')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { justifyContent: 'space-between', marginTop: 12 },
  day: { alignItems: 'center' },
  bar: { width: 28, height: 72, borderRadius: 10, justifyContent: 'flex-end', overflow: 'hidden' },
});
