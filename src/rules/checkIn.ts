import { parseISO, startOfWeek } from 'date-fns';
import { z } from 'zod';

import type { CheckInKind, LocalDate } from '@/store/api/generated';

import { toLocalDate } from './localDate';
import { createTextSchema } from './text';

export const MAX_DAILY_NOTE_LENGTH = 280;

const ratingSchema = z.number('Choose one');

export const dailyCheckInSchema = z.object({
  mood: ratingSchema,
  energy: ratingSchema,
  soreness: ratingSchema,
  note: createTextSchema(MAX_DAILY_NOTE_LENGTH),
});

/** A daily check-in belongs to `today`, and a weekly one to the latest Sunday. */
export function getCheckInPeriod(kind: CheckInKind, today: LocalDate) {
  const sunday = toLocalDate(startOfWeek(parseISO(today), { weekStartsOn: 0 }));
  return { kind, localDate: kind === 'weekly' ? sunday : today };
}
