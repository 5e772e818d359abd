import { useNavigation } from '@react-navigation/native';

import { useOpenPlayer } from '@/components/domain/spirit/useOpenPlayer';
import type { IconName } from '@/components/ui/Icon';
import { useAppSelector } from '@/hooks/useStore';
import type { TabRoutes } from '@/navigation/routes';
import type { ChatAction, ChatActionType } from '@/store/api/generated';
import { selectCatalog, selectHasFeature } from '@/store/member/selectors';

export const ACTION_ICONS: Record<ChatActionType, IconName> = {
  openToday: 'sunny-outline',
  openPhysical: 'barbell-outline',
  openMental: 'book-outline',
  openSpirit: 'leaf-outline',
  openInsights: 'stats-chart-outline',
  openWearables: 'watch-outline',
  openFormVideos: 'videocam-outline',
  openWorkout: 'barbell-outline',
  openExercise: 'trending-up-outline',
  openAudioSession: 'play-outline',
  askCoach: 'person-outline',
};

/** Returns the function that opens the screen of a reply's button. */
export function useRunChatAction(askCoach: (messageId: string) => void) {
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  const { audioSessions } = useAppSelector(selectCatalog);
  const hasFullLibrary = useAppSelector((state) => selectHasFeature(state, 'fullLibrary'));
  const openTab = (screen: keyof TabRoutes) =>
    navigation.navigate('Tabs', { screen }, { pop: true });

  const handlers: Record<ChatActionType, (targetId: string) => void> = {
    openToday: () => openTab('Today'),
    openPhysical: () => openTab('Physical'),
    openMental: () => openTab('Mental'),
    openSpirit: () => openTab('Spirit'),
    openInsights: () => navigation.navigate('Insights'),
    openWearables: () => navigation.navigate('Integrations'),
    openFormVideos: () => navigation.navigate('Coaching', undefined, { pop: true }),
    openWorkout: (workoutId) => navigation.navigate('WorkoutDetail', { workoutId }),
    openExercise: (exerciseId) => navigation.navigate('Exercise', { exerciseId }),
    openAudioSession(sessionId) {
      const session = audioSessions.find(({ id }) => id === sessionId);
      return session && (session.isFree || hasFullLibrary)
        ? openPlayer(session)
        : openTab('Spirit');
    },
    askCoach,
  };
  return ({ type, targetId = '' }: ChatAction) => handlers[type](targetId);
}
