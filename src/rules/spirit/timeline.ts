import type { AudioTimeline, BreathPhase } from '@/store/api/generated';

/** A caption outlasts its speech by this long, unless the next one starts. */
const CAPTION_HOLD_SEC = 4;

export function findCaptionText(timeline: AudioTimeline, positionSec: number): string | undefined {
  const caption = timeline.captions.findLast(({ startSec }) => startSec <= positionSec);
  return caption && positionSec < caption.endSec + CAPTION_HOLD_SEC ? caption.text : undefined;
}

export function findBreathPhase(
  phases: readonly BreathPhase[],
  positionSec: number,
): BreathPhase | undefined {
  return phases.find(({ startSec, endSec }) => startSec <= positionSec && positionSec < endSec);
}

/** Returns how full the lungs are at `positionSec`, from 0 to 1. Outside paced breathing it is 0. */
export function computeBreathLevel(phases: readonly BreathPhase[], positionSec: number): number {
  const phase = findBreathPhase(phases, positionSec);
  if (!phase) {
    return 0;
  }
  const progress = (positionSec - phase.startSec) / (phase.endSec - phase.startSec);
  const eased = (1 - Math.cos(progress * Math.PI)) / 2;
  return { inhale: eased, holdFull: 1, exhale: 1 - eased, holdEmpty: 0 }[phase.action];
}
