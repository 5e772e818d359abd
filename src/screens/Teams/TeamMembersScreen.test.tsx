import { holdRequests } from '@testing/holdRequests';
import { renderScreen } from '@testing/renderScreen';
import { createTeamOnDevice } from '@testing/teams';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { TeamMembersScreen } from './TeamMembersScreen';

test('a member list that is loading is not shown as empty', async () => {
  const { team, device } = await createTeamOnDevice();
  const releaseRequests = holdRequests(device, /\/leaderboard$/);

  await renderScreen('TeamMembers', TeamMembersScreen, { device, params: { team } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Nobody has joined')).toBeNull();
  releaseRequests();
  await waitForElementToBeRemoved(() => screen.queryByRole('progressbar', { name: 'Loading' }));
});

test('a member list that failed to load is not shown as empty', async () => {
  const { team, device } = await createTeamOnDevice();
  device.services.connectivity.setOffline(true);

  await renderScreen('TeamMembers', TeamMembersScreen, { device, params: { team } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Nobody has joined')).toBeNull();
});
