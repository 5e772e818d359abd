import { useCachedResponse } from './useCachedResponse';
import { BADGES_KEY, useListBadgesQuery } from '@/store/badges/badges';

export function useBadges() {
  // The server announces an earned badge, but not progress toward one.
  const query = useListBadgesQuery(undefined, { refetchOnMountOrArgChange: true });
  return { badges: useCachedResponse(BADGES_KEY, query.data), query };
}
