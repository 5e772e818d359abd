import type { Track } from '@/rules/spirit/tracks';
import { DownloadsScreen } from '@/screens/Spirit/Downloads/DownloadsScreen';
import { PlayerScreen } from '@/screens/Spirit/Player/PlayerScreen';
import { PracticeHistoryScreen } from '@/screens/Spirit/Practices/PracticeHistoryScreen';
import { PracticeResultScreen } from '@/screens/Spirit/Practices/PracticeResultScreen';
import { TimerScreen } from '@/screens/Spirit/TimerScreen';

import { createScreenLayout, FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';

export type SpiritRoutes = {
  /** Shows the store's current playback, so `startPlayback` comes first. */
  Player: undefined;
  PracticeResult: { track: Track; playedSec: number };
  PracticeHistory: undefined;
  Timer: undefined;
  Downloads: undefined;
};

export const spiritScreens = (
  <Stack.Group screenLayout={createScreenLayout('spirit')}>
    <Stack.Screen name="Player" component={PlayerScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="PracticeResult" component={PracticeResultScreen} options={FADE_OPTIONS} />
    <Stack.Screen name="PracticeHistory" component={PracticeHistoryScreen} />
    <Stack.Screen name="Timer" component={TimerScreen} />
    <Stack.Screen name="Downloads" component={DownloadsScreen} />
  </Stack.Group>
);
