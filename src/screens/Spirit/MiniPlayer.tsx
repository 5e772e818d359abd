import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CoverTile } from '@/components/domain/spirit/CoverTile';
import { useSave } from '@/components/domain/status/useSave';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import { formatClock } from '@/rules/format';
import { closePlayback } from '@/store/spirit/playback';
import { selectPlayback } from '@/store/spirit/playbackSlice';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { PlayButton } from './Player/PlayButton';

/** The current track, above the tabs. */
export function MiniPlayer() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { runSave } = useSave();
  const playback = useAppSelector(selectPlayback);
  if (!playback) {
    return null;
  }
  const { track, state, positionSec } = playback;
  const status = {
    loading: 'Loading',
    playing: `${formatClock(track.durationSec - Math.floor(positionSec))} left`,
    paused: 'Paused',
    ended: 'Finished',
    failed: 'Couldn’t play',
  }[state];

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <ProgressBar
        label="Session progress"
        fraction={positionSec / track.durationSec}
        color="spirit"
        style={styles.progress}
      />
      <Row gap={4} style={styles.bar}>
        <Touchable
          aria-label={`Open player: ${track.title}`}
          onPress={() => navigation.navigate('Player')}
          style={styles.track}
        >
          <CoverTile trackId={track.id} size={TOUCH_TARGET} />
          <Column isFlexible>
            <Text variant="label" numberOfLines={1}>
              {track.title}
            </Text>
            <Text variant="caption" numberOfLines={1} isTabular>
              {status}
            </Text>
          </Column>
        </Touchable>
        <PlayButton state={state} size={TOUCH_TARGET} />
        <IconButton
          icon="close"
          label="Close player"
          color="foregroundSubtle"
          onPress={() => runSave(closePlayback())}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { height: 2, borderRadius: 0, overflow: 'hidden' },
  bar: { paddingVertical: 8, paddingLeft: 16, paddingRight: 8 },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
