const EXCERPT_WORD_COUNT = 24;
const LEADING_WORD_COUNT = 2;

/** Characters that Unicode does not decompose into the one that members type for them. */
const REPLACEMENTS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', Æ: 'AE', Œ: 'OE', '’': "'" };
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents. Upper case is used because it also unifies ß with ss, and ς with σ. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toUpperCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Splits `query` at spaces and commas into normalized terms, all of which an entry must contain. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}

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
