import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { Problem } from '../api/generated';
import { rootReducer, type RootState } from '../rootReducer';

export interface OutboxItem {
  id: string;
  /** A rejected item keeps its content and is not sent. */
  rejection?: Problem;
}

interface OutboxesState {
  /** Mirrors each stored outbox, oldest item first. */
  itemsByName: Partial<Record<string, OutboxItem[]>>;
  /** True from an outbox's failed attempt until one succeeds. */
  isDelayedByName: Partial<Record<string, boolean>>;
}

const initialState: OutboxesState = { itemsByName: {}, isDelayedByName: {} };

const outboxesSlice = createSlice({
  name: 'outboxes',
  initialState,
  reducers: {
    outboxChanged(state, { payload }: PayloadAction<{ name: string; items: OutboxItem[] }>) {
      state.itemsByName[payload.name] = payload.items;
    },
    attemptEnded(state, { payload }: PayloadAction<{ name: string; isComplete: boolean }>) {
      state.isDelayedByName[payload.name] = !payload.isComplete;
    },
  },
}).injectInto(rootReducer);

export const { attemptEnded, outboxChanged } = outboxesSlice.actions;

export const selectOutboxes = (state: RootState & Partial<WithSlice<typeof outboxesSlice>>) =>
  outboxesSlice.selectSlice(state);
