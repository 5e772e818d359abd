import { signInSeededMember } from '@testing/testMember';

import { waitForCacheWrites } from './support/community';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { addTeammate, createTeam, launchOnTeams } from './support/teams';

test('a running challenge pins the member’s own rank', async ({ phone }) => {
  await launchOnTeams(phone, await signInSeededMember('aligned'));
  await expect(phone.getByText(/^Workouts · \d+ people · \d+ days left$/)).toBeVisible();
  await captureScreen(phone, 'teams/overview');

  await phone.pressButton('Full leaderboard');

  await expect(phone.getByRole('group', 'Your rank')).toBeInViewport();
  await captureScreen(phone, 'teams/running');
});

for (const { status, name, expectedText } of [
  {
    status: 'upcoming',
    name: /^Three pillars, three weeks/,
    expectedText: /^The leaderboard opens on/,
  },
  { status: 'finished', name: /^Balance week/, expectedText: 'Final standings' },
]) {
  test(`a challenge says that it is ${status}`, async ({ phone }) => {
    await launchOnTeams(phone, await signInSeededMember('aligned'));

    await phone.pressButton(name);

    await expect(phone.getByText(expectedText)).toBeVisible();
    await captureScreen(phone, `teams/${status}`);
  });
}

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

test('a block takes a member off the open leaderboard, and changes no rank', async ({ phone }) => {
  const { code } = await createTeam();
  const leader = await addTeammate(code, 'Maximiliana Featherstonehaugh', 3);
  await addTeammate(code, 'Bartholomew Okonkwo', 2);
  const member = await addTeammate(code, 'Dev', 1);
  await launchOnTeams(phone, member);
  await phone.getByLabel(/^Rank 1, Maximiliana/).waitFor();
  await captureScreen(phone, 'teams/long-names');

  await leader.sendRequest('PUT', `/community/blocks/${member.user.id}`);

  await expect(phone.getByLabel(/Maximiliana/)).toBeHidden();
  await expect(phone.getByLabel('Rank 3, You, 1 workout')).toBeVisible();
  await captureScreen(phone, 'teams/blocked');
});
