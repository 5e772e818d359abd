import { createDataFile } from '@testing/FakeFiles';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { waitUntil } from '@testing/waitUntil';

import { getMemberDirectory } from '../member/directories';
import { connectHealthStore } from '../wearables/healthStore';
import { syncWearables } from '../wearables/watchWearables';
import { deleteRecoveryData } from './account';

let member;
let phone;

beforeEach(async () => {
  member = await createTestMember({ tier: 'aligned' });
  phone = await TestDevice.createSignedIn(member);
});

const deleteAccount = (password = member.password) =>
  phone.sessionManager.deleteAccount({ password });

function interceptDeletion(respond) {
  phone.services.connectivity.interceptor = (request, forwardRequest) =>
    request.url.endsWith('/me/deletion') ? respond(forwardRequest) : forwardRequest();
}

test('deleting the account removes its database, files and credentials', async () => {
  const { credentialStore, files, sqlite } = phone.services;
  await files.copyFile(
    createDataFile('photo', 'image/jpeg').uri,
    `${getMemberDirectory(member.user.id)}/drafts/photo.jpg`,
  );

  await deleteAccount();

  expect(sqlite.filesByName.size).toBe(0);
  expect(files.paths.size).toBe(0);
  expect(await credentialStore.loadCredentials()).toBeNull();
});

test('deleting the account keeps the database of another member', async () => {
  await phone.sessionManager.signOut();
  const otherMember = await createTestMember();
  await phone.signIn(otherMember);

  await deleteAccount(otherMember.password);

  expect([...phone.services.sqlite.filesByName.keys()]).toEqual([`tercet-${member.user.id}.db`]);
});

test('a deletion on another device clears the phone', async () => {
  await member.sendRequest('POST', '/me/deletion', { password: member.password });

  await phone.runSync();

  await waitUntil(() => phone.services.sqlite.filesByName.size === 0);
  expect(phone.sessionManager.getState().reason).toBe('accountDeleted');
});

test('a wrong password leaves the member signed in', async () => {
  await expect(deleteAccount('not the password')).rejects.toMatchObject({
    data: { code: 'incorrectPassword' },
  });

  expect(phone.sessionManager.getState().status).toBe('signedIn');
});

test('a deletion whose response is lost still clears the phone', async () => {
  interceptDeletion((forwardRequest) =>
    forwardRequest().then(() => Promise.reject(new TypeError('Network request failed'))),
  );

  await deleteAccount();

  expect(phone.sessionManager.getState().reason).toBe('accountDeleted');
  expect(phone.services.sqlite.filesByName.size).toBe(0);
});

test('a deletion that never reaches the server clears nothing', async () => {
  interceptDeletion(() => Promise.reject(new TypeError('Network request failed')));

  await expect(deleteAccount()).rejects.toMatchObject({ status: 'FETCH_ERROR' });

  expect(await phone.listRecords('users')).toHaveLength(1);
});

test('deleted recovery data does not return with the next wearable sync', async () => {
  const countReadings = async () =>
    (await phone.listRecords('recoveryDays')).filter(({ source }) => source).length;
  await phone.store.dispatch(connectHealthStore());
  expect(await countReadings()).toBeGreaterThan(0);

  await phone.store.dispatch(deleteRecoveryData());
  await phone.store.dispatch(syncWearables());

  expect(await countReadings()).toBe(0);
});
