import type { LocalDate } from '@/store/api/generated';

/** A format keeps the zone in which it was made, and the device's changes when the member travels. */
const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });

/** On Hermes, `toLocaleString` builds a native formatter for every call. */
const COUNT_FORMAT = new Intl.NumberFormat();

const NO_BREAK_SPACE = '\u00a0';

const DATE_FORMATS = {
  /** Friday 8 January */
  long: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
  /** 8 Jan 2027 */
  medium: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
  /** 8 Jan */
  short: createDateFormat({ day: 'numeric', month: 'short' }),
  /** January 2027 */
  month: createDateFormat({ month: 'long', year: 'numeric' }),
  /** Fri */
  weekday: createDateFormat({ weekday: 'short' }),
  /** F */
  weekdayInitial: createDateFormat({ weekday: 'narrow' }),
};

/** Formats in the device's locale. The examples above are en-GB. */
export function formatDate(localDate: LocalDate, style: keyof typeof DATE_FORMATS): string {
  return DATE_FORMATS[style].format(new Date(localDate));
}

/** Formats an inclusive range, naming each year once: 8 Jan to 16 Jan 2027. */
export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  const last = formatDate(lastDate, 'medium');
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return firstDate === lastDate
    ? last
    : `${formatDate(firstDate, isSameYear ? 'short' : 'medium')} to ${last}`;
}

/** Formats the time of day of an ISO `instant` in `timeZone`, by default the device's. */
export function formatTime(instant: string, timeZone?: string): string {
  return new Date(instant).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

/** Formats a timer value: 1:24, or 1:02:05 from an hour up. */
export function formatClock(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = String(wholeSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Joins `value` and `unit` so that no line breaks between them. For display only, never for parsing. */
export function formatQuantity(value: number | string, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/** Formats a length of time: 51 min, 2 h or 7 h 40. */
export function formatMinutes(durationMin: number): string {
  const wholeMin = Math.round(durationMin);
  if (wholeMin < 60) {
    return formatQuantity(wholeMin, 'min');
  }
  const hours = formatQuantity(Math.floor(wholeMin / 60), 'h');
  const minutes = String(wholeMin % 60).padStart(2, '0');
  return wholeMin % 60 === 0 ? hours : `${hours}${NO_BREAK_SPACE}${minutes}`;
}

/** Formats a count with its noun: 1 set, 3 sets, 1,200 entries. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** Joins words as a sentence does: "chest, back and arms". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
