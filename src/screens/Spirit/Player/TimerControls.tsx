import { StyleSheet } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/rules/format';
import { endPlayback } from '@/store/spirit/playback';
import type { Playback } from '@/store/spirit/playbackSlice';

import { PlayButton } from './PlayButton';

export function TimerControls({
  playback,
  buttonSize,
}: {
  playback: Playback;
  buttonSize: number;
}) {
  const { runSave } = useSave();
  const { track, state, positionSec } = playback;
  return (
    <Column gap={buttonSize / 5} style={styles.controls}>
      <Text variant="display" role="timer" isTabular>
        {formatClock(track.durationSec - Math.floor(positionSec))}
      </Text>
      <ProgressBar
        label="Time passed"
        fraction={positionSec / track.durationSec}
        style={styles.progress}
      />
      <PlayButton state={state} size={buttonSize} />
      <Button variant="text" label="Finish early" onPress={() => runSave(endPlayback())} />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center' },
  progress: { alignSelf: 'stretch', marginBottom: 8 },
});
