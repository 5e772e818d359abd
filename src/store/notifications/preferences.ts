import type { Reminder } from '@/rules/notifications/reminders';

import type { NotificationKind, Pillar } from '../api/generated';
import { updateProfile } from '../member/profile';
import { selectUser } from '../member/selectors';
import type { AppThunk } from '../store';
import { saveStoredValue } from '../storedValues';
import { requestNotificationPermission } from './permission';
import { getReminderKey } from './reminders';

/** Turning a kind on asks for permission first, and changes nothing when that is refused. */
export const setKindEnabled =
  (kind: NotificationKind, isEnabled: boolean): AppThunk =>
  async (dispatch, getState) => {
    if (isEnabled && !(await dispatch(requestNotificationPermission()))) {
      return;
    }
    const { mutedNotificationKinds = [] } = selectUser(getState());
    const otherKinds = mutedNotificationKinds.filter((mutedKind) => mutedKind !== kind);
    await dispatch(
      updateProfile({ mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] }),
    );
  };

/** Like `setKindEnabled`, for a reminder, which stays on this phone. */
export const saveReminder =
  (pillar: Pillar, reminder: Reminder): AppThunk =>
  async (dispatch) => {
    if (!reminder.isEnabled || (await dispatch(requestNotificationPermission()))) {
      await dispatch(saveStoredValue(getReminderKey(pillar), reminder));
    }
  };
