import { sendConciergeMessage } from '@testing/coaching';
import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ConciergeScreen } from './ConciergeScreen';

const QUESTION = 'What is left for today?';

let nowMs;

async function pressQuestion() {
  fireEvent.press(screen.getByRole('button', { name: QUESTION }));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

const listQueuedMessages = () => screen.findAllByText(/^Sends when you reconnect/);

beforeEach(async () => {
  const member = await createTestMember({ tier: 'elite' });
  await sendConciergeMessage(member, 'Hello');
  const device = await TestDevice.createSignedIn(member);
  await renderScreen('Concierge', ConciergeScreen, { device });
  await screen.findByRole('button', { name: QUESTION });
  act(() => device.services.connectivity.setOffline(true));
  nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

test('a double press on a suggested question sends it once', async () => {
  await pressQuestion();
  nowMs += 200;
  await pressQuestion();

  expect(await listQueuedMessages()).toHaveLength(1);
});

test('a suggested question can be asked again later', async () => {
  await pressQuestion();
  nowMs += 5_000;
  await pressQuestion();

  expect(await listQueuedMessages()).toHaveLength(2);
});
