// Expo compiles only this file, so its TypeScript imports need a loader.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';
import { withHealthPrivacyPolicy } from './plugins/withHealthPrivacyPolicy';

const APPLICATION_ID = 'app.tercet';
const LIGHT_BACKGROUND = '#F2E7DB';
const DARK_BACKGROUND = '#171310';

// Absolute, because the dev config extends this one from another directory.
const resolveAsset = (fileName: string) => `${__dirname}/assets/${fileName}`;

const config: ExpoConfig = {
  name: 'Tercet',
  slug: 'tercet',
  scheme: 'tercet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Heart-rate readings continue while the phone is locked during a workout.
    infoPlist: { UIBackgroundModes: ['bluetooth-central'] },
  },
  android: {
    package: APPLICATION_ID,
    // Android issues a push token only to an app that has its operator's FCM configuration.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE as string | undefined,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: LIGHT_BACKGROUND,
    },
    // Journals must not reach a cloud backup.
    allowBackup: false,
    permissions: [
      // The rest timer's notification needs an exact alarm.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
    ],
    blockedPermissions: [
      // Libraries declare these, but the system's pickers grant access to the chosen file.
      // WRITE_EXTERNAL_STORAGE stays, because the camera requires it before Android 10.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      // The camera app records a form video's sound.
      'android.permission.RECORD_AUDIO',
      // Expo's project template declares this.
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    'expo-sqlite',
    // Health Connect's client library needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Tercet reads your sleep, heart data and workouts to shape each day’s training.',
        NSHealthUpdateUsageDescription: 'Tercet does not change your health data.',
      },
    ],
    [
      'react-native-ble-manager',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Tercet connects to your heart-rate sensor during workouts.',
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: true }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tercet uses the camera for the photos and form videos that you take.',
        microphonePermission: 'Tercet records sound with your form videos.',
        photosPermission: 'Tercet uses only the photos and videos that you choose.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your journal.' }],
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: '#1F4D3A', defaultChannel: 'updates' },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-light.png'),
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: resolveAsset('splash-dark.png'), backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

/** The Bluetooth library declares location for every version. Scanning needs it up to Android 11. */
const withLocationLimit: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    for (const name of ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']) {
      const attributes = {
        'android:name': `android.permission.${name}`,
        'android:maxSdkVersion': '30',
        'tools:node': 'replace',
      };
      manifestConfig.modResults.manifest['uses-permission']?.push({ $: attributes });
    }
    return manifestConfig;
  });

export default withHealthPrivacyPolicy(
  withLocationLimit(config),
  process.env.PRIVACY_POLICY_URL as string | undefined,
);
