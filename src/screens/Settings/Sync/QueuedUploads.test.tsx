import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { TEST_PHOTO } from '@testing/testPhoto';
import { screen } from '@testing-library/react-native';

import { enqueueUpload } from '@/store/media/uploads';

import { SyncScreen } from './SyncScreen';

beforeEach(async () => {
  const device = await TestDevice.createSignedIn(await createTestMember({ tier: 'elite' }));
  device.services.connectivity.setOffline(true);
  await device.store.dispatch(
    enqueueUpload('progressPhoto', TEST_PHOTO, { takenOn: '2024-03-01', pose: 'side' }),
  );
  await device.store.dispatch(enqueueUpload('formVideo', TEST_PHOTO, { exerciseId: 'back-squat' }));
  await renderScreen('Sync', SyncScreen, { device });
});

test('the Sync screen lists queued photos and videos', async () => {
  expect(await screen.findByText('Progress photo')).toBeOnTheScreen();
  expect(screen.getByText('Form video')).toBeOnTheScreen();
});

test('queued uploads count as waiting changes', async () => {
  expect(await screen.findByText('2 changes waiting')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing waiting')).toBeNull();
});
