import { randomUUID } from 'node:crypto';

import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/navigation/Stack';
import { SyncScreen } from '@/screens/Settings/Sync/SyncScreen';

import { PostScreen } from './PostScreen';

const COMMENT = 'Welcome back.';
const WAITING_LABEL = /posts when you reconnect/;

let author;
let post;
let network;

function SyncScreenWithLink({ navigation }) {
  return (
    <>
      <SyncScreen />
      <Button label="Open post" onPress={() => navigation.navigate('Post', { post })} />
    </>
  );
}

const setOffline = (isOffline) => act(async () => network.setOffline(isOffline));

async function sendComment() {
  await userEvent.paste(screen.getByLabelText('Your comment'), COMMENT);
  await pressButton('Send comment');
}

async function listServerComments() {
  const { items } = await author.sendRequest('GET', `/community/posts/${post.id}/comments`);
  return items.map(({ body }) => body);
}

beforeEach(async () => {
  const profile = { hasAcceptedGuidelines: true };
  author = await createTestMember({ profile: { ...profile, displayName: 'Hana Sato' } });
  post = await author.sendRequest('POST', '/community/posts', { id: randomUUID(), body: 'Hi' });
  const device = await TestDevice.createSignedIn(await createTestMember({ profile }));
  network = device.services.connectivity;
  await renderNavigator(
    <Stack.Navigator>
      <Stack.Screen name="Sync" component={SyncScreenWithLink} />
      <Stack.Screen name="Post" component={PostScreen} />
    </Stack.Navigator>,
    device,
  );
  await pressButton('Open post');
  await screen.findByText('No comments yet');
});

describe('a comment written offline', () => {
  beforeEach(async () => {
    await setOffline(true);
    await sendComment();
    await screen.findByText(WAITING_LABEL);
  });

  test('moves from the field to the list', () => {
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('');
    expect(screen.getByText(COMMENT)).toBeOnTheScreen();
  });

  test('is counted on its post after reconnecting', async () => {
    await setOffline(false);

    expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  });

  test('is sent after its screen has closed', async () => {
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Open post' });

    await setOffline(false);
    await screen.findByText('Up to date');

    await waitFor(async () => expect(await listServerComments()).toEqual([COMMENT]));
  });

  test('is counted on the Sync screen', async () => {
    await pressButton('Back');

    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  });

  test('is listed on the Sync screen', async () => {
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Open post' });

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
  });

  test('can be discarded when its post was deleted', async () => {
    await author.sendRequest('DELETE', `/community/posts/${post.id}`);
    await setOffline(false);
    await screen.findByText('This post is gone');

    await pressButton('Discard');
    await pressButton('Discard comment');

    await waitFor(() => expect(screen.queryByText(COMMENT)).toBeNull());
  });
});

test('Retry sends a rejected comment', async () => {
  network.interceptor = ({ method }, forwardRequest) =>
    method === 'POST' ? createProblemResponse(429, 'rateLimited') : forwardRequest();
  await sendComment();
  await screen.findByText('Not posted');
  network.interceptor = null;

  await pressButton('Retry');

  expect(await screen.findByText('1 comment')).toBeOnTheScreen();
  await waitFor(async () => expect(await listServerComments()).toEqual([COMMENT]));
});
