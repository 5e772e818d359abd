import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/deviceServices';

import { App } from './App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const services = createDeviceServices(apiUrl);
registerRootComponent(() => createElement(App, { services }));
