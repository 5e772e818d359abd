import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { TEST_PHOTO } from '@testing/testPhoto';
import { waitUntil } from '@testing/waitUntil';

import { listDrafts } from '@/database/storedValues';

import { updateProfile } from '../member/profile';
import { saveStoredValue } from '../storedValues';
import { addDraftPhoto, getPostAttemptKey, savePostDraft } from './postDrafts';
import { enqueuePost, postOutbox, withdrawPost } from './postOutbox';

let member;
let device;
let network;

const dispatch = (action) => device.store.dispatch(action);
const listQueuedPosts = () => postOutbox.selectItems(device.store.getState());
const waitUntilSent = () => waitUntil(() => listQueuedPosts().length === 0);
const listPostDrafts = () =>
  dispatch((_dispatch, _getState, { database }) =>
    database.runQuery((sql) => listDrafts(sql, 'post')),
  );

async function listOwnPosts() {
  const { items } = await member.sendRequest('GET', '/community/posts?limit=100');
  return items.filter(({ author }) => author.id === member.user.id);
}

async function signIn(profile) {
  member = await createTestMember({ profile });
  device = await TestDevice.createSignedIn(member);
  network = device.services.connectivity;
}

async function enqueuePhotoPost(body) {
  const photo = await dispatch(addDraftPhoto({}, body, TEST_PHOTO));
  await dispatch(enqueuePost({}, { body, photo }));
}

/** Resolves once the server has stored the next post and the phone has gone offline without the response. */
function dropNextPostResponse() {
  return new Promise((resolve) => {
    network.interceptor = async ({ method, url }, forwardRequest) => {
      const response = await forwardRequest();
      if (method !== 'POST' || !url.endsWith('/community/posts')) {
        return response;
      }
      network.interceptor = null;
      network.setOffline(true);
      resolve();
      throw new TypeError('Network request failed');
    };
  });
}

describe('with accepted guidelines', () => {
  beforeEach(() => signIn({ hasAcceptedGuidelines: true }));

  test('a post queued offline is sent with its photo after a restart', async () => {
    network.setOffline(true);
    await enqueuePhotoPost('Hello');

    await device.restartApp();
    network.setOffline(false);
    await waitUntilSent();

    expect(await listOwnPosts()).toMatchObject([{ body: 'Hello', photo: expect.anything() }]);
  });

  test('a retry after a lost response and a restart posts once', async () => {
    await Promise.all([dropNextPostResponse(), enqueuePhotoPost('Hello')]);

    await device.restartApp();
    network.setOffline(false);
    await waitUntilSent();

    expect(await listOwnPosts()).toMatchObject([{ body: 'Hello', photo: expect.anything() }]);
  });

  test('publishing deletes the copy of the photo', async () => {
    await enqueuePhotoPost('Hello');

    await waitUntilSent();

    expect(device.services.files.paths.size).toBe(0);
  });

  test('a text typed after a queued post stays a draft', async () => {
    network.setOffline(true);
    await dispatch(enqueuePost({}, { body: 'Posted' }));
    await dispatch(savePostDraft({}, { body: 'Typed' }));

    network.setOffline(false);
    await waitUntilSent();

    expect(await listOwnPosts()).toMatchObject([{ body: 'Posted' }]);
    expect(await listPostDrafts()).toMatchObject([{ body: 'Typed' }]);
  });

  test('a withdrawn post becomes a draft beside the other one', async () => {
    network.setOffline(true);
    await dispatch(enqueuePost({}, { body: 'Withdrawn' }));
    await dispatch(savePostDraft({}, { body: 'Typed' }));

    await dispatch(withdrawPost(listQueuedPosts()[0].id));

    expect(listQueuedPosts()).toEqual([]);
    expect(await listPostDrafts()).toMatchObject([{ body: 'Withdrawn' }, { body: 'Typed' }]);
  });

  test('a post whose response was lost cannot be withdrawn', async () => {
    await Promise.all([dropNextPostResponse(), dispatch(enqueuePost({}, { body: 'Hello' }))]);

    expect(await dispatch(withdrawPost(listQueuedPosts()[0].id))).toBeNull();
  });

  test('a rejected post keeps its text and the reason', async () => {
    await dispatch(enqueuePost({ workoutId: randomUUID() }, { body: 'Hello' }));

    await waitUntil(() => listQueuedPosts()[0].rejection);

    expect(listQueuedPosts()).toMatchObject([
      { draft: { body: 'Hello' }, rejection: { code: 'notFound' } },
    ]);
  });

  test('a stored draft whose attempt reached the server is not posted again', async () => {
    const draft = { body: 'Hello' };
    const post = await member.sendRequest('POST', '/community/posts', {
      id: randomUUID(),
      ...draft,
    });
    await dispatch(saveStoredValue(getPostAttemptKey({}), { postId: post.id, draft }));

    await dispatch(enqueuePost({}, draft));
    await waitUntilSent();

    expect(await listOwnPosts()).toHaveLength(1);
  });
});

test('a first post waits until the accepted guidelines have synced', async () => {
  await signIn({});
  network.interceptor = ({ method }, forwardRequest) =>
    method === 'PATCH' ? Promise.reject(new TypeError('Network request failed')) : forwardRequest();
  await dispatch(updateProfile({ hasAcceptedGuidelines: true }));
  await dispatch(enqueuePost({}, { body: 'Hello' }));
  await waitUntil(() => !postOutbox.selectIsSending(device.store.getState()));

  network.interceptor = null;
  await waitUntilSent();

  expect(await listOwnPosts()).toMatchObject([{ body: 'Hello' }]);
});
