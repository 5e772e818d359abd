import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { Touchable } from '@/components/ui/Touchable';
import type { ScreenProps } from '@/navigation/routes';
import { createTimerTrack, TIMER_MINUTES } from '@/rules/spirit/tracks';
import { startPlayback } from '@/store/spirit/playback';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { CoverCard } from './CoverCard';

export function TimerScreen({ navigation }: ScreenProps<'Timer'>) {
  const { colors } = useTheme();
  const { runSave, isSaving } = useSave();
  const [track, setTrack] = useState(createTimerTrack(10));
  const startTimer = () => runSave(startPlayback(track), () => navigation.replace('Player'));

  return (
    <Screen
      header={<TopBar />}
      footer={<Button label="Begin" icon="play" isBusy={isSaving} onPress={startTimer} />}
    >
      <ScreenTitle overline="Timer" title={track.title} />
      <CoverCard trackId={track.id}>
        <Text variant="quote" isCentered>
          A bell to begin, a bell to end, and silence in between.
        </Text>
      </CoverCard>
      <View role="radiogroup" aria-label="Length" style={styles.options}>
        {TIMER_MINUTES.map((minutes) => {
          const isSelected = minutes === track.minutes;
          const color = isSelected ? 'onAccent' : undefined;
          const backgroundColor = isSelected ? colors.accent : colors.surface;
          return (
            <Touchable
              key={minutes}
              role="radio"
              aria-label={`${minutes} minutes`}
              aria-checked={isSelected}
              haptic="light"
              onPress={() => setTrack(createTimerTrack(minutes))}
              style={[styles.option, { backgroundColor, borderColor: colors.outline }]}
            >
              <Text variant="cardTitle" color={color}>
                {minutes}
              </Text>
              <Text variant="caption" color={color}>
                min
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" isCentered>
        The bell sounds even when locked or on silent.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: 16,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
