import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { INVALID_PHOTO, TEST_PHOTO } from '@testing/testPhoto';
import { waitUntil } from '@testing/waitUntil';

import { enqueueUpload, removeUpload, saveUploadRejection } from './uploads';
import { selectUploadProgress, selectUploads } from './uploadsSlice';

const DETAILS = { takenOn: '2024-03-01', pose: 'side' };

let member;
let phone;
let network;

const enqueuePhoto = (file = TEST_PHOTO) =>
  phone.store.dispatch(enqueueUpload('progressPhoto', file, DETAILS));
const listQueue = () => selectUploads(phone.store.getState());
const getProgress = () => selectUploadProgress(phone.store.getState());
const listServerPhotos = async () => (await member.sendRequest('GET', '/photos')).items;
const waitUntilSent = () => waitUntil(() => listQueue().length === 0 && !getProgress());
const waitUntilRejected = () => waitUntil(() => listQueue().every(({ rejection }) => rejection));

/** Answers the next request to `path` with `respond`. */
function interceptOnce(path, respond) {
  network.interceptor = (request, forwardRequest) => {
    if (!request.url.endsWith(path)) {
      return forwardRequest();
    }
    network.interceptor = null;
    return respond(forwardRequest);
  };
}

beforeEach(async () => {
  member = await createTestMember({ tier: 'aligned' });
  phone = await TestDevice.createSignedIn(member);
  network = phone.services.connectivity;
});

test('a queued photo reaches the timeline and leaves the phone', async () => {
  await enqueuePhoto();
  await waitUntilSent();

  expect(await listServerPhotos()).toMatchObject([DETAILS]);
  expect(phone.services.files.paths.size).toBe(0);
});

test('a photo queued offline is sent after a restart and a reconnection', async () => {
  network.setOffline(true);
  await enqueuePhoto();
  await phone.restartApp();

  network.setOffline(false);
  await waitUntilSent();

  expect(await listServerPhotos()).toHaveLength(1);
});

describe('after a sign-out with a queued photo', () => {
  beforeEach(async () => {
    network.setOffline(true);
    await enqueuePhoto();
    await phone.sessionManager.signOut();
    network.setOffline(false);
  });

  test('its owner’s next session sends it', async () => {
    const credentials = { email: member.user.email, password: member.password };
    const session = await member.sendRequest('POST', '/auth/session', credentials);
    const requestedPaths = [];
    network.interceptor = (request, forwardRequest) => {
      requestedPaths.push(new URL(request.url).pathname);
      return forwardRequest();
    };

    await phone.signIn(session);
    await waitUntilSent();

    expect(requestedPaths).toEqual(expect.arrayContaining(['/media', '/photos']));
  });

  test('another member’s session does not send it', async () => {
    await phone.signIn(await createTestMember({ tier: 'aligned' }));
    await waitUntilSent();

    expect(phone.services.files.paths.size).toBe(1);
  });
});

test.each(['/media', '/photos'])('a lost response from %s causes no duplicate', async (path) => {
  let lostBody;
  interceptOnce(path, async (forwardRequest) => {
    lostBody = await (await forwardRequest()).json();
    throw new TypeError('Network request failed');
  });

  await enqueuePhoto();
  await waitUntilSent();

  expect(await listServerPhotos()).toMatchObject([{ storageKey: lostBody.storageKey }]);
});

test('a proxy’s error page is retried', async () => {
  interceptOnce('/media', async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await enqueuePhoto();
  await waitUntilSent();

  expect(await listServerPhotos()).toHaveLength(1);
});

test('a rejected file keeps its cause and does not block the next one', async () => {
  await enqueuePhoto(INVALID_PHOTO);
  await enqueuePhoto();
  await waitUntilRejected();

  expect(listQueue()).toMatchObject([{ rejection: { code: 'unsupportedMediaType' } }]);
  expect(await listServerPhotos()).toHaveLength(1);
});

test('a rejected upload is sent once its rejection is cleared', async () => {
  interceptOnce('/media', () => createProblemResponse(403, 'tierRequired'));
  await enqueuePhoto();
  await waitUntilRejected();

  await phone.store.dispatch(saveUploadRejection(listQueue()[0].id, null));
  await waitUntilSent();

  expect(await listServerPhotos()).toHaveLength(1);
});

test('an upload whose file is missing is rejected', async () => {
  network.setOffline(true);
  await enqueuePhoto();
  await phone.services.files.deleteFile(listQueue()[0].path);
  await phone.restartApp();

  network.setOffline(false);
  await waitUntilRejected();

  expect(listQueue()).toMatchObject([{ rejection: { code: 'notFound' } }]);
});

test('a photo discarded during its transfer does not reach the timeline', async () => {
  interceptOnce('/media', async (forwardRequest) => {
    await phone.store.dispatch(removeUpload(listQueue()[0]));
    return forwardRequest();
  });

  await enqueuePhoto();
  await waitUntilSent();

  expect(await listServerPhotos()).toEqual([]);
});
