import { getFinalTimeZone, scheduleTimeZoneChange } from '@/rules/timeZone';

import type { NotificationKind, User, UserPatch } from '../api/generated';
import type { AppThunk } from '../store';
import { writeLocally, type LocalWrite } from '../sync/localWrite';

function saveUser(write: LocalWrite, changes: Partial<User>, body: UserPatch): Promise<void> {
  const user = { ...write.user, ...changes };
  return write.saveRecord('users', user, { method: 'PATCH', url: '/me', body });
}

/** Edits the profile. Pass `timeZone` during onboarding only, when it takes effect at once. */
export const updateProfile = (patch: Omit<UserPatch, 'timeZoneObservedAt'>): AppThunk =>
  writeLocally((write) => saveUser(write, patch, patch));

export const setKindMuted = (kind: NotificationKind, isMuted: boolean): AppThunk =>
  writeLocally((write) => {
    const otherKinds = (write.user.mutedNotificationKinds ?? []).filter((muted) => muted !== kind);
    const patch = { mutedNotificationKinds: isMuted ? [...otherKinds, kind] : otherKinds };
    return saveUser(write, patch, patch);
  });

/** Schedules the device's zone for the next midnight when the member has traveled. */
export const checkDeviceTimeZone =
  (): AppThunk =>
  async (dispatch, getState, { services }) => {
    const { user } = getState().member;
    const timeZone = services.localization.getTimeZone();
    if (!user?.isOnboarded || timeZone === null || timeZone === getFinalTimeZone(user)) {
      return;
    }
    await dispatch(
      writeLocally((write) => {
        const { instant } = write.timestamp;
        const schedule = scheduleTimeZoneChange(write.user, timeZone, new Date(instant));
        return saveUser(write, schedule, { timeZone, timeZoneObservedAt: instant });
      }),
    );
  };
