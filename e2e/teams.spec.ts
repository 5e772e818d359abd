import { createNamedMember } from './support/community';
import { listSharedTexts } from './support/fakes';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import {
  addTeammate,
  chooseOption,
  createTeam,
  findChallenge,
  launchOnTeams,
} from './support/teams';
import { completeWorkout } from './support/training';

test('a colleague joins a new challenge, and their workout appears live', async ({
  phone,
  otherPhone,
}) => {
  await launchOnTeams(phone, await createNamedMember('Ada', { role: 'admin' }));
  await phone.getByText('Practise together').waitFor();
  await captureScreen(phone, 'teams/empty');
  await phone.pressButton('Create a challenge');
  await phone.fillField('Name', 'Winter miles');
  await captureScreen(phone, 'teams/new');
  await phone.pressButton('Create challenge');
  await phone.pressButton('Share the code');
  const code = await phone.getByLabel(/^Invite code: /).innerText();
  expect((await listSharedTexts(phone))[0]).toContain(code);

  await launchOnTeams(otherPhone, await createNamedMember('Ben'));
  await otherPhone.pressButton('Join with a code');
  await captureScreen(otherPhone, 'teams/join');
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

test('a wrong code gets its own message', async ({ phone }) => {
  await launchOnTeams(phone, await createNamedMember('Ben'));
  await phone.pressButton('Join with a code');

  await findChallenge(phone, '000000');

  await expect(phone.getByRole('alert')).toHaveText(/^No challenge has that code/);
});

test('an ended challenge gets its own message', async ({ phone }) => {
  const { code } = await createTeam({ startOffset: -10, endOffset: -3 });
  await launchOnTeams(phone, await createNamedMember('Ben'));
  await phone.pressButton('Join with a code');

  await findChallenge(phone, code);

  await expect(phone.getByRole('alert')).toHaveText(/^That challenge has ended/);
  await captureScreen(phone, 'teams/join-error');
});

test('a member leaves a challenge', async ({ phone }) => {
  const member = await addTeammate((await createTeam()).code, 'Ben');
  await launchOnTeams(phone, member);
  await phone.pressButton('Full leaderboard');

  await chooseOption(phone, 'Leave challenge');
  await captureScreen(phone, 'teams/leave');
  await phone.pressButton('Leave');

  await expect(phone.getByText('Practise together')).toBeVisible();
  expect(await member.sendRequest('GET', '/teams')).toEqual([]);
});
