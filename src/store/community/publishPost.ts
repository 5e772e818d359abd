import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { Post, PostInput, StorageKey } from '../api/generated';
import { getProblem } from '../api/problems';
import { sendRequest } from '../api/sendRequest';
import { uploadMedia } from '../media/uploadFile';
import { MISSING_FILE_PROBLEM } from '../media/uploadQueue';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { requestSync } from '../sync/synchronize';
import type { DraftPhoto, PostDraft, PostSubject } from './postDrafts';

/** Uploads the photo and creates the post. The server stores one post for each `id`. */
export const publishPost =
  (id: string, subject: PostSubject, { body, photo }: PostDraft): AppThunk<Promise<Post>> =>
  async (dispatch) => {
    await dispatch(syncPrerequisites(subject));
    const input: PostInput = {
      id,
      body,
      workoutId: subject.workoutId,
      badgeType: subject.badge?.type,
      photoKey: photo && (await dispatch(uploadDraftPhoto(id, photo))),
    };
    const request = { method: 'POST', url: '/community/posts', body: input };
    return (await dispatch(sendRequest<Post>(request))).body;
  };

/** Resolves to null when the server has no post with `postId`. */
export const findPost =
  (postId: string): AppThunk<Promise<Post | null>> =>
  async (dispatch) => {
    try {
      return (await dispatch(sendRequest<Post>({ url: `/community/posts/${postId}` }))).body;
    } catch (error) {
      if (getProblem(error)?.code === 'notFound') {
        return null;
      }
      throw error;
    }
  };

/** The server rejects a post or comment until it has the accepted guidelines and any shared workout. */
export const syncPrerequisites =
  ({ workoutId }: PostSubject): AppThunk =>
  async (dispatch, getState) => {
    const findPendingRecord = ({ sync }: RootState) =>
      sync.unsyncedRecords.find(
        ({ collection, recordId, rejection }) =>
          !rejection && (collection === 'users' || recordId === workoutId),
      );
    if (findPendingRecord(getState())) {
      await dispatch(requestSync());
    }
    const record = findPendingRecord(getState());
    if (record) {
      throw new Error(`${record.collection} record ${record.recordId} must sync before publishing`);
    }
  };

const uploadDraftPhoto =
  (postId: string, { id, path, mimeType }: DraftPhoto): AppThunk<Promise<StorageKey>> =>
  async (dispatch, _getState, { services }) => {
    const uri = await services.files.findFileUri(path);
    if (uri === null) {
      const { status } = MISSING_FILE_PROBLEM;
      throw { status, data: MISSING_FILE_PROBLEM } satisfies FetchBaseQueryError;
    }
    // An upload can be attached to one post only.
    const idempotencyKey = `${postId}-${id}`;
    const upload = { file: { uri, mimeType }, idempotencyKey, onProgress: () => undefined };
    return (await dispatch(uploadMedia('postPhoto', upload))).storageKey;
  };
