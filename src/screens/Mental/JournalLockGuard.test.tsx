import { createJournalEntry } from '@testing/journalEntries';
import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, screen } from '@testing-library/react-native';

import { mentalScreens } from '@/navigation/areas/mentalScreens';
import { Stack } from '@/navigation/Stack';
import { saveJournalDraft } from '@/store/journal/entries';
import { setJournalLock } from '@/store/journal/lock';

import { MentalScreen } from './MentalScreen';

let services;

beforeEach(async () => {
  const device = await TestDevice.createSignedIn(await createTestMember());
  const draftText = { title: 'Private title', body: 'Private draft' };
  await device.store.dispatch(createJournalEntry({ kind: 'gratitude', body: 'Private entry' }));
  await device.store.dispatch(saveJournalDraft({ topic: { kind: 'journal' } }, draftText));
  await device.store.dispatch(setJournalLock(true));
  await device.runSync();
  device.services.connectivity.setOffline(true);
  services = await renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MentalScreen} />
      {mentalScreens}
    </Stack.Navigator>,
    device,
  );
});

function expectLockedScreen() {
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/Private/)).toEqual([]);
  expect(screen.queryAllByDisplayValue(/Private/)).toEqual([]);
}

test('the locked tab shows no entry and no draft', async () => {
  await screen.findByText('Done today');

  expectLockedScreen();
});

test.each(['Search journal', 'New entry', /Done today/])(
  'the screen behind %s stays locked when authentication fails',
  async (name) => {
    services.biometrics.isOwnerPresent = false;

    await pressButton(name);

    await screen.findByRole('button', { name: 'Back' });
    expectLockedScreen();
  },
);

test('an open draft is covered in the app switcher', async () => {
  await pressButton('New entry');
  await screen.findByDisplayValue('Private draft');

  await act(async () => services.operatingSystem.setAppState('inactive'));

  expectLockedScreen();
});
