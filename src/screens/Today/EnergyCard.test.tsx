import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen } from '@testing-library/react-native';

import { saveStoredValue } from '@/store/storedValues';
import { connectHealthStore } from '@/store/wearables/healthStore';
import { PROVIDER_LINKS_KEY } from '@/store/wearables/providerLinks';
import { syncWearables } from '@/store/wearables/watchWearables';

import { InterruptibleSqlite } from '../../../dev/InterruptibleSqlite';
import { EnergyCard } from './EnergyCard';

const EARLIER_SAMPLE = {
  id: 'hrv',
  kind: 'hrv',
  startedAt: new Date(Date.now() - 86_400_000).toISOString(),
  value: 68,
};

async function connectDevice(samples) {
  const device = await TestDevice.createSignedIn(await createTestMember({ tier: 'aligned' }));
  device.services.wearables.hasSampleData = false;
  device.services.wearables.writeReadings({ samples });
  await device.store.dispatch(connectHealthStore());
  await device.store.dispatch(syncWearables());
  return device;
}

function renderOffline(device) {
  device.services.connectivity.setOffline(true);
  return renderScreen('Tabs', EnergyCard, { device });
}

test('an empty health store falls back to "Connect a wearable"', async () => {
  await renderOffline(await connectDevice([]));

  expect(await screen.findByText('Connect a wearable')).toBeOnTheScreen();
});

test('yesterday’s readings give no energy today', async () => {
  await renderOffline(await connectDevice([EARLIER_SAMPLE]));

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

test('a withdrawn permission falls back to "Connect a wearable"', async () => {
  const device = await connectDevice([EARLIER_SAMPLE]);
  device.services.wearables.access = 'denied';
  await device.store.dispatch(syncWearables());

  await renderOffline(device);

  expect(await screen.findByText('Connect a wearable')).toBeOnTheScreen();
});

test('a provider in error shows Reconnect', async () => {
  const device = await connectDevice([]);
  const link = { provider: 'ring', name: 'Ring', status: 'error' };
  await device.store.dispatch(saveStoredValue(PROVIDER_LINKS_KEY, [link]));

  await renderOffline(device);

  expect(await screen.findByRole('button', { name: /Reconnect/ })).toHaveTextContent(
    /Ring stopped syncing/,
  );
});

test('a failed read is not shown as a missing wearable', async () => {
  const device = await connectDevice([EARLIER_SAMPLE]);
  const sqlite = new InterruptibleSqlite(device.services.sqlite);
  sqlite.holdReads('recovery_days');
  sqlite.failReads();
  device.services.sqlite = sqlite;
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderOffline(device);

  expect(await screen.findByText('Not loaded')).toBeOnTheScreen();
  consoleError.mockRestore();
});
