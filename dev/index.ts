import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { App } from '../App';
import { createBrowserServices } from './browser/browserServices';
import { emulateFontScale } from './browser/emulateFontScale';
import { readPreviewOptions } from './browser/previewOptions';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import { FakeWearables } from './FakeWearables';
import { InterruptibleSqlite } from './InterruptibleSqlite';
import { lazyBluetoothSensors } from './lazyBluetoothSensors';

// Without an address, requests go to the page's own origin, as they do in the Playwright flows.
const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');
const sqlite = new InterruptibleSqlite(deviceServices.sqlite);

const services: Services = {
  ...deviceServices,
  billing: new FakeBilling(),
  heartRateSensors: lazyBluetoothSensors,
  push: new FakePush({
    token: deviceServices.createUuid(),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
  }),
  sqlite,
  wearables: new FakeWearables(Platform.OS === 'android' ? 'healthConnect' : 'healthKit'),
  ...(Platform.OS === 'web' && createBrowserServices(deviceServices)),
};

const { fontScale, holdReads } = Platform.OS === 'web' ? readPreviewOptions() : {};
if (fontScale) {
  emulateFontScale(Number(fontScale));
}
if (holdReads) {
  sqlite.holdReads(holdReads);
}

// Lets the debugger console and the Playwright flows control the fakes.
Object.assign(globalThis, { services });

registerRootComponent(() => createElement(App, { services }));
