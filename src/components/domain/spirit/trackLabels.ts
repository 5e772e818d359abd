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

export function formatPlayedTime(playedSec: number): string {
  return formatMinutes(playedSec / 60);
}
