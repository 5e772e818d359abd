import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { EMBLEM_SIZE, LandscapeCard } from '@/components/ui/LandscapeCard';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedResponse } from '@/hooks/useCachedResponse';
import { COACHING_KEY, useGetCoachingQuery } from '@/store/coaching/coachingApi';
import { CARD_RADIUS } from '@/theme/metrics';
import { ACCENT_SCENES } from '@/theme/scenes';

/** The member's coach, or why there is none. */
export function CoachCard() {
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('coaching');
  const query = useGetCoachingQuery();
  const coaching = useCachedResponse(COACHING_KEY, query.data);

  function renderContent() {
    if (!hasFeature) {
      return (
        <Cover
          avatar={<Icon name="lock-closed" color="accent" />}
          overline="Part of Elite"
          title="A coach of your own"
          message="Someone who follows your training, checks your form and answers your questions."
        >
          <Button
            label="See Elite"
            onPress={() => runWithFeature(query.refetch)}
            style={styles.action}
          />
        </Cover>
      );
    }
    if (!coaching) {
      return query.isError ? null : <SkeletonBlock height={212} borderRadius={CARD_RADIUS} />;
    }
    return coaching.coach ? (
      <Cover
        avatar={<MemberAvatar member={coaching.coach} size={EMBLEM_SIZE} />}
        overline="Your coach"
        title={coaching.coach.displayName}
        message="Sees your training, measurements, check-in ratings and shared wearable data. Never your journal or photos."
      />
    ) : (
      <Cover
        avatar={<Icon name="hourglass-outline" color="accent" />}
        overline="Your coach"
        title="Waiting for a coach"
        message="You are matched as soon as one is available. Anything you send now waits for them."
      />
    );
  }

  return (
    <>
      {renderContent()}
      {upgradeSheet}
    </>
  );
}

interface CoverProps {
  avatar: ReactNode;
  overline: string;
  title: string;
  message: string;
  children?: ReactNode;
}

function Cover({ avatar, overline, title, message, children }: CoverProps) {
  return (
    <LandscapeCard scene={ACCENT_SCENES.brand} emblem={avatar}>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text variant="cardTitle" role="heading">
        {title}
      </Text>
      <Text variant="caption">{message}</Text>
      {children}
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({ action: { marginTop: 12 } });
