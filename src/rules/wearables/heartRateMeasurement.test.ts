import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { parseHeartRateMeasurement } from './heartRateMeasurement';

test.each([
  ['an 8-bit rate', '0048', 72],
  ['a rate followed by RR intervals', '164B33034003', 75],
  ['a 16-bit rate followed by energy and RR intervals', '1F96002C019A01', 150],
])('reads %s', (_name, hex, expected) => {
  expect(parseHeartRateMeasurement([...Buffer.from(hex, 'hex')])).toBe(expected);
});

test.each([
  ['a rate without skin contact', '0448'],
  ['a rate of zero', '0000'],
  ['a rate of 328', '014801'],
  ['a truncated 16-bit rate', '0148'],
  ['an empty packet', ''],
])('skips %s', (_name, hex) => {
  expect(parseHeartRateMeasurement([...Buffer.from(hex, 'hex')])).toBeUndefined();
});

test('any packet gives a possible rate or none', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(255)), (bytes) => {
      const bpm = parseHeartRateMeasurement(bytes);
      return bpm === undefined || (Number.isInteger(bpm) && bpm >= 25 && bpm <= 250);
    }),
    PROPERTY_OPTIONS,
  );
});
