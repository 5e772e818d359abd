import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { UploadRequest } from '@/services/files';

import type { Media, MediaPurpose } from '../api/generated';
import type { AppThunk } from '../store';
import { getAuthorizationHeaders } from './authorization';

const UNAUTHORIZED = 401;

interface UploadOptions extends Pick<UploadRequest, 'file' | 'onProgress'> {
  /** Pass the same key on every attempt to send one file. */
  idempotencyKey: string;
  /** Cancels the upload. Signing out always does. */
  signal?: AbortSignal;
}

/** Sends a photo or video now, without the queue. */
export const uploadMedia = (purpose: MediaPurpose, options: UploadOptions) =>
  uploadFile<Media>('/media', { purpose }, options);

/** Posts `fields` and a file to the API's `path`. `describeError` explains what it throws. */
export const uploadFile =
  <Body>(
    path: string,
    fields: UploadRequest['fields'],
    { idempotencyKey, signal, ...request }: UploadOptions,
  ): AppThunk<Promise<Body>> =>
  async (dispatch, _getState, { services, sessionSignal }) => {
    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    const sendFile = async () =>
      services.files
        .uploadFile({
          ...request,
          url: services.apiUrl + path,
          fields,
          headers: {
            ...(await dispatch(getAuthorizationHeaders())),
            'Idempotency-Key': idempotencyKey,
          },
          signal: controller.signal,
        })
        .catch(throwNetworkError);

    signal?.addEventListener('abort', abortUpload);
    sessionSignal.addEventListener('abort', abortUpload);
    try {
      const response = await sendFile();
      return parseResponse<Body>(response.status === UNAUTHORIZED ? await sendFile() : response);
    } finally {
      sessionSignal.removeEventListener('abort', abortUpload);
    }
  };

function throwNetworkError(cause: unknown): never {
  throw { status: 'FETCH_ERROR', error: String(cause) } satisfies FetchBaseQueryError;
}

function parseResponse<Body>({ status, body }: { status: number; body: string }): Body {
  const data: unknown = JSON.parse(body);
  if (status >= 300) {
    throw { status, data } satisfies FetchBaseQueryError;
  }
  return data as Body;
}
