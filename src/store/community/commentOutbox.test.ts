import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { waitUntil } from '@testing/waitUntil';

import { updateProfile } from '../member/profile';
import { commentOutbox } from './commentOutbox';
import { communityApi } from './communityApi';

let author;
let post;
let device;
let network;

const dispatch = (action) => device.store.dispatch(action);
const enqueueComment = (body) =>
  dispatch(commentOutbox.enqueueItem({ id: randomUUID(), body, postId: post.id }));
const listQueuedComments = () => commentOutbox.selectItems(device.store.getState());
const waitUntilSent = () => waitUntil(() => listQueuedComments().length === 0);

async function listServerComments() {
  const { items } = await author.sendRequest('GET', `/community/posts/${post.id}/comments`);
  return items.map(({ body }) => body);
}

async function signIn(profile) {
  device = await TestDevice.createSignedIn(await createTestMember({ profile }));
  network = device.services.connectivity;
}

beforeEach(async () => {
  author = await createTestMember({ profile: { hasAcceptedGuidelines: true } });
  post = await author.sendRequest('POST', '/community/posts', { id: randomUUID(), body: 'Hi' });
});

describe('with accepted guidelines', () => {
  beforeEach(() => signIn({ hasAcceptedGuidelines: true }));

  test('a comment queued offline is sent after a restart', async () => {
    network.setOffline(true);
    await enqueueComment('Hello');

    await device.restartApp();
    network.setOffline(false);
    await waitUntilSent();

    expect(await listServerComments()).toEqual(['Hello']);
  });

  test('a retry after a lost response comments once', async () => {
    network.interceptor = async ({ url }, forwardRequest) => {
      const response = await forwardRequest();
      if (!url.endsWith('/comments')) {
        return response;
      }
      network.interceptor = null;
      throw new TypeError('Network request failed');
    };

    await enqueueComment('Hello');
    await waitUntilSent();

    expect(await listServerComments()).toEqual(['Hello']);
  });

  test('a sent comment raises the count in the loaded feed', async () => {
    const { listFeedPages } = communityApi.endpoints;
    const feed = { pages: [{ items: [post] }], pageParams: [{}] };
    await dispatch(communityApi.util.upsertQueryData('listFeedPages', undefined, feed));
    const getCommentCount = () =>
      listFeedPages.select(undefined)(device.store.getState()).data.pages[0].items[0].commentCount;

    await enqueueComment('Hello');
    await waitUntil(() => getCommentCount() > 0);

    expect(getCommentCount()).toBe(1);
  });

  test('a comment on a deleted post keeps its text and the reason', async () => {
    await author.sendRequest('DELETE', `/community/posts/${post.id}`);

    await enqueueComment('Hello');
    await waitUntil(() => listQueuedComments()[0].rejection);

    expect(listQueuedComments()).toMatchObject([
      { body: 'Hello', rejection: { code: 'notFound' } },
    ]);
  });
});

test('a first comment waits for the guidelines that were accepted offline', async () => {
  await signIn({ hasAcceptedGuidelines: false });
  network.setOffline(true);
  await dispatch(updateProfile({ hasAcceptedGuidelines: true }));
  await enqueueComment('Hello');

  network.setOffline(false);
  await waitUntilSent();

  expect(await listServerComments()).toEqual(['Hello']);
});
