import { normalizeSearchText } from './searchText';

const EXCERPT_WORD_COUNT = 24;
const LEADING_WORD_COUNT = 2;

/** Returns one line of `body`, starting just before the first word that contains one of `terms`. */
export function createExcerpt(body: string, terms: readonly string[]): string {
  const words = body.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => normalizeSearchText(word).includes(term)),
  );
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
