import type { StoredValueKey } from '@/database/storedValues';

import { generatedApi, type Badge } from '../api/generated';

export const BADGES_KEY: StoredValueKey<Badge[]> = { scope: 'cache', name: 'badges' };

export const { useListBadgesQuery } = generatedApi.enhanceEndpoints({
  endpoints: { listBadges: { providesTags: ['badges'] } },
});
