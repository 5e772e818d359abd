import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { findCaptionText } from '@/rules/spirit/timeline';
import type { Playback } from '@/store/spirit/playbackSlice';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

/** Room is kept for this many lines, so that the controls stay still as captions change. */
const RESERVED_LINE_COUNT = 3;

/** Delays the loading state by half a second, which most loads and seeks do not need. */
const LOADING_ENTRANCE_INDEX = 10;

/** What the voice is saying, or why nothing plays. */
export function PlayerCaption({ playback }: { playback: Playback }) {
  const { fontScale } = useWindowDimensions();
  const minHeight = RESERVED_LINE_COUNT * TEXT_STYLES.quote.lineHeight * fontScale;
  return (
    <View style={[styles.caption, { minHeight }]}>
      <CaptionContent playback={playback} />
    </View>
  );
}

function CaptionContent({ playback }: { playback: Playback }) {
  const { colors } = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const { track, state, timeline, positionSec, failureMessage } = playback;
  if (state === 'failed' && failureMessage) {
    return <Notice icon="alert-circle-outline" message={failureMessage} />;
  }
  if (state === 'loading') {
    return (
      <Entrance key="loading" index={LOADING_ENTRANCE_INDEX}>
        <ActivityIndicator aria-label="Loading audio" color={colors.accent} />
        {isOffline && (
          <Text variant="caption" isCentered>
            You’re offline
          </Text>
        )}
      </Entrance>
    );
  }
  const text =
    track.kind === 'timer'
      ? 'A bell will mark the end.'
      : timeline && findCaptionText(timeline, positionSec);
  return (
    <Entrance key={text}>
      <Text variant="quote" isCentered>
        {text}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({ caption: { justifyContent: 'center', marginTop: 6 } });
