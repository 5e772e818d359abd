import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { NewPostScreen } from './NewPostScreen';

const WAITING_NOTICE = /posts when you reconnect/;

const typeBody = (text) => userEvent.type(screen.getByLabelText('Your post'), text);
const pressPost = () => userEvent.press(screen.getByRole('button', { name: 'Post' }));

beforeEach(async () => {
  const member = await createTestMember({ profile: { hasAcceptedGuidelines: true } });
  const device = await TestDevice.createSignedIn(member);
  device.services.connectivity.setOffline(true);
  await renderScreen('NewPost', NewPostScreen, { device, params: {} });
});

test('an empty post is explained beside the field', async () => {
  await pressPost();

  expect(await screen.findByRole('alert')).toHaveTextContent('Write a few words first');
});

test('an edit withdraws a post that is waiting for the connection', async () => {
  await typeBody('Hi');
  await pressPost();
  await screen.findByText(WAITING_NOTICE);

  await typeBody(' all');

  expect(screen.queryByText(WAITING_NOTICE)).toBeNull();
});
