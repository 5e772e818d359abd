import { signInSeededMember, type TestMember } from '@testing/testMember';

import type { User, WearableLink } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { pressEnergyCard } from './support/wearables';

async function getProviderLink(member: TestMember) {
  return (await member.sendRequest<WearableLink[]>('GET', '/wearable-links'))[0];
}

/** Leaves a new member on Integrations, with the provider connected. */
async function launchWithProvider(phone: Phone): Promise<TestMember> {
  const member = await phone.launchAsNewMember({ tier: 'aligned' });
  await expect(phone.getByText('Connect a wearable')).toBeVisible();
  await pressEnergyCard(phone);
  await phone.pressButton(/Adds a recovery score/);
  await expect(phone.getByText(/^Synced at/)).toBeVisible();
  return member;
}

function saveRecovery(member: TestMember, recoveryPct: number) {
  const reading = { recoveryPct, hrvMs: recoveryPct - 6, sleepMin: 400 };
  return member.sendRequest('PUT', `/dev/members/${member.user.id}/recovery`, reading);
}

for (const [recoveryPct, label, score] of [
  [74, 'Push', 7],
  [50, 'Train steady', 5],
  [20, 'Recover: mobility day', 2],
] as const) {
  test(`a provider’s recovery of ${recoveryPct}% reads "${label}"`, async ({ phone }) => {
    const member = await launchWithProvider(phone);

    await saveRecovery(member, recoveryPct);
    await phone.restartApp();

    await expect(phone.getByLabel(`Alignment ${score} of 100`)).toBeVisible();
    await expect(phone.getByText(label)).toBeVisible();
    await captureScreen(phone, `wearables/card-${recoveryPct}`, phone.getByText(label));
  });
}

test('a low recovery suggests mobility', async ({ phone }) => {
  const member = await launchWithProvider(phone);

  await saveRecovery(member, 20);
  await phone.restartApp();

  await expect(phone.getByRole('button', /^Physical, not done.*Mobility/)).toBeVisible();
});

test('a token error offers Reconnect, which resumes the sync', async ({ phone }) => {
  const member = await launchWithProvider(phone);
  await saveRecovery(member, 20);
  await member.sendRequest('DELETE', `/dev/members/${member.user.id}/wearable-token`);
  await phone.restartApp();

  await phone.pressButton(/^Today’s energy.*Reconnect/);
  await expect(phone.getByText(/^Your recovery is low, at 20%/)).toBeVisible();
  await captureScreen(phone, 'wearables/energy-error');
  await phone.pressButton('Reconnect');
  await phone.pressButton(/Stopped syncing/);
  await captureScreen(phone, 'wearables/integrations-error');
  await phone.pressButton('Reconnect');

  await expect(phone.getByRole('button', /Synced at/)).toBeVisible();
});

test('disconnecting revokes the link and keeps the readings', async ({ phone }) => {
  const member = await launchWithProvider(phone);
  await saveRecovery(member, 20);

  await phone.pressButton(/Synced at/);
  await captureScreen(phone, 'wearables/integrations-source');
  await phone.pressButton('Disconnect');

  await expect(phone.getByText('Adds a recovery score')).toBeVisible();
  expect(await getProviderLink(member)).toMatchObject({ status: 'revoked' });
  await phone.restartApp();
  await phone.pressButton('Settings');
  await phone.pressButton(/Integrations/);
  await phone.pressButton('Your readings');
  await expect(phone.getByRole('heading', 'Recover: mobility day')).toBeVisible();
});

test('the energy screen charts each reading of a member with history', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));

  await phone.pressButton(/^Today’s energy Push/);

  for (const label of ['Recovery', 'Heart-rate variability', 'Sleep', 'Resting heart rate']) {
    await expect(phone.getByRole('img', new RegExp(`^${label}: `))).toBeVisible();
  }
  await captureScreen(phone, 'wearables/energy');
  await phone.getByText(/not medical advice/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'wearables/energy-end');
});

test('connecting a provider offline says so', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await pressEnergyCard(phone);
  await phone.getByText('Adds a recovery score').waitFor();
  await captureScreen(phone, 'wearables/integrations-empty');
  await phone.setOffline(true);

  await phone.pressButton(/Adds a recovery score/);

  await expect(phone.getByText(/^You’re offline, or Tercet/)).toBeVisible();
  await captureScreen(phone, 'wearables/integrations-offline');
});

test('a member stops sharing wearable data with the coach', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  await phone.pressButton('Settings');
  await phone.pressButton(/Integrations/);

  await phone.getByRole('switch', /Share with your coach/).click();

  await expect
    .poll(() => member.sendRequest<User>('GET', '/me'))
    .toMatchObject({ isWearableDataShared: false });
});
