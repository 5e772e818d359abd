import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { INVALID_PHOTO, TEST_PHOTO } from '@testing/testPhoto';

import { describeError } from '../api/problems';
import { uploadMedia } from './uploadFile';

let member;
let phone;

const uploadPhoto = (options) =>
  phone.store.dispatch(
    uploadMedia('postPhoto', {
      file: TEST_PHOTO,
      idempotencyKey: 'key',
      onProgress: jest.fn(),
      ...options,
    }),
  );

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
});

test('an upload reports its progress', async () => {
  const onProgress = jest.fn();

  await uploadPhoto({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a token that expires as the upload starts is refreshed', async () => {
  let tokenState = 'valid';
  phone.services.connectivity.interceptor = (request, forwardRequest) => {
    if (request.url.endsWith('/auth/refresh')) {
      tokenState = 'refreshed';
    } else if (request.url.endsWith('/media') && tokenState === 'valid') {
      tokenState = 'expired';
    }
    return tokenState === 'expired'
      ? createProblemResponse(401, 'unauthenticated')
      : forwardRequest();
  };

  await expect(uploadPhoto()).resolves.toHaveProperty('storageKey');
});

test('a rejected file is explained in the member’s words', async () => {
  const message = await uploadPhoto({ file: INVALID_PHOTO }).catch(describeError);

  expect(message).toMatch(/^This kind of file can’t be used/);
});

test('a connection that breaks during the transfer is explained as offline', async () => {
  phone.services.connectivity.interceptor = (request, forwardRequest) =>
    request.url.endsWith('/media')
      ? Promise.reject(new Error('connection reset'))
      : forwardRequest();

  expect(await uploadPhoto().catch(describeError)).toMatch(/^You’re offline/);
});
