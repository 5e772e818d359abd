import { configureFake } from './support/fakes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import {
  finishWorkout,
  listServerWorkouts,
  logSet,
  openLatestWorkout,
  startChestWorkout,
} from './support/training';
import { openHeartRate } from './support/wearables';

async function launchWithSensor(phone: Phone) {
  const member = await phone.launchAsNewMember({ tier: 'aligned' });
  await openHeartRate(phone);
  await phone.pressButton('Find a sensor');
  await phone.pressButton(/Chest strap.*Pair/);
  await phone.getByRole('button', 'Forget sensor').waitFor();
  return member;
}

async function startWorkoutWithSensor(phone: Phone) {
  const member = await launchWithSensor(phone);
  await phone.restartApp();
  await startChestWorkout(phone);
  await expect(phone.getByLabel('Heart rate 142, zone 3')).toBeVisible();
  return member;
}

test('a sensor is paired once Bluetooth is on', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await configureFake(phone, 'heartRateSensors', { access: 'off' });
  await openHeartRate(phone);
  await captureScreen(phone, 'wearables/sensor-empty');
  await phone.pressButton('Find a sensor');
  await expect(phone.getByText(/^Bluetooth is off/)).toBeVisible();
  await captureScreen(phone, 'wearables/sensor-off');

  await configureFake(phone, 'heartRateSensors', { access: 'granted' });
  await phone.getByRole('heading', 'Nearby').waitFor();
  await captureScreen(phone, 'wearables/sensor-scan');
  await phone.pressButton(/Armband.*Pair/);

  await expect(phone.getByLabel('Heart rate 142, zone 3')).toBeVisible();
  await captureScreen(phone, 'wearables/sensor-paired');
});

test('a paired sensor can be forgotten', async ({ phone }) => {
  await launchWithSensor(phone);

  await phone.pressButton('Forget sensor');

  await expect(phone.getByText('No sensor yet')).toBeVisible();
});

test('denied Bluetooth links to the system settings', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await configureFake(phone, 'heartRateSensors', { access: 'denied' });
  await openHeartRate(phone);

  await phone.pressButton('Find a sensor');

  await expect(phone.getByRole('button', 'Open system settings')).toBeVisible();
  await captureScreen(phone, 'wearables/sensor-denied');
});

test('the ring goes away when readings stop, and returns with them', async ({ phone }) => {
  await startWorkoutWithSensor(phone);
  await captureScreen(phone, 'wearables/workout-ring');

  await configureFake(phone, 'heartRateSensors', { nearbySensors: [] });
  await phone.getByLabel(/^Heart rate/).waitFor({ state: 'hidden' });

  const nearbySensors = [{ id: 'strap', name: 'Chest strap' }];
  await configureFake(phone, 'heartRateSensors', { nearbySensors, bpm: 175 });
  await expect(phone.getByLabel('Heart rate 175, zone 5')).toBeVisible();
});

test('a new maximum heart rate moves the zones', async ({ phone }) => {
  await startWorkoutWithSensor(phone);
  await phone.pressButton(/^Heart rate 142/);
  await phone.pressButton(/Maximum heart rate/);

  await phone.fillField('Beats per minute', '170');
  await captureScreen(phone, 'wearables/sensor-maximum');
  await phone.pressButton('Save');

  await expect(phone.getByLabel('Heart rate 142, zone 4')).toBeVisible();
});

test('heart rate from before a restart reaches the summary and the server', async ({ phone }) => {
  const member = await startWorkoutWithSensor(phone);
  await configureFake(phone, 'heartRateSensors', { bpm: 175 });
  await phone.getByLabel('Heart rate 175, zone 5').waitFor();
  await phone.fillField('Set 1 weight', '40');
  await logSet(phone, 1);

  await phone.restartApp();
  await phone.pressButton(/^Resume workout/);
  await finishWorkout(phone);

  await expect(phone.getByText('Highest 175 bpm')).toBeVisible();
  await captureScreen(phone, 'wearables/workout-summary');
  await phone.pressButton('Done');
  await openLatestWorkout(phone);
  await expect(phone.getByRole('heading', 'Time in zones')).toBeVisible();
  await expect
    .poll(() => listServerWorkouts(member))
    .toMatchObject([{ heartRate: { maxBpm: 175 } }]);
});
