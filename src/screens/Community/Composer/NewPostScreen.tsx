import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { useInitialDraftQuery } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/routes';
import { getPostDraftKey, type PostSubject } from '@/store/community/postDrafts';

import { PostComposer } from './PostComposer';

function suggestBody({ workoutId, badge }: PostSubject): string {
  if (badge) {
    return `A new badge: ${badge.title}.`;
  }
  return workoutId ? 'Workout done.' : '';
}

export function NewPostScreen({ route }: ScreenProps<'NewPost'>) {
  const subject = route.params;
  const query = useInitialDraftQuery(getPostDraftKey(subject));
  const storedDraft = query.draft;
  return storedDraft === undefined ? (
    <PendingScreen query={query} />
  ) : (
    <PostComposer subject={subject} initialDraft={storedDraft ?? { body: suggestBody(subject) }} />
  );
}
