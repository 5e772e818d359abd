import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from './api/baseApi';
import { localApi } from './api/localApi';
import { deviceSlice } from './member/deviceSlice';
import { memberSlice } from './member/memberSlice';
import { syncSlice } from './sync/syncSlice';

/** The slices that every screen needs. A feature adds its own with `injectInto(rootReducer)`. */
export const rootReducer = combineSlices(baseApi, localApi, deviceSlice, memberSlice, syncSlice);

export type RootState = ReturnType<typeof rootReducer>;
