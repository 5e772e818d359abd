import { deviceAppearance } from './appearance';
import { DeviceAudioPlayer } from './audioPlayer';
import { deviceAuthorizationBrowser } from './authorizationBrowser';
import { serverBilling } from './billing';
import { deviceBiometrics } from './biometrics';
import { createDeviceConnectivity } from './connectivity';
import { createUuid } from './createUuid';
import { deviceCredentialStore } from './credentialStore';
import { DeviceDatePicker } from './DatePicker';
import { deviceDocumentPicker } from './documentPicker';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceImageCache } from './imageCache';
import { deviceKeepAwake } from './keepAwake';
import { deviceLocalization } from './localization';
import { createDeviceLocalNotifications } from './localNotifications';
import { deviceMediaPicker } from './mediaPicker';
import { deviceOperatingSystem } from './operatingSystem';
import { devicePush } from './push';
import { deviceScreenCapture } from './screenCapture';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceSqlite } from './sqlite';
import { DeviceVideoPlayer } from './VideoPlayer';
import { deviceWebSockets } from './webSockets';

/** Each entry point adds the two services whose libraries load only on a phone. */
export type DeviceServices = Omit<Services, 'heartRateSensors' | 'wearables'>;

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch: (input, init) => fetch(input, init),
    createUuid,
    appearance: deviceAppearance,
    audioPlayer: new DeviceAudioPlayer(),
    authorizationBrowser: deviceAuthorizationBrowser,
    billing: serverBilling,
    biometrics: deviceBiometrics,
    connectivity: createDeviceConnectivity(),
    credentialStore: deviceCredentialStore,
    DatePicker: DeviceDatePicker,
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    imageCache: deviceImageCache,
    keepAwake: deviceKeepAwake,
    localization: deviceLocalization,
    localNotifications: createDeviceLocalNotifications(),
    mediaPicker: deviceMediaPicker,
    operatingSystem: deviceOperatingSystem,
    push: devicePush,
    screenCapture: deviceScreenCapture,
    sharing: deviceSharing,
    sqlite: deviceSqlite,
    VideoPlayer: DeviceVideoPlayer,
    webSockets: deviceWebSockets,
  };
}
