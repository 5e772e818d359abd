import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { TEST_PHOTO } from '@testing/testPhoto';

import { readStoredValue } from '@/database/storedValues';

import { uploadMedia } from '../media/uploadFile';
import { deletePhoto, PHOTOS_KEY, savePhoto } from './photos';

let member;
let phone;
let photoId;

const readCachedPhotos = () =>
  phone.store.dispatch((_dispatch, _getState, { database }) =>
    database.runQuery((sql) => readStoredValue(sql, PHOTOS_KEY)),
  );

beforeEach(async () => {
  member = await createTestMember({ tier: 'aligned' });
  phone = await TestDevice.createSignedIn(member);
  photoId = randomUUID();
  const { storageKey } = await phone.store.dispatch(
    uploadMedia('progressPhoto', {
      file: TEST_PHOTO,
      idempotencyKey: photoId,
      onProgress: jest.fn(),
    }),
  );
  await phone.store.dispatch(
    savePhoto({ id: photoId, storageKey, takenOn: '2024-03-01', pose: 'front' }),
  );
});

test('deleting a photo that another device has deleted succeeds', async () => {
  await member.sendRequest('DELETE', `/photos/${photoId}`);

  await phone.store.dispatch(deletePhoto(photoId));

  expect(await readCachedPhotos()).toEqual([]);
});

test('a photo stays when its deletion fails', async () => {
  phone.services.connectivity.setOffline(true);

  await expect(phone.store.dispatch(deletePhoto(photoId))).rejects.toMatchObject({
    status: 'FETCH_ERROR',
  });

  expect(await readCachedPhotos()).toMatchObject([{ id: photoId }]);
});

test('signing out clears the stored timeline and the image cache', async () => {
  const clearImages = jest.spyOn(phone.services.imageCache, 'clearImages');
  phone.services.connectivity.setOffline(true);

  await phone.sessionManager.signOut();
  await phone.signIn(member);

  expect(await readCachedPhotos()).toBeNull();
  expect(clearImages).toHaveBeenCalled();
});
