import { Screen } from '../ui/Screen';
import { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { TopBar } from '../ui/TopBar';
import { ErrorView } from './ErrorView';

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
