import type { Today } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { completeSpiritPillar } from './support/spirit';
import { completeWorkout } from './support/training';

async function completeMentalPillar(phone: Phone) {
  await phone.openTab('Today');
  await phone.pressButton(/^Mental, not done/);
  await phone.fillField('Entry', 'A first line.');
  await phone.pressButton('Save');
  await phone.pressButton('Done');
}

test('acceptance 7: completing all three pillars shows the celebration once', async ({ phone }) => {
  const member = await phone.launchAsNewMember();

  await completeWorkout(phone);
  await completeMentalPillar(phone);
  await captureScreen(phone, 'today/two-done');
  await completeSpiritPillar(phone);

  await expect(phone.getByRole('heading', 'All three')).toBeVisible();
  await phone.pressButton('Continue');
  await expect
    .poll(async () => (await member.sendRequest<Today>('GET', '/today')).pillarDay)
    .toMatchObject({ score: 90, celebrated: true });
  await phone.restartApp();
  await expect(phone.getByText('Three of three')).toBeVisible();
  await expect(phone.getByRole('heading', 'All three')).toBeHidden();
  await captureScreen(phone, 'today/complete');
});
