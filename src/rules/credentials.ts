import { z } from 'zod';

import { countCharacters } from './text';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const credentialsSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email such as name@example.com'),
  password: z
    .string()
    .refine(
      (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
      `A password has at least ${MIN_PASSWORD_LENGTH} characters`,
    )
    .refine(
      (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
      'That password is too long. Use a shorter one',
    ),
});

/** Accepts a code that was pasted with spaces or a hyphen. */
export const verificationCodeSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email'),
});
