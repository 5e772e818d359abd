import { CelebrationScreen } from '@/screens/Today/CelebrationScreen';
import { DailyCheckInScreen } from '@/screens/Today/DailyCheckInScreen';
import { IntegrationsScreen } from '@/screens/Wearables/Integrations/IntegrationsScreen';

import { FADE_OPTIONS, RISE_OPTIONS, Stack } from '../Stack';

export type TodayRoutes = {
  DailyCheckIn: undefined;
  Celebration: { score: number };
  Integrations: undefined;
};

export const todayScreens = (
  <Stack.Group>
    <Stack.Screen name="DailyCheckIn" component={DailyCheckInScreen} options={RISE_OPTIONS} />
    <Stack.Screen name="Celebration" component={CelebrationScreen} options={FADE_OPTIONS} />
    <Stack.Screen name="Integrations" component={IntegrationsScreen} />
  </Stack.Group>
);
