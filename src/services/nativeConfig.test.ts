import { execFileSync } from 'node:child_process';

const getAndroidName = (element) => element.$['android:name'];

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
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
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('the iOS app gives its own reason in %s', (key) => {
  expect(nativeConfig.ios.infoPlist[key]).toMatch(/^Tercet /);
});

test('the Android app removes the permissions to read shared storage', () => {
  const removedPermissions = nativeConfig.android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] === 'remove')
    .map(getAndroidName);

  expect(removedPermissions).toEqual(
    expect.arrayContaining([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ]),
  );
});
