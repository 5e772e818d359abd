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

/** Splits `query` at spaces and commas into normalized terms, all of which a match must contain. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}
