import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { COLORS } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/metrics';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SingleChoiceChips } from '../../ui/Chips';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const RATE_LABELS = { quarter: '0.25×', half: '0.5×', normal: '1×' };
const PLAYBACK_RATES = { quarter: 0.25, half: 0.5, normal: 1 };
const WINDOW_HEIGHT_FRACTION = 0.34;

interface ClipPlayerProps {
  uri: string;
  /** Renews `uri` before another attempt to play it. */
  onReload?: () => PromiseLike<unknown>;
}

/** A form video with slow playback. */
export function ClipPlayer({ uri, onReload }: ClipPlayerProps) {
  const { VideoPlayer } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [rate, setRate] = useState<keyof typeof PLAYBACK_RATES>('normal');
  const [hasFailed, setHasFailed] = useState(false);

  async function retryPlayback() {
    await onReload?.();
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <Notice
        icon="videocam-off-outline"
        message="This video didn’t play. Check your connection and try again."
        actions={<Button variant="text" label="Retry" onPress={retryPlayback} />}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={[styles.video, { height }]}>
        <VideoPlayer
          initialUri={uri}
          playbackRate={PLAYBACK_RATES[rate]}
          onError={() => setHasFailed(true)}
        />
      </View>
      <Row gap={0} style={styles.rates}>
        <Text variant="overline">Speed</Text>
        <SingleChoiceChips label="Speed" options={RATE_LABELS} value={rate} onChange={setRate} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  video: { backgroundColor: COLORS.dark.background },
  rates: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
});
