import { describeExceededLimit } from './formVideo';

const LIMIT_BYTES = 100 * 2 ** 20;

test('accepts a clip at both limits', () => {
  expect(describeExceededLimit({ durationSec: 60, sizeBytes: LIMIT_BYTES })).toBeUndefined();
});

test('accepts a recording that overshoots by a few frames', () => {
  expect(describeExceededLimit({ durationSec: 60.3, sizeBytes: 1 })).toBeUndefined();
});

test('names the length of a clip that is too long', () => {
  expect(describeExceededLimit({ durationSec: 60.5, sizeBytes: 1 })).toMatch('runs for 1:01');
});

test('names a size above the limit for a clip that is one byte too large', () => {
  expect(describeExceededLimit({ durationSec: 5, sizeBytes: LIMIT_BYTES + 1 })).toMatch(
    'is 101 MB',
  );
});
