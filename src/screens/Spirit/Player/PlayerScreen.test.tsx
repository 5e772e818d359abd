import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/navigation/Stack';
import { playTitle } from '@/store/spirit/testing/playTitle';

import { PracticeResultScreen } from '../Practices/PracticeResultScreen';
import { PlayerScreen } from './PlayerScreen';

function PlayerWithLink(props) {
  return (
    <>
      <PlayerScreen {...props} />
      <Button label="Open other screen" onPress={() => props.navigation.navigate('Other')} />
    </>
  );
}

function OtherScreen({ navigation }) {
  return <Button label="Close other screen" onPress={navigation.goBack} />;
}

describe('when the track ends under another screen', () => {
  beforeEach(async () => {
    const device = await TestDevice.createSignedIn(await createTestMember());
    const player = device.services.audioPlayer;
    const { durationSec } = await playTitle(device, 'evening-stillness');
    player.advanceBy(durationSec - 1);
    await device.listRecords('spiritPractices');
    await renderNavigator(
      <Stack.Navigator>
        <Stack.Screen name="Player" component={PlayerWithLink} />
        <Stack.Screen name="Other" component={OtherScreen} />
        <Stack.Screen name="PracticeResult" component={PracticeResultScreen} />
      </Stack.Navigator>,
      device,
    );
    const pendingLoad = player.waitForNextLoad();
    await pressButton('Play');
    await act(() => pendingLoad);
    await pressButton('Open other screen');
    await act(async () => player.reportState('ended'));
  });

  test('that screen stays open', () => {
    expect(screen.getByRole('button', { name: 'Close other screen' })).toBeOnTheScreen();
  });

  test('closing that screen shows the result', async () => {
    await pressButton('Close other screen');

    expect(await screen.findByText('Practice complete')).toBeOnTheScreen();
  });
});
