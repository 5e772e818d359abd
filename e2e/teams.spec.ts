import { randomUUID } from 'node:crypto';

import { signInSeededMember, type TestMember } from '@testing/testMember';

import { addLocalDays, getLocalDate } from '@/rules/localDate';
import type { AuthSession, Team } from '@/store/api/generated';

import { createNamedMember, waitForCacheWrites } from './support/community';
import { listSharedTexts } from './support/fakes';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { completeWorkout, saveBenchWorkout } from './support/training';

const getDate = (dayOffset: number) => addLocalDays(getLocalDate(new Date(), 'UTC'), dayOffset);

async function createTeam({ startOffset = -5, endOffset = 20 } = {}) {
  const admin = await createNamedMember('Ada', { role: 'admin' });
  const { code = '' } = await admin.sendRequest<Team>('POST', '/teams', {
    id: randomUUID(),
    name: 'Office reset',
    metric: 'workouts',
    startDate: getDate(startOffset),
    endDate: getDate(endOffset),
  });
  return { admin, code };
}

async function addTeammate(code: string, name: string, workoutCount = 0): Promise<TestMember> {
  const member = await createNamedMember(name);
  for (let ageDays = 1; ageDays <= workoutCount; ageDays++) {
    await saveBenchWorkout(member, { ageDays, weightKg: 40 });
  }
  await member.sendRequest('POST', '/teams/join', { code });
  return member;
}

async function launchOnTeams(phone: Phone, member: AuthSession) {
  await phone.launchAs(member);
  await phone.openTab('Community');
  await phone.getByRole('radio', 'Teams').click();
}

async function findChallenge(phone: Phone, code: string) {
  await phone.fillField('Invite code', code);
  await phone.pressButton('Find challenge');
}

async function chooseOption(phone: Phone, option: string) {
  await phone.pressButton('Challenge options');
  await phone.pressButton(option);
}

test('a challenge is running, upcoming or finished', async ({ phone }) => {
  await launchOnTeams(phone, await signInSeededMember('aligned'));
  await expect(phone.getByText(/^Workouts · \d+ people · \d+ days left$/)).toBeVisible();
  await captureScreen(phone, 'teams/overview');
  await phone.pressButton('Full leaderboard');
  await expect(phone.getByRole('group', 'Your rank')).toBeInViewport();
  await captureScreen(phone, 'teams/running');
  await phone.pressButton('Back');

  await phone.pressButton(/^Three pillars, three weeks/);
  await expect(phone.getByText(/^The leaderboard opens on/)).toBeVisible();
  await captureScreen(phone, 'teams/upcoming');
  await phone.pressButton('Back');

  await phone.pressButton(/^Balance week/);
  await expect(phone.getByText('Final standings')).toBeVisible();
  await captureScreen(phone, 'teams/finished');
});

