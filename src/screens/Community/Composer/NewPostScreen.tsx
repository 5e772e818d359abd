import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { TopBar } from '@/components/ui/TopBar';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/routes';
import { getPostDraftKey, type PostSubject } from '@/store/community/postDrafts';
import { CONTROL_RADIUS } from '@/theme/metrics';

import { PostComposer } from './PostComposer';

function suggestBody({ workoutId, badge }: PostSubject): string {
  if (badge) {
    return `A new badge: ${badge.title}.`;
  }
  return workoutId ? 'Workout done.' : '';
}

export function NewPostScreen({ route }: ScreenProps<'NewPost'>) {
  const subject = route.params;
  const storedDraft = useStoredValue(getPostDraftKey(subject));
  return storedDraft === undefined ? (
    <Screen header={<TopBar exit="close" />}>
      <SkeletonBlock height={160} borderRadius={CONTROL_RADIUS} />
    </Screen>
  ) : (
    <PostComposer subject={subject} initialDraft={storedDraft ?? { body: suggestBody(subject) }} />
  );
}
