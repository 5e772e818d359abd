import type { ThemePreference } from '@/services/appearance';
import type { StoredCredentials } from '@/services/credentialStore';
import type { DeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';

import { FakeAuthorizationBrowser } from '../FakeAuthorizationBrowser';
import { FakeBiometrics } from '../FakeBiometrics';
import { FakeHeartRateSensors } from '../FakeHeartRateSensors';
import { FakeLocalNotifications } from '../FakeLocalNotifications';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserMediaPicker } from './BrowserMediaPicker';
import { BrowserSharing } from './BrowserSharing';

const CREDENTIALS_KEY = 'credentials';
const THEME_KEY = 'themePreference';

/** Fakes for the device services that a browser lacks. */
export function createBrowserServices(deviceServices: DeviceServices): Partial<Services> {
  return {
    appearance: {
      loadPreference: () => (localStorage.getItem(THEME_KEY) ?? 'system') as ThemePreference,
      savePreference: (preference) => localStorage.setItem(THEME_KEY, preference),
      applyNativeTheme: () => undefined,
    },
    authorizationBrowser: new FakeAuthorizationBrowser(deviceServices),
    biometrics: new FakeBiometrics(),
    credentialStore: {
      loadCredentials: async () =>
        JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as StoredCredentials | null,
      saveCredentials: async (credentials) =>
        localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
      deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
    },
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    haptics: { playFeedback: () => undefined },
    heartRateSensors: new FakeHeartRateSensors(),
    keepAwake: { acquireLock: () => () => undefined },
    localNotifications: new FakeLocalNotifications(),
    mediaPicker: new BrowserMediaPicker(deviceServices.mediaPicker),
    operatingSystem: {
      ...deviceServices.operatingSystem,
      subscribeToBackButton: () => () => undefined,
      openAppSettings: async () => alert('On a phone, this opens the system settings.'),
    },
    screenCapture: { preventCapture: () => () => undefined },
    sharing: new BrowserSharing(),
  };
}
