import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { serverBilling } from '@/services/billing';

import { selectUser } from '../member/selectors';
import { purchaseTier, restoreTier } from './purchases';

let member;
let phone;

const getStoredTier = () => selectUser(phone.store.getState()).tier;

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
});

test.each(['aligned', 'elite'])('buying %s sets it on the server and the phone', async (tier) => {
  await phone.store.dispatch(purchaseTier(tier));

  expect(getStoredTier()).toBe(tier);
  expect(await member.sendRequest('GET', '/me')).toMatchObject({ tier });
});

test('a canceled purchase keeps the tier', async () => {
  phone.services.billing.behavior = 'cancel';

  expect(await phone.store.dispatch(purchaseTier('aligned'))).toBe('canceled');
  expect(getStoredTier()).toBe('free');
});

test('restore redeems a purchase whose receipt did not reach the server', async () => {
  phone.services.connectivity.setOffline(true);
  await expect(phone.store.dispatch(purchaseTier('elite'))).rejects.toMatchObject({
    status: 'FETCH_ERROR',
  });
  phone.services.connectivity.setOffline(false);

  await phone.store.dispatch(restoreTier());

  expect(getStoredTier()).toBe('elite');
});

test('the release billing reads the tier from the server', async () => {
  phone.services.billing = serverBilling;
  await member.sendRequest('POST', '/purchases', { receipt: 'fake:aligned' });

  expect(await phone.store.dispatch(restoreTier())).toBe('aligned');
  expect(getStoredTier()).toBe('aligned');
});
