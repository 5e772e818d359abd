import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAppSelector } from '@/hooks/useStore';
import { describeError } from '@/store/api/problems';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { ErrorView } from './ErrorView';

interface QueryStatusProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** Whether the screen shows fetched or cached content. */
  hasContent: boolean;
  skeleton?: ReactNode;
  /** Names a secondary section, whose error is a notice instead of an `ErrorView`. */
  sectionName?: string;
}

/** Without content, a skeleton or the error. With content, a notice when updating it failed. */
export function QueryStatus({
  query,
  hasContent,
  skeleton = <SkeletonRows />,
  sectionName,
}: QueryStatusProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const hasFailed = query.error !== undefined && !query.isFetching;
  const retryQuery = () => query.refetch();
  const retryButton = <Button variant="text" label="Retry" onPress={retryQuery} />;
  if (!hasContent && hasFailed && sectionName) {
    const message = `${sectionName} didn’t load. ${describeError(query.error)}`;
    return <Notice icon="warning-outline" message={message} actions={retryButton} />;
  }
  if (!hasContent) {
    return hasFailed ? <ErrorView error={query.error} onRetry={retryQuery} /> : skeleton;
  }
  return (
    hasFailed &&
    !isOffline && <Notice message="This couldn’t be updated just now." actions={retryButton} />
  );
}
