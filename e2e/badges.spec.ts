import { signInSeededMember } from '@testing/testMember';

import { listOwnPosts, waitForCacheWrites } from './support/community';
import { expect, test } from './support/fixtures';
import { createMemberWithWorkouts } from './support/notifications';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

async function openBadges(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Badges/);
}

test('a locked badge shows its progress', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await openBadges(phone);
  await phone.getByText('Next up').waitFor();
  await captureScreen(phone, 'badges/grid');

  await phone.pressButton(/^100 workouts, locked/);

  await expect(phone.getByText(/^\d+ of 100 workouts$/)).toBeVisible();
  await captureScreen(phone, 'badges/locked');
});

test('an offline start shows every badge', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openBadges(phone);
  await phone.getByText('Next up').waitFor();
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await waitForCacheWrites(phone);

  await phone.setOffline(true);
  await phone.restartApp();
  await openBadges(phone);

  await expect(phone.getByRole('button', /, (earned|locked)/)).toHaveCount(26);
  await phone.getByRole('button', /^Summit, locked/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'badges/grid-offline');
});

test('an earned badge can be shared', async ({ phone }) => {
  const member = await createMemberWithWorkouts(1);
  await phone.launchAs(member);
  await openBadges(phone);
  await phone.pressButton('First workout, earned');

  await phone.pressButton('Share with the community');
  await phone.getByRole('textbox', 'Your post').waitFor();
  await captureScreen(phone, 'community/share-badge');
  await phone.pressButton('Post');

  await expect.poll(() => listOwnPosts(member)).toMatchObject([{ badge: { type: 'workouts1' } }]);
});
