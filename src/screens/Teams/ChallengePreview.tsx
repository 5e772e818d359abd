import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import { countChallengeDays } from '@/rules/teams/schedule';
import type { TeamInput } from '@/store/api/generated';
import { ACCENT_SCENES } from '@/theme/scenes';

import { TEAM_METRICS } from './labels';

/** The challenge as the editor's fields describe it. */
export function ChallengePreview({ name, metric, ...schedule }: Omit<TeamInput, 'id'>) {
  const dayCount = countChallengeDays(schedule);
  const hasName = name.trim() !== '';
  return (
    <LandscapeCard scene={ACCENT_SCENES.brand} aspectRatio={8.5}>
      <Text
        variant="cardTitle"
        color={hasName ? 'foreground' : 'foregroundSubtle'}
        numberOfLines={1}
      >
        {hasName ? name : 'Your challenge'}
      </Text>
      <Text variant="caption">
        {TEAM_METRICS[metric].label}
        {dayCount > 0 && ` · ${formatCount(dayCount, 'day')}`}
      </Text>
    </LandscapeCard>
  );
}
