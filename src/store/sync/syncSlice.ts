import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordKey } from '@/database/records';
import type { UnsyncedRecord } from '@/database/sync/unsyncedRecords';

interface SyncState {
  isOffline: boolean;
  /** True from a failed sync until one succeeds. */
  hasFailed: boolean;
  lastSyncedAtMs: number | null;
  /** Mirrors the queue in SQLite. */
  unsyncedRecords: UnsyncedRecord[];
}

const initialState: SyncState = {
  isOffline: false,
  hasFailed: false,
  lastSyncedAtMs: null,
  unsyncedRecords: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
    queueChanged(state, action: PayloadAction<UnsyncedRecord[]>) {
      state.unsyncedRecords = action.payload;
    },
    syncSucceeded(state, action: PayloadAction<{ nowMs: number }>) {
      state.hasFailed = false;
      state.lastSyncedAtMs = action.payload.nowMs;
    },
    syncFailed(state) {
      state.hasFailed = true;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    /** True while pending records cannot be expected to reach the server at once. */
    selectIsSyncDelayed: (state) => state.isOffline || state.hasFailed,
    selectUnsyncedRecord: (state, { collection, recordId }: RecordKey) =>
      state.unsyncedRecords.find(
        (record) => record.collection === collection && record.recordId === recordId,
      ),
  },
});

export const { connectivityChanged, queueChanged, syncSucceeded, syncFailed } = syncSlice.actions;
export const { selectIsOffline, selectIsSyncDelayed, selectUnsyncedRecord } = syncSlice.selectors;
