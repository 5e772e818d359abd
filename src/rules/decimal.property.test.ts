import fc from 'fast-check';

import { parseDecimal } from './decimal';
import { numberLikeTexts, PROPERTY_OPTIONS } from './testing/arbitraries';

const LOCALES = ['en-GB', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG', 'fa-IR', 'mr-IN', 'bn-BD'];

test('any text gives a finite number or an error', () => {
  fc.assert(
    fc.property(numberLikeTexts, (text) => {
      const result = parseDecimal(text);
      return !result.isValid || Number.isFinite(result.value);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(LOCALES)('reads back every number that %s writes with two decimals', (locale) => {
  const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const values = fc.nat(9_999_999).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(values, (value) => {
      expect(parseDecimal(format.format(value))).toEqual({ isValid: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});

test('exchanging commas and full stops never changes the result', () => {
  const texts = fc.stringMatching(/^[\d., ]{1,10}$/);
  fc.assert(
    fc.property(texts, (text) => {
      const exchanged = text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
      expect(parseDecimal(exchanged)).toEqual(parseDecimal(text));
    }),
    PROPERTY_OPTIONS,
  );
});
