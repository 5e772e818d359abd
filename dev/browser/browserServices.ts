import type { StoredCredentials } from '@/services/credentialStore';
import type { Services } from '@/services/services';

import { FakeBiometrics } from '../FakeBiometrics';
import { FakeLocalNotifications } from '../FakeLocalNotifications';
import { browserFiles } from './browserFiles';

const CREDENTIALS_KEY = 'credentials';

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices(deviceServices: Services): Partial<Services> {
  return {
    biometrics: new FakeBiometrics(),
    credentialStore: {
      loadCredentials: async () =>
        JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as StoredCredentials | null,
      saveCredentials: async (credentials) =>
        localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
      deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
    },
    files: browserFiles,
    haptics: { playFeedback: () => undefined },
    keepAwake: { acquireLock: () => () => undefined },
    localNotifications: new FakeLocalNotifications(),
    operatingSystem: {
      ...deviceServices.operatingSystem,
      subscribeToBackButton: () => () => undefined,
      openAppSettings: async () => alert('On a phone, this opens the system settings.'),
    },
    screenCapture: { preventCapture: () => () => undefined },
  };
}
