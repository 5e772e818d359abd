import { fireEvent, render, screen } from '@testing-library/react-native';

import { Scrubber } from './Scrubber';

function renderScrubber(onSeek = jest.fn()) {
  render(<Scrubber positionSec={75} durationSec={300} stepSec={15} onSeek={onSeek} />);
  return screen.getByRole('adjustable', { name: 'Position' });
}

test('a screen reader hears the position as a time', () => {
  expect(renderScrubber()).toHaveAccessibilityValue({ text: '1:15 of 5:00' });
});

test.each([
  ['increment', 90],
  ['decrement', 60],
])('the %s action seeks to %d s', (actionName, expected) => {
  const onSeek = jest.fn();

  fireEvent(renderScrubber(onSeek), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onSeek).toHaveBeenCalledWith(expected);
});