test('a colleague joins a new challenge, and their workout appears live', async ({
  phone,
  otherPhone,
}) => {
  await launchOnTeams(phone, await createNamedMember('Ada', { role: 'admin' }));
  await captureScreen(phone, 'teams/empty');
  await phone.pressButton('Create a challenge');
  await phone.fillField('Name', 'Winter miles');
  await phone.pressButton('Create challenge');
  await phone.pressButton('Share the code');
  const code = await phone.getByLabel(/^Invite code: /).innerText();
  expect((await listSharedTexts(phone))[0]).toContain(code);

  await launchOnTeams(otherPhone, await createNamedMember('Ben'));
  await otherPhone.pressButton('Join with a code');
  await findChallenge(otherPhone, `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expect(otherPhone.getByText('Your name and your total of workouts.')).toBeVisible();
  await captureScreen(otherPhone, 'teams/preview');
  await otherPhone.pressButton('Join challenge');
  await expect(phone.getByText(/2 people/)).toBeVisible();

  await otherPhone.getByRole('group', 'Your rank').waitFor();
  await otherPhone.pressButton('Back');
  await completeWorkout(otherPhone);
  await expect(phone.getByLabel('Rank 1, Ben, 1 workout')).toBeVisible();
  await captureScreen(phone, 'teams/admin');
});

test('equal totals share a rank, also in the cached leaderboard', async ({ phone }) => {
  const { code } = await createTeam();
  await addTeammate(code, 'Ben', 2);
  await addTeammate(code, 'Cleo', 2);
  await launchOnTeams(phone, await addTeammate(code, 'Dev', 1));
  await phone.getByRole('button', 'Full leaderboard').waitFor();
  await waitForCacheWrites(phone);

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Community');
  await phone.getByRole('radio', 'Teams').click();

  await expect(phone.getByLabel(/^Rank 1, (Ben|Cleo), 2 workouts$/)).toHaveCount(2);
  await expect(phone.getByLabel('Rank 3, You, 1 workout')).toBeVisible();
  await captureScreen(phone, 'teams/tie-offline');
});

test('a wrong code and an ended challenge each get their own message', async ({ phone }) => {
  const { code } = await createTeam({ startOffset: -10, endOffset: -3 });
  await launchOnTeams(phone, await createNamedMember('Ben'));
  await phone.pressButton('Join with a code');

  await findChallenge(phone, '000000');
  await expect(phone.getByRole('alert')).toHaveText(/^No challenge has that code/);

  await findChallenge(phone, code);
  await expect(phone.getByRole('alert')).toHaveText(/^That challenge has ended/);
  await captureScreen(phone, 'teams/join-error');
});

test('an edit with the end before the start is refused until it is corrected', async ({
  phone,
}) => {
  await launchOnTeams(phone, (await createTeam()).admin);
  await phone.pressButton('Full leaderboard');
  await chooseOption(phone, 'Edit challenge');
  await phone.pressButton('Ranked by: Workouts');
  await captureScreen(phone, 'teams/editor');
  await phone.getByRole('menuitem', 'Alignment').click();
  await phone.pressButton(/^End date/);

  await phone.getByLabel('Date picker').fill(getDate(-9));
  await phone.pressButton('Save changes');
  await expect(phone.getByRole('alert')).toHaveText('The end date can’t be before the start date');

  await phone.getByLabel('Date picker').fill(getDate(9));
  await phone.pressButton('Save changes');
  await expect(phone.getByText(/^Alignment · 1 person/)).toBeVisible();
});

test('a removed member cannot rejoin with a replaced code', async ({ phone, otherPhone }) => {
  const { admin, code } = await createTeam();
  await launchOnTeams(otherPhone, await addTeammate(code, 'Ben', 1));
  await otherPhone.pressButton('Full leaderboard');
  await launchOnTeams(phone, admin);
  await phone.pressButton('Full leaderboard');

  await chooseOption(phone, 'Replace invite code');
  await phone.pressButton('Replace code');
  await expect(phone.getByLabel(/^Invite code: /)).not.toHaveText(code);
  await phone.pressButton('Challenge options');
  await captureScreen(phone, 'teams/menu');
  await phone.pressButton('Manage members');
  await captureScreen(phone, 'teams/members');
  await phone.pressButton('Remove Ben');
  await phone.pressButton('Remove');

  await expect(otherPhone.getByText('You’re not in this challenge')).toBeVisible();
  await otherPhone.pressButton('Join with a code');
  await findChallenge(otherPhone, code);
  await expect(otherPhone.getByRole('alert')).toHaveText(/^No challenge has that code/);
});

test('a member leaves a challenge', async ({ phone }) => {
  const member = await addTeammate((await createTeam()).code, 'Ben');
  await launchOnTeams(phone, member);
  await phone.pressButton('Full leaderboard');

  await chooseOption(phone, 'Leave challenge');
  await phone.pressButton('Leave');

  await expect(phone.getByText('Practise together')).toBeVisible();
  expect(await member.sendRequest('GET', '/teams')).toEqual([]);
});

test('an admin who left their own challenge joins it again from its menu', async ({ phone }) => {
  await phone.launchAsNewMember({ role: 'admin' });
  await phone.openTab('Community');
  await phone.getByRole('radio', 'Teams').click();
  await phone.pressButton('Create a challenge');
  await phone.fillField('Name', 'Office');
  await phone.pressButton('Create challenge');
  await phone.pressButton('Challenge options');
  await phone.pressButton('Leave challenge');
  await phone.pressButton('Leave');
  await expect(phone.getByRole('group', 'Your rank')).toBeHidden();

  await phone.pressButton('Challenge options');
  await phone.pressButton('Join challenge');

  await expect(phone.getByRole('group', 'Your rank')).toBeVisible();
});
