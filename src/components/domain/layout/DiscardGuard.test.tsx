import { StackActions, useNavigation } from '@react-navigation/native';
import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/navigation/Stack';

import { DiscardGuard } from './DiscardGuard';

function HomeScreen() {
  const navigation = useNavigation();
  return <Button label="Open form" onPress={() => navigation.navigate('VideoReview')} />;
}

function FormScreen({ request }) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  function saveAndOpenMember() {
    void request.then(() => setIsSaved(true));
    navigation.dispatch(StackActions.push('CoachedMember'));
  }
  return (
    <>
      <Button label="Save" onPress={saveAndOpenMember} />
      <DiscardGuard hasChanges isSaved={isSaved} />
    </>
  );
}

const MemberScreen = () => <Button label="Member" />;

test('a slow save closes its form, not the screen that opened above it', async () => {
  let finishRequest;
  const request = new Promise((resolve) => (finishRequest = resolve));
  await renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={HomeScreen} />
      <Stack.Screen name="VideoReview">{() => <FormScreen request={request} />}</Stack.Screen>
      <Stack.Screen name="CoachedMember" component={MemberScreen} />
    </Stack.Navigator>,
  );
  await pressButton('Open form');
  await pressButton('Save');

  await act(async () => finishRequest());

  expect(screen.getByRole('button', { name: 'Member' })).toBeOnTheScreen();
  expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
});
