import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import type { Workout } from '@/store/api/generated';

/** Says what a watch contributed to `workout`, if anything. */
export function WatchNote({ workout }: { workout: Workout }) {
  if (workout.source === 'watch') {
    return <EmptyView title="From your watch" message="It joined your history by itself." />;
  }
  return (
    workout.isWatchLinked && (
      <Notice icon="watch-outline" message="Your watch recorded this too. It counts once." />
    )
  );
}
