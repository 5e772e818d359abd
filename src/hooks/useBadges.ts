import { BADGES_KEY, useListBadgesQuery } from '@/store/badges/badges';

import { useCachedResponse } from './useCachedResponse';

export function useBadges() {
  // The server announces an earned badge, but not progress toward one.
  const query = useListBadgesQuery(undefined, { refetchOnMountOrArgChange: true });
  return { badges: useCachedResponse(BADGES_KEY, query.data), query };
}
