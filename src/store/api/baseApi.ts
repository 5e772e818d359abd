import { createApi } from '@reduxjs/toolkit/query/react';

import type { HttpQuery } from './httpClient';

/** What the API needs from the store's thunk context, signed in or not. */
export interface HttpContext {
  httpClient: { sendRequest: HttpQuery };
}

const sendRequest: HttpQuery = (request, api, options) =>
  (api.extra as HttpContext).httpClient.sendRequest(request, api, options);

/** Holds the generated HTTP endpoints, for data that members share. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes: [
    'badges',
    'blockedMembers',
    'coaching',
    'comments',
    'concierge',
    'dashboard',
    'feed',
    'leaderboard',
    'notifications',
    'post',
    'teams',
  ],
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list with a keyset cursor. Send `pageParam` as the `params`. */
export const CURSOR_PAGING = {
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: { nextCursor?: string }) =>
    nextCursor ? { cursor: nextCursor } : undefined,
};
