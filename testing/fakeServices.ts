import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';

import type { StoredCredentials } from '@/services/credentialStore';
import type { Services } from '@/services/services';
import type { WeightUnit } from '@/store/api/generated';

import { FakeAuthorizationBrowser } from '../dev/FakeAuthorizationBrowser';
import { FakeBilling } from '../dev/FakeBilling';
import { FakeBiometrics } from '../dev/FakeBiometrics';
import { FakeHeartRateSensors } from '../dev/FakeHeartRateSensors';
import { FakeLocalNotifications } from '../dev/FakeLocalNotifications';
import { FakePush } from '../dev/FakePush';
import { FakeSharing } from '../dev/FakeSharing';
import { FakeWearables } from '../dev/FakeWearables';
import { FakeAppearance } from './FakeAppearance';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeFiles } from './FakeFiles';
import { FakeNetwork } from './FakeNetwork';
import { FakeOperatingSystem } from './FakeOperatingSystem';
import { FakeDatePicker, FakeDocumentPicker, FakeMediaPicker } from './FakePickers';
import { FakeSqlite } from './FakeSqlite';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import { FakeWebSockets } from './FakeWebSockets';
import { getApiUrl } from './testMember';

// Each background task listens to the session's signal, and Node reports a leak from 11 listeners.
setMaxListeners(40);

/** One phone. Its keychain and files outlive a session, so a test can restart the app on it. */
export function createFakeServices() {
  const network = new FakeNetwork();
  let credentials: StoredCredentials | null = null;
  const localization = {
    timeZone: 'UTC',
    getTimeZone: (): string => localization.timeZone,
    getDefaultWeightUnit: (): WeightUnit => 'kg',
  };
  return {
    apiUrl: getApiUrl(),
    fetch: network.fetch,
    createUuid: () => randomUUID(),
    appearance: new FakeAppearance(),
    audioPlayer: new FakeAudioPlayer(),
    authorizationBrowser: new FakeAuthorizationBrowser({
      apiUrl: getApiUrl(),
      fetch: network.fetch,
    }),
    billing: new FakeBilling(),
    biometrics: new FakeBiometrics(),
    connectivity: network,
    credentialStore: {
      loadCredentials: async () => credentials,
      async saveCredentials(savedCredentials) {
        credentials = savedCredentials;
      },
      async deleteCredentials() {
        credentials = null;
      },
    },
    DatePicker: FakeDatePicker,
    documentPicker: new FakeDocumentPicker(),
    files: new FakeFiles(network.fetch),
    haptics: { playFeedback: () => undefined },
    heartRateSensors: new FakeHeartRateSensors(),
    imageCache: { clearImages: async () => undefined },
    keepAwake: { acquireLock: () => () => undefined },
    localization,
    localNotifications: new FakeLocalNotifications(),
    mediaPicker: new FakeMediaPicker(),
    operatingSystem: new FakeOperatingSystem(),
    push: new FakePush({ token: randomUUID(), platform: 'ios' }),
    screenCapture: { preventCapture: () => () => undefined },
    sharing: new FakeSharing(),
    sqlite: new FakeSqlite(),
    VideoPlayer: FakeVideoPlayer,
    wearables: new FakeWearables(),
    webSockets: new FakeWebSockets(),
  } satisfies Services;
}
