import { fireEvent, render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { LineChart } from './LineChart';

function renderChart(pointCount) {
  const points = Array.from({ length: pointCount }, (_, index) => ({ x: index, y: 50 + index }));
  render(
    <LineChart
      label="Weight"
      points={points}
      formatX={({ x }) => `Day ${x}`}
      formatY={(value) => `${value} kg`}
      hasAxes
    />,
  );
}

test('renders nothing without points', () => {
  renderChart(0);
  expect(screen.toJSON()).toBeNull();
});

test.each([
  [1, 'Weight: Day 0 · 50 kg'],
  [2_000, 'Weight: Day 0 · 50 kg to Day 1999 · 2049 kg'],
])('describes %i points to a screen reader', (pointCount, expectedName) => {
  renderChart(pointCount);
  expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
});

test('a touch shows the nearest value', () => {
  renderChart(3);
  const plot = screen.UNSAFE_getByType(Svg).parent;
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 160 } });

  expect(screen.getByText('Day 1 · 51 kg')).toBeOnTheScreen();
});
