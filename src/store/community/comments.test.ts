import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { publishComment } from './comments';

test('a comment edited after a lost response is not reported as published', async () => {
  const member = await createTestMember({ profile: { hasAcceptedGuidelines: true } });
  const device = await TestDevice.createSignedIn(member);
  const post = await member.sendRequest('POST', '/community/posts', {
    id: randomUUID(),
    body: 'Hi',
  });
  const id = randomUUID();
  await member.sendRequest('POST', `/community/posts/${post.id}/comments`, { id, body: 'First' });

  const outcome = await device.store.dispatch(publishComment(post.id, { id, body: 'Edited' }));

  expect(outcome).toBe('earlierVersionPublished');
});
