import { ErrorView } from '@/components/domain/status/ErrorView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { TopBar } from '@/components/ui/TopBar';

/** Stands in for a screen whose query has no data yet: a skeleton, or the error with Retry. */
export function PendingScreen({ query }: { query: { error?: unknown; refetch: () => unknown } }) {
  return (
    <Screen header={<TopBar />}>
      {query.error ? (
        <ErrorView error={query.error} onRetry={query.refetch} />
      ) : (
        <>
          <SkeletonBlock width="60%" height={36} />
          <SkeletonRows rowCount={4} />
        </>
      )}
    </Screen>
  );
}
