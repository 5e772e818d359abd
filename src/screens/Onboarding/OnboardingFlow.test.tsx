import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { PROFILE_FIELDS } from '@/rules/profile';

import { OnboardingFlow } from './OnboardingFlow';

const pressContinue = () => userEvent.press(screen.getByRole('button', { name: 'Continue' }));

test('a blank name stays on its step with the reason', async () => {
  await renderScreen('Onboarding', OnboardingFlow);
  fireEvent.changeText(screen.getByLabelText('Name'), '  ');

  await pressContinue();

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('the hardware back button returns to the previous answer', async () => {
  const { operatingSystem } = await renderScreen('Onboarding', OnboardingFlow);
  const subscribeToBackButton = jest.spyOn(operatingSystem, 'subscribeToBackButton');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Noor');
  await pressContinue();

  const [pressBackButton] = subscribeToBackButton.mock.lastCall;
  await act(async () => pressBackButton());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
});

test('the weight unit defaults to that of the locale', async () => {
  const device = await TestDevice.createSignedIn(await createTestMember());
  device.services.localization.getDefaultWeightUnit = () => 'lb';
  await renderScreen('Onboarding', OnboardingFlow, { device });

  for (let index = 0; index < PROFILE_FIELDS.indexOf('weightUnit'); index++) {
    await pressContinue();
  }

  expect(screen.getByRole('radio', { name: 'Pounds' })).toBeChecked();
});
