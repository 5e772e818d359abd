import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useShowToast } from './ToastHost';

function ToastAndSheetButtons() {
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />
      <Button label="Options" onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet title="Entry" onClose={jest.fn()} />}
    </>
  );
}

test('a sheet hides the toast that would cover it', async () => {
  await renderNavigator(<ToastAndSheetButtons />, new TestDevice());
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Options' }));

  await screen.findByRole('heading', { name: 'Entry' });
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
