import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { retryFailedReads } from '@/store/api/failedReads';
import { describeError, isLocalReadError } from '@/store/api/problems';
import { selectIsOffline } from '@/store/sync/syncSlice';

/** Replaces content that failed to load. */
export function ErrorView({ error, onRetry }: { error?: unknown; onRetry: () => void }) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline) && !isLocalReadError(error);

  function handleRetry() {
    onRetry();
    dispatch(retryFailedReads());
  }

  return (
    <EmptyView
      errorIcon={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={isOffline ? 'This loads as soon as you’re connected.' : describeError(error)}
      action={
        <Button label="Retry" icon="refresh" variant="outlined" isCompact onPress={handleRetry} />
      }
    />
  );
}
