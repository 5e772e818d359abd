import { z } from 'zod';

import type { PickedVideo } from '@/services/mediaPicker';

import { formatClock } from '../format';
import { createTextSchema } from '../text';

export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_FEEDBACK_LENGTH = 2_000;
const MAX_VIDEO_SIZE_MB = 100;
const BYTES_PER_MB = 2 ** 20;

export const formVideoSchema = z.object({
  exerciseId: z.string().min(1, 'Choose the exercise in this clip'),
  question: createTextSchema(MAX_QUESTION_LENGTH),
});

export const feedbackSchema = z.object({
  feedback: createTextSchema(MAX_FEEDBACK_LENGTH).min(1, 'Write your feedback first'),
});

/** Says which limit a clip exceeds, in the member's words, and nothing for one that can be sent. */
export function describeExceededLimit(
  video: Pick<PickedVideo, 'durationSec' | 'sizeBytes'>,
): string | undefined {
  // Rounded as on the server, because a recording overshoots its limit by a few frames.
  const durationSec = Math.round(video.durationSec);
  const sizeMb = Math.ceil(video.sizeBytes / BYTES_PER_MB);
  if (durationSec > MAX_VIDEO_DURATION_SEC) {
    return `That clip runs for ${formatClock(durationSec)}. Trim it to ${MAX_VIDEO_DURATION_SEC} seconds or less, then choose it again.`;
  }
  if (sizeMb > MAX_VIDEO_SIZE_MB) {
    return `That clip is ${sizeMb} MB, and the limit is ${MAX_VIDEO_SIZE_MB} MB. Trim it, or record at a lower quality.`;
  }
}
