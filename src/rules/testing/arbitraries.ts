import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

export const unicodeTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
);

/** Mostly digits and separators, since arbitrary text is almost never a number. */
export const numberLikeTexts = fc.oneof(
  { weight: 1, arbitrary: unicodeTexts },
  {
    weight: 4,
    arbitrary: fc.string({ unit: fc.constantFrom(..."0011259٦５𝟗.,: '-+e"), maxLength: 8 }),
  },
);
