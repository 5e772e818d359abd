import { convertToKg } from '../units';
import { computePlateLoad } from './plates';

test.each([
  [20, 'kg', [], 0],
  [62.5, 'kg', [20, 1.25], 0],
  [135, 'kg', [20, 20, 15, 2.5], 0],
  [61.1, 'kg', [20], 1.1],
  [135, 'lb', [45], 0],
  [235, 'lb', [45, 45, 5], 0],
])('loads %d %s as %j per side with remainder %d', (weight, unit, platesPerSide, remainder) => {
  expect(computePlateLoad(convertToKg(weight, unit), unit)).toMatchObject({
    platesPerSide,
    remainder,
  });
});

test('returns undefined for a weight below the bar', () => {
  expect(computePlateLoad(15, 'kg')).toBeUndefined();
});
