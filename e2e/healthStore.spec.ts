import { configureFake, writeHealthReadings } from './support/fakes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { pressEnergyCard } from './support/wearables';

async function connectHealthStore(phone: Phone) {
  await pressEnergyCard(phone);
  await phone.pressButton(/Apple Health.*Connect/);
  await expect(phone.getByRole('button', /Apple Health Synced at/)).toBeVisible();
  await phone.pressButton('Back');
}

test('the health store gives an energy and a baseline, which show offline', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await connectHealthStore(phone);
  await phone.setOffline(true);
  await phone.restartApp();

  await phone.pressButton(/^Today’s energy Push/);

  await expect(phone.getByText(/^Your HRV is at or above your 14-day baseline/)).toBeVisible();
  await expect(phone.getByText(/^Baseline \d+\sms$/)).toBeVisible();
  await captureScreen(phone, 'wearables/energy-offline');
});

test('a denied health store leaves the card at "Connect a wearable"', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await configureFake(phone, 'wearables', { access: 'denied' });
  await pressEnergyCard(phone);

  await phone.pressButton(/Apple Health.*Connect/);

  await expect(phone.getByRole('button', 'Open Apple Health')).toBeVisible();
  await captureScreen(phone, 'wearables/integrations-denied');
  await phone.pressButton('Back');
  await expect(phone.getByText('Connect a wearable')).toBeVisible();
});

test('an empty health store points to its permissions', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await configureFake(phone, 'wearables', { hasSampleData: false });
  await pressEnergyCard(phone);

  await phone.pressButton(/Apple Health.*Connect/);

  await expect(phone.getByText(/^No sleep or heart readings have arrived/)).toBeVisible();
  await captureScreen(phone, 'wearables/integrations-no-readings');
});

test('a free member upgrades and then connects', async ({ phone }) => {
  await phone.launchAsNewMember();
  await pressEnergyCard(phone);
  await phone.getByText('Adds a recovery score').waitFor();
  await captureScreen(phone, 'wearables/integrations-locked');

  await phone.pressButton(/Apple Health.*Connect/);
  await phone.pressButton('Upgrade to Aligned');

  await expect(phone.getByRole('button', /Apple Health Synced at/)).toBeVisible();
  await captureScreen(phone, 'wearables/integrations');
});

test('a watch workout completes the pillar and appears in the history', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned', ageDays: 2 });
  const startedAt = new Date(new Date().setUTCHours(0, 0, 0, 0));
  const endedAt = new Date(startedAt.getTime() + 34 * 60_000);
  const run = { id: 'run', title: 'Run', averageBpm: 148, maxBpm: 171 };
  await configureFake(phone, 'wearables', { hasSampleData: false });
  await writeHealthReadings(phone, {
    workouts: [{ ...run, startedAt: startedAt.toISOString(), endedAt: endedAt.toISOString() }],
  });

  await connectHealthStore(phone);

  await expect(phone.getByRole('button', /^Physical, done.*Run.*34 min · Watch/)).toBeVisible();
  await phone.openTab('Physical');
  await phone.getByRole('button', /^Run .* Watch/).click();
  await expect(phone.getByLabel('Avg bpm: 148')).toBeVisible();
  await captureScreen(phone, 'wearables/watch-workout');
});
