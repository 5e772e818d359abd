import type { AudioSession, LocalDate, TimeOfDay } from '@/store/api/generated';

import { getDailyItem } from '../localDate';

export const TIMER_MINUTES = [5, 10, 15, 20, 25, 30] as const;

export type TimerMinutes = (typeof TIMER_MINUTES)[number];

interface TimerTrack {
  kind: 'timer';
  id: string;
  title: string;
  minutes: TimerMinutes;
  durationSec: number;
}

/** Something that the player plays. */
export type Track = AudioSession | TimerTrack;

export const TIMER_TITLE = 'Quiet sitting';

export function createTimerTrack(minutes: TimerMinutes): TimerTrack {
  return {
    kind: 'timer',
    id: `timer-${minutes}`,
    title: TIMER_TITLE,
    minutes,
    durationSec: minutes * 60,
  };
}

/** Rotates daily through the titles that the member can play. Afternoon titles suit any hour. */
export function getFeaturedSession(
  sessions: readonly AudioSession[],
  {
    hasFullLibrary,
    timeOfDay,
    localDate,
  }: { hasFullLibrary: boolean; timeOfDay: TimeOfDay; localDate: LocalDate },
): AudioSession | undefined {
  const unlocked = sessions.filter((session) => session.isFree || hasFullLibrary);
  const getSessionFor = (time: TimeOfDay) =>
    getDailyItem(
      unlocked.filter((session) => session.timeOfDay === time),
      localDate,
    );
  return getSessionFor(timeOfDay) ?? getSessionFor('afternoon');
}
