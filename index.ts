import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { bluetoothSensors } from '@/services/bluetoothSensors';
import { createDeviceServices } from '@/services/deviceServices';
import { healthConnectWearables } from '@/services/healthConnect';
import { healthKitWearables } from '@/services/healthKit';
import type { Services } from '@/services/services';

import { App } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const services: Services = {
  ...createDeviceServices(apiUrl),
  heartRateSensors: bluetoothSensors,
  wearables: Platform.OS === 'ios' ? healthKitWearables : healthConnectWearables,
};
registerRootComponent(() => createElement(App, { services }));
