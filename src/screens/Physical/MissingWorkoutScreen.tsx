import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

interface MissingWorkoutScreenProps {
  query: { data?: unknown; error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Stands in for a screen whose workout is still loading, or was finished or deleted elsewhere. */
export function MissingWorkoutScreen({ query }: MissingWorkoutScreenProps) {
  // A read that fails or is retried keeps its previous result, which is null for a new workout.
  return query.data === null && !query.isFetching && !query.error ? (
    <Screen header={<TopBar />}>
      <EmptyView
        title="This workout is closed"
        message="It was finished or deleted, perhaps on another device."
      />
    </Screen>
  ) : (
    <PendingScreen query={query} />
  );
}
