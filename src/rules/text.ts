import { z } from 'zod';

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A form field of at most `maxCharacterCount` characters, without surrounding spaces. */
export function createTextSchema(maxCharacterCount: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxCharacterCount,
      `Keep it to ${maxCharacterCount.toLocaleString()} characters`,
    );
}
