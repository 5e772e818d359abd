import { z } from 'zod';

import { createTextSchema } from '../text';

export const MAX_MESSAGE_LENGTH = 1_000;

/** The form of a post or a comment. */
export const messageSchema = z.object({
  body: createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a few words first'),
});
