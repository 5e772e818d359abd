import type { NavigationProp } from '@react-navigation/native';

import { PILLAR_TABS } from '@/components/domain/pillars/pillarLabels';
import type { RootRoutes } from '@/navigation/routes';
import type { NotificationLink } from '@/rules/notifications/notificationLink';
import type { NotificationTargetType, Pillar } from '@/store/api/generated';

type Navigation = Pick<NavigationProp<RootRoutes>, 'navigate'>;

/** The server's targets, and those of the local reminders and the workout timer. */
type TargetType = NotificationTargetType | 'pillar' | 'workoutTimer';

const ROUTES: Partial<Record<TargetType, (navigation: Navigation, targetId: string) => void>> = {
  badge: (navigation, badgeType) => navigation.navigate('Badge', { badgeType }),
  workout: (navigation, workoutId) => navigation.navigate('WorkoutDetail', { workoutId }),
  formVideo: (navigation, videoId) => navigation.navigate('FormVideo', { videoId }),
  chatMessage: (navigation) => navigation.navigate('Concierge'),
  routine: (navigation) => navigation.navigate('Tabs', { screen: 'Physical' }, { pop: true }),
  escalation: (navigation, escalationId) => navigation.navigate('Escalation', { escalationId }),
  workoutTimer: (navigation) => navigation.navigate('ActiveWorkout', undefined, { pop: true }),
  pillar: (navigation, pillar) =>
    navigation.navigate('Tabs', { screen: PILLAR_TABS[pillar as Pillar] }, { pop: true }),
};

/** A target that only a newer version of the app knows opens the inbox. */
export function openTarget(navigation: Navigation, { targetType, targetId }: NotificationLink) {
  const openRoute = ROUTES[targetType as TargetType];
  if (openRoute) {
    openRoute(navigation, targetId);
  } else {
    navigation.navigate('Inbox');
  }
}
