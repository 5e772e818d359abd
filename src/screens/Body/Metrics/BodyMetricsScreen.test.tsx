import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { fireEvent, screen } from '@testing-library/react-native';

import { bodyScreens } from '@/navigation/areas/bodyScreens';
import { Stack } from '@/navigation/Stack';
import { formatDate } from '@/rules/format';

beforeEach(async () => {
  const device = await TestDevice.createSignedIn(
    await createTestMember({ profile: { weightUnit: 'lb' } }),
  );
  device.services.connectivity.setOffline(true);
  await renderNavigator(
    <Stack.Navigator initialRouteName="BodyMetrics" screenOptions={{ headerShown: false }}>
      {bodyScreens}
    </Stack.Navigator>,
    device,
  );
  await pressButton('Add measurement');
});

test('a member who uses pounds logs pounds and inches', async () => {
  fireEvent.changeText(screen.getByLabelText('Weight (lb)'), '181,6');
  fireEvent.changeText(screen.getByLabelText('Waist (in)'), '33');
  await pressButton('Save measurement');

  expect(await screen.findByText('181.6 lb · 33 in waist')).toBeOnTheScreen();
});

test('a measurement is saved on the picked date', async () => {
  await pressButton(/^Date: /);
  fireEvent(screen.getByTestId('datePicker'), 'change', new Date(2024, 2, 1, 23, 30));
  fireEvent.changeText(screen.getByLabelText('Body fat (%)'), '21');
  await pressButton('Save measurement');

  expect(await screen.findByRole('button', { name: /21% fat/ })).toHaveTextContent(
    formatDate('2024-03-01', 'medium'),
    { exact: false },
  );
});

test('a blank form says what is missing', async () => {
  await pressButton('Save measurement');

  expect(await screen.findByText('Enter your weight, body fat or waist')).toBeOnTheScreen();
});
