import { pressButton } from '@testing/pressButton';
import { renderScreen } from '@testing/renderScreen';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { TeamEditorScreen } from './TeamEditorScreen';

// react-native-dropdown-picker reads the deprecated SafeAreaView, which warns once.
beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
});

beforeEach(async () => {
  await renderScreen('TeamEditor', TeamEditorScreen, { params: {} });
  await userEvent.type(screen.getByLabelText('Name'), 'Reset');
});

test('a start date after the end date is explained', async () => {
  await pressButton(/^Start date/);
  fireEvent(screen.getByTestId('datePicker'), 'change', new Date(2100, 0, 1));

  await pressButton('Create challenge');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be before the start date/);
});

test('a server rejection is shown, and the form keeps its values', async () => {
  await pressButton('Create challenge');

  expect(await screen.findByRole('alert')).toHaveTextContent(/role/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reset');
});
