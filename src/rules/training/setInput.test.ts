import { parseDurationInput, parseRepsInput, parseWeightInput } from './setInput';

test.each([
  ['0', 'kg', 0],
  ['65,5', 'kg', 65.5],
  ['500', 'kg', 500],
  ['540', 'lb', 244.94],
])('accepts the weight %s %s as %d kg', (text, unit, expectedKg) => {
  expect(parseWeightInput(text, unit)).toEqual({
    isValid: true,
    value: expect.closeTo(expectedKg),
  });
});

test.each([
  ['', 'kg', 'Enter a weight'],
  ['heavy', 'kg', 'Enter a number, such as 62.5'],
  ['-1', 'kg', 'Enter a weight of 0 or more'],
  ['500.5', 'kg', 'Enter a weight up to 500\u00a0kg'],
  ['1103', 'lb', 'Enter a weight up to 1102\u00a0lb'],
  ['1,250', 'kg', '1,250 could mean thousands or decimals. Use up to two decimals'],
])('rejects the weight %j %s', (text, unit, message) => {
  expect(parseWeightInput(text, unit)).toEqual({ isValid: false, message });
});

test.each([
  ['1', 1],
  [' 100 ', 100],
  ['٨', 8],
])('accepts the reps %j', (text, value) => {
  expect(parseRepsInput(text)).toEqual({ isValid: true, value });
});

test.each(['', '0', '101', '8.5', 'ten'])('rejects the reps %j', (text) => {
  expect(parseRepsInput(text)).toEqual({
    isValid: false,
    message: 'Enter whole reps from 1 to 100',
  });
});

test.each([
  ['90', 90],
  ['1:30', 90],
  ['0:05', 5],
])('accepts the duration %j', (text, value) => {
  expect(parseDurationInput(text)).toEqual({ isValid: true, value });
});

test.each(['', '1.5', '1:60', '1:2:3', '-5'])('rejects the malformed duration %j', (text) => {
  expect(parseDurationInput(text).message).toBe(
    'Enter seconds, such as 90, or a time, such as 1:30',
  );
});

test.each(['0', '86401'])('rejects the out-of-range duration %j', (text) => {
  expect(parseDurationInput(text).message).toBe('Enter a time from 1 second to 24 hours');
});
