import { pressButton } from '@testing/pressButton';
import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { TEST_PHOTO } from '@testing/testPhoto';
import { screen } from '@testing-library/react-native';

import { enqueueUpload } from '@/store/media/uploads';

import { ProgressPhotosScreen } from './ProgressPhotosScreen';

let device;

async function renderTimeline() {
  await renderScreen('ProgressPhotos', ProgressPhotosScreen, { device });
  await screen.findByText('You’re offline');
}

beforeEach(async () => {
  device = await TestDevice.createSignedIn(await createTestMember({ tier: 'aligned' }));
  device.services.connectivity.setOffline(true);
});

test('a denied camera permission links to the system settings', async () => {
  const openAppSettings = jest.spyOn(device.services.operatingSystem, 'openAppSettings');
  device.services.mediaPicker.photoResult = { status: 'permissionDenied' };
  await renderTimeline();

  await pressButton('Add photo');
  await pressButton('Use the camera');
  await pressButton('Open system settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test('a file that cannot be decoded is explained', async () => {
  jest
    .spyOn(device.services.mediaPicker, 'pickPhoto')
    .mockRejectedValue(new Error('decoding failed'));
  await renderTimeline();

  await pressButton('Add photo');
  await pressButton('Choose from library');

  expect(await screen.findByText(/^That couldn’t be opened/)).toBeOnTheScreen();
});

test('canceling a pending upload removes its row and its file', async () => {
  await device.store.dispatch(
    enqueueUpload('progressPhoto', TEST_PHOTO, { takenOn: '2024-03-01', pose: 'side' }),
  );
  await renderTimeline();

  await pressButton('Cancel upload');
  await pressButton('Discard upload');

  expect(screen.queryByText('On this phone')).toBeNull();
  expect(device.services.files.paths.size).toBe(0);
});
