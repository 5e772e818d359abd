import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import {
  addTeammate,
  chooseOption,
  createTeam,
  findChallenge,
  getDate,
  launchOnTeams,
} from './support/teams';

test('an edit with the end before the start is rejected until it is corrected', async ({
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
  await captureScreen(phone, 'teams/replace-code');
  await phone.pressButton('Replace code');
  await expect(phone.getByLabel(/^Invite code: /)).not.toHaveText(code);
  await phone.pressButton('Challenge options');
  await captureScreen(phone, 'teams/menu');
  await phone.pressButton('Manage members');
  await captureScreen(phone, 'teams/members');
  await phone.pressButton('Remove Ben');
  await captureScreen(phone, 'teams/remove-member');
  await phone.pressButton('Remove');

  await expect(otherPhone.getByText('You’re not in this challenge')).toBeVisible();
  await captureScreen(otherPhone, 'teams/removed');
  await otherPhone.pressButton('Join with a code');
  await findChallenge(otherPhone, code);
  await expect(otherPhone.getByRole('alert')).toHaveText(/^No challenge has that code/);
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

test('an admin removes a member who blocked them, without seeing the name', async ({ phone }) => {
  const { admin, code } = await createTeam();
  const member = await addTeammate(code, 'Ben');
  await member.sendRequest('PUT', `/community/blocks/${admin.user.id}`);
  await launchOnTeams(phone, admin);
  await phone.pressButton('Full leaderboard');
  await chooseOption(phone, 'Manage members');

  await phone.pressButton('Remove Hidden member');
  await phone.pressButton('Remove');

  await expect.poll(() => member.sendRequest('GET', '/teams')).toEqual([]);
});

test('a finished challenge offers no new invite code', async ({ phone }) => {
  await launchOnTeams(phone, (await createTeam({ startOffset: -10, endOffset: -3 })).admin);
  await phone.pressButton('Full leaderboard');

  await phone.pressButton('Challenge options');

  await expect(phone.getByRole('button', 'Manage members')).toBeVisible();
  await expect(phone.getByRole('button', 'Replace invite code')).toBeHidden();
});
