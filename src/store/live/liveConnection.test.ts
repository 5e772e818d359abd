import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { waitUntil } from '@testing/waitUntil';

import { inboxApi } from '../notifications/inbox';
import { refetchStaleData } from './liveEvents';

let device;

const listSockets = () => device.services.webSockets.openSockets;

beforeEach(async () => {
  device = await TestDevice.createSignedIn(await createTestMember());
});

test('is connected only in the foreground', () => {
  device.services.operatingSystem.setAppState('background');
  expect(listSockets()).toHaveLength(0);

  device.services.operatingSystem.setAppState('active');
  expect(listSockets()).toHaveLength(1);
});

test('is connected only while online', () => {
  device.services.connectivity.setOffline(true);
  expect(listSockets()).toHaveLength(0);

  device.services.connectivity.setOffline(false);
  expect(listSockets()).toHaveLength(1);
});

test('disconnects at sign-out', async () => {
  await device.sessionManager.signOut();

  expect(listSockets()).toHaveLength(0);
});

test('reconnects after the server goes away', async () => {
  listSockets()[0].close(1001);

  await waitUntil(() => listSockets().length > 0);

  expect(listSockets()).toMatchObject([{ url: expect.stringMatching(/^ws:.*\/live$/) }]);
});

test('reconnects with a refreshed token after the token is rejected', async () => {
  device.store.dispatch((_dispatch, _getState, { httpClient }) => {
    httpClient.credentials = { ...httpClient.credentials, accessToken: 'expired' };
  });

  listSockets()[0].close(4401);
  await waitUntil(() => listSockets().length > 0);

  const { accessToken } = await device.services.credentialStore.loadCredentials();
  expect(JSON.parse(listSockets()[0].firstMessage)).toEqual({ accessToken });
});

test.each(['notifications', 'ready'])('a %s event refetches the unread count', async (type) => {
  const { getUnreadCount } = inboxApi.endpoints;
  await device.store.dispatch(getUnreadCount.initiate());
  const getCount = () => getUnreadCount.select()(device.store.getState()).data.unreadCount;
  device.services.connectivity.interceptor = async () => Response.json({ unreadCount: 3 });

  listSockets()[0].onMessage(JSON.stringify({ type }));
  await waitUntil(getCount);

  expect(getCount()).toBe(3);
});

test('an unknown event refetches nothing', () => {
  expect(refetchStaleData({ type: 'fromNewerServer' }).payload).toEqual([]);
});
