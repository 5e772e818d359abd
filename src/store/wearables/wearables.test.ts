import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { connectHealthStore, disconnectHealthStore } from './healthStore';
import { connectProvider, refreshProviderLinks } from './providerLinks';
import { syncWearables } from './watchWearables';

const DAY_MS = 86_400_000;
const HRV_SAMPLE = {
  id: 'hrv',
  kind: 'hrv',
  startedAt: new Date(Date.now() - DAY_MS).toISOString(),
  value: 68,
};

let device;
let wearables;

beforeEach(async () => {
  device = await TestDevice.createSignedIn(await createTestMember({ tier: 'aligned' }));
  ({ wearables } = device.services);
});

test('connecting the health store backfills 30 days before today', async () => {
  await device.store.dispatch(connectHealthStore());

  expect((await device.listRecords('recoveryDays')).length).toBeGreaterThanOrEqual(30);
});

test.each(['cancel', 'deny'])(
  'a consent page that ends in %s connects nothing',
  async (behavior) => {
    device.services.authorizationBrowser.behavior = behavior;
    const [link] = await device.store.dispatch(refreshProviderLinks());

    await device.store.dispatch(connectProvider(link.provider));

    expect(await device.store.dispatch(refreshProviderLinks())).toEqual([link]);
  },
);

describe('with an empty health store connected', () => {
  beforeEach(async () => {
    wearables.hasSampleData = false;
    await device.store.dispatch(connectHealthStore());
  });

  test('returning to the foreground sends only the new readings', async () => {
    wearables.writeReadings({ samples: [{ ...HRV_SAMPLE, id: 'earlier' }] });
    await device.store.dispatch(syncWearables());
    wearables.writeReadings({ samples: [HRV_SAMPLE] });
    const sentBatch = new Promise((resolve) => {
      device.services.connectivity.interceptor = (request, forwardRequest) => {
        if (request.url.endsWith('/health-readings')) resolve(request.clone().json());
        return forwardRequest();
      };
    });

    device.services.operatingSystem.setAppState('background');
    device.services.operatingSystem.setAppState('active');

    expect(await sentBatch).toEqual({ source: 'healthKit', samples: [HRV_SAMPLE] });
  });

  test('a batch that the server failed to store is sent again', async () => {
    wearables.writeReadings({ samples: [HRV_SAMPLE] });
    device.services.connectivity.interceptor = () => createProblemResponse(503, 'unavailable');
    expect(await device.store.dispatch(syncWearables())).toBe(false);

    device.services.connectivity.interceptor = null;
    await device.store.dispatch(syncWearables());

    expect(await device.listRecords('recoveryDays')).toMatchObject([{ hrvMs: 68 }]);
  });

  test('an impossible reading does not block its batch', async () => {
    wearables.writeReadings({ samples: [{ ...HRV_SAMPLE, id: 'nan', value: NaN }, HRV_SAMPLE] });

    await device.store.dispatch(syncWearables());

    expect(await device.listRecords('recoveryDays')).toMatchObject([{ hrvMs: 68 }]);
  });

  test('a sample deleted in the health store leaves its day', async () => {
    wearables.writeReadings({ samples: [HRV_SAMPLE, { ...HRV_SAMPLE, id: 'wrong', value: 200 }] });
    await device.store.dispatch(syncWearables());

    wearables.writeReadings({ deletedSampleIds: ['wrong'] });
    await device.store.dispatch(syncWearables());

    expect(await device.listRecords('recoveryDays')).toMatchObject([{ hrvMs: 68 }]);
  });

  test('a watch workout appears once when a reconnect reads it again', async () => {
    const { startedAt } = HRV_SAMPLE;
    const endedAt = new Date(Date.parse(startedAt) + 30 * 60_000).toISOString();
    wearables.writeReadings({ workouts: [{ id: 'run', startedAt, endedAt }] });
    await device.store.dispatch(syncWearables());

    await device.store.dispatch(connectHealthStore());

    expect(await device.listRecords('workouts')).toMatchObject([{ source: 'watch' }]);
  });

  test('disconnecting during a sync stops later reads', async () => {
    await Promise.all([
      device.store.dispatch(syncWearables()),
      device.store.dispatch(disconnectHealthStore()),
    ]);
    wearables.writeReadings({ samples: [HRV_SAMPLE] });

    await device.store.dispatch(syncWearables());

    expect(await device.listRecords('recoveryDays')).toEqual([]);
  });
});
