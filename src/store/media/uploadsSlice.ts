import { createSelector, createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { StoredUpload } from '@/database/media/uploads';

import { rootReducer, type RootState } from '../rootReducer';
import type { QueuedPurpose } from './definitions';

export interface QueuedUpload<
  Purpose extends QueuedPurpose = QueuedPurpose,
> extends StoredUpload<Purpose> {
  /** Null when the file is missing. */
  uri: string | null;
}

interface UploadsState {
  /** Mirrors the queue in SQLite. */
  uploads: QueuedUpload[];
  progress: { uploadId: string; fraction: number } | null;
}

const initialState: UploadsState = { uploads: [], progress: null };

const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsChanged(state, action: PayloadAction<QueuedUpload[]>) {
      state.uploads = action.payload;
    },
    progressChanged(state, action: PayloadAction<UploadsState['progress']>) {
      state.progress = action.payload;
    },
  },
}).injectInto(rootReducer);

type State = RootState & Partial<WithSlice<typeof uploadsSlice>>;

export const { uploadsChanged, progressChanged } = uploadsSlice.actions;

export const selectUploads = (state: State) => uploadsSlice.selectSlice(state).uploads;

export const selectUploadProgress = (state: State) => uploadsSlice.selectSlice(state).progress;

export function createUploadsSelector<Purpose extends QueuedPurpose>(purpose: Purpose) {
  return createSelector([selectUploads], (uploads) =>
    uploads.filter((upload): upload is QueuedUpload<Purpose> => upload.purpose === purpose),
  );
}
