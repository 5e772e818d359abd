import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { QueuedMessage } from '@/rules/concierge/thread';

import { rootReducer, type RootState } from '../rootReducer';
import { selectIsOffline } from '../sync/syncSlice';

interface OutboxState {
  /** Mirrors the stored outbox, oldest first. */
  messages: QueuedMessage[];
  /** True from a failed attempt until one succeeds. */
  isDelayed: boolean;
}

const initialState: OutboxState = { messages: [], isDelayed: false };

const outboxSlice = createSlice({
  name: 'chatOutbox',
  initialState,
  reducers: {
    outboxChanged(state, action: PayloadAction<QueuedMessage[]>) {
      state.messages = action.payload;
    },
    outboxAttemptEnded(state, action: PayloadAction<{ isComplete: boolean }>) {
      state.isDelayed = !action.payload.isComplete;
    },
  },
}).injectInto(rootReducer);

type State = RootState & Partial<WithSlice<typeof outboxSlice>>;

export const { outboxAttemptEnded, outboxChanged } = outboxSlice.actions;

export const selectOutbox = (state: State) => outboxSlice.selectSlice(state).messages;

/** The message to send now, if any can be sent. */
export const selectNextMessage = (state: State) =>
  selectIsOffline(state) ? undefined : selectOutbox(state).find(({ rejection }) => !rejection);

export const selectIsAwaitingReply = (state: State) =>
  selectNextMessage(state) !== undefined && !outboxSlice.selectSlice(state).isDelayed;
