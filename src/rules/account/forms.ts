import { z } from 'zod';

import { credentialsSchema } from '../credentials';

const passwordSchema = credentialsSchema.shape.password;

export const passwordConfirmationSchema = z.object({ password: passwordSchema });

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: passwordSchema })
  .refine(({ currentPassword, newPassword }) => newPassword !== currentPassword, {
    path: ['newPassword'],
    message: 'Choose a different password from your current one',
  });
