import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { Post } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import { rootReducer, type RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { communityApi } from './communityApi';
import { updateCachedPost } from './postCache';

/** By post id, the `isLiked` that the member chose and the server has not confirmed yet. */
const initialState: Record<string, boolean> = {};

const pendingLikesSlice = createSlice({
  name: 'pendingLikes',
  initialState,
  reducers: {
    likeRequested(state, { payload }: PayloadAction<{ postId: string; isLiked: boolean }>) {
      state[payload.postId] = payload.isLiked;
    },
    likeSettled(state, { payload: postId }: PayloadAction<string>) {
      delete state[postId];
    },
  },
}).injectInto(rootReducer);

const { likeRequested, likeSettled } = pendingLikesSlice.actions;

export const selectPendingLike = (
  state: RootState & Partial<WithSlice<typeof pendingLikesSlice>>,
  postId: string,
) => pendingLikesSlice.selectSlice(state)[postId];

/** Sends one request per post at a time, so that quick taps cannot arrive out of order. */
export const setPostLiked =
  (postId: string, isLiked: boolean): AppThunk =>
  async (dispatch, getState) => {
    const getPendingLike = () => selectPendingLike(getState(), postId);
    const isSending = getPendingLike() !== undefined;
    dispatch(likeRequested({ postId, isLiked }));
    if (isSending) {
      return;
    }
    try {
      let sentLike: boolean | undefined;
      while (sentLike !== getPendingLike()) {
        sentLike = getPendingLike();
        const { body: post } = await dispatch(
          sendRequest<Post>({
            method: sentLike ? 'PUT' : 'DELETE',
            url: `/community/posts/${postId}/like`,
          }),
        );
        dispatch(updateCachedPost(postId, post));
      }
    } finally {
      dispatch(likeSettled(postId));
    }
    // A fetch in progress may have read the post before this change.
    if (communityApi.endpoints.listFeedPages.select()(getState()).isLoading) {
      dispatch(communityApi.util.invalidateTags(['feed']));
    }
  };
