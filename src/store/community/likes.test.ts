import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { selectPendingLike, setPostLiked } from './likes';

let member;
let device;
let postId;

const setLiked = (isLiked) => device.store.dispatch(setPostLiked(postId, isLiked));
const getPendingLike = () => selectPendingLike(device.store.getState(), postId);

beforeEach(async () => {
  member = await createTestMember({ profile: { hasAcceptedGuidelines: true } });
  device = await TestDevice.createSignedIn(member);
  postId = randomUUID();
  await member.sendRequest('POST', '/community/posts', { id: postId, body: 'Hello' });
});

test('a like shows before the server answers', async () => {
  const request = setLiked(true);

  expect(getPendingLike()).toBe(true);
  await request;
});

test('the last of several quick taps is stored', async () => {
  await Promise.all([true, false, true, false].map(setLiked));

  expect(await member.sendRequest('GET', `/community/posts/${postId}`)).toMatchObject({
    likeCount: 0,
  });
});

test('a like that fails is withdrawn', async () => {
  device.services.connectivity.setOffline(true);

  await expect(setLiked(true)).rejects.toMatchObject({ status: 'FETCH_ERROR' });

  expect(getPendingLike()).toBeUndefined();
});
