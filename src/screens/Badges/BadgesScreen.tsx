import { BadgeSummary } from '@/components/domain/badges/BadgeSummary';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Card } from '@/components/ui/Card';
import { listOptions } from '@/components/ui/Chips';
import { Entrance } from '@/components/ui/Entrance';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useBadges } from '@/hooks/useBadges';
import { findNextBadge, getProgressFraction, isEarned } from '@/rules/badges/progress';
import type { Badge } from '@/store/api/generated';
import { CARD_RADIUS } from '@/theme/metrics';

import { BadgeGrid } from './BadgeGrid';
import { BADGE_CATEGORIES, describeBadgeProgress } from './labels';

export function BadgesScreen() {
  const { badges, query } = useBadges();
  const nextBadge = badges && findNextBadge(badges);
  const skeleton = (
    <>
      <SkeletonRows rowCount={1} />
      <SkeletonBlock height={260} borderRadius={CARD_RADIUS} />
      <SkeletonBlock height={150} borderRadius={CARD_RADIUS} />
    </>
  );
  return (
    <Screen header={<OnlineTopBar />} onRefresh={query.refetch}>
      <ScreenTitle
        title="Badges"
        description={badges && `${badges.filter(isEarned).length} of ${badges.length} earned`}
      />
      <QueryStatus query={query} hasContent={badges !== undefined} skeleton={skeleton} />
      {nextBadge && <NextBadgeCard badge={nextBadge} />}
      {badges &&
        listOptions(BADGE_CATEGORIES).map((category, index) => (
          <Entrance key={category} index={index}>
            <BadgeGrid
              label={BADGE_CATEGORIES[category].label}
              badges={badges.filter((badge) => badge.category === category)}
            />
          </Entrance>
        ))}
    </Screen>
  );
}

function NextBadgeCard({ badge }: { badge: Badge }) {
  return (
    <Card>
      <Column gap={12}>
        <BadgeSummary badge={badge} overline="Next up" caption={describeBadgeProgress(badge)} />
        <ProgressBar
          label="Progress to the next badge"
          fraction={getProgressFraction(badge)}
          color="achievement"
        />
      </Column>
    </Card>
  );
}
