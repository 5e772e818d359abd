import type { Comment, CommentInput, Post } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outboxesSlice';
import type { AppThunk } from '../store';
import { communityApi } from './communityApi';
import { refreshPost } from './postCache';
import { syncPrerequisites } from './publishPost';

/** A comment that the member sent, and that the server has not confirmed. */
export interface QueuedComment extends OutboxItem, CommentInput {
  /** A copy of the commented post, with which its screen opens offline. */
  post: Post;
}

export const commentOutbox = new Outbox<QueuedComment>('commentOutbox', sendQueuedComment);

/** The server stores one comment for each `id`. */
function sendQueuedComment({ id, body, post }: QueuedComment): AppThunk {
  return async (dispatch) => {
    await dispatch(syncPrerequisites({}));
    const url = `/community/posts/${post.id}/comments`;
    const response = await dispatch(
      sendRequest<Comment>({ method: 'POST', url, body: { id, body } }),
    );
    dispatch(addCachedComment(response.body));
    dispatch(communityApi.util.invalidateTags(['comments']));
    // `refreshPost` would share a running request, whose comment count can predate this comment.
    await dispatch(communityApi.util.getRunningQueryThunk('getPost', { id: post.id }));
    await dispatch(refreshPost(post.id));
  };
}

const addCachedComment = (comment: Comment) =>
  communityApi.util.updateQueryData('listCommentPages', comment.postId, ({ pages }) => {
    if (!pages.some(({ items }) => items.some(({ id }) => id === comment.id))) {
      pages[0]?.items.unshift(comment);
    }
  });
