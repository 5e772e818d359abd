import { renderScreen } from '@testing/renderScreen';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DailyCheckInScreen } from './DailyCheckInScreen';

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save check-in' }));

beforeEach(() => renderScreen('DailyCheckIn', DailyCheckInScreen));

test('each missing rating shows its own error', async () => {
  await userEvent.press(await screen.findByRole('radio', { name: 'Mood 4: Good' }));

  await pressSave();

  expect(screen.getAllByText('Choose one')).toHaveLength(2);
});

test('a note over the limit shows the reason and keeps its text', async () => {
  const note = 'a'.repeat(281);
  fireEvent.changeText(await screen.findByLabelText('Note'), note);

  await pressSave();

  expect(screen.getByText('Keep it to 280 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
});
