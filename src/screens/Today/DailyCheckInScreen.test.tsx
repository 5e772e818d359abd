import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen } from '@testing-library/react-native';

import { saveCheckIn } from '@/store/days/checkIns';
import { setJournalLock } from '@/store/journal/lock';

import { DailyCheckInScreen } from './DailyCheckInScreen';

async function renderWithLock(note) {
  const device = await TestDevice.createSignedIn(await createTestMember());
  device.services.connectivity.setOffline(true);
  await device.store.dispatch(
    saveCheckIn({ kind: 'daily', mood: 3, energy: 3, soreness: 3, note }),
  );
  await device.store.dispatch(setJournalLock(true));
  await renderScreen('DailyCheckIn', DailyCheckInScreen, { device });
}

test('the journal lock hides a stored note', async () => {
  await renderWithLock('Private note');

  await screen.findByText('Your journal is locked');

  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('a check-in without a note opens while the journal is locked', async () => {
  await renderWithLock('');

  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});
