import { randomUUID } from 'node:crypto';

import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { CommentBar } from './CommentBar';

const WAITING_NOTICE = /posts when you reconnect/;

const typeComment = (text) => userEvent.type(screen.getByLabelText('Your comment'), text);

test('an edit withdraws a comment that is waiting for the connection', async () => {
  const member = await createTestMember({ profile: { hasAcceptedGuidelines: true } });
  const device = await TestDevice.createSignedIn(member);
  device.services.connectivity.setOffline(true);
  const postId = randomUUID();
  await renderScreen('Post', () => <CommentBar postId={postId} inputRef={null} />, { device });
  await typeComment('Hi');
  await userEvent.press(screen.getByRole('button', { name: 'Send comment' }));
  await screen.findByText(WAITING_NOTICE);

  await typeComment(' all');

  expect(screen.queryByText(WAITING_NOTICE)).toBeNull();
});
