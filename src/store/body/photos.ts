import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';
import { sortPhotos } from '@/rules/body/timeline';

import { baseApi } from '../api/baseApi';
import type { Photo, PhotoInput, PhotoPage } from '../api/generated';
import { getProblem } from '../api/problems';
import { sendRequest } from '../api/sendRequest';
import type { AppDispatch, AppThunk } from '../store';
import { invalidateStoredValue, saveStoredValue } from '../storedValues';

const PAGE_SIZE = 100;

/** The whole timeline without its images, latest first, so that filters and paging work offline. */
export const PHOTOS_KEY: StoredValueKey<Photo[]> = { scope: 'cache', name: 'photos' };

const photosApi = baseApi.enhanceEndpoints({ addTagTypes: ['photos'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Keeps `PHOTOS_KEY` current while it has a subscriber. */
    refreshPhotos: build.query<null, void>({
      queryFn: (_argument, { dispatch }) =>
        (dispatch as AppDispatch)(fetchPhotos()).then(
          () => ({ data: null }),
          (error: FetchBaseQueryError) => ({ error }),
        ),
      providesTags: ['photos'],
    }),
  }),
});

export const { useRefreshPhotosQuery } = photosApi;

/** Fetches newly signed URLs. Calls made while a refresh is in progress share it. */
export const renewPhotoUrls = () =>
  photosApi.endpoints.refreshPhotos.initiate(undefined, { subscribe: false, forceRefetch: true });

export const savePhoto =
  (body: PhotoInput): AppThunk =>
  async (dispatch) => {
    const response = await dispatch(sendRequest<Photo>({ method: 'POST', url: '/photos', body }));
    await dispatch(replaceCachedPhoto(body.id, response.body));
  };

export const deletePhoto =
  (photoId: string): AppThunk =>
  async (dispatch) => {
    try {
      await dispatch(sendRequest({ method: 'DELETE', url: `/photos/${photoId}` }));
    } catch (error) {
      // Another device, or an attempt whose response was lost, has deleted it already.
      if (getProblem(error)?.code !== 'notFound') {
        throw error;
      }
    }
    await dispatch(replaceCachedPhoto(photoId, null));
  };

const fetchPhotos = (): AppThunk => async (dispatch) => {
  const photos: Photo[] = [];
  let cursor: string | undefined;
  do {
    const { body: page } = await dispatch(
      sendRequest<PhotoPage>({ url: '/photos', params: { cursor, limit: PAGE_SIZE } }),
    );
    photos.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  await dispatch(saveStoredValue(PHOTOS_KEY, sortPhotos(photos)));
};

const replaceCachedPhoto =
  (photoId: string, photo: Photo | null): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction(async (sql) => {
      const photos = ((await readStoredValue(sql, PHOTOS_KEY)) ?? [])
        .filter(({ id }) => id !== photoId)
        .concat(photo ?? []);
      await writeStoredValue(sql, PHOTOS_KEY, sortPhotos(photos));
    });
    dispatch(invalidateStoredValue(PHOTOS_KEY));
    // A refresh in progress may have read the timeline before this change.
    dispatch(photosApi.util.invalidateTags(['photos']));
  };
