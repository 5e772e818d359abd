import type { ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { AudioPlayer } from './audioPlayer';
import type { AuthorizationBrowser } from './authorizationBrowser';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Connectivity } from './connectivity';
import type { CredentialStore } from './credentialStore';
import type { DatePickerProps } from './DatePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { HeartRateSensors } from './heartRateSensors';
import type { ImageCache } from './imageCache';
import type { KeepAwake } from './keepAwake';
import type { Localization } from './localization';
import type { LocalNotifications } from './localNotifications';
import type { MediaPicker } from './mediaPicker';
import type { OperatingSystem } from './operatingSystem';
import type { Push } from './push';
import type { ScreenCapture } from './screenCapture';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';
import type { VideoPlayerProps } from './VideoPlayer';
import type { Wearables } from './wearables';
import type { WebSockets } from './webSockets';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  createUuid: () => string;
  appearance: Appearance;
  audioPlayer: AudioPlayer;
  authorizationBrowser: AuthorizationBrowser;
  billing: Billing;
  biometrics: Biometrics;
  connectivity: Connectivity;
  credentialStore: CredentialStore;
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  heartRateSensors: HeartRateSensors;
  imageCache: ImageCache;
  keepAwake: KeepAwake;
  localization: Localization;
  localNotifications: LocalNotifications;
  mediaPicker: MediaPicker;
  operatingSystem: OperatingSystem;
  push: Push;
  screenCapture: ScreenCapture;
  sharing: Sharing;
  sqlite: Sqlite;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  wearables: Wearables;
  webSockets: WebSockets;
}
