import { parseISO, startOfWeek } from 'date-fns';
import { z } from 'zod';

import type { CheckInKind, LocalDate, User } from '@/store/api/generated';

import { getLocalDate, toLocalDate } from './localDate';
import { createTextSchema } from './text';

export const MAX_DAILY_NOTE_LENGTH = 280;
export const MAX_REFLECTION_LENGTH = 2_000;
export const MAX_INTENTION_LENGTH = 140;

const ratingSchema = z.number('Choose one');

export const dailyCheckInSchema = z.object({
  mood: ratingSchema,
  energy: ratingSchema,
  soreness: ratingSchema,
  note: createTextSchema(MAX_DAILY_NOTE_LENGTH),
});

export const weeklyCheckInSchema = dailyCheckInSchema.extend({
  note: createTextSchema(MAX_REFLECTION_LENGTH),
  intention: createTextSchema(MAX_INTENTION_LENGTH).min(1, 'Set an intention for the week'),
});

export type WeeklyAnswers = z.infer<typeof weeklyCheckInSchema>;

export function wasMemberOn(user: Pick<User, 'createdAt' | 'timeZone'>, date: LocalDate): boolean {
  return getLocalDate(new Date(user.createdAt), user.timeZone) <= date;
}

/** A daily check-in belongs to `today`, and a weekly one to the latest Sunday. */
export function getCheckInPeriod(kind: CheckInKind, today: LocalDate) {
  const sunday = toLocalDate(startOfWeek(parseISO(today), { weekStartsOn: 0 }));
  return { kind, localDate: kind === 'weekly' ? sunday : today };
}
