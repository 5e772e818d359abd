import type { StoredValueKey } from '@/database/storedValues';

import { CURSOR_PAGING } from '../api/baseApi';
import { generatedApi, type CommentPage, type PostPage } from '../api/generated';

export const FIRST_FEED_PAGE_KEY: StoredValueKey<PostPage> = { scope: 'cache', name: 'feed' };

const BLOCK_TAGS = ['blockedMembers', 'feed', 'post', 'comments', 'teams', 'leaderboard'] as const;

export const communityApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPost: { providesTags: ['post'] },
      listBlockedMembers: { providesTags: ['blockedMembers'] },
      blockMember: { invalidatesTags: BLOCK_TAGS },
      unblockMember: { invalidatesTags: BLOCK_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listFeedPages: build.infiniteQuery<PostPage, void, { cursor?: string }>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/community/posts', params: pageParam }),
        providesTags: ['feed'],
      }),
      listCommentPages: build.infiniteQuery<CommentPage, string, { cursor?: string }>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: postId, pageParam }) => ({
          url: `/community/posts/${postId}/comments`,
          params: pageParam,
        }),
        providesTags: ['comments'],
      }),
    }),
  });

export const {
  useGetPostQuery,
  useListBlockedMembersQuery,
  useListCommentPagesInfiniteQuery,
  useListFeedPagesInfiniteQuery,
  useUnblockMemberMutation,
} = communityApi;
