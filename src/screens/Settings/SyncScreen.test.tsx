import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { createJournalEntry } from '@/store/journal/entries';

import { SyncScreen } from './SyncScreen';

beforeEach(async () => {
  const device = await TestDevice.createSignedIn(await createTestMember());
  await device.store.dispatch(createJournalEntry({ kind: 'journal', body: '' }));
  await device.runSync();
  device.services.connectivity.setOffline(true);
  await renderScreen('Sync', SyncScreen, { device });
});

test('a rejected record is listed with the reason', async () => {
  expect(await screen.findByText('Journal entry')).toBeOnTheScreen();
  expect(screen.getByText(/could not be accepted/)).toBeOnTheScreen();
});

test('discarding the rejected record empties the list', async () => {
  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Discard change' }));

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});
