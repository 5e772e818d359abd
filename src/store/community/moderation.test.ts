import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { readStoredValue } from '@/database/storedValues';

import { saveStoredValue } from '../storedValues';
import { getLeaderboardKey, TEAMS_KEY } from '../teams/teamsApi';
import { blockMember } from './moderation';

test('a block deletes the stored leaderboards', async () => {
  const { user } = await createTestMember();
  const { dispatch } = (await TestDevice.createSignedIn(await createTestMember())).store;
  const leaderboardKey = getLeaderboardKey('team-1');
  await dispatch(saveStoredValue(TEAMS_KEY, [{ id: 'team-1' }]));
  await dispatch(saveStoredValue(leaderboardKey, { rows: [{ member: user }] }));

  await dispatch(blockMember(user.id));

  const storedLeaderboard = await dispatch((_dispatch, _getState, { database }) =>
    database.runQuery((sql) => readStoredValue(sql, leaderboardKey)),
  );
  expect(storedLeaderboard).toBeNull();
});
