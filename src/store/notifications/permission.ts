import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/localNotifications';

import { rootReducer, type RootState } from '../rootReducer';
import type { AppThunk } from '../store';

/** `status` is null until the system has been asked for it. */
const initialState: { status: NotificationPermission | null } = { status: null };

const permissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    permissionChanged(state, action: PayloadAction<NotificationPermission>) {
      state.status = action.payload;
    },
  },
}).injectInto(rootReducer);

export const selectNotificationPermission = (
  state: RootState & Partial<WithSlice<typeof permissionSlice>>,
) => permissionSlice.selectSlice(state).status;

export const refreshNotificationPermission =
  (): AppThunk =>
  async (dispatch, _getState, { services }) => {
    const permission = await services.localNotifications.getPermission();
    dispatch(permissionSlice.actions.permissionChanged(permission));
  };

/** Shows the system's prompt if it can still be shown. Resolves to whether permission is granted. */
export const requestNotificationPermission =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { services }) => {
    const isGranted = await services.localNotifications.requestPermission();
    await dispatch(refreshNotificationPermission());
    return isGranted;
  };
