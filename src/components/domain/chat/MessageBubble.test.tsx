import { render, screen } from '@testing-library/react-native';

import { MessageBubble } from './MessageBubble';

test.each([
  ['model', 'AI model · can be wrong'],
  ['builtIn', 'Built-in reply'],
  ['safety', 'Safety guidance'],
])('a reply of the %s responder says what wrote it', (responder, expected) => {
  const message = { role: 'assistant', responder, text: 'Rest', createdAt: '2026-03-10T12:00:00Z' };

  render(<MessageBubble message={message} isOwn={false} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
