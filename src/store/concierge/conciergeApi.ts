import type { StoredValueKey } from '@/database/storedValues';

import { CURSOR_PAGING } from '../api/baseApi';
import {
  generatedApi,
  type ChatExchange,
  type ChatMessageInput,
  type ChatMessagePage,
  type Concierge,
  type ReportInput,
  type ReportReason,
} from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { saveStoredValue } from '../storedValues';

export const CONCIERGE_KEY: StoredValueKey<Concierge> = { scope: 'cache', name: 'concierge' };
export const FIRST_CHAT_PAGE_KEY: StoredValueKey<ChatMessagePage> = {
  scope: 'cache',
  name: 'chatMessages',
};

const conciergeApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // It names the coach, so a change of assignment makes it stale too.
      getConcierge: { providesTags: ['concierge', 'coaching'] },
      askCoach: { invalidatesTags: ['concierge'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listChatPages: build.infiniteQuery<ChatMessagePage, void, { cursor?: string }>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/concierge/messages', params: pageParam }),
        providesTags: ['concierge'],
      }),
    }),
  });

export const { useAskCoachMutation, useGetConciergeQuery, useListChatPagesInfiniteQuery } =
  conciergeApi;

const { invalidateTags, updateQueryData } = conciergeApi.util;

/** Shows the message and its reply without waiting for the thread to be fetched again. */
export const postChatMessage =
  ({ id, text }: ChatMessageInput): AppThunk =>
  async (dispatch) => {
    const { body: exchange } = await dispatch(
      sendRequest<ChatExchange>({ method: 'POST', url: '/concierge/messages', body: { id, text } }),
    );
    dispatch(
      updateQueryData('listChatPages', undefined, ({ pages }) => {
        if (!pages.some(({ items }) => items.some((message) => message.id === id))) {
          pages[0]?.items.unshift(exchange.reply, exchange.message);
        }
      }),
    );
    dispatch(invalidateTags(['concierge']));
  };

export const reportReply =
  (messageId: string, reason: ReportReason): AppThunk =>
  async (dispatch) => {
    const body: ReportInput = { kind: 'conciergeReply', contentId: messageId, reason };
    await dispatch(sendRequest({ method: 'POST', url: '/community/reports', body }));
    dispatch(invalidateTags(['concierge']));
  };

export const deleteStoredMessages = (): AppThunk => async (dispatch) => {
  await dispatch(sendRequest({ method: 'DELETE', url: '/concierge/messages' }));
  dispatch(
    updateQueryData('listChatPages', undefined, () => ({
      pages: [{ items: [] }],
      pageParams: [{}],
    })),
  );
  dispatch(invalidateTags(['concierge']));
  await dispatch(saveStoredValue(FIRST_CHAT_PAGE_KEY, { items: [] }));
};
