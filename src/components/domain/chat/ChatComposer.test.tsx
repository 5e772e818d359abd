import { renderNavigator } from '@testing/renderScreen';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ChatComposer } from './ChatComposer';

async function renderComposer(onSend) {
  await renderNavigator(<ChatComposer draftName="test" placeholder="Write" onSend={onSend} />);
}

const typeText = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));
const pressSend = () => userEvent.press(screen.getByRole('button', { name: 'Send' }));

test('a failed message stays in the field and is sent again with the same id', async () => {
  const onSend = jest.fn().mockRejectedValueOnce({ status: 'FETCH_ERROR' });
  await renderComposer(onSend);

  await typeText(' Rest today ');
  await pressSend();
  await screen.findByText(/^Not sent/);
  await pressSend();

  const expected = { id: onSend.mock.calls[0][0].id, text: 'Rest today' };
  expect(onSend.mock.calls).toEqual([[expected], [expected]]);
});

test('a message over the limit cannot be sent', async () => {
  await renderComposer(jest.fn());

  await typeText('a'.repeat(2_001));

  expect(screen.getByText(/^Keep it to 2.000 characters$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
