import { useNavigation } from '@react-navigation/native';

import { BadgeSummary } from '@/components/domain/badges/BadgeSummary';
import { Card } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { useBadges } from '@/hooks/useBadges';
import { useAppSelector } from '@/hooks/useStore';
import { selectUnsyncedRecord } from '@/store/sync/syncSlice';

/** The badges that a workout earned. The server awards them, so they appear once it has synced. */
export function WorkoutBadges({ workoutId }: { workoutId: string }) {
  const isSynced = useAppSelector(
    (state) => !selectUnsyncedRecord(state, { collection: 'workouts', recordId: workoutId }),
  );
  return isSynced && <EarnedBadgeCards workoutId={workoutId} />;
}

function EarnedBadgeCards({ workoutId }: { workoutId: string }) {
  const navigation = useNavigation();
  const { badges = [] } = useBadges();
  return badges
    .filter((badge) => badge.workoutId === workoutId)
    .map((badge) => (
      <Entrance key={badge.type}>
        <Card onPress={() => navigation.navigate('Badge', { badgeType: badge.type })}>
          <BadgeSummary badge={badge} overline="New badge" />
        </Card>
      </Entrance>
    ));
}
