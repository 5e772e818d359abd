import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount, formatDate } from '@/rules/format';
import type { LocalDate } from '@/store/api/generated';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

interface CalendarDayProps {
  localDate: LocalDate;
  dayOfMonth: number;
  workoutCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  localDate,
  dayOfMonth,
  workoutCount,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps) {
  const { colors } = useTheme();
  if (workoutCount === 0) {
    return (
      <Text variant={isToday ? 'label' : 'caption'} maxFontSizeMultiplier={1.4}>
        {dayOfMonth}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={`${formatDate(localDate, 'long')}: ${formatCount(workoutCount, 'workout')}`}
      aria-selected={isSelected}
      haptic="light"
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.centered]}
    >
      <View
        style={[
          styles.disc,
          styles.centered,
          { backgroundColor: isSelected ? colors.accent : toTint(colors.accent) },
        ]}
      >
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'accent'}
          maxFontSizeMultiplier={1.4}
        >
          {dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 34, height: 34, borderRadius: 17 },
});
