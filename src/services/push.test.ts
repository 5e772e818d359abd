import {
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
} from 'expo-notifications';

import { devicePush } from './push';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const DATA = { targetType: 'badge', targetId: 'workouts10' };

function listLaunchTaps(request) {
  const taps = [];
  getLastNotificationResponse.mockReturnValue({ notification: { request } });
  devicePush.onTap((data) => taps.push(data));
  return taps;
}

beforeEach(() => jest.clearAllMocks());

test('registers with the device’s own token', async () => {
  getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

  expect(await devicePush.register()).toEqual({ platform: 'android', token: 'fcm-token' });
});

test('reads an APNs push from the payload of its trigger', () => {
  expect(listLaunchTaps({ content: {}, trigger: { type: 'push', payload: DATA } })).toEqual([DATA]);
});

test('reads an FCM push from its content', () => {
  expect(listLaunchTaps({ content: { data: DATA }, trigger: { type: 'push' } })).toEqual([DATA]);
});

test('clears a reported tap, so that the next sign-in does not repeat it', () => {
  listLaunchTaps({ content: { data: DATA }, trigger: { type: 'push' } });

  expect(clearLastNotificationResponse).toHaveBeenCalled();
});

test('leaves the tap on a local notification to its own subscriber', () => {
  expect(listLaunchTaps({ content: { data: DATA }, trigger: { type: 'date' } })).toEqual([]);
  expect(clearLastNotificationResponse).not.toHaveBeenCalled();
});
