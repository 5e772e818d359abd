import { pressButton } from '@testing/pressButton';
import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { serverBilling } from '@/services/billing';

import { useFeatureGate } from './useFeatureGate';

function GatedButton({ action }) {
  const { runWithFeature, upgradeSheet } = useFeatureGate('concierge');
  return (
    <>
      <Button label="Ask" onPress={() => runWithFeature(action)} />
      {upgradeSheet}
    </>
  );
}

async function renderGate(tier) {
  const action = jest.fn();
  const device = await TestDevice.createSignedIn(await createTestMember({ tier }));
  return { action, services: await renderNavigator(<GatedButton action={action} />, device) };
}

test('a member with the feature runs the action at once', async () => {
  const { action } = await renderGate('elite');

  await pressButton('Ask');

  expect(action).toHaveBeenCalledTimes(1);
});

test('the action runs after buying the lowest tier with the feature', async () => {
  const { action } = await renderGate('free');

  await pressButton('Ask');
  await pressButton('Upgrade to Elite');

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test('a failed purchase says so and does not run the action', async () => {
  const { action, services } = await renderGate('free');
  services.billing.behavior = 'fail';

  await pressButton('Ask');
  await pressButton('Upgrade to Elite');

  expect(await screen.findByText(/^That didn’t go through/)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test('restoring a tier without the feature does not run the action', async () => {
  const { action, services } = await renderGate('free');
  services.billing.tier = 'aligned';

  await pressButton('Ask');
  await pressButton('Restore purchase');

  expect(await screen.findByText(/doesn’t include this/)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test('the release billing offers no purchase', async () => {
  const { services } = await renderGate('free');
  services.billing = serverBilling;

  await pressButton('Ask');

  expect(await screen.findByText('Purchases are not open yet.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Upgrade/ })).toBeNull();
});
