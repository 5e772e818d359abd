import { createJournalEntry } from '@testing/journalEntries';
import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, userEvent } from '@testing-library/react-native';

import { mentalScreens } from '@/navigation/areas/mentalScreens';
import { Stack } from '@/navigation/Stack';

import { SyncScreen } from './SyncScreen';

beforeEach(async () => {
  const device = await TestDevice.createSignedIn(await createTestMember());
  await device.store.dispatch(
    createJournalEntry({ kind: 'journal', title: 'Unfinished', body: '' }),
  );
  await device.runSync();
  device.services.connectivity.setOffline(true);
  await renderNavigator(
    <Stack.Navigator>
      <Stack.Screen name="Sync" component={SyncScreen} />
      {mentalScreens}
    </Stack.Navigator>,
    device,
  );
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

test('Edit opens the rejected entry in its editor', async () => {
  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));

  expect(await screen.findByDisplayValue('Unfinished')).toBeOnTheScreen();
});
