import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

interface MissingWorkoutScreenProps {
  query: { data?: unknown; error?: unknown; refetch: () => unknown };
}

/** Stands in for a screen whose workout is still loading, or was finished or deleted elsewhere. */
export function MissingWorkoutScreen({ query }: MissingWorkoutScreenProps) {
  return query.data === null ? (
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
