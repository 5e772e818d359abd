import { renderNavigator } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { saveStoredValue } from '@/store/storedValues';

import { ChatComposer } from './ChatComposer';

const DRAFT_KEY = { scope: 'draft', name: 'test' };

async function renderComposer(onSend) {
  await renderNavigator(<ChatComposer draftKey={DRAFT_KEY} placeholder="Write" onSend={onSend} />);
}

function ReopenableComposer({ onSend }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <>
      <Button label="Reopen" onPress={() => setOpenCount(openCount + 1)} />
      <ChatComposer key={openCount} draftKey={DRAFT_KEY} placeholder="Write" onSend={onSend} />
    </>
  );
}

async function reopenComposer() {
  await userEvent.press(screen.getByRole('button', { name: 'Reopen' }));
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveProp('readOnly', false));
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

test('a slow send keeps the draft that was typed after reopening the chat', async () => {
  let finishSend;
  const onSend = () => new Promise((resolve) => (finishSend = resolve));
  await renderNavigator(<ReopenableComposer onSend={onSend} />);
  await typeText('Rest today');
  await pressSend();
  await reopenComposer();
  await typeText('And tomorrow');

  await act(async () => finishSend());

  await reopenComposer();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And tomorrow');
});

test('a message over the limit cannot be sent', async () => {
  await renderComposer(jest.fn());

  await typeText('a'.repeat(2_001));

  expect(screen.getByText(/^Keep it to 2.000 characters$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a stored draft that is already in the thread is not shown', async () => {
  const message = { id: 'message-1', text: 'Rest today' };
  const device = await TestDevice.createSignedIn(await createTestMember());
  await device.store.dispatch(saveStoredValue(DRAFT_KEY, message));

  await renderNavigator(
    <ChatComposer
      draftKey={DRAFT_KEY}
      sentMessages={[message]}
      placeholder="Write"
      onSend={jest.fn()}
    />,
    device,
  );

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
