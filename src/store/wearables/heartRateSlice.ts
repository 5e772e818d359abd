import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { BluetoothAccess } from '@/services/heartRateSensors';

import { rootReducer, type RootState } from '../rootReducer';

interface HeartRateState {
  /** Null unless a sensor is reporting. */
  liveBpm: number | null;
  /** Null until Bluetooth is first needed. */
  bluetoothAccess: BluetoothAccess | null;
}

const initialState: HeartRateState = { liveBpm: null, bluetoothAccess: null };

const heartRateSlice = createSlice({
  name: 'heartRate',
  initialState,
  reducers: {
    liveBpmChanged(state, action: PayloadAction<number | null>) {
      state.liveBpm = action.payload;
    },
    bluetoothAccessChanged(state, action: PayloadAction<BluetoothAccess>) {
      state.bluetoothAccess = action.payload;
    },
  },
}).injectInto(rootReducer);

type State = RootState & Partial<WithSlice<typeof heartRateSlice>>;

export const { liveBpmChanged, bluetoothAccessChanged } = heartRateSlice.actions;

export const selectLiveBpm = (state: State) => heartRateSlice.selectSlice(state).liveBpm;

export const selectBluetoothAccess = (state: State) =>
  heartRateSlice.selectSlice(state).bluetoothAccess;
