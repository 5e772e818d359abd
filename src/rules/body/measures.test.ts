import { createMetricSchema, formatChange, getDisplayUnit, toMetricFormValues } from './measures';

const BLANK_FORM = { date: '2027-01-08', weightKg: '', bodyFatPct: '', waistCm: '' };

const parseForm = (values, unit = 'kg') =>
  createMetricSchema(unit).safeParse({ ...BLANK_FORM, ...values });

test.each(['82,4', '82.4', ' 82,40 '])('the weight "%s" is 82.4 kg', (weightKg) => {
  expect(parseForm({ weightKg }).data).toEqual({ date: '2027-01-08', weightKg: 82.4 });
});

test('pounds and inches are stored as kilograms and centimeters', () => {
  expect(parseForm({ weightKg: '180', waistCm: '33' }, 'lb').data).toMatchObject({
    weightKg: expect.closeTo(81.647),
    waistCm: expect.closeTo(83.82),
  });
});

test('values typed in pounds and inches round-trip unchanged', () => {
  const expected = { ...BLANK_FORM, weightKg: '181.6', bodyFatPct: '21.5', waistCm: '33.25' };

  expect(toMetricFormValues(parseForm(expected, 'lb').data, 'lb')).toEqual(expected);
});

test.each([
  [{}, 'kg', 'Enter your weight, body fat or waist'],
  [{ weightKg: '501' }, 'kg', 'Enter a number from 1 to 500\u00a0kg'],
  [{ weightKg: '1200' }, 'lb', 'Enter a number from 3 to 1102\u00a0lb'],
  [{ weightKg: '82,400' }, 'kg', 'Use up to two decimals'],
  [{ bodyFatPct: '0' }, 'kg', 'Enter a number from 1 to 80%'],
  [{ waistCm: 'slim' }, 'lb', 'Enter a number from 8 to 118\u00a0in'],
])('%j in %s is rejected with "%s"', (values, unit, expected) => {
  expect(parseForm(values, unit).error.issues.map(({ message }) => message)).toEqual([expected]);
});

test.each([
  [0.44, '+0.4\u00a0kg'],
  [-2, '−2\u00a0kg'],
  [-0.04, 'No change'],
])('a change of %d kg reads "%s"', (change, expected) => {
  expect(formatChange(change, getDisplayUnit('weightKg', 'kg'))).toBe(expected);
});
