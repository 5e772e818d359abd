import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { screen, userEvent } from '@testing-library/react-native';

import { ConfirmationSheet } from './ConfirmationSheet';

test.each([
  ['Delete', 1],
  ['Cancel', 0],
])('pressing %s confirms %d times', async (name, expectedCount) => {
  const onConfirm = jest.fn();
  await renderNavigator(
    <ConfirmationSheet
      title="Delete?"
      message="It is removed."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
    new TestDevice(),
  );

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
});
