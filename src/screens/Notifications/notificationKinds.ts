import type { IconName } from '@/components/ui/Icon';
import type { NotificationKind } from '@/store/api/generated';

interface KindDescription {
  kind: NotificationKind;
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The kinds that have a switch in the settings, with their icons in the inbox. */
export const NOTIFICATION_KINDS: KindDescription[] = [
  {
    kind: 'workoutMilestone',
    icon: 'ribbon-outline',
    title: 'Workout milestones',
    subtitle: 'At 10, 25, 50 and 100',
  },
  {
    kind: 'programWeek',
    icon: 'calendar-outline',
    title: 'Programme weeks',
    subtitle: 'At 4, 8, 12 and 16',
  },
  {
    kind: 'personalRecord',
    icon: 'trophy-outline',
    title: 'Personal records',
    subtitle: 'Each time you set one',
  },
];
