import { pressButton } from '@testing/pressButton';
import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen } from '@testing-library/react-native';

import { COACHING_KEY } from '@/store/coaching/coachingApi';
import { saveStoredValue } from '@/store/storedValues';

import { CoachingScreen } from './CoachingScreen';

let device;

async function renderOffline() {
  device.services.connectivity.setOffline(true);
  await renderScreen('Coaching', CoachingScreen, { device });
  await screen.findByText('You’re offline');
}

beforeEach(async () => {
  device = await TestDevice.createSignedIn(await createTestMember({ tier: 'elite' }));
});

test('a clip that is too large is rejected before it is queued', async () => {
  const media = { uri: 'file:///clip.mp4', durationSec: 30, sizeBytes: 150 * 2 ** 20 };
  device.services.mediaPicker.videoResult = { status: 'picked', media };
  await renderOffline();

  await pressButton('New video');
  await pressButton('Choose from library');

  expect(await screen.findByText(/^That clip is 150 MB/)).toBeOnTheScreen();
  expect(device.services.files.paths.size).toBe(0);
});

test('the camera stops recording at 60 seconds', async () => {
  const pickVideo = jest.spyOn(device.services.mediaPicker, 'pickVideo');
  await renderOffline();

  await pressButton('New video');
  await pressButton('Use the camera');

  expect(pickVideo).toHaveBeenCalledWith('camera', 60);
});

test('the stored waiting state shows offline', async () => {
  await device.store.dispatch(saveStoredValue(COACHING_KEY, { status: 'waiting' }));

  await renderOffline();

  expect(screen.getByText('Waiting for a coach')).toBeOnTheScreen();
});
