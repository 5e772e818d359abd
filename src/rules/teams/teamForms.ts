import { z } from 'zod';

import { createTextSchema } from '../text';
import { countChallengeDays } from './schedule';

export const MAX_TEAM_NAME_LENGTH = 60;
const MAX_DAY_COUNT = 366;
const CODE_LENGTH = 6;

export const teamCodeSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .length(CODE_LENGTH, `A code has ${CODE_LENGTH} letters and numbers`),
});

export const teamSchema = z
  .object({
    name: createTextSchema(MAX_TEAM_NAME_LENGTH).min(1, 'Give the challenge a name'),
    metric: z.enum(['workouts', 'alignment']),
    startDate: z.string(),
    endDate: z.string(),
  })
  .refine((team) => countChallengeDays(team) >= 1, {
    path: ['endDate'],
    error: 'The end date can’t be before the start date',
  })
  .refine((team) => countChallengeDays(team) <= MAX_DAY_COUNT, {
    path: ['endDate'],
    error: 'A challenge can last up to a year',
  });
