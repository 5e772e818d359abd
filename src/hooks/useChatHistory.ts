import { FIRST_CHAT_PAGE_KEY, useListChatPagesInfiniteQuery } from '@/store/concierge/conciergeApi';

import { useCachedPages } from './useCachedResponse';

/** The fetched messages, newest first. Offline, they are those of the last stored page. */
export function useChatHistory() {
  const query = useListChatPagesInfiniteQuery();
  const pages = useCachedPages(FIRST_CHAT_PAGE_KEY, query.data?.pages);
  return { query, messages: pages?.flatMap(({ items }) => items) };
}
