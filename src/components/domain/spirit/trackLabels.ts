import { formatMinutes } from '@/rules/format';
import type { Track } from '@/rules/spirit/tracks';
import type { AudioKind } from '@/store/api/generated';

export const AUDIO_KIND_LABELS: Record<AudioKind, string> = {
  meditation: 'Meditation',
  breathwork: 'Breathwork',
  reflection: 'Reflection',
};

export const TRACK_KIND_LABELS = { ...AUDIO_KIND_LABELS, timer: 'Timer' };

export function describeTrack({ kind, minutes }: Track): string {
  return `${TRACK_KIND_LABELS[kind]} · ${formatMinutes(minutes)}`;
}

/** Shows at least 1 min for any time played: a practice that finishes an earlier day's can be shorter. */
export function formatPlayedTime(playedSec: number): string {
  return formatMinutes(playedSec > 0 ? Math.max(playedSec / 60, 1) : 0);
}
