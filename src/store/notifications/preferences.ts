import { DEFAULT_REMINDERS, type Reminder } from '@/rules/notifications/reminders';

import type { NotificationKind, Pillar } from '../api/generated';
import { setKindMuted } from '../member/profile';
import type { AppThunk } from '../store';
import { updateStoredValue } from '../storedValues';
import { requestNotificationPermission } from './permission';
import { getReminderKey } from './reminders';

/** Turning a kind on asks for permission first, and changes nothing when that is denied. */
export const setKindEnabled =
  (kind: NotificationKind, isEnabled: boolean): AppThunk =>
  async (dispatch) => {
    if (!isEnabled || (await dispatch(requestNotificationPermission()))) {
      await dispatch(setKindMuted(kind, !isEnabled));
    }
  };

/** Like `setKindEnabled`, for a reminder, which stays on this phone. */
export const updateReminder =
  (pillar: Pillar, changes: Partial<Reminder>): AppThunk =>
  async (dispatch) => {
    if (!changes.isEnabled || (await dispatch(requestNotificationPermission()))) {
      const applyChanges = (stored: Reminder | null) => ({
        ...(stored ?? DEFAULT_REMINDERS[pillar]),
        ...changes,
      });
      await dispatch(updateStoredValue(getReminderKey(pillar), applyChanges));
    }
  };
