import { useCachedPages } from './useCachedResponse';
import { FIRST_CHAT_PAGE_KEY, useListChatPagesInfiniteQuery } from '@/store/concierge/conciergeApi';

/** The fetched messages, newest first. Offline, they are those of the last stored page. */
export function useChatHistory() {
  const query = useListChatPagesInfiniteQuery();
  const pages = useCachedPages(FIRST_CHAT_PAGE_KEY, query.data?.pages);
  return { query, messages: pages?.flatMap(({ items }) => items) };
}
