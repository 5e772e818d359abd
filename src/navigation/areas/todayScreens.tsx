import { DayScreen } from '@/screens/Insights/Day/DayScreen';
import { InsightsScreen } from '@/screens/Insights/InsightsScreen';
import { CelebrationScreen } from '@/screens/Today/CelebrationScreen';
import { DailyCheckInScreen } from '@/screens/Today/DailyCheckInScreen';
import type { LocalDate } from '@/store/api/generated';

import { FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';
import { wearableScreens, type WearableRoutes } from './wearableScreens';

export type TodayRoutes = WearableRoutes & {
  DailyCheckIn: undefined;
  Celebration: { score: number };
  Insights: undefined;
  Day: { localDate: LocalDate };
};

export const todayScreens = (
  <Stack.Group>
    <Stack.Screen name="DailyCheckIn" component={DailyCheckInScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="Celebration" component={CelebrationScreen} options={FADE_OPTIONS} />
    <Stack.Screen name="Insights" component={InsightsScreen} />
    <Stack.Screen name="Day" component={DayScreen} />
    {wearableScreens}
  </Stack.Group>
);
