import type { Comment, ContentKind, Post, ReportInput, ReportReason } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { deleteCachedLeaderboards } from '../teams/teamsApi';
import { communityApi } from './communityApi';
import { removeCachedPost } from './postCache';

export type Content = Post | Comment;

export const getContentKind = (content: Content): ContentKind =>
  'postId' in content ? 'comment' : 'post';

export const deleteContent =
  (content: Content): AppThunk =>
  async (dispatch) => {
    await dispatch(
      sendRequest({
        method: 'DELETE',
        url: `/community/${getContentKind(content)}s/${content.id}`,
      }),
    );
    dispatch(hideContent(content));
  };

export const reportContent =
  (content: Content, reason: ReportReason): AppThunk =>
  async (dispatch) => {
    const body: ReportInput = { kind: getContentKind(content), contentId: content.id, reason };
    await dispatch(sendRequest({ method: 'POST', url: '/community/reports', body }));
    dispatch(hideContent(content));
  };

export const blockMember =
  (id: string): AppThunk =>
  async (dispatch) => {
    await dispatch(communityApi.endpoints.blockMember.initiate({ id }, { track: false })).unwrap();
    await dispatch(deleteCachedLeaderboards());
  };

const hideContent =
  (content: Content): AppThunk<void> =>
  (dispatch) => {
    if ('postId' in content) {
      dispatch(communityApi.util.invalidateTags(['comments']));
    } else {
      dispatch(removeCachedPost(content.id));
      dispatch(communityApi.util.invalidateTags(['feed', 'post']));
    }
  };
