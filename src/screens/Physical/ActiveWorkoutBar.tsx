import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { describeSetProgress, getWorkoutTitle } from '@/components/domain/training/descriptions';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHeartRateMonitor } from '@/hooks/useHeartRateMonitor';
import { formatClock } from '@/rules/format';
import type { WorkoutSession } from '@/rules/training/workoutSession';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { useSecondsUntil } from './useSecondsUntil';

/** The minimized workout, above the tabs. */
export function ActiveWorkoutBar() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { data: session } = useFindActiveSessionQuery();
  // The tabs stay mounted under every screen, so the sensor records wherever the member is.
  useHeartRateMonitor(Boolean(session));
  if (!session) {
    return null;
  }
  const title = getWorkoutTitle(session.workout);
  return (
    <Touchable
      aria-label={`Resume workout: ${title}`}
      onPress={() => navigation.navigate('ActiveWorkout')}
      style={[styles.bar, { backgroundColor: colors.physical }]}
    >
      <Icon name="barbell" color="onAccent" />
      <Column isFlexible>
        <Text variant="label" color="onAccent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onAccent" numberOfLines={1}>
          {describeSetProgress(session.workout)}
        </Text>
      </Column>
      <SessionClock session={session} />
      <Icon name="chevron-up" size={18} color="onAccent" />
    </Touchable>
  );
}

function SessionClock({ session: { workout, timer } }: { session: WorkoutSession }) {
  const elapsedSec = -useSecondsUntil(Date.parse(workout.startedAt));
  const remainingSec = useSecondsUntil(timer?.kind === 'rest' ? timer.deadlineMs : 0);
  return (
    <Text variant="label" color="onAccent" isTabular maxFontSizeMultiplier={1.3}>
      {remainingSec > 0 ? `Rest ${formatClock(remainingSec)}` : formatClock(elapsedSec)}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 12,
    marginVertical: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
});
