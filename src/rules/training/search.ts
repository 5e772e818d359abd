import type { Exercise } from '@/store/api/generated';

import { normalizeSearchText } from '../searchText';
import { GROUP_BY_MUSCLE } from './muscles';

const ABBREVIATIONS = new Map([
  ['BB', ['BARBELL']],
  ['DB', ['DUMBBELL']],
  ['KB', ['KETTLEBELL']],
  ['OHP', ['OVERHEAD', 'PRESS']],
  ['RDL', ['ROMANIAN', 'DEADLIFT']],
]);

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replaceAll("'", '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

/** Expands abbreviations and drops the plural `s` of `curls` or `ups`, but not of `abs`. */
function parseQuery(query: string): string[] {
  return splitWords(query).flatMap((word) => {
    const singular = word.replace(/(..[^S]|UP)S$/, '$1');
    return ABBREVIATIONS.get(singular) ?? singular;
  });
}

/** A term matches from the start of a word and may span words: `pullup` matches `pull up`. */
function matchesAllTerms(words: string[], terms: string[]): boolean {
  const suffixes = words.map((_, index) => words.slice(index).join(''));
  return terms.every((term) => suffixes.some((suffix) => suffix.startsWith(term)));
}

function listAttributeWords({ muscles, equipment }: Exercise): string[] {
  const attributes = [
    ...muscles,
    ...muscles.map((muscle) => GROUP_BY_MUSCLE[muscle]),
    ...equipment,
  ];
  return splitWords(attributes.join(' ').replace(/[A-Z]/g, ' $&'));
}

/** Scores 3 for the whole name, 2 for part of it, 1 with muscles or equipment, 0 for no match. */
function scoreMatch(exercise: Exercise, terms: string[]): number {
  const nameWords = splitWords(exercise.name);
  const isWholeName = nameWords.join('').length === terms.join('').length;
  if (matchesAllTerms(nameWords, terms)) return isWholeName ? 3 : 2;
  // A member's own name can hold an abbreviation, which `terms` hold expanded.
  const allWords = [...nameWords, ...parseQuery(exercise.name), ...listAttributeWords(exercise)];
  return matchesAllTerms(allWords, terms) ? 1 : 0;
}

/** Searches regardless of case, accents and word order. An empty `query` matches everything. */
export function searchExercises(exercises: readonly Exercise[], query: string): Exercise[] {
  const terms = parseQuery(query);
  return exercises
    .map((exercise) => ({ exercise, score: scoreMatch(exercise, terms) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ exercise }) => exercise);
}

export function sortByName(exercises: readonly Exercise[]): Exercise[] {
  const collator = new Intl.Collator();
  return [...exercises].sort((left, right) => collator.compare(left.name, right.name));
}
