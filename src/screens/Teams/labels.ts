import type { IconName } from '@/components/ui/Icon';
import { formatCount } from '@/rules/format';
import { describeSchedule } from '@/rules/teams/schedule';
import type { LeaderboardRow, LocalDate, Team, TeamMetric } from '@/store/api/generated';

export const TEAM_METRICS: Record<
  TeamMetric,
  { label: string; unit: string; icon: IconName; explanation: string }
> = {
  workouts: {
    label: 'Workouts',
    unit: 'workout',
    icon: 'barbell-outline',
    explanation: 'Every finished workout counts.',
  },
  alignment: {
    label: 'Alignment',
    unit: 'point',
    icon: 'sync-outline',
    explanation: 'Daily scores add up, without the recovery bonus.',
  },
};

/** Formats `Workouts · 24 people · 23 days left`. */
export function describeTeam(team: Team, today: LocalDate): string {
  const memberCount = formatCount(team.memberCount, 'person', 'people');
  return `${TEAM_METRICS[team.metric].label} · ${memberCount} · ${describeSchedule(team, today)}`;
}

export function formatTeamTotal(total: number, metric: TeamMetric): string {
  return formatCount(total, TEAM_METRICS[metric].unit);
}

/** A row as a screen reader says it: `Rank 2, Jonas, 7 workouts`. */
export function describeRank(
  { rank, total }: LeaderboardRow,
  name: string,
  metric: TeamMetric,
): string {
  return `Rank ${rank}, ${name}, ${formatTeamTotal(total, metric)}`;
}
