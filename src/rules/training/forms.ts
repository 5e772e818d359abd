import { z } from 'zod';

import type { CustomExerciseInput, Muscle, Prescription, WeightUnit } from '@/store/api/generated';

import { createTextSchema } from '../text';
import { parseSetField, type SetFieldName } from './setFields';

export const MAX_NOTE_LENGTH = 500;
const MAX_NAME_LENGTH = 80;
const MAX_ROUTINE_EXERCISE_COUNT = 50;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');

export const exerciseNoteSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });

export const routineSchema = z.object({
  name: nameSchema,
  prescriptions: z
    .array(z.custom<Prescription>())
    .min(1, 'Add at least one exercise')
    .max(MAX_ROUTINE_EXERCISE_COUNT, `Keep it to ${MAX_ROUTINE_EXERCISE_COUNT} exercises`),
});

export const customExerciseSchema = z.object({
  name: nameSchema,
  muscles: z.array(z.custom<Muscle>()).min(1, 'Choose at least one muscle'),
  mode: z.custom<CustomExerciseInput['mode']>(),
  loadType: z.custom<CustomExerciseInput['loadType']>(),
  movementPattern: z.custom<CustomExerciseInput['movementPattern']>(),
  equipment: z.custom<CustomExerciseInput['equipment']>(),
  loadsParts: z.custom<CustomExerciseInput['loadsParts']>(),
});

/** Parses the typed values of a set. The fields that its load type lacks are absent. */
export function createSetSchema(unit: WeightUnit) {
  const createFieldSchema = (field: SetFieldName) =>
    z
      .string()
      .transform((text, context) => {
        const result = parseSetField(field, text, unit);
        if (result.isValid) return result.value;
        context.addIssue(result.message);
        return z.NEVER;
      })
      .optional();
  return z.object({
    weightKg: createFieldSchema('weightKg'),
    reps: createFieldSchema('reps'),
    durationSec: createFieldSchema('durationSec'),
  });
}
