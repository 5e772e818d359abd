import { parseDecimal } from './decimal';

test.each([
  ['65.5', 65.5],
  ['65,5', 65.5],
  ['  65 ', 65],
  ['65, 5', 65.5],
  ['65.', 65],
  [',5', 0.5],
  ['0,125', 0.125],
  ['-5', -5],
  ['1 250', 1250],
  ['1\u202f250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,250,000', 1250000],
  ['٦٥٫٥', 65.5],
  ['۶۵', 65],
  ['६५.५', 65.5],
  ['６５．５', 65.5],
])('parses %j as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ isValid: true, value });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['1,250', 'ambiguousSeparator'],
  ['1.250', 'ambiguousSeparator'],
  ['abc', 'notANumber'],
  ['.', 'notANumber'],
  ['6 5', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['1,250,5', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['9'.repeat(41), 'notANumber'],
])('rejects %j as %s', (text, error) => {
  expect(parseDecimal(text)).toEqual({ isValid: false, error });
});
