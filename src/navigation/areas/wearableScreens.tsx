import { EnergyScreen } from '@/screens/Wearables/Energy/EnergyScreen';
import { HeartRateScreen } from '@/screens/Wearables/HeartRate/HeartRateScreen';
import { MaxHeartRateScreen } from '@/screens/Wearables/HeartRate/MaxHeartRateScreen';
import { IntegrationsScreen } from '@/screens/Wearables/Integrations/IntegrationsScreen';

import { RISE_OPTIONS, Stack } from '../Stack';

export type WearableRoutes = {
  Energy: undefined;
  Integrations: undefined;
  HeartRate: undefined;
  MaxHeartRate: undefined;
};

export const wearableScreens = (
  <Stack.Group>
    <Stack.Screen name="Energy" component={EnergyScreen} />
    <Stack.Screen name="Integrations" component={IntegrationsScreen} />
    <Stack.Screen name="HeartRate" component={HeartRateScreen} />
    <Stack.Screen name="MaxHeartRate" component={MaxHeartRateScreen} options={RISE_OPTIONS} />
  </Stack.Group>
);
