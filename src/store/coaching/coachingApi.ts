import type { StoredValueKey } from '@/database/storedValues';

import { CURSOR_PAGING } from '../api/baseApi';
import {
  generatedApi,
  type Coaching,
  type FormVideoInput,
  type FormVideoPage,
} from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';

export const COACHING_KEY: StoredValueKey<Coaching> = { scope: 'cache', name: 'coaching' };
export const FIRST_VIDEO_PAGE_KEY: StoredValueKey<FormVideoPage> = {
  scope: 'cache',
  name: 'formVideos',
};

const coachingApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getCoaching: { providesTags: ['coaching'] },
      getFormVideo: { providesTags: ['coaching'] },
      deleteFormVideo: { invalidatesTags: ['coaching'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listFormVideoPages: build.infiniteQuery<FormVideoPage, void, { cursor?: string }>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/form-videos', params: pageParam }),
        providesTags: ['coaching'],
      }),
    }),
  });

export const {
  useDeleteFormVideoMutation,
  useGetCoachingQuery,
  useGetFormVideoQuery,
  useListFormVideoPagesInfiniteQuery,
} = coachingApi;

export const saveFormVideo =
  (body: FormVideoInput): AppThunk =>
  async (dispatch) => {
    await dispatch(sendRequest({ method: 'POST', url: '/form-videos', body }));
    dispatch(coachingApi.util.invalidateTags(['coaching']));
  };
