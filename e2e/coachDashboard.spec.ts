import { createCoachedMember, downgradeMember } from '@testing/coaching';
import { signInSeededMember } from '@testing/testMember';

import type { AuthSession } from '@/store/api/generated';

import { holdRequest } from './support/body';
import { openDashboard } from './support/coaching';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

const MEMBER_ROW = /Alignment \d+ of 100$/;

async function launchOnDashboard(phone: Phone, coach: AuthSession) {
  await phone.launchAs(coach);
  await openDashboard(phone);
}

test('the dashboard orders members by need', async ({ phone }) => {
  await launchOnDashboard(phone, await signInSeededMember('coach'));

  await expect(phone.getByRole('button', MEMBER_ROW)).toContainText([
    /Asked for you/,
    /video waiting/,
    /High soreness/,
    /Inactive for/,
  ]);
  await expect(phone.getByRole('button', /High soreness.*below baseline/)).toBeVisible();
  await captureScreen(phone, 'coach/dashboard');
});

test('a search narrows the members', async ({ phone }) => {
  await launchOnDashboard(phone, await signInSeededMember('coach'));

  await phone.fillField('Search members', 'priya');
  await expect(phone.getByRole('button', MEMBER_ROW)).toHaveCount(1);

  await phone.fillField('Search members', 'priyanka');
  await expect(phone.getByText('No match')).toBeVisible();
  await captureScreen(phone, 'coach/dashboard-no-match');
});

test('a coach navigates from a member to a logged set', async ({ phone }) => {
  await launchOnDashboard(phone, await signInSeededMember('coach'));
  await phone.pressButton(/^Priya Nair/);
  const expectedTexts = {
    Overview: 'Injuries',
    Recovery: 'Heart-rate variability',
    Records: /estimated max/,
    Body: /^since /,
    Workouts: / · Strength/,
  };

  for (const [section, text] of Object.entries(expectedTexts)) {
    const chip = phone.getByRole('radio', section);
    await chip.click();
    await expect(phone.getByText(text).first()).toBeVisible();
    await captureScreen(phone, `coach/member-${section.toLowerCase()}`, chip);
  }
  await phone
    .getByRole('button', / · Strength/)
    .first()
    .click();

  await expect(phone.getByLabel(/^Set 1: .* × \d+$/).first()).toBeVisible();
  await captureScreen(phone, 'coach/member-workout');
});

test('each section says when a new member has nothing in it', async ({ phone }) => {
  await launchOnDashboard(phone, (await createCoachedMember()).coach);
  await phone.pressButton(/^Inés Duarte/);
  const expectedTexts = {
    Recovery: 'No readings',
    Workouts: 'No workouts yet',
    Records: 'No records yet',
    Body: 'No measurements',
  };

  for (const [section, text] of Object.entries(expectedTexts)) {
    const chip = phone.getByRole('radio', section);
    await chip.click();
    await expect(phone.getByText(text)).toBeVisible();
    await captureScreen(phone, `coach/member-${section.toLowerCase()}-empty`, chip);
  }
});

test('a coach without routines is led to build one', async ({ phone }) => {
  await launchOnDashboard(phone, (await createCoachedMember()).coach);
  await phone.pressButton(/^Inés Duarte/);
  await phone.pressButton('Assign routine');
  await phone.getByText('No routines yet').waitFor();
  await captureScreen(phone, 'coach/assign-routine-empty');

  await phone.pressButton('Open your routines');

  await expect(phone.getByRole('heading', 'Routines')).toBeVisible();
});

test('after a downgrade the coach loses access', async ({ phone }) => {
  const { coach, member } = await createCoachedMember();
  await launchOnDashboard(phone, coach);
  await phone.pressButton(/^Inés Duarte/);
  await expect(phone.getByText('Injuries')).toBeVisible();

  await downgradeMember(member);

  await expect(phone.getByText('No longer your member')).toBeVisible();
  await captureScreen(phone, 'coach/member-gone');
});

test('a dashboard that failed to load recovers with Retry', async ({ phone }) => {
  // A live event from another flow would refetch the screen before Retry does.
  await phone.page.routeWebSocket(/\/live/, () => undefined);
  await phone.page.route(/\/coach\/members$/, (route) => route.abort());
  await phone.launchAsNewMember({ role: 'coach' });
  await openDashboard(phone);
  await expect(phone.getByText('That didn’t load')).toBeVisible();
  await captureScreen(phone, 'coach/dashboard-error');

  const heldRoute = holdRequest(phone, /\/coach\/members$/);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'coach/dashboard-loading');
  await (await heldRoute).continue();

  await expect(phone.getByText('No members yet')).toBeVisible();
  await captureScreen(phone, 'coach/dashboard-empty');
});
