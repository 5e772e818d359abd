import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { updateProfile } from './profile';
import { selectUser } from './selectors';

async function changeTimeZoneOffline(phone, timeZone) {
  phone.services.connectivity.setOffline(true);
  phone.services.localization.timeZone = timeZone;
  phone.services.operatingSystem.setAppState('active');
  return (await phone.listRecords('users'))[0];
}

test('returning to the foreground in another zone schedules the change offline', async () => {
  const phone = await TestDevice.createSignedIn(await createTestMember());

  const actual = await changeTimeZoneOffline(phone, 'Asia/Tokyo');

  expect(actual).toMatchObject({ timeZone: 'UTC', timeZoneChange: { timeZone: 'Asia/Tokyo' } });
});

test('the server schedules the change for the same instant as the phone', async () => {
  const member = await createTestMember();
  const phone = await TestDevice.createSignedIn(member);
  const expected = (await changeTimeZoneOffline(phone, 'Asia/Tokyo')).timeZoneChange;

  phone.services.connectivity.setOffline(false);
  await phone.runSync();

  const actual = (await member.sendRequest('GET', '/me')).timeZoneChange;
  expect(new Date(actual.effectiveAt)).toEqual(new Date(expected.effectiveAt));
});

test('edits of different fields on two devices both apply', async () => {
  const member = await createTestMember();
  const phone = await TestDevice.createSignedIn(member);
  await member.sendRequest('PATCH', '/me', { injuries: ['knee'] });

  await phone.store.dispatch(updateProfile({ weightUnit: 'lb' }));
  await phone.runSync();

  expect(selectUser(phone.store.getState())).toMatchObject({
    injuries: ['knee'],
    weightUnit: 'lb',
  });
});
