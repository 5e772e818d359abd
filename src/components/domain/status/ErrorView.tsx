import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { useAppSelector } from '@/hooks/useStore';
import { describeError } from '@/store/api/problems';
import { selectIsOffline } from '@/store/sync/syncSlice';

/** Replaces content that failed to load. */
export function ErrorView({ error, onRetry }: { error?: unknown; onRetry: () => void }) {
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <EmptyView
      errorIcon={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={isOffline ? 'This loads as soon as you’re connected.' : describeError(error)}
      action={
        <Button label="Retry" icon="refresh" variant="outlined" isCompact onPress={onRetry} />
      }
    />
  );
}
