import type { Comment, CommentInput } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outboxesSlice';
import type { AppThunk } from '../store';
import { communityApi } from './communityApi';
import { refreshPost } from './postCache';
import { syncPrerequisites } from './publishPost';

/** A comment that the member sent, and that the server has not confirmed. */
export interface QueuedComment extends OutboxItem, CommentInput {
  postId: string;
}

export const commentOutbox = new Outbox<QueuedComment>('commentOutbox', sendQueuedComment);

/** The server stores one comment for each `id`. */
function sendQueuedComment({ id, body, postId }: QueuedComment): AppThunk {
  return async (dispatch) => {
    await dispatch(syncPrerequisites({}));
    const url = `/community/posts/${postId}/comments`;
    const response = await dispatch(
      sendRequest<Comment>({ method: 'POST', url, body: { id, body } }),
    );
    dispatch(addCachedComment(response.body));
    dispatch(communityApi.util.invalidateTags(['comments']));
    void dispatch(refreshCommentCount(postId));
  };
}

const refreshCommentCount =
  (postId: string): AppThunk =>
  async (dispatch) => {
    // `refreshPost` would share a running request, whose comment count can predate the new comment.
    await dispatch(communityApi.util.getRunningQueryThunk('getPost', { id: postId }));
    await dispatch(refreshPost(postId));
  };

const addCachedComment = (comment: Comment) =>
  communityApi.util.updateQueryData('listCommentPages', comment.postId, ({ pages }) => {
    if (!pages.some(({ items }) => items.some(({ id }) => id === comment.id))) {
      pages[0]?.items.unshift(comment);
    }
  });
