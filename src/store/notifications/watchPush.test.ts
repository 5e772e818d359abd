import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { waitUntil } from '@testing/waitUntil';

import { setKindEnabled } from './preferences';

let device;
let tokenRequests;
let isServerFailing;

async function signIn() {
  await device.signIn(await createTestMember());
  await waitUntil(() => tokenRequests.length > 0);
}

beforeEach(() => {
  device = new TestDevice();
  tokenRequests = [];
  isServerFailing = false;
  device.services.connectivity.interceptor = async ({ url, method }, forwardRequest) => {
    if (!url.endsWith('/device-token')) {
      return forwardRequest();
    }
    const response = await (isServerFailing
      ? createProblemResponse(503, 'unavailable')
      : forwardRequest());
    tokenRequests.push(`${method} ${response.status}`);
    return response;
  };
});

test('signing in does not prompt for permission', async () => {
  device.services.localNotifications.hasRequestedPermission = false;

  await signIn();

  expect(device.services.localNotifications.hasRequestedPermission).toBe(false);
});

test('granting permission saves the token', async () => {
  device.services.localNotifications.hasRequestedPermission = false;
  await signIn();

  await device.store.dispatch(setKindEnabled('personalRecord', true));
  await waitUntil(() => tokenRequests.at(-1) !== 'DELETE 204');

  expect(tokenRequests.at(-1)).toBe('PUT 204');
});

test('withdrawing permission in the system settings deletes the token', async () => {
  await signIn();

  device.services.operatingSystem.setAppState('background');
  device.services.localNotifications.isPermissionGranted = false;
  device.services.operatingSystem.setAppState('active');
  await waitUntil(() => tokenRequests.at(-1) !== 'PUT 204');

  expect(tokenRequests.at(-1)).toBe('DELETE 204');
});

test('a failed registration is retried', async () => {
  isServerFailing = true;
  await signIn();

  isServerFailing = false;
  await waitUntil(() => tokenRequests.at(-1) !== 'PUT 503');

  expect(tokenRequests.at(-1)).toBe('PUT 204');
});

test('signing out while offline unregisters the device', async () => {
  await signIn();
  device.services.connectivity.setOffline(true);

  await device.sessionManager.signOut();

  expect(device.services.push.isRegistered).toBe(false);
});
