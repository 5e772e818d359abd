import { readStoredValue, writeStoredValue } from '@/database/storedValues';

import { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outboxesSlice';
import type { AppThunk } from '../store';
import { communityApi } from './communityApi';
import { addCachedPost } from './postCache';
import {
  getPostAttemptKey,
  getPostDraftKey,
  invalidatePostDrafts,
  type PostDraft,
  type PostSubject,
} from './postDrafts';
import { findPost, publishPost } from './publishPost';

/** A post that the member pressed Post on, and that the server has not confirmed. */
export interface QueuedPost extends OutboxItem {
  subject: PostSubject;
  draft: PostDraft;
  /** True from the first request on, since the server can have a post whose response was lost. */
  isAttempted: boolean;
}

export const postOutbox: Outbox<QueuedPost> = new Outbox('postOutbox', sendQueuedPost);

/** Moves a draft to the outbox, which posts it once, also after a restart. */
export const enqueuePost =
  (subject: PostSubject, draft: PostDraft): AppThunk =>
  async (dispatch, _getState, { database, services }) => {
    const attemptKey = getPostAttemptKey(subject);
    const attempt = await database.runQuery((sql) => readStoredValue(sql, attemptKey));
    const isAttempted =
      attempt?.draft.body === draft.body && attempt.draft.photo?.id === draft.photo?.id;
    const id = isAttempted ? attempt.postId : services.createUuid();
    const draftKeys = [getPostDraftKey(subject), attemptKey];
    await dispatch(postOutbox.enqueueItem({ id, subject, draft, isAttempted }, draftKeys));
    dispatch(invalidatePostDrafts());
  };

/** A post that can have reached the server must stay queued, or sending its edit would post twice. */
export const canWithdrawPost = ({ isAttempted, rejection }: QueuedPost) =>
  !isAttempted || rejection !== undefined;

/** Turns a queued post into a draft of its own. Resolves to its subject, or to null when it is too late. */
export const withdrawPost =
  (postId: string): AppThunk<Promise<PostSubject | null>> =>
  async (dispatch, _getState, { database }) => {
    const draftSubject = await database.runTransaction(async (sql) => {
      const posts = (await readStoredValue(sql, postOutbox.key)) ?? [];
      const post = posts.find(({ id }) => id === postId);
      if (!post || !canWithdrawPost(post)) {
        return null;
      }
      const subject = { ...post.subject, draftId: postId };
      const otherPosts = posts.filter(({ id }) => id !== postId);
      await writeStoredValue(sql, getPostDraftKey(subject), { ...post.draft, subject });
      await writeStoredValue(sql, postOutbox.key, otherPosts);
      return subject;
    });
    await dispatch(postOutbox.publishItems());
    dispatch(invalidatePostDrafts());
    return draftSubject;
  };

function sendQueuedPost({ id, subject, draft, isAttempted }: QueuedPost): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (!isAttempted) {
      await dispatch(postOutbox.updateItem(id, { isAttempted: true }));
    }
    const isWithdrawn = !postOutbox.selectItems(getState()).some((queued) => queued.id === id);
    if (isWithdrawn) {
      return;
    }
    const storedPost = isAttempted ? await dispatch(findPost(id)) : null;
    dispatch(addCachedPost(storedPost ?? (await dispatch(publishPost(id, subject, draft)))));
    dispatch(communityApi.util.invalidateTags(['feed']));
    if (draft.photo) {
      await services.files.deleteFile(draft.photo.path);
    }
  };
}
