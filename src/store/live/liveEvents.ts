import { baseApi } from '../api/baseApi';
import type { LiveEvent, LiveEventType } from '../api/generated';

type Tags = Parameters<typeof baseApi.util.invalidateTags>[0];

/** What each event makes stale. An event without its id covers every id. */
const STALE_TAGS: Partial<Record<LiveEventType, (event: LiveEvent) => Tags>> = {
  notifications: () => ['notifications'],
  badges: () => ['badges'],
  team: ({ teamId }) => ['teams', { type: 'leaderboard', id: teamId }],
  coaching: () => ['coaching'],
  concierge: () => ['concierge'],
  dashboard: () => ['dashboard'],
};

/** `ready` follows a gap in delivery, so it refetches everything. An unknown type is ignored. */
export function refetchStaleData(event: LiveEvent) {
  return baseApi.util.invalidateTags(
    Object.entries(STALE_TAGS)
      .filter(([type]) => event.type === 'ready' || event.type === type)
      .flatMap(([, listTags]) => listTags(event)),
  );
}
