import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { deviceMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
});

test('a denied camera permission is a result', async () => {
  expect(await deviceMediaPicker.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

test('a permission that is denied as the camera opens is a result', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await deviceMediaPicker.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
});

test('the library opens without the camera permission', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceMediaPicker.pickPhoto('library')).toEqual({ status: 'canceled' });
});

test('a video’s duration is converted from milliseconds', async () => {
  const file = { uri: 'file:///clip.mov', mimeType: 'video/quicktime' };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ ...file, duration: 61_500, fileSize: 9 }],
  });

  expect(await deviceMediaPicker.pickVideo('library', 60)).toEqual({
    status: 'picked',
    media: { ...file, durationSec: 61.5, sizeBytes: 9 },
  });
});
