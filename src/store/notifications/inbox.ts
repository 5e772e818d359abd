import type { StoredValueKey } from '@/database/storedValues';

import { CURSOR_PAGING } from '../api/baseApi';
import { generatedApi, type NotificationPage } from '../api/generated';

export const FIRST_INBOX_PAGE_KEY: StoredValueKey<NotificationPage> = {
  scope: 'cache',
  name: 'inbox',
};

export const inboxApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadCount: { providesTags: ['notifications'] },
      markNotificationsRead: { invalidatesTags: ['notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listInboxPages: build.infiniteQuery<NotificationPage, void, { cursor?: string }>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/notifications', params: pageParam }),
        providesTags: ['notifications'],
      }),
    }),
  });

export const {
  useGetUnreadCountQuery,
  useListInboxPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} = inboxApi;
