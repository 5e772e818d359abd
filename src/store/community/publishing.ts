import { readStoredValue } from '@/database/storedValues';

import type { Comment, CommentInput, PostInput, StorageKey } from '../api/generated';
import { getProblem } from '../api/problems';
import { sendRequest } from '../api/sendRequest';
import { uploadMedia } from '../media/uploadFile';
import type { AppThunk } from '../store';
import { saveStoredValue } from '../storedValues';
import { requestSync } from '../sync/synchronize';
import { communityApi } from './communityApi';
import {
  deletePostDraft,
  getPostAttemptKey,
  type DraftPhoto,
  type PostDraft,
  type PostSubject,
} from './postDrafts';

/**
 * `earlierVersionPublished`: an attempt that seemed to fail had succeeded, and the member has edited
 * the text since. The edit is not published, and sending it again makes a second post or comment.
 */
export type PublishOutcome = 'published' | 'earlierVersionPublished';

/** Publishes and deletes the draft. Every attempt sends the same id, also after a restart. */
export const publishPost =
  (subject: PostSubject, draft: PostDraft): AppThunk<Promise<PublishOutcome>> =>
  async (dispatch, _getState, { database }) => {
    const { body, photo } = draft;
    const attemptKey = getPostAttemptKey(subject);
    const attempt = await database.runQuery((sql) => readStoredValue(sql, attemptKey));
    const isEdited =
      attempt && (attempt.draft.body !== body || attempt.draft.photo?.id !== photo?.id);
    const hasEarlierVersion = isEdited && (await dispatch(checkPostExists(attempt.postId)));
    if (hasEarlierVersion) {
      await dispatch(saveStoredValue(attemptKey, null));
    } else {
      await dispatch(sendPost(subject, draft, attempt?.postId));
      await dispatch(deletePostDraft(subject, photo));
    }
    dispatch(communityApi.util.invalidateTags(['feed']));
    return hasEarlierVersion ? 'earlierVersionPublished' : 'published';
  };

/** Pass the same `comment.id` on every attempt. */
export const publishComment =
  (postId: string, comment: CommentInput): AppThunk<Promise<PublishOutcome>> =>
  async (dispatch) => {
    await dispatch(sendQueuedWrites());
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

const sendPost =
  (subject: PostSubject, draft: PostDraft, attemptedPostId?: string): AppThunk =>
  async (dispatch, _getState, { services }) => {
    await dispatch(sendQueuedWrites());
    const post: PostInput = {
      id: attemptedPostId ?? services.createUuid(),
      body: draft.body,
      workoutId: subject.workoutId,
      badgeType: subject.badge?.type,
    };
    await dispatch(saveStoredValue(getPostAttemptKey(subject), { postId: post.id, draft }));
    const photoKey = draft.photo && (await dispatch(uploadDraftPhoto(post.id, draft.photo)));
    try {
      await dispatch(
        sendRequest({ method: 'POST', url: '/community/posts', body: { ...post, photoKey } }),
      );
    } catch (error) {
      if (getProblem(error)?.code !== 'recordDeleted' || attemptedPostId === undefined) {
        throw error;
      }
      // The member has deleted the post of the earlier attempt, so the draft needs a new id.
      await dispatch(sendPost(subject, draft));
    }
  };

/** The server needs the accepted guidelines and a shared workout first, and both can be queued. */
const sendQueuedWrites = (): AppThunk => async (dispatch, getState) => {
  if (getState().sync.unsyncedRecords.length > 0) {
    await dispatch(requestSync());
  }
};

const uploadDraftPhoto =
  (postId: string, { id, path, mimeType }: DraftPhoto): AppThunk<Promise<StorageKey>> =>
  async (dispatch, _getState, { services }) => {
    const uri = await services.files.findFileUri(path);
    if (uri === null) {
      throw new Error(`the draft photo at ${path} is missing`);
    }
    // An upload can be attached to one post only.
    const idempotencyKey = `${postId}-${id}`;
    const upload = { file: { uri, mimeType }, idempotencyKey, onProgress: () => undefined };
    return (await dispatch(uploadMedia('postPhoto', upload))).storageKey;
  };

const checkPostExists =
  (postId: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    try {
      await dispatch(sendRequest({ url: `/community/posts/${postId}` }));
      return true;
    } catch (error) {
      if (getProblem(error)?.code === 'notFound') {
        return false;
      }
      throw error;
    }
  };
