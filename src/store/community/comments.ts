import type { Comment, CommentInput } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { requestSync } from '../sync/synchronize';
import { communityApi } from './communityApi';

/**
 * `earlierVersionPublished`: an attempt that seemed to fail had succeeded, and the member has edited
 * the text since. The edit is not published, and sending it again makes a second comment.
 */
type CommentOutcome = 'published' | 'earlierVersionPublished';

/** Pass the same `comment.id` on every attempt. */
export const publishComment =
  (postId: string, comment: CommentInput): AppThunk<Promise<CommentOutcome>> =>
  async (dispatch, getState) => {
    // The server needs the accepted guidelines first, and that write can be queued.
    if (getState().sync.unsyncedRecords.length > 0) {
      await dispatch(requestSync());
    }
    const { body: storedComment } = await dispatch(
      sendRequest<Comment>({
        method: 'POST',
        url: `/community/posts/${postId}/comments`,
        body: comment,
      }),
    );
    dispatch(communityApi.util.invalidateTags(['comments']));
    return storedComment.body === comment.body ? 'published' : 'earlierVersionPublished';
  };
