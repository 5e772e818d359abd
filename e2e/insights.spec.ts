import { randomUUID } from 'node:crypto';

import { createTestMember, signInSeededMember, type TestMember } from '@testing/testMember';
import { subHours } from 'date-fns';

import type { CheckIn, CheckInInput } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { saveBenchWorkout } from './support/training';

async function openInsights(phone: Phone) {
  await phone.pressButton(/Insights/);
  await expect(phone.getByRole('heading', 'Insights')).toBeVisible();
}

async function captureSection(phone: Phone, heading: string, name: string) {
  await phone.getByRole('heading', heading).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, `insights/${name}`);
}

/** Mood is 5 on the days with a spirit practice, and 3 on the others. */
async function launchWithMoods(phone: Phone, spiritDayCount: number, otherDayCount: number) {
  const member = await createTestMember({ ageDays: 20 });
  for (let ageDays = 1; ageDays <= spiritDayCount + otherDayCount; ageDays += 1) {
    const loggedAt = subHours(new Date(), ageDays * 24).toISOString();
    const spiritDone = ageDays <= spiritDayCount;
    const { localDate } = await saveDailyCheckIn(member, { loggedAt, mood: spiritDone ? 5 : 3 });
    await member.sendRequest('PUT', `/pillar-days/${localDate}`, { spiritDone });
  }
  await phone.launchAs(member);
}

function saveDailyCheckIn(member: TestMember, fields: Partial<CheckInInput>) {
  const defaults = {
    id: randomUUID(),
    kind: 'daily',
    loggedAt: new Date(),
    energy: 3,
    soreness: 1,
  };
  return member.sendRequest<CheckIn>('POST', '/checkins', { ...defaults, ...fields });
}

async function launchWithRecordsToday(phone: Phone) {
  const member = await createTestMember();
  await saveBenchWorkout(member, { ageDays: 0, weightKg: 60 });
  await saveDailyCheckIn(member, { mood: 4, note: 'A bright, cold morning' });
  await member.sendRequest('POST', '/journal', {
    id: randomUUID(),
    kind: 'journal',
    createdAt: new Date(),
    title: 'Before the review',
    body: 'I know the work.',
  });
  await member.sendRequest('POST', '/spirit-practices', {
    id: randomUUID(),
    startedAt: new Date(),
    durationSec: 600,
    playedSec: 240,
  });
  await phone.launchAs(member);
}

test('a new member is told what each part still needs', async ({ phone }) => {
  await phone.launchAsNewMember();

  await openInsights(phone);

  await expect(phone.getByText('These hills rise as you practise')).toBeVisible();
  await expect(phone.getByText(/^Your trend appears/)).toBeVisible();
  await expect(phone.getByText(/^Needs 7 more days/)).toHaveCount(4);
  await captureScreen(phone, 'insights/empty');
  await captureSection(phone, 'Patterns', 'patterns-empty');
});

test('a member with a history sees balance, trend and streaks after an offline start', async ({
  phone,
}) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await captureScreen(phone, 'insights/entry');
  await phone.setOffline(true);
  await phone.restartApp();

  await openInsights(phone);

  await expect(phone.getByLabel(/^Physical: [1-9]\d* of 30 days$/)).toBeVisible();
  await expect(phone.getByRole('img', /^7-day average score/)).toBeVisible();
  await expect(phone.getByLabel(/^Best mental streak: [1-9]/)).toBeVisible();
  await captureScreen(phone, 'insights/filled');
  await phone.pressButton('Previous month');
  await captureScreen(phone, 'insights/previous-month');
  await captureSection(phone, 'Alignment', 'trend');
  await captureSection(phone, 'Sets per muscle', 'muscles');
  await captureSection(phone, 'Patterns', 'patterns');
});

test('a comparison with 7 days on each side shows its averages and counts', async ({ phone }) => {
  await launchWithMoods(phone, 7, 8);

  await openInsights(phone);

  await expect(phone.getByText('Your mood was higher on days when you sat still.')).toBeVisible();
  await expect(phone.getByLabel('With a session: 5.0 of 5, over 7 days')).toBeVisible();
  await expect(phone.getByLabel('Without a session: 3.0 of 5, over 8 days')).toBeVisible();
});

test('a comparison with 6 days on one side says what is missing instead', async ({ phone }) => {
  await launchWithMoods(phone, 7, 6);

  await openInsights(phone);

  await expect(phone.getByText(/^Needs 1 more day without a session\./)).toBeVisible();
  await expect(phone.getByText(/^Your mood was/)).toBeHidden();
});

test('sets per muscle are counted week by week', async ({ phone }) => {
  const member = await createTestMember({ ageDays: 20 });
  await saveBenchWorkout(member, { ageDays: 7, weightKg: 60 });
  await phone.launchAs(member);
  await openInsights(phone);
  await expect(phone.getByText('No lifting logged')).toBeVisible();

  await phone.pressButton('Previous week');

  await expect(phone.getByLabel('Chest: 3 sets')).toBeVisible();
});

test('a ring opens its day with the workout, entry, practice and check-in', async ({ phone }) => {
  await launchWithRecordsToday(phone);
  await openInsights(phone);

  await phone.pressButton('Today: physical and mental done');

  await expect(phone.getByRole('button', /^Chest .* 1,440 kg/)).toBeVisible();
  await expect(phone.getByText('Before the review')).toBeVisible();
  await expect(phone.getByText('4 min')).toBeVisible();
  await expect(phone.getByText('A bright, cold morning')).toBeVisible();
  await captureScreen(phone, 'insights/day');
  await captureSection(phone, 'Check-in', 'day-check-in');
});

test('a day shows its recovery readings', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await openInsights(phone);

  await phone.pressButton(/^Today: /);
  await phone.pressButton('Previous day');

  await expect(phone.getByText(/^Recovery \d+% · HRV/)).toBeVisible();
  await captureSection(phone, 'Recovery', 'day-recovery');
});

test('a day without records opens too', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openInsights(phone);

  await phone.pressButton('Previous month');
  await phone.pressButton(/ 15\b.*: nothing done$/);

  await expect(phone.getByRole('heading', 'A quiet day')).toBeVisible();
  await captureScreen(phone, 'insights/day-empty');
});

test('the journal lock hides a day’s writing until it is unlocked', async ({ phone }) => {
  await launchWithRecordsToday(phone);
  await phone.pressButton('Settings');
  await phone.getByRole('switch', /^Lock journal/).click();
  await expect(phone.getByRole('switch', /^Lock journal/)).toBeChecked();
  await phone.pressButton('Back');
  await openInsights(phone);
  await phone.pressButton(/^Today: /);

  await expect(phone.getByText('Entries are hidden')).toBeVisible();
  await expect(phone.getByText(/Before the review|bright, cold/)).toHaveCount(0);
  await captureScreen(phone, 'insights/day-locked');
  await phone.pressButton('Unlock');

  await expect(phone.getByText('Before the review')).toBeVisible();
});
