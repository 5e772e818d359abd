import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import {
  deleteDownload,
  insertDownload,
  listDownloads,
  type DownloadSummary,
} from '@/database/spirit/audioDownloads';

import { createLocalQuery, localApi } from '../api/localApi';
import { getMemberDirectory } from '../member/directories';
import { rootReducer, type RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { fetchRemoteAudio } from './audioSources';

const downloadsApi = localApi
  .enhanceEndpoints({ addTagTypes: ['audioDownloads'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listDownloads: build.query<DownloadSummary[], void>({
        queryFn: createLocalQuery(listDownloads),
        providesTags: ['audioDownloads'],
      }),
    }),
  });

const activeDownloadsSlice = createSlice({
  name: 'activeDownloads',
  initialState: [] as string[],
  reducers: {
    downloadStarted: (ids, action: PayloadAction<string>) => [...ids, action.payload],
    downloadSettled: (ids, action: PayloadAction<string>) =>
      ids.filter((id) => id !== action.payload),
  },
}).injectInto(rootReducer);

const { downloadStarted, downloadSettled } = activeDownloadsSlice.actions;

export const { useListDownloadsQuery } = downloadsApi;

export const selectIsDownloading = (
  state: RootState & Partial<WithSlice<typeof activeDownloadsSlice>>,
  audioSessionId: string,
) => activeDownloadsSlice.selectSlice(state).includes(audioSessionId);

export const getDownloadsDirectory = (userId: string) => `${getMemberDirectory(userId)}/audio`;

const getTitleDirectory = (userId: string, audioSessionId: string) =>
  `${getDownloadsDirectory(userId)}/${audioSessionId}`;

/** Downloads a title in both voices, with its timeline. A failure leaves no files behind. */
export const downloadAudioSession =
  (audioSessionId: string): AppThunk =>
  async (dispatch, getState, { database, httpClient, services: { files }, sessionSignal }) => {
    if (selectIsDownloading(getState(), audioSessionId)) {
      return;
    }
    const directory = getTitleDirectory(httpClient.credentials.userId, audioSessionId);
    const paths = { coach: `${directory}/coach.m4a`, guide: `${directory}/guide.m4a` };
    dispatch(downloadStarted(audioSessionId));
    try {
      const { urls, timeline } = await dispatch(fetchRemoteAudio(audioSessionId));
      const coachFile = await files.downloadFile(urls.coach, paths.coach, sessionSignal);
      const guideFile = await files.downloadFile(urls.guide, paths.guide, sessionSignal);
      const sizeBytes = coachFile.sizeBytes + guideFile.sizeBytes;
      await database.runTransaction((sql) =>
        insertDownload(sql, { audioSessionId, sizeBytes, paths, timeline }),
      );
      dispatch(downloadsApi.util.invalidateTags(['audioDownloads']));
    } catch (error) {
      await files.deleteDirectory(directory);
      throw error;
    } finally {
      dispatch(downloadSettled(audioSessionId));
    }
  };

export const removeDownload =
  (audioSessionId: string): AppThunk =>
  async (dispatch, _getState, { database, httpClient, services: { files } }) => {
    await files.deleteDirectory(getTitleDirectory(httpClient.credentials.userId, audioSessionId));
    await database.runTransaction((sql) => deleteDownload(sql, audioSessionId));
    dispatch(downloadsApi.util.invalidateTags(['audioDownloads']));
  };
