import { useState } from 'react';

import { TIER_LABELS } from '@/components/domain/membership/tiers';
import { UpgradeSheet } from '@/components/domain/membership/UpgradeSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import type { Tier } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';

import { SettingRow } from './SettingRow';

const TIER_SUMMARIES: Record<Tier, string> = {
  free: 'See what Aligned and Elite add',
  aligned: 'See what Elite adds',
  elite: 'Everything is included',
};

export function MembershipGroup() {
  const { tier } = useAppSelector(selectUser);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="sparkles-outline" color="achievement" />}
          title={`${TIER_LABELS[tier]} plan`}
          subtitle={TIER_SUMMARIES[tier]}
          onPress={() => setIsSheetOpen(true)}
        />
        <SettingRow
          icon="ribbon-outline"
          color="achievement"
          title="Badges"
          subtitle="Earned and still to come"
          route="Badges"
        />
      </RowGroup>
      {isSheetOpen && <UpgradeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
