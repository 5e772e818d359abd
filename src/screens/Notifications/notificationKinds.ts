import type { IconName } from '@/components/ui/Icon';
import type { NotificationKind } from '@/store/api/generated';
import { selectHasFeature, selectUser } from '@/store/member/selectors';
import type { RootState } from '@/store/rootReducer';

interface KindDescription {
  kind: NotificationKind;
  icon: IconName;
  title: string;
  subtitle: string;
  /** Whether the member can receive this kind. Without it, everyone can. */
  selectIsRecipient?: (state: RootState) => boolean;
}

const selectIsCoached = (state: RootState) => selectHasFeature(state, 'coaching');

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
  {
    kind: 'coachFeedback',
    icon: 'videocam-outline',
    title: 'Video feedback',
    subtitle: 'When your coach reviews a clip',
    selectIsRecipient: selectIsCoached,
  },
  {
    kind: 'coachReply',
    icon: 'chatbubble-outline',
    title: 'Coach replies',
    subtitle: 'When your coach answers you',
    selectIsRecipient: selectIsCoached,
  },
  {
    kind: 'routineAssigned',
    icon: 'bookmark-outline',
    title: 'New routines',
    subtitle: 'When your coach assigns one',
    selectIsRecipient: selectIsCoached,
  },
  {
    kind: 'escalation',
    icon: 'flag-outline',
    title: 'Escalations',
    subtitle: 'When one of your members needs you',
    selectIsRecipient: (state) => selectUser(state).role === 'coach',
  },
];

/** Compare the result with `shallowEqual`. */
export const selectReceivedKinds = (state: RootState) =>
  NOTIFICATION_KINDS.filter(({ selectIsRecipient }) => selectIsRecipient?.(state) ?? true);
