import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useShowToast } from '@/components/ui/ToastHost';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { PaidTier } from '@/services/billing';
import type { Feature, Tier } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { purchaseTier, restoreTier } from '@/store/billing/purchases';
import { selectCatalog, selectUser } from '@/store/member/selectors';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { TierComparison } from './TierComparison';
import { FEATURE_DESCRIPTIONS, TIER_LABELS } from './tiers';

interface UpgradeSheetProps {
  /** The locked feature that opened the sheet. Without it, the sheet just compares the tiers. */
  feature?: Feature;
  onClose: () => void;
  /** Called after `onClose` when the member has gained `feature`. */
  onUnlocked?: () => void;
}

export function UpgradeSheet({ feature, onClose, onUnlocked }: UpgradeSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const currentTier = useAppSelector(selectUser).tier;
  const { entitlements } = useAppSelector(selectCatalog);
  const entitlement = entitlements.find((candidate) => candidate.feature === feature);
  const includesFeature = (tier: Tier) => entitlement?.tiers.includes(tier) ?? true;
  const [selectedTier, setSelectedTier] = useState<PaidTier>(
    currentTier === 'free' && includesFeature('aligned') ? 'aligned' : 'elite',
  );
  const [pendingRequest, setPendingRequest] = useState<'purchase' | 'restore'>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleTierReceived(tier: Tier) {
    if (tier === 'free') {
      setErrorMessage('No earlier purchase was found.');
    } else if (!includesFeature(tier)) {
      setErrorMessage(`You’re on ${TIER_LABELS[tier]}, which doesn’t include this.`);
    } else if (onUnlocked) {
      onClose();
      onUnlocked();
    } else {
      onClose();
      showToast({ message: `You’re on ${TIER_LABELS[tier]}.` });
    }
  }

  async function sendBillingRequest(request: 'purchase' | 'restore') {
    setPendingRequest(request);
    setErrorMessage(undefined);
    try {
      if (request === 'restore') {
        handleTierReceived(await dispatch(restoreTier()));
      } else if ((await dispatch(purchaseTier(selectedTier))) === 'purchased') {
        handleTierReceived(selectedTier);
      }
    } catch (error) {
      setErrorMessage(`That didn’t go through. ${describeError(error)}`);
    }
    setPendingRequest(undefined);
  }

  return (
    <Sheet title={feature ? FEATURE_DESCRIPTIONS[feature].headline : 'Plans'} onClose={onClose}>
      <TierComparison value={selectedTier} onChange={setSelectedTier} />
      <ErrorText message={errorMessage} />
      <Column gap={4}>
        <PurchaseAction
          tier={selectedTier}
          isBusy={pendingRequest === 'purchase'}
          onPress={() => sendBillingRequest('purchase')}
        />
        <Button
          variant="text"
          label="Restore purchase"
          isBusy={pendingRequest === 'restore'}
          isDisabled={pendingRequest === 'purchase'}
          onPress={() => sendBillingRequest('restore')}
        />
      </Column>
    </Sheet>
  );
}

interface PurchaseActionProps {
  tier: PaidTier;
  isBusy: boolean;
  onPress: () => void;
}

/** The button that buys `tier`, or the reason why it cannot be bought. */
function PurchaseAction({ tier, ...buttonProps }: PurchaseActionProps) {
  const { billing } = useServices();
  const currentTier = useAppSelector(selectUser).tier;
  const isOffline = useAppSelector(selectIsOffline);
  if (currentTier === tier || currentTier === 'elite') {
    return <Notice icon="checkmark-circle-outline" message="Your plan already includes this." />;
  }
  if (!billing.arePurchasesOpen) {
    return <Notice message="Purchases are not open yet." />;
  }
  if (isOffline) {
    return <Notice icon="cloud-offline-outline" message="You’re offline. Connect to upgrade." />;
  }
  return <Button label={`Upgrade to ${TIER_LABELS[tier]}`} {...buttonProps} />;
}
