type DecimalError = 'empty' | 'notANumber' | 'ambiguousSeparator';
type DecimalResult = { isValid: true; value: number } | { isValid: false; error: DecimalError };

const UNICODE_DIGIT = /\p{Nd}/u;
/** `1,250` and `1.250` are 1250 in some locales and 1.25 in others. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the thousands separator, which must differ from the decimal separator. */
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const MAX_TEXT_LENGTH = 40;

/** Unicode encodes the digits of every script as a contiguous run from zero to nine. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (UNICODE_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function normalizeNumberText(text: string): string {
  return text
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(/[٫．]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[٬’]/g, "'")
    .replace(/−/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1');
}

/** Parses a typed number identically in every locale: `65,5` and `65.5` are both 65.5. */
export function parseDecimal(text: string): DecimalResult {
  const trimmed = text.trim();
  if (trimmed === '') return { isValid: false, error: 'empty' };
  if (trimmed.length > MAX_TEXT_LENGTH) return { isValid: false, error: 'notANumber' };

  const normalized = normalizeNumberText(trimmed);
  if (AMBIGUOUS_NUMBER.test(normalized)) return { isValid: false, error: 'ambiguousSeparator' };

  const thousandsSeparator = GROUPED_NUMBER.exec(normalized)?.[1];
  const ungrouped = thousandsSeparator ? normalized.replaceAll(thousandsSeparator, '') : normalized;
  if (!UNGROUPED_NUMBER.test(ungrouped)) return { isValid: false, error: 'notANumber' };
  return { isValid: true, value: Number(ungrouped.replace(',', '.')) };
}

/** Returns undefined unless `text` is a whole number from `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | undefined {
  const result = parseDecimal(text);
  if (!result.isValid || !Number.isInteger(result.value)) return undefined;
  return result.value >= min && result.value <= max ? result.value : undefined;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
