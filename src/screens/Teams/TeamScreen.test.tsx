import { holdRequests } from '@testing/holdRequests';
import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { createTeamOnDevice } from '@testing/teams';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { Stack } from '@/navigation/Stack';

import { TeamEditorScreen } from './TeamEditorScreen';
import { TeamScreen } from './TeamScreen';

// react-native-dropdown-picker reads the deprecated SafeAreaView, which warns once.
beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
});

/** A closed sheet stays mounted without its animation, so `teamName` selects the open one. */
async function openEditor(teamName) {
  await pressButton('Challenge options');
  const sheet = within(await screen.findByLabelText(teamName));
  await userEvent.press(sheet.getByRole('button', { name: 'Edit challenge' }));
}

test('the editor reopens with the saved values while the leaderboard refetches', async () => {
  const { team, device } = await createTeamOnDevice();
  await renderNavigator(
    <Stack.Navigator>
      <Stack.Screen name="Team" component={TeamScreen} initialParams={{ teamId: team.id }} />
      <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
    </Stack.Navigator>,
    device,
  );
  await openEditor(team.name);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spring reset');
  const releaseRequests = holdRequests(device, /\/leaderboard$/);
  await pressButton('Save changes');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());

  await openEditor('Spring reset');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Spring reset');
  releaseRequests();
});
