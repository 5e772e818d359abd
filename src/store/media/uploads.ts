import {
  deleteUpload,
  insertUpload,
  listUploads,
  setUploadRejection,
  type StoredUpload,
} from '@/database/media/uploads';
import type { LocalFile } from '@/services/files';

import type { Problem } from '../api/generated';
import { getMemberDirectory } from '../member/directories';
import type { AppThunk } from '../store';
import type { QueuedPurpose, UploadDetails } from './definitions';
import { uploadsChanged } from './uploadsSlice';

/** Resolves once the file and `details` are on disk. The upload follows in the background. */
export const enqueueUpload =
  <Purpose extends QueuedPurpose>(
    purpose: Purpose,
    { uri, mimeType }: LocalFile,
    details: UploadDetails[Purpose],
  ): AppThunk =>
  async (dispatch, _getState, { database, httpClient, services }) => {
    const id = services.createUuid();
    const path = `${getMemberDirectory(httpClient.credentials.userId)}/uploads/${id}.${mimeType.split('/')[1]}`;
    const upload = { id, purpose, details, path, mimeType, rejection: null };
    try {
      await services.files.copyFile(uri, path);
      await database.runTransaction((sql) => insertUpload(sql, upload));
    } catch (error) {
      await services.files.deleteFile(path);
      throw error;
    }
    await dispatch(publishUploads());
  };

/** Removes an upload and its file. A transfer in progress is canceled. */
export const removeUpload =
  ({ id, path }: StoredUpload): AppThunk =>
  async (dispatch, _getState, { database, services }) => {
    await database.runTransaction((sql) => deleteUpload(sql, id));
    await dispatch(publishUploads());
    await services.files.deleteFile(path);
  };

/** A rejected upload keeps its file and is not sent. Null queues it again. */
export const saveUploadRejection =
  (uploadId: string, rejection: Problem | null): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction((sql) => setUploadRejection(sql, uploadId, rejection));
    await dispatch(publishUploads());
  };

/** Copies the queue from SQLite to the store. */
export const publishUploads =
  (): AppThunk =>
  (dispatch, _getState, { database, services }) =>
    // The database stays locked until the dispatch, so an older list cannot replace a newer one.
    database.runQuery(async (sql) => {
      const uploads = (await listUploads(sql)).map(async (upload) => ({
        ...upload,
        uri: await services.files.findFileUri(upload.path),
      }));
      dispatch(uploadsChanged(await Promise.all(uploads)));
    });
