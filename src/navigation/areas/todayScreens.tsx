import { CelebrationScreen } from '@/screens/Today/CelebrationScreen';
import { DailyCheckInScreen } from '@/screens/Today/DailyCheckInScreen';

import { FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';
import { wearableScreens, type WearableRoutes } from './wearableScreens';

export type TodayRoutes = WearableRoutes & {
  DailyCheckIn: undefined;
  Celebration: { score: number };
};

export const todayScreens = (
  <Stack.Group>
    <Stack.Screen name="DailyCheckIn" component={DailyCheckInScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="Celebration" component={CelebrationScreen} options={FADE_OPTIONS} />
    {wearableScreens}
  </Stack.Group>
);
