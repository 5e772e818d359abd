import {
  countWords,
  entryTextSchema,
  getEntryTitle,
  replaceGratitudeLine,
  splitGratitudeFields,
  toEntryFields,
} from './journal';
import { createExcerpt } from './journalSearch';
import { parseSearchTerms } from './searchText';

const catalog = {
  journalPrompts: [{ id: 'rest', text: 'What rested you?' }],
  mindsetExercises: [{ id: 'rest', title: 'Permission to rest', prompt: 'When did you stop?' }],
};

test.each([
  ['', 0],
  ['  one\ntwo   three ', 3],
  ['שלום עולם', 2],
])('counts the words of %j as %i', (text, expected) => {
  expect(countWords(text)).toBe(expected);
});

test.each([
  [50_000, true],
  [50_001, false],
])('a body of %i emoji has validity %s', (count, expected) => {
  expect(entryTextSchema.safeParse({ title: '', body: '🌿'.repeat(count) }).success).toBe(expected);
});

test.each([
  [{ kind: 'journal', promptId: 'rest', title: 'Sunday' }, 'Sunday'],
  [{ kind: 'journal', promptId: 'rest', title: ' ' }, 'What rested you?'],
  [{ kind: 'mindset', promptId: 'rest' }, 'Permission to rest'],
  [{ kind: 'mindset', promptId: 'removed' }, 'Mindset exercise'],
  [{ kind: 'gratitude' }, 'Three good things'],
])('the title of %j is %s', (topic, expected) => {
  expect(getEntryTitle(topic, catalog)).toBe(expected);
});

test('an untitled answer to a prompt stores the prompt as its title', () => {
  const actual = toEntryFields(
    { kind: 'journal', promptId: 'rest' },
    { title: '', body: 'A nap' },
    catalog,
  );

  expect(actual.title).toBe('What rested you?');
});

test('text pasted with a line break stays in its gratitude field', () => {
  const body = replaceGratitudeLine('', 1, 'warm\r\nbread');

  expect(splitGratitudeFields(body)).toEqual(['', 'warm bread', '']);
});

test('blank gratitude fields are not stored', () => {
  const actual = toEntryFields(
    { kind: 'gratitude' },
    { title: '', body: 'frost \n\nsoup' },
    catalog,
  );

  expect(actual.body).toBe('frost\nsoup');
});

test('an excerpt starts two words before the first match', () => {
  const actual = createExcerpt(
    'We walked a long way\nto the Café by the river',
    parseSearchTerms('cafe'),
  );

  expect(actual).toBe('…to the Café by the river');
});
