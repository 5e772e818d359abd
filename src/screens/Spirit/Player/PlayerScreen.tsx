import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRACK_KIND_LABELS } from '@/components/domain/spirit/trackLabels';
import { useSave } from '@/components/domain/status/useSave';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { closePlayback } from '@/store/spirit/playback';
import { selectPlayback, type Playback } from '@/store/spirit/playbackSlice';
import { COLORS } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import { ThemeScope } from '@/theme/ThemeScope';

import { DownloadButton } from './DownloadButton';
import { GuidedControls } from './GuidedControls';
import { PlayerArt } from './PlayerArt';
import { PlayerCaption } from './PlayerCaption';
import { TimerControls } from './TimerControls';

export function PlayerScreen({ navigation }: ScreenProps<'Player'>) {
  const { runSave } = useSave();
  const playback = useAppSelector(selectPlayback);
  // `replace` acts on the top screen, which a notification can have opened above the player.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && playback?.state === 'ended') {
      navigation.replace('PracticeResult', {
        track: playback.track,
        playedSec: playback.playedSec,
      });
      runSave(closePlayback());
    }
  }, [isFocused, playback, navigation, runSave]);

  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
        {playback && <Player playback={playback} />}
      </ScrollView>
    </ThemeScope>
  );
}

function Player({ playback }: { playback: Playback }) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const { track } = playback;
  const Controls = track.kind === 'timer' ? TimerControls : GuidedControls;
  return (
    <>
      <View style={[styles.topBar, { top: insets.top }]}>
        <TopBar
          exit="minimize"
          actions={track.kind !== 'timer' && <DownloadButton audioSessionId={track.id} />}
        />
      </View>
      <PlayerArt playback={playback} />
      <Column
        gap={isCompact ? 0 : 8}
        style={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + (isCompact ? 8 : 40) }}
      >
        <Column gap={2} style={styles.title}>
          <Text variant="overline" color="accent" isCentered>
            {TRACK_KIND_LABELS[track.kind]}
          </Text>
          <Text variant={isCompact ? 'cardTitle' : 'screenTitle'} role="heading" isCentered>
            {track.title}
          </Text>
        </Column>
        {!isLargeText && <PlayerCaption playback={playback} />}
        <Controls playback={playback} buttonSize={isCompact ? 60 : 80} />
        {/* Above the controls, a large caption would push them off the screen. */}
        {isLargeText && <PlayerCaption playback={playback} />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.dark.background },
  content: { flexGrow: 1 },
  topBar: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  title: { paddingTop: 4 },
});
