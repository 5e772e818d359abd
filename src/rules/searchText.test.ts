import fc from 'fast-check';

import { normalizeSearchText, parseSearchTerms } from './searchText';
import { PROPERTY_OPTIONS, unicodeTexts } from './testing/arbitraries';

test('a pasted part of a text finds that text', () => {
  fc.assert(
    fc.property(unicodeTexts, unicodeTexts, unicodeTexts, (before, query, after) => {
      const searchText = normalizeSearchText(before + query + after);
      return parseSearchTerms(query).every((term) => searchText.includes(term));
    }),
    PROPERTY_OPTIONS,
  );
});

test('no search term is empty or holds a separator', () => {
  fc.assert(
    fc.property(fc.oneof(unicodeTexts, fc.string()), (query) =>
      parseSearchTerms(query).every((term) => /^[^\s,]+$/.test(term)),
    ),
    PROPERTY_OPTIONS,
  );
});
