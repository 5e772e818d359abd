import { useNavigation } from '@react-navigation/native';
import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/navigation/Stack';

import { DraftStatus } from './DraftStatus';

function HomeScreen() {
  const navigation = useNavigation();
  return <Button label="Open" onPress={() => navigation.navigate('WeeklyCheckIn')} />;
}

function FailedDraftScreen() {
  const navigation = useNavigation();
  return (
    <>
      <DraftStatus status="failed" />
      <Button label="Leave" onPress={navigation.goBack} />
    </>
  );
}

test('leaving a form whose draft was not stored asks first', async () => {
  await renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={HomeScreen} />
      <Stack.Screen name="WeeklyCheckIn" component={FailedDraftScreen} />
    </Stack.Navigator>,
  );
  await pressButton('Open');

  await pressButton('Leave');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
