import { renderScreen } from '@testing/renderScreen';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { JournalEditorScreen } from './JournalEditorScreen';

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

async function typeBody(body) {
  fireEvent.changeText(screen.getByLabelText('Entry'), body);
  await screen.findByText('Draft saved');
}

beforeEach(async () => {
  const params = { topic: { kind: 'journal', title: 'After training' } };
  await renderScreen('JournalEditor', JournalEditorScreen, { params });
  await screen.findByLabelText('Entry');
});

test('the title of the route is prefilled', () => {
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('After training');
});

test('a blank body is rejected with the reason', async () => {
  await typeBody(' \n ');

  await pressSave();

  expect(screen.getByText('Write a few words first')).toBeOnTheScreen();
});

test('a body over the limit is rejected with its text intact', async () => {
  const body = 'a'.repeat(50_002);
  await typeBody(body);

  await pressSave();

  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
  expect(screen.getByText(/^Keep it to 50.000 characters$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue(body);
});
