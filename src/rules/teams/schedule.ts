import type { LocalDate, Team, TeamStatus } from '@/store/api/generated';

import { formatDate } from '../format';
import { countDaysBetween } from '../localDate';

type Schedule = Pick<Team, 'startDate' | 'endDate'>;

const STATUS_ORDER: TeamStatus[] = ['running', 'upcoming', 'finished'];

/** `startDate` and `endDate` are inclusive. */
export function countChallengeDays({ startDate, endDate }: Schedule): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The server's `status` goes stale at midnight, and in a cached response. */
export function getChallengeStatus({ startDate, endDate }: Schedule, today: LocalDate): TeamStatus {
  if (today < startDate) {
    return 'upcoming';
  }
  return today > endDate ? 'finished' : 'running';
}

/** Puts running challenges first and finished ones last, and otherwise keeps the order. */
export function sortByStatus<Entry extends Schedule>(
  teams: readonly Entry[],
  today: LocalDate,
): Entry[] {
  return STATUS_ORDER.flatMap((status) =>
    teams.filter((team) => getChallengeStatus(team, today) === status),
  );
}

/** Returns the share of the days that have begun. It is below 0 or above 1 outside the dates. */
export function getElapsedFraction(schedule: Schedule, today: LocalDate): number {
  return countChallengeDays({ ...schedule, endDate: today }) / countChallengeDays(schedule);
}

export function describeSchedule(schedule: Schedule, today: LocalDate): string {
  const daysUntilStart = countDaysBetween(today, schedule.startDate);
  const remainingDayCount = countChallengeDays({ ...schedule, startDate: today });
  return {
    upcoming: daysUntilStart === 1 ? 'Starts tomorrow' : `Starts in ${daysUntilStart} days`,
    running: remainingDayCount === 1 ? 'Last day' : `${remainingDayCount} days left`,
    finished: `Finished ${formatDate(schedule.endDate, 'short')}`,
  }[getChallengeStatus(schedule, today)];
}
