import { randomUUID } from 'expo-crypto';

import { serverBilling } from './billing';
import { deviceBiometrics } from './biometrics';
import { createDeviceConnectivity } from './connectivity';
import { deviceCredentialStore } from './credentialStore';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keepAwake';
import { deviceLocalization } from './localization';
import { createDeviceLocalNotifications } from './localNotifications';
import { deviceOperatingSystem } from './operatingSystem';
import type { Services } from './services';
import { deviceSqlite } from './sqlite';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch: (input, init) => fetch(input, init),
    createUuid: randomUUID,
    billing: serverBilling,
    biometrics: deviceBiometrics,
    connectivity: createDeviceConnectivity(),
    credentialStore: deviceCredentialStore,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    localization: deviceLocalization,
    localNotifications: createDeviceLocalNotifications(),
    operatingSystem: deviceOperatingSystem,
    sqlite: deviceSqlite,
  };
}
