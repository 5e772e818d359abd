import type { AudioPlayer } from './audioPlayer';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Connectivity } from './connectivity';
import type { CredentialStore } from './credentialStore';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { Localization } from './localization';
import type { LocalNotifications } from './localNotifications';
import type { OperatingSystem } from './operatingSystem';
import type { ScreenCapture } from './screenCapture';
import type { Sqlite } from './sqlite';

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  createUuid: () => string;
  audioPlayer: AudioPlayer;
  billing: Billing;
  biometrics: Biometrics;
  connectivity: Connectivity;
  credentialStore: CredentialStore;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  localization: Localization;
  localNotifications: LocalNotifications;
  operatingSystem: OperatingSystem;
  screenCapture: ScreenCapture;
  sqlite: Sqlite;
}
