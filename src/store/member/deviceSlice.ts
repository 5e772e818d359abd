import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    /** The time to the minute, for what screens derive from it. Writes read the clock themselves. */
    nowMs: Date.now(),
    isInForeground: true,
  }),
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.nowMs = action.payload;
    },
    appStateChanged(state, action: PayloadAction<{ isInForeground: boolean }>) {
      state.isInForeground = action.payload.isInForeground;
    },
  },
  selectors: {
    selectNowMs: (state) => state.nowMs,
    selectIsInForeground: (state) => state.isInForeground,
  },
});

export const { clockTicked, appStateChanged } = deviceSlice.actions;
export const { selectNowMs, selectIsInForeground } = deviceSlice.selectors;
