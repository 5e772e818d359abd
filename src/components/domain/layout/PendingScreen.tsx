import { ErrorView } from '@/components/domain/status/ErrorView';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenBannerContext } from '@/components/ui/ScreenBanner';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { TopBar } from '@/components/ui/TopBar';
import { BUTTON_HEIGHT } from '@/theme/metrics';

interface PendingScreenProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Placeholder for a screen whose query has no data yet: a skeleton, or the error with Retry. */
export function PendingScreen({ query }: PendingScreenProps) {
  // A query keeps its error while it is retried.
  const hasFailed = query.error !== undefined && !query.isFetching;
  return (
    // The banner would repeat the error.
    <ScreenBannerContext value={null}>
      <Screen header={<TopBar />}>
        {hasFailed ? (
          <Column isFlexible style={{ justifyContent: 'center', paddingBottom: BUTTON_HEIGHT }}>
            <ErrorView error={query.error} onRetry={query.refetch} />
          </Column>
        ) : (
          <>
            <SkeletonBlock width="60%" height={36} />
            <SkeletonRows rowCount={4} />
          </>
        )}
      </Screen>
    </ScreenBannerContext>
  );
}
