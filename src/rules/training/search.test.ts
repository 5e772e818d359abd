import fc from 'fast-check';

import { PROPERTY_OPTIONS, unicodeTexts } from '../testing/arbitraries';
import { searchExercises } from './search';
import { EXERCISES, getExercise } from './testing/fixtures';

test.each([
  ['BENCH PRESS', 'bench-press'],
  ['  press   bench ', 'bench-press'],
  ['bénch prèss', 'bench-press'],
  ['Bench Press (Barbell)', 'bench-press'],
  ['deadlift', 'deadlift'],
  ['pull ups', 'pull-up'],
  ['pullup', 'pull-up'],
  ['pushups', 'push-up'],
  ['db curl', 'dumbbell-curl'],
  ['rdl', 'romanian-deadlift'],
  ["farmer's", 'farmers-carry'],
  ['hamm', 'hammer-curl'],
  ['quads machine press', 'leg-press'],
])('ranks first for %j the exercise %s', (query, expected) => {
  expect(searchExercises(EXERCISES, query)[0].id).toBe(expected);
});

test.each([
  ['Développé couché', 'developpe'],
  ['Fußheben', 'fussheben'],
  ['Markløft', 'markloft'],
  ['DB fly', 'db fly'],
  ['Жим лёжа', 'жим'],
])('finds the name %s by %s', (name, query) => {
  expect(searchExercises([{ ...getExercise('bench-press'), name }], query)).toHaveLength(1);
});

test('does not read abs as a prefix of abduction', () => {
  expect(searchExercises(EXERCISES, 'abs')).not.toContain(getExercise('machine-hip-abduction'));
});

test('returns every exercise in order for a blank query', () => {
  expect(searchExercises(EXERCISES, ' ')).toEqual(EXERCISES);
});

test('returns nothing when one term does not match', () => {
  expect(searchExercises(EXERCISES, 'bench xylophone')).toEqual([]);
});

test('an exercise with any name is found by that name', () => {
  fc.assert(
    fc.property(
      fc.oneof(unicodeTexts, fc.stringMatching(/^(DB|KB|RDL|OHP|Abs|Ups| )+$/)),
      (name) => {
        expect(searchExercises([{ ...getExercise('bench-press'), name }], name)).toHaveLength(1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
