import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

const CLOSED = {
  title: 'This workout is closed',
  message: 'It was finished or deleted, perhaps on another device.',
};

interface MissingWorkoutScreenProps {
  query: { data?: unknown; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** Shown when the phone has no such workout. */
  missing?: { title: string; message: string };
}

/** Replaces a screen whose workout is still loading, or was finished or deleted elsewhere. */
export function MissingWorkoutScreen({ query, missing = CLOSED }: MissingWorkoutScreenProps) {
  // A read that fails or is retried keeps its previous result, which is null for a new workout.
  return query.data === null && !query.isFetching && !query.error ? (
    <Screen header={<TopBar />}>
      <EmptyView {...missing} />
    </Screen>
  ) : (
    <PendingScreen query={query} />
  );
}
