import { execFileSync } from 'node:child_process';

const getAndroidName = (element) => element.$['android:name'];

function introspectConfig(variables) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env },
  );
  return JSON.parse(output)._internal.modResults;
}

let nativeConfig;

beforeAll(() => {
  nativeConfig = introspectConfig({ PRIVACY_POLICY_URL: 'https://example.com/privacy' });
});

test('acceptance 8: the iOS app declares background audio', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toContain('audio');
});

test('acceptance 8: the Android app may run a media playback service', () => {
  const { manifest } = nativeConfig.android.manifest;

  expect(manifest['uses-permission'].map(getAndroidName)).toContain(
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  );
  expect(manifest.application[0].service.map(getAndroidName)).toContain(
    'expo.modules.audio.service.AudioControlsService',
  );
});

test.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('the iOS app gives its own reason in %s', (key) => {
  expect(nativeConfig.ios.infoPlist[key]).toMatch(/^Tercet /);
});

test.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
  'the Android app removes the unused permission %s',
  (name) => {
    const removedPermissions = nativeConfig.android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] === 'remove')
      .map(getAndroidName);

    expect(removedPermissions).toContain(`android.permission.${name}`);
  },
);

test('the Android app declares location, which scanning needs, up to Android 11 only', () => {
  expect(nativeConfig.android.manifest.manifest['uses-permission']).toContainEqual({
    $: {
      'android:name': 'android.permission.ACCESS_FINE_LOCATION',
      'android:maxSdkVersion': '30',
      'tools:node': 'replace',
    },
  });
});

test('the iOS app has the HealthKit entitlement, without background delivery', () => {
  const { entitlements } = nativeConfig.ios;

  expect(entitlements['com.apple.developer.healthkit']).toBe(true);
  expect(entitlements['com.apple.developer.healthkit.background-delivery']).toBeUndefined();
});

test('the iOS app receives Bluetooth readings in the background', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toContain('bluetooth-central');
});

test('the Android app may read five health types and write none', () => {
  const healthPermissions = nativeConfig.android.manifest.manifest['uses-permission']
    .map(getAndroidName)
    .filter((name) => name.startsWith('android.permission.health.'));

  expect(healthPermissions.sort()).toEqual([
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_SLEEP',
  ]);
});

test('only the privacy policy activity answers Health Connect up to Android 13', () => {
  const [application] = nativeConfig.android.manifest.manifest.application;

  const activities = application.activity.filter((activity) =>
    JSON.stringify(activity).includes('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'),
  );

  expect(activities.map(getAndroidName)).toEqual(['.PrivacyPolicyActivity']);
});

test('Health Connect reaches the privacy policy activity from Android 14', () => {
  const [application] = nativeConfig.android.manifest.manifest.application;

  expect(application['activity-alias']).toMatchObject([
    { $: { 'android:targetActivity': '.PrivacyPolicyActivity' } },
  ]);
});

test('without PRIVACY_POLICY_URL, the activity alias that Health Connect requires stays', () => {
  const { android } = introspectConfig({ PRIVACY_POLICY_URL: '' });

  expect(android.manifest.manifest.application[0]['activity-alias'].map(getAndroidName)).toContain(
    'ViewPermissionUsageActivity',
  );
});

test('the Android app has the minimum SDK version of Health Connect', () => {
  expect(nativeConfig.android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
  );
});

test('the Android app scans for sensors without deriving a location', () => {
  const scanPermission = nativeConfig.android.manifest.manifest['uses-permission'].find(
    (element) => getAndroidName(element) === 'android.permission.BLUETOOTH_SCAN',
  );

  expect(scanPermission.$['android:usesPermissionFlags']).toBe('neverForLocation');
});
