import { useState } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import type { Feature } from '@/store/api/generated';
import { selectHasFeature } from '@/store/member/selectors';

import { UpgradeSheet } from './UpgradeSheet';

/**
 * `runWithFeature` runs an action at once when the member's tier includes `feature`, and otherwise
 * after an upgrade. The screen has to render `upgradeSheet`.
 */
export function useFeatureGate(feature: Feature) {
  const hasFeature = useAppSelector((state) => selectHasFeature(state, feature));
  const [blocked, setBlocked] = useState<{ action: () => void } | null>(null);
  return {
    hasFeature,
    runWithFeature: (action: () => void) => (hasFeature ? action() : setBlocked({ action })),
    upgradeSheet: blocked && (
      <UpgradeSheet
        feature={feature}
        onClose={() => setBlocked(null)}
        onUnlocked={blocked.action}
      />
    ),
  };
}
