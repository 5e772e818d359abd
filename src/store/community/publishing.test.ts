import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { TEST_PHOTO } from '@testing/testPhoto';

import { addDraftPhoto } from './postDrafts';
import { publishComment, publishPost } from './publishing';

let member;
let device;

const publishDraft = (draft) => device.store.dispatch(publishPost({}, draft));

async function listOwnPosts() {
  const { items } = await member.sendRequest('GET', '/community/posts?limit=100');
  return items.filter(({ author }) => author.id === member.user.id);
}

async function dispatchWithLostResponse(thunk) {
  device.services.connectivity.interceptor = async ({ url }, forwardRequest) => {
    const response = await forwardRequest();
    if (url.includes('/community/')) {
      throw new TypeError('Network request failed');
    }
    return response;
  };
  await expect(device.store.dispatch(thunk)).rejects.toMatchObject({ status: 'FETCH_ERROR' });
  device.services.connectivity.interceptor = null;
}

beforeEach(async () => {
  member = await createTestMember({ profile: { hasAcceptedGuidelines: true } });
  device = await TestDevice.createSignedIn(member);
});

test('a retry after a lost response and a restart posts once', async () => {
  const photo = await device.store.dispatch(addDraftPhoto({}, 'Hello', TEST_PHOTO));
  await dispatchWithLostResponse(publishPost({}, { body: 'Hello', photo }));
  await device.restartApp();

  await publishDraft({ body: 'Hello', photo });

  expect(await listOwnPosts()).toMatchObject([{ body: 'Hello', photo: expect.anything() }]);
});

test('publishing deletes the copy of the photo', async () => {
  const photo = await device.store.dispatch(addDraftPhoto({}, 'Hello', TEST_PHOTO));

  await publishDraft({ body: 'Hello', photo });

  expect(device.services.files.paths.size).toBe(0);
});

test('an edit after a lost response is published only when it is sent again', async () => {
  const photo = await device.store.dispatch(addDraftPhoto({}, 'First', TEST_PHOTO));
  await dispatchWithLostResponse(publishPost({}, { body: 'First', photo }));

  expect(await publishDraft({ body: 'Edited', photo })).toBe('earlierVersionPublished');
  expect(await publishDraft({ body: 'Edited', photo })).toBe('published');
  expect(await listOwnPosts()).toMatchObject([{ body: 'Edited' }, { body: 'First' }]);
});

test('an edit after a request that never arrived is published', async () => {
  device.services.connectivity.setOffline(true);
  await Promise.allSettled([publishDraft({ body: 'First' })]);
  device.services.connectivity.setOffline(false);

  await publishDraft({ body: 'Edited' });

  expect(await listOwnPosts()).toMatchObject([{ body: 'Edited' }]);
});

test('a draft is published after the post of its earlier attempt was deleted', async () => {
  await dispatchWithLostResponse(publishPost({}, { body: 'First' }));
  const [post] = await listOwnPosts();
  await member.sendRequest('DELETE', `/community/posts/${post.id}`);

  await publishDraft({ body: 'Edited' });

  expect(await listOwnPosts()).toMatchObject([{ body: 'Edited' }]);
});

test('a comment edited after a lost response is not reported as published', async () => {
  await publishDraft({ body: 'Hello' });
  const [post] = await listOwnPosts();
  const id = randomUUID();
  await dispatchWithLostResponse(publishComment(post.id, { id, body: 'First' }));

  const outcome = await device.store.dispatch(publishComment(post.id, { id, body: 'Edited' }));

  expect(outcome).toBe('earlierVersionPublished');
});
