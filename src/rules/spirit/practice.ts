import { z } from 'zod';

import type { PlayerStatus } from '@/services/audioPlayer';

import { MAX_BODY_LENGTH } from '../journal';
import { createTextSchema } from '../text';

/** How often a playing track reports its position, in the foreground. */
export const STATUS_INTERVAL_MS = 250;

/** A practice shorter than this is left out of the history. */
export const MIN_RECORDED_SEC = 60;

const COMPLETION_PERCENT = 80;

/** Covers statuses that are delivered late or in a burst. */
const JUMP_TOLERANCE_SEC = 1;

export interface PlayerSample extends PlayerStatus {
  receivedAtMs: number;
}

export function isPracticeComplete(playedSec: number, durationSec: number): boolean {
  return Math.floor(playedSec) * 100 >= durationSec * COMPLETION_PERCENT;
}

/**
 * Returns the `durationSec` of a practice that continues a track after `earlierSec` were saved on
 * other days. The server then completes it when both together reach 80% of `trackDurationSec`.
 */
export function computeContinuedDurationSec(trackDurationSec: number, earlierSec: number): number {
  return Math.max(trackDurationSec - Math.ceil((earlierSec * 100) / COMPLETION_PERCENT), 1);
}

/**
 * Returns the audio played between two statuses, however far apart they are. A position that
 * advances faster than the clock is a seek, from the app or the lock screen, and counts only the elapsed time.
 */
export function measurePlayedSec(previous: PlayerSample, next: PlayerSample): number {
  if (previous.state !== 'playing') {
    return 0;
  }
  const advancedSec = Math.max(next.positionSec - previous.positionSec, 0);
  const elapsedSec = Math.max(next.receivedAtMs - previous.receivedAtMs, 0) / 1000;
  const playableSec = elapsedSec * previous.playbackRate;
  return advancedSec > playableSec + JUMP_TOLERANCE_SEC ? playableSec : advancedSec;
}

export const reflectionSchema = z.object({ answer: createTextSchema(MAX_BODY_LENGTH) });
