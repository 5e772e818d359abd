import { Button } from '@/components/ui/Button';

interface PagedQuery {
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
  refetch: (options: { refetchCachedPages: boolean }) => Promise<unknown>;
}

/** The `ListScreen` props that load further pages of an infinite query and refresh its first. */
export function createPagingProps(query: PagedQuery) {
  return {
    onRefresh: () => query.refetch({ refetchCachedPages: false }),
    onEndReached: () => query.hasNextPage && !query.isError && query.fetchNextPage(),
    ListFooterComponent: query.hasNextPage ? (
      <Button
        variant="text"
        label="Show more"
        isBusy={query.isFetching}
        onPress={query.fetchNextPage}
      />
    ) : null,
  };
}
