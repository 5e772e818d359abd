import { randomUUID } from 'expo-crypto';

import { DeviceAudioPlayer } from './audioPlayer';
import { serverBilling } from './billing';
import { deviceBiometrics } from './biometrics';
import { createDeviceConnectivity } from './connectivity';
import { deviceCredentialStore } from './credentialStore';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceKeepAwake } from './keepAwake';
import { deviceLocalization } from './localization';
import { createDeviceLocalNotifications } from './localNotifications';
import { deviceOperatingSystem } from './operatingSystem';
import { deviceScreenCapture } from './screenCapture';
import type { Services } from './services';
import { deviceSqlite } from './sqlite';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch: (input, init) => fetch(input, init),
    createUuid: randomUUID,
    audioPlayer: new DeviceAudioPlayer(),
    billing: serverBilling,
    biometrics: deviceBiometrics,
    connectivity: createDeviceConnectivity(),
    credentialStore: deviceCredentialStore,
    files: deviceFiles,
    haptics: deviceHaptics,
    keepAwake: deviceKeepAwake,
    localization: deviceLocalization,
    localNotifications: createDeviceLocalNotifications(),
    operatingSystem: deviceOperatingSystem,
    screenCapture: deviceScreenCapture,
    sqlite: deviceSqlite,
  };
}
